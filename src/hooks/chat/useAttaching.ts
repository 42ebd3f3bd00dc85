import { sessionOfChat } from '../../../core/chat/model';
import { isPrivate, type Item } from '../../../core/media/model';
import { notifyError } from '../../services/notices';
import { Problem } from '../../utils/errors';
import { useDrops } from '../media/useDrops';
import { useUploader } from '../media/useUploader';
import type { LiveThread } from './useThread';

/** Sends files to a thread: picked, dropped on the window, or from the gallery. */
export function useAttaching(
  { conversationId, outbox }: LiveThread,
  enabled: boolean,
) {
  const sessionId = sessionOfChat(conversationId);

  function attach(item: Item) {
    if (sessionId && isPrivate(item)) {
      notifyError(
        new Problem(
          'This file is private. Share it with the organisation to use it in a call.',
        ),
      );
    } else {
      void outbox.send({ text: '', file: { kind: item.kind } }, item.id);
    }
  }

  const { uploads, upload, pick } = useUploader({
    source: {
      origin: 'upload',
      ...(sessionId ? { sessionId } : { private: true }),
    },
    multiple: true,
    group: conversationId,
    onDone: attach,
  });

  const hovering = useDrops(upload, enabled);

  return { uploads, hovering, pick, attach };
}
