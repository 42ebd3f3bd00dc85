match /organisations/{orgId} {
  allow get: if isMemberOf(orgId);
}

match /users/{uid} {
  // People can always read their own document, which is how the app learns of a deactivation.
  allow read: if isSelf(uid) || isMemberOf(resource.data.orgId);
  allow update: if isSelf(uid) && isActive()
    && changesOnly(['displayName'])
    && isText(incoming().displayName, 1, 60);
}
