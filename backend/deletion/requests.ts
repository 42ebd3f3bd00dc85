import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { DeletionApi } from '../../core/deletion/api';
import {
  openRequest,
  requestPath,
  type DeletionRequest,
} from '../../core/deletion/model';
import { keepAnAdmin } from '../accounts/members';
import { userIn, userRef } from '../accounts/users';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { forbidden, missing, notNow } from '../shared/errors';
import { db } from '../shared/firestore';
import { queueErasure } from './queue';
import { reviewDeletion } from './review';

const requestRef = (userId: string) => db().doc(requestPath(userId));

/** Works on a user of the caller's own organisation and on their request, in one transaction. */
const withSubject = <T>(
  { orgId }: Member,
  userId: string,
  work: (subject: {
    user: Member;
    request?: DeletionRequest<Timestamp>;
    transaction: Transaction;
  }) => T | Promise<T>,
) =>
  db().runTransaction(async transaction => {
    const stored = await transaction.getAll(
      userRef(userId),
      requestRef(userId),
    );
    const user = userIn(stored[0]);
    if (user?.orgId !== orgId) {
      throw missing('That person is not a member of your organisation.');
    }
    const request = stored[1].data() as DeletionRequest<Timestamp> | undefined;
    return work({ user, request, transaction });
  });

export const deletionHandlers: Handlers<DeletionApi> = {
  async open({ userId }, caller) {
    const admin = await caller.admin();
    await withSubject(admin, userId, ({ user, request, transaction }) => {
      if (user.active) {
        throw notNow(
          'Deactivate this member first, or let them ask from their Profile.',
        );
      }
      if (!request) {
        transaction.create(
          requestRef(userId),
          openRequest(user, Timestamp.now()),
        );
      }
    });
  },

  async withdraw({ userId }, caller) {
    const asker = await (caller.uid() === userId
      ? caller.member()
      : caller.admin());
    await withSubject(asker, userId, ({ user, request, transaction }) => {
      if (user.active && user.id !== asker.id) {
        throw forbidden('Only the member who asked can withdraw this request.');
      }
      if (request?.startedAt) {
        throw notNow('The deletion has already begun.');
      }
      transaction.delete(requestRef(userId));
    });
  },

  async review({ userId }, caller) {
    const admin = await caller.admin();
    return reviewDeletion(await withSubject(admin, userId, ({ user }) => user));
  },

  async complete({ userId }, caller) {
    const admin = await caller.admin();
    await withSubject(admin, userId, async ({ user, request, transaction }) => {
      if (request?.state !== 'open') {
        throw notNow('This request was withdrawn, or is already done.');
      }
      await keepAnAdmin(transaction, user);
      // From here on they can write nothing, and their uploads and recordings are refused as they finish.
      transaction.update(userRef(userId), { active: false, deleted: true });
      transaction.update(requestRef(userId), { startedAt: Timestamp.now() });
    });
    await queueErasure(userId);
  },
};
