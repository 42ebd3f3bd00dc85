import { setDoc } from 'firebase/firestore';
import type { ReadMarks } from '../../../core/chat/model';
import { currentUid } from '../account/session';
import { docAt, watchDocument } from '../documents';
import { afterBurst } from './afterBurst';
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

export const markRead = afterBurst((conversationId, sentAt: number) => {
  const change: ReadMarks = {
    upTo: { [conversationId]: sentAt },
    latest: conversationId,
  };
  void myReadMarks().update(change.upTo);
  // Not awaited, since it stays pending for as long as the device is offline.
  setDoc(docAt(path()), change, { merge: true }).catch(warn);
}, warn);
