import type { CallsApi } from '../../core/calls/api';
import { peopleOf } from '../../core/calls/roster';
import type { Caller } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { forbidden, invalid } from '../shared/errors';
import { changeSession, type SessionChange } from './change';
import { drawInvite, issueInvite, readInvite, retireInvite } from './invites';

async function asHost(
  caller: Caller,
  sessionId: string,
  edit: (change: SessionChange) => void | Promise<void>,
) {
  const { id } = await caller.member();
  await changeSession(sessionId, change => {
    if (change.session.hostId !== id) {
      throw forbidden('Only the host can do this.');
    }
    return change.session.state === 'ended' ? undefined : edit(change);
  });
}

/** Takes someone's seat. They know the code and the link, and could come back as a new guest, so both change. */
export async function expel(change: SessionChange, uid: string) {
  const { id, session, transaction } = change;
  const known = await readInvite(transaction, id);
  if (known) {
    issueInvite(transaction, id, await drawInvite(transaction));
    retireInvite(transaction, known);
    session.inviteVersion += 1;
  }
  const seat = peopleOf(session.roster).find(person => person.uid === uid);
  if (seat) {
    change.unseat(seat.joinId, 'removed');
  }
}

/** What only the host may do. */
export const hostHandlers = {
  end: ({ sessionId }, caller) =>
    asHost(caller, sessionId, change => change.end()),

  lock: ({ sessionId, locked }, caller) =>
    asHost(caller, sessionId, ({ session }) => {
      session.locked = locked;
    }),

  remove: ({ sessionId, uid }, caller) =>
    asHost(caller, sessionId, async change => {
      const { session } = change;
      if (uid === session.hostId || !session.attendeeIds.includes(uid)) {
        throw invalid('That person cannot be removed.');
      }
      if (!session.barredIds.includes(uid)) {
        session.barredIds.push(uid);
        await expel(change, uid);
      }
    }),
} satisfies Partial<Handlers<CallsApi>>;
