match /conversations/{conversationId} {
  function isAmong(conversation) {
    return isMemberOf(conversation.orgId) && request.auth.uid in conversation.memberIds;
  }

  function isInConversation() {
    return isAmong(get(/databases/$(database)/documents/conversations/$(conversationId)).data);
  }

  // A call's chat is named after its session, which says who is in it.
  function isCallChat() {
    return conversationId.matches('call-.+');
  }

  function callId() {
    return conversationId[5:conversationId.size()];
  }

  function tookPart(session) {
    return isMemberOf(session.orgId) && request.auth.uid in session.attendeeIds
      && !(request.auth.uid in session.barredIds);
  }

  allow read: if isAmong(resource.data);

  match /messages/{messageId} {
    allow read: if isCallChat()
      ? isInCall(callId()) || tookPart(sessionData(callId()))
      : isInConversation();
    allow create: if isId(messageId)
      && hasExactly(incoming(), ['conversationId', 'senderId', 'body', 'mediaId', 'sentAt'])
      && incoming().conversationId == conversationId
      && isSelf(incoming().senderId)
      && isText(incoming().body, 56, 32768) && incoming().body.matches('[A-Za-z0-9+/]+=*')
      && (incoming().mediaId == null || isId(incoming().mediaId))
      && incoming().sentAt == request.time
      && (isCallChat()
        ? isInCall(callId()) && (incoming().mediaId == null || isMemberOf(sessionData(callId()).orgId))
        : isInConversation());
  }
}

match /readMarks/{uid} {
  function marksBefore() {
    return resource == null ? {} : resource.data.upTo;
  }

  allow get: if isSelf(uid) && isActive();
  allow create, update: if isSelf(uid) && isActive()
    && hasExactly(incoming(), ['upTo', 'latest'])
    && isId(incoming().latest)
    && incoming().upTo.diff(marksBefore()).affectedKeys().hasOnly([incoming().latest])
    && incoming().upTo[incoming().latest] is number;
}
