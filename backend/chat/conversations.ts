import {
  FieldValue,
  Timestamp,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { v5 as uuidFrom } from 'uuid';
import { NOT_IN_CONVERSATION, type Conversation } from '../../core/chat/model';
import type { Member } from '../shared/caller';
import { forbidden } from '../shared/errors';
import { db } from '../shared/firestore';

export type StoredConversation = Conversation<Timestamp>;

const ID_NAMESPACE = '6f0d1c5e-3b7a-4c0e-9a51-2d8e7b4f9c13';

export const derivedId = (...parts: string[]) =>
  uuidFrom(parts.join('/'), ID_NAMESPACE);

export const directId = (pair: string[]) =>
  derivedId('direct', ...[...pair].sort());

export const conversationRef = (conversationId: string) =>
  db().doc(`conversations/${conversationId}`);

export const keyRef = (conversationId: string) =>
  db().doc(`conversationKeys/${conversationId}`);

export const readMarksRef = (uid: string) => db().doc(`readMarks/${uid}`);

export const conversationIn = (snapshot: DocumentSnapshot) =>
  snapshot.data() as StoredConversation | undefined;

export const newConversation = (
  given: Pick<StoredConversation, 'orgId' | 'kind'> &
    Partial<StoredConversation>,
): StoredConversation => ({
  title: '',
  sessionId: null,
  memberIds: [],
  last: null,
  updatedAt: Timestamp.now(),
  erasedAt: null,
  ...given,
});

export const isAmong = (conversation: StoredConversation, member: Member) =>
  conversation.orgId === member.orgId &&
  conversation.memberIds.includes(member.id);

export function requireAmong(snapshot: DocumentSnapshot, member: Member) {
  const conversation = conversationIn(snapshot);
  if (!conversation || !isAmong(conversation, member)) {
    throw forbidden(NOT_IN_CONVERSATION);
  }
  return conversation;
}

/** Takes someone out. The last one takes the conversation and its key along. */
export async function removeMember(conversationId: string, uid: string) {
  const ref = conversationRef(conversationId);
  const deserted = await db().runTransaction(async transaction => {
    const [stored, marks] = await transaction.getAll(ref, readMarksRef(uid));
    const memberIds = conversationIn(stored)?.memberIds ?? [];
    if (!memberIds.includes(uid)) {
      return false;
    }
    transaction.update(ref, { memberIds: FieldValue.arrayRemove(uid) });
    if (marks.exists) {
      transaction.update(marks.ref, {
        [`upTo.${conversationId}`]: FieldValue.delete(),
      });
    }
    const isLast = memberIds.length === 1;
    if (isLast) {
      transaction.delete(keyRef(conversationId));
    }
    return isLast;
  });
  if (deserted) {
    await db().recursiveDelete(ref);
  }
}
