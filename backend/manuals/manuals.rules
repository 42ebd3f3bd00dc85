function mayReadManual(manual) {
  return isMemberOf(manual.orgId) && (account().role == 'admin' || manual.published == true);
}

match /manuals/{manualId} {
  allow get: if resource == null && isActive();
  allow read: if mayReadManual(resource.data);
}

match /users/{uid}/progress/{manualId} {
  function progressFields() {
    return ['orgId', 'manualId', 'run', 'doneIds', 'finishedRun', 'finishes', 'revision', 'counted', 'updatedAt'];
  }

  function isOwnProgress(progress) {
    return isSelf(uid) && isMemberOf(progress.orgId)
      && progress.manualId == manualId
      && mayReadManual(get(/databases/$(database)/documents/manuals/$(manualId)).data)
      && progress.doneIds is list && progress.doneIds.size() <= 100
      && progress.doneIds.join(',').matches('([A-Za-z0-9_-]{1,64}(,|$))*')
      && progress.run is int && progress.revision is int
      && progress.finishedRun is int && isBetween(progress.finishedRun, 0, progress.run)
      && progress.finishes is int && progress.finishes <= progress.finishedRun
      && progress.counted == false
      && progress.updatedAt == request.time;
  }

  // A device that was offline may bring several finishes at once.
  function addsFewFinishes(earlier) {
    return isBetween(incoming().finishes - earlier, 0, 100);
  }

  allow read: if isSelf(uid) && isActive();
  allow create: if hasExactly(incoming(), progressFields()) && isOwnProgress(incoming()) && addsFewFinishes(0);
  allow update: if changesOnly(progressFields()) && isOwnProgress(incoming()) && addsFewFinishes(resource.data.finishes);
}
