import { getDocFromServer } from 'firebase/firestore';
import type { Invite } from '../../../core/calls/invite';
import { MAX_PEOPLE } from '../../../core/calls/limits';
import type { Chat, SharedFile } from '../../types/chat';
import { Problem } from '../../utils/errors';
import { currentUid } from '../account/session';
import { createSession } from '../call/entry';
import { saveCopy } from '../copies';
import { dataOf, docAt } from '../documents';
import { notifyError } from '../notices';
import { ringMember } from '../ringing/rings';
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

async function ringOthers(sessionId: string, memberIds: string[]) {
  for (const uid of memberIds.filter(each => each !== currentUid())) {
    await ringMember(sessionId, uid).catch(notifyError);
  }
}

/** Creates a call, posts its invitation, and rings the others if all of them fit into it. */
export async function inviteToNewCall({ id, memberIds }: Chat) {
  const { sessionId } = await createSession('call');
  const { token } = dataOf<Invite>(
    await getDocFromServer(docAt(`sessions/${sessionId}/private/invite`)),
  );
  const sent = await outboxOf(id).send({
    text: '',
    call: { sessionId, token },
  });
  if (!sent) {
    throw new Problem('The invitation to the call was not sent.');
  }
  if (memberIds.length <= MAX_PEOPLE) {
    void ringOthers(sessionId, memberIds);
  }
  return { sessionId };
}
