// Those who hold only a share get an item from the function, which can follow the share.
function isInAudience(item) {
  return isActive()
    && (item.audience == 'org:' + request.auth.token.orgId || item.audience == 'user:' + request.auth.uid);
}

match /media/{mediaId} {
  allow read: if isInAudience(resource.data);
}

match /uploads/{mediaId} {
  allow read: if isActive() && isSelf(resource.data.ownerId);
}
