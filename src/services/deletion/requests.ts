import { serverTimestamp } from 'firebase/firestore';
import type { DeletionApi } from '../../../core/deletion/api';
import { openRequest, requestPath } from '../../../core/deletion/model';
import type { Member } from '../../types/account';
import { docAt, writeNow } from '../documents';
import { serverDomain } from '../server';

export const askDeletion = serverDomain<DeletionApi>('deletion');

export const requestOwnDeletion = (member: Member) =>
  writeNow(transaction =>
    transaction.set(
      docAt(requestPath(member.id)),
      openRequest(member, serverTimestamp()),
    ),
  );
