import type { StoredSession } from '../calls/sessions';
import type { Member } from '../shared/caller';
import { forbidden, notNow } from '../shared/errors';

/** The host may invite from the Lobby on, and other members while they are in the call. */
export function checkInviter(session: StoredSession, { id, orgId }: Member) {
  if (
    session.orgId !== orgId ||
    (session.hostId !== id && !session.presentIds.includes(id))
  ) {
    throw forbidden('Only members in this call can invite to it.');
  }
  if (session.kind !== 'call') {
    throw notNow('Nobody else can join self-assistance.');
  }
  if (session.state === 'ended') {
    throw notNow('This call has ended.');
  }
}
