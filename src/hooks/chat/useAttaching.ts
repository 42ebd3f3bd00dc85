import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { sessionOfChat } from '../../../core/chat/model';
import { isPrivate, type Item } from '../../../core/media/model';
import { device } from '../../services/environment';
import { notifyError } from '../../services/notices';
import type { LocalFile } from '../../types/files';
import { Problem } from '../../utils/errors';
import { useUploader } from '../media/useUploader';
import type { LiveThread } from './useThread';

/** Sends files to a thread: picked, dropped on the window, or from the gallery. */
export function useAttaching(
  { conversationId, outbox }: LiveThread,
  enabled: boolean,
) {
  const takesDrops = useIsFocused() && enabled;
  const [hovering, setHovering] = useState(false);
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

  const onDrop = useEffectEvent((files: LocalFile[]) => upload(files));
  useEffect(
    () =>
      takesDrops
        ? device().files.watchDrops?.({
            onHover: setHovering,
            onDrop: files => onDrop(files),
          })
        : undefined,
    [takesDrops],
  );

  return { uploads, hovering, pick, attach };
}
