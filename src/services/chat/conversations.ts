import { getDocFromServer } from 'firebase/firestore';
import type { Invite } from '../../../core/calls/invite';
import type { SharedFile } from '../../types/chat';
import { Problem } from '../../utils/errors';
import { createSession } from '../call/entry';
import { saveCopy } from '../copies';
import { dataOf, docAt } from '../documents';
import { askChat } from './api';
import { forgetKey } from './keys';
import { forgetOutbox, outboxOf } from './outbox';
import { threadCopyName } from './recent';

/** Leaves a group, and keeps nothing of it on this device. */
export async function leaveGroup(conversationId: string) {
  await askChat('leave', { conversationId });
  forgetOutbox(conversationId);
  forgetKey(conversationId);
  saveCopy(threadCopyName(conversationId), null);
}

/** Sends each file as a message. Sharing again after a failure retries, and so sends none twice. */
export async function shareFiles(conversationId: string, files: SharedFile[]) {
  const outbox = outboxOf(conversationId);
  const failed = outbox.outgoing
    .get()
    .filter(
      entry =>
        entry.status === 'failed' &&
        files.some(({ mediaId }) => mediaId === entry.mediaId),
    );
  const sent = await Promise.all(
    failed.length > 0
      ? failed.map(({ id }) => outbox.retry(id))
      : files.map(({ mediaId, ...file }) =>
          outbox.send({ text: '', file }, mediaId),
        ),
  );
  if (sent.includes(false)) {
    throw new Problem(
      'That was not sent. Check your connection and try again.',
    );
  }
}

/** Creates a call and posts its invitation. */
export async function inviteToNewCall(conversationId: string) {
  const { sessionId } = await createSession('call');
  const { token } = dataOf<Invite>(
    await getDocFromServer(docAt(`sessions/${sessionId}/private/invite`)),
  );
  const sent = await outboxOf(conversationId).send({
    text: '',
    call: { sessionId, token },
  });
  if (!sent) {
    throw new Problem('The invitation to the call was not sent.');
  }
  return { sessionId };
}
