import type { CallsApi } from '../../core/calls/api';
import type { SeatEntry } from '../../core/calls/roster';
import type { Caller } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { forbidden, notNow } from '../shared/errors';
import { db } from '../shared/firestore';
import { changeSession, requireSeat, type SessionChange } from './change';
import { deleteMarks } from './marks';
import { readSession, sessionPart } from './sessions';
import { identify } from './visitor';

async function inCall(
  caller: Caller,
  sessionId: string,
  edit: (change: SessionChange, seat: SeatEntry) => void | Promise<void>,
) {
  const { uid } = await identify(caller, sessionId);
  return changeSession(sessionId, change =>
    edit(change, requireSeat(change.session, uid)),
  );
}

/** Changes to the view that everyone shares, open to anyone in the call. */
export const viewHandlers = {
  async present({ sessionId, uid }, caller) {
    await inCall(caller, sessionId, ({ session }) => {
      if (!session.presentIds.includes(uid)) {
        throw notNow('That person has left the call.');
      }
      session.chosenId = uid;
    });
  },

  async shareScreen({ sessionId, active }, caller) {
    await inCall(caller, sessionId, (change, { uid, platform }) => {
      const { session } = change;
      if (!active) {
        change.stopScreenOf(uid);
      } else if (platform !== 'pc') {
        throw forbidden('Only a PC can share its screen.');
      } else if (!session.screenId) {
        session.screenId = uid;
        change.log('screen_share', uid, { active });
      } else if (session.screenId !== uid) {
        throw notNow('Someone else is sharing a screen.');
      }
    });
  },

  async freeze({ sessionId, freezeId }, caller) {
    const { freeze } = await inCall(
      caller,
      sessionId,
      async (change, { uid }) => {
        if (change.session.freeze) {
          return;
        }
        const [still, used] = await change.transaction.getAll(
          sessionPart(sessionId, 'stills', freezeId),
          sessionPart(sessionId, 'freezes', freezeId),
          { fieldMask: ['authorId'] },
        );
        if (still.get('authorId') !== uid || used.exists) {
          throw notNow('The frozen picture did not arrive. Try again.');
        }
        change.transaction.create(used.ref, {});
        change.session.freeze = { id: freezeId, byId: uid };
        change.log('freeze', uid, { freezeId });
      },
    );
    return { won: freeze?.id === freezeId };
  },

  async unfreeze({ sessionId, freezeId }, caller) {
    await inCall(caller, sessionId, (change, { uid }) => {
      const { freeze, hostId } = change.session;
      if (freeze?.id !== freezeId) {
        return;
      }
      if (uid !== freeze.byId && uid !== hostId) {
        throw forbidden(
          'Only the person who froze the view, or the host, can unfreeze it.',
        );
      }
      change.unfreeze(uid);
    });
  },

  async erase({ sessionId, markIds }, caller) {
    const { uid } = await identify(caller, sessionId);
    requireSeat(await readSession(sessionId), uid);
    const refs = [...new Set(markIds)].map(id =>
      sessionPart(sessionId, 'annotations', id),
    );
    await deleteMarks(await db().getAll(...refs, { fieldMask: ['deleted'] }));
  },
} satisfies Partial<Handlers<CallsApi>>;
