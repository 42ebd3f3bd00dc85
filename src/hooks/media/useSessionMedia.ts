import { useMemo } from 'react';
import type { MediaItem } from '../../../core/media/model';
import { queries } from '../../../core/media/queries';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';

/** A call's snapshots, recordings and other files, oldest first. */
export function useSessionMedia(sessionId: string) {
  const { orgId } = useMember();
  return usePagedList<MediaItem>(
    useMemo(() => queries.ofSession(orgId, sessionId), [orgId, sessionId]),
    { pageSize: 60 },
  );
}
