match /organisations/{orgId}/presence/{uid} {
  allow get: if isMemberOf(orgId);
  allow create, update: if isSelf(uid) && isMemberOf(orgId)
    && hasExactly(incoming(), ['seenAt']) && incoming().seenAt == request.time;
  allow delete: if isSelf(uid) && isMemberOf(orgId);
}

match /organisations/{orgId}/rings/{ringId} {
  allow read: if isMemberOf(orgId);
}
