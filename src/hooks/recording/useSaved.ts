import type { Session } from '../../../core/calls/model';
import { unfinishedRecordings } from '../../../core/recording/model';
import { askRecording } from '../../services/recording/recordings';
import { useSessionMedia } from '../media/useSessionMedia';
import { useDocument } from '../useDocument';
import { useAllUploads } from '../media/useUploader';

/** All that a self-assistance has saved, with what is still on its way. */
export function useSaved(sessionId: string) {
  const { value: session } = useDocument<Session>(`sessions/${sessionId}`);
  const files = useSessionMedia(sessionId);
  const uploading = useAllUploads().filter(
    ({ request: { source } }) =>
      'sessionId' in source && source.sessionId === sessionId,
  );
  const processing = session ? unfinishedRecordings(session) : [];
  const shareable = [
    ...files.items,
    ...processing
      .filter(({ id }) => !files.items.some(item => item.id === id))
      .map(({ id }) => ({ id, kind: 'video' as const })),
  ].map(({ id, kind }) => ({ kind, mediaId: id, sessionId }));

  return {
    session,
    files,
    uploading,
    shareable,
    videoCount: shareable.filter(({ kind }) => kind === 'video').length,
    count: shareable.length + uploading.length,
    async discard() {
      await Promise.all(uploading.map(upload => upload.discard()));
      await askRecording('discard', { sessionId });
    },
  };
}
