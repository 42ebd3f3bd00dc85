match /sessions/{sessionId} {
  function session() {
    return sessionData(sessionId);
  }

  function mayFollow() {
    return isInCall(sessionId) || isMemberOf(session().orgId);
  }

  function holdsSeat(call, joinId) {
    return isSeated(sessionId, call) && isSelf(call.roster[joinId].uid);
  }

  function isOwnAndNew() {
    return isInCall(sessionId) && isSelf(incoming().authorId) && incoming().createdAt == request.time;
  }

  allow get: if isSeated(sessionId, resource.data);
  allow read: if isMemberOf(resource.data.orgId);

  match /private/invite {
    allow get: if isMemberOf(session().orgId) && (isSelf(session().hostId) || isInCall(sessionId));
  }

  match /participants/{uid} {
    function isStatus(status) {
      return hasExactly(status, ['micOn', 'cameraOn', 'camera', 'paused'])
        && status.micOn is bool && status.cameraOn is bool && status.paused is bool
        && isId(status.camera);
    }

    allow read: if mayFollow();
    allow update: if isSelf(uid) && isInCall(sessionId) && changesOnly(['status']) && isStatus(incoming().status);
  }

  match /heartbeats/{joinId} {
    allow update: if holdsSeat(session(), joinId) && hasExactly(incoming(), ['at']) && incoming().at == request.time;
  }

  match /events/{eventId} {
    function isOwnKind(type, payload) {
      return (type == 'camera_switch' && hasExactly(payload, ['camera']) && isId(payload.camera))
        || (type == 'measure' && isMemberOf(session().orgId)
          && hasExactly(payload, ['measurementMm']) && isBetween(payload.measurementMm, 0, 100000));
    }

    allow read: if mayFollow();
    allow create: if isInCall(sessionId)
      && hasExactly(incoming(), ['sessionId', 'actorId', 'type', 'payload', 'at'])
      && incoming().sessionId == sessionId
      && isSelf(incoming().actorId)
      && incoming().at == request.time
      && isOwnKind(incoming().type, incoming().payload);
  }

  match /signals/{signalId} {
    function isBetweenSeats(signal, call) {
      return holdsSeat(call, signal.from) && call.roster[signal.to].uid == signal.toUid;
    }

    // Addressees listen while their join is still under way, so they need no seat yet.
    allow read: if isSelf(resource.data.toUid);
    allow create: if hasExactly(incoming(), ['from', 'to', 'toUid', 'body'])
      && isBetweenSeats(incoming(), session())
      && isText(incoming().body, 1, 65536);
  }

  match /annotations/{markId} {
    function isOnOpenLayer(mark) {
      return mark.layer == 'live'
        ? mark.freezeId == null && (mark.keyframeId == null || isId(mark.keyframeId))
        : mark.layer == 'frozen' && mark.keyframeId == null && mark.freezeId == session().freeze.id;
    }

    allow read: if isInCall(sessionId);
    allow create: if isOwnAndNew() && isId(markId)
      && hasExactly(incoming(), ['sessionId', 'authorId', 'layer', 'type', 'points', 'text', 'color', 'width',
        'view', 'freezeId', 'keyframeId', 'createdAt', 'changedAt', 'deleted', 'deletedAt'])
      && incoming().sessionId == sessionId
      && isDrawing(incoming())
      && isText(incoming().view, 1, 130)
      && isOnOpenLayer(incoming())
      && incoming().changedAt == request.time
      && incoming().deleted == false && incoming().deletedAt == null;
    allow update: if isInCall(sessionId) && isSelf(resource.data.authorId)
      && changesOnly(['deleted', 'deletedAt', 'changedAt'])
      && resource.data.deleted == false && incoming().deleted == true
      && incoming().deletedAt == request.time && incoming().changedAt == request.time;
  }

  match /keyframes/{keyframeId} {
    allow read: if isInCall(sessionId);
    allow create: if isOwnAndNew()
      && hasExactly(incoming(), ['authorId', 'bytes', 'createdAt'])
      && incoming().bytes is bytes && isBetween(incoming().bytes.size(), 1, 16000);
  }

  match /stills/{freezeId} {
    allow get: if isInCall(sessionId);
    allow create: if isOwnAndNew()
      && hasExactly(incoming(), ['authorId', 'view', 'jpeg', 'width', 'height', 'poses', 'createdAt'])
      && isText(incoming().view, 1, 130) && isText(incoming().poses, 2, 65536)
      && incoming().jpeg is bytes && isBetween(incoming().jpeg.size(), 1, 716800)
      && incoming().width is int && isBetween(incoming().width, 1, 8192)
      && incoming().height is int && isBetween(incoming().height, 1, 8192);
  }
}
