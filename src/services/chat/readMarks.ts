import { setDoc } from 'firebase/firestore';
import type { ReadMarks } from '../../../core/chat/model';
import { currentUid } from '../account/session';
import { docAt, watchDocument } from '../documents';
import { copiedTable } from './copied';

export const myReadMarks = copiedTable<number>('chat/read');

const path = () => `readMarks/${currentUid()}`;

const warn = (error: unknown) =>
  console.warn('Unread counts may be out of date.', error);

export function watchReadMarks() {
  const marks = myReadMarks();
  return watchDocument<ReadMarks>(
    path(),
    stored => marks.update(stored?.upTo ?? {}),
    warn,
  );
}

export function markRead(conversationId: string, sentAt: number) {
  const change: ReadMarks = {
    upTo: { [conversationId]: sentAt },
    latest: conversationId,
  };
  void myReadMarks().update(change.upTo);
  setDoc(docAt(path()), change, { merge: true }).catch(warn);
}
