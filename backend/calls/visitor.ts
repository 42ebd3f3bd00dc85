import { CODE_NOT_VALID } from '../../core/calls/invite';
import { MAX_PEOPLE } from '../../core/calls/limits';
import type { Caller } from '../shared/caller';
import { forbidden, missing, notNow } from '../shared/errors';
import { inviteRef } from './invites';
import type { StoredSession } from './sessions';

/** A guest of this call or an active member of any organisation. */
export interface Visitor {
  uid: string;
  name: string;
  /** Null for a guest without an account. */
  orgId: string | null;
  /** The version of the invite that a guest came with. */
  inviteVersion?: number;
  holdsLink?: boolean;
}

export async function identify(
  caller: Caller,
  sessionId: string,
  token?: string,
): Promise<Visitor> {
  const uid = caller.uid();
  if (caller.guest?.sessionId === sessionId) {
    return {
      uid,
      name: caller.guest.guestName,
      orgId: null,
      inviteVersion: caller.guest.inviteVersion,
    };
  }
  const [member, invite] = await Promise.all([
    caller.member(),
    token ? inviteRef(sessionId).get() : null,
  ]);
  return {
    uid,
    name: member.displayName,
    orgId: member.orgId,
    holdsLink: !!invite && invite.get('token') === token,
  };
}

/** Refuses, with the reason, a visitor who may not enter now. */
export function checkEntry(session: StoredSession, visitor: Visitor) {
  const { uid } = visitor;
  if (session.barredIds.includes(uid)) {
    throw forbidden('The host removed you from this call.');
  }
  const returning = session.hostId === uid || session.attendeeIds.includes(uid);
  const invited =
    session.memberIds.includes(uid) ||
    visitor.holdsLink ||
    visitor.inviteVersion === session.inviteVersion;
  if (!returning && !invited) {
    throw missing(CODE_NOT_VALID);
  }
  if (session.state === 'ended') {
    throw notNow('This call has ended.');
  }
  // A lock keeps newcomers out, not someone whose connection dropped.
  if (session.locked && !returning) {
    throw notNow('The host has locked this call.');
  }
  if (session.presentIds.filter(other => other !== uid).length >= MAX_PEOPLE) {
    throw notNow(`This call is full. It holds up to ${MAX_PEOPLE} people.`);
  }
}
