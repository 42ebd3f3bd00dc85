match /deletionRequests/{uid} {
  allow get: if isSelf(uid) && isActive();
  allow read: if isAdminOf(resource.data.orgId);
  allow create: if isSelf(uid) && isMemberOf(incoming().orgId)
    && hasExactly(incoming(), ['userId', 'orgId', 'state', 'createdAt', 'startedAt', 'doneAt'])
    && incoming().userId == uid
    && incoming().state == 'open'
    && incoming().createdAt == request.time
    && incoming().startedAt == null && incoming().doneAt == null;
}
