// recordings/ has no rule, so it is closed to every client. Sessions list what people need to know.

match /media/{mediaId} {
  function video() {
    return get(/databases/$(database)/documents/media/$(mediaId)).data;
  }

  match /timeline/call {
    allow get: if isInAudience(video());
  }

  match /marks/{markId} {
    allow read: if isInAudience(video());
    allow create: if isInAudience(video()) && video().kind == 'video' && isId(markId)
      && hasExactly(incoming(), ['authorId', 'atMs', 'type', 'points', 'text', 'color', 'width', 'createdAt'])
      && isSelf(incoming().authorId)
      && isDrawing(incoming())
      && incoming().atMs is int && isBetween(incoming().atMs, 0, video().durationMs)
      && incoming().createdAt == request.time;
    allow delete: if isInAudience(video()) && isSelf(resource.data.authorId);
  }
}
