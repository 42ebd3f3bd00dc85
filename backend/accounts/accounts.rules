match /organisations/{orgId} {
  allow get: if isMemberOf(orgId);
}

match /users/{uid} {
  // People can always read their own document, which is how the app learns of a deactivation.
  allow read: if isSelf(uid) || isMemberOf(resource.data.orgId);
  allow update: if isSelf(uid) && isActive()
    && changesOnly(['displayName', 'sortName', 'searchKeys'])
    && isText(incoming().displayName, 1, 60)
    && incoming().displayName.matches('[^\\p{Cc} ][^\\p{Cc}]*')
    && isText(incoming().sortName, 0, 48)
    && incoming().searchKeys is list && incoming().searchKeys.size() <= 168
    && incoming().searchKeys.join('').size() <= 4200;
}

match /invitations/{invitationId} {
  allow read: if isAdminOf(resource.data.orgId);
}
