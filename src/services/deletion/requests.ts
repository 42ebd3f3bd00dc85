import { runTransaction, serverTimestamp } from 'firebase/firestore';
import type { DeletionApi } from '../../../core/deletion/api';
import { openRequest, requestPath } from '../../../core/deletion/model';
import type { Member } from '../../types/account';
import { db, docAt } from '../documents';
import { serverDomain } from '../server';

export const askDeletion = serverDomain<DeletionApi>('deletion');

/** Offline, a transaction fails at once, where a plain write would wait unseen. */
export const requestOwnDeletion = (member: Member) =>
  runTransaction(
    db(),
    async transaction => {
      transaction.set(
        docAt(requestPath(member.id)),
        openRequest(member, serverTimestamp()),
      );
    },
    { maxAttempts: 1 },
  );
