// Who is asking. Whatever no rule allows is closed to every client.

function isSelf(uid) {
  return request.auth != null && request.auth.uid == uid;
}

function account() {
  return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
}

// Claims stay valid for an hour, so the user document decides.
function agreesWithClaims(user) {
  return user.active == true && user.orgId == request.auth.token.orgId;
}

function isActive() {
  return request.auth != null
    && request.auth.token.keys().hasAll(['orgId', 'role'])
    && agreesWithClaims(account());
}

function isMemberOf(orgId) {
  return isActive() && request.auth.token.orgId == orgId;
}

function isAdminOf(orgId) {
  return isMemberOf(orgId) && account().role == 'admin';
}

function sessionData(sessionId) {
  return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
}

function isSeated(sessionId, session) {
  return request.auth != null
    && session.state != 'ended'
    && request.auth.uid in session.presentIds
    && (request.auth.token.get('sessionId', '') == sessionId || isActive());
}

function isInCall(sessionId) {
  return isSeated(sessionId, sessionData(sessionId));
}

// What is being written.

function incoming() {
  return request.resource.data;
}

function hasExactly(data, fields) {
  return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
}

function changesOnly(fields) {
  return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
}

function isText(value, min, max) {
  return value is string && value.size() >= min && value.size() <= max;
}

function isId(value) {
  return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
}

function isBetween(value, min, max) {
  return value is number && value >= min && value <= max;
}

// Rules cannot loop, so the points are joined and matched as numbers from 0 to 1.
function arePoints(points) {
  return points is list
    && points.size() >= 2 && points.size() <= 2000 && points.size() % 2 == 0
    && isBetween(points[0], 0, 1)
    && (points.join(',') + ',').matches('((0([.][0-9]+)?|1([.]0)?|[1-9]([.][0-9]+)?[eE]-[0-9]+),)+');
}

// The fields that say how a mark looks, in a call or on a file.
function isDrawing(mark) {
  return arePoints(mark.points)
    && mark.color is string && mark.color.matches('#[0-9A-F]{6}')
    && isBetween(mark.width, 1, 30)
    && (mark.type == 'text'
      ? mark.points.size() == 2 && isText(mark.text, 1, 200)
      : mark.text == null && (mark.type == 'stroke' || (mark.type == 'arrow' && mark.points.size() == 4)));
}
