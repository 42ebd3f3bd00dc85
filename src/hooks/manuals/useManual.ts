import { useEffect, useState } from 'react';
import type { WithId } from '../../../core/fields';
import type { Manual } from '../../../core/manuals/model';
import { recentManuals, watchManual } from '../../services/manuals/recent';
import { describeError } from '../../utils/errors';
import type { PagedList } from '../usePagedList';
import { useWatched } from '../useWatched';

/** One manual, live or from the device, as a list of at most one so that `ListStatus` can explain its absence. */
export function useManual(id?: string): PagedList<Manual> {
  const kept = useWatched(recentManuals).find(manual => manual.id === id);
  const [live, setLive] = useState<WithId<Manual> | null>();
  const [error, setError] = useState<string>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    setLive(undefined);
    setError(undefined);
    if (id) {
      return watchManual(id, setLive, failure =>
        setError(describeError(failure)),
      );
    }
  }, [id, attempt]);

  const manual = live === undefined ? kept : live;
  return {
    items: manual ? [manual] : [],
    loading: manual === undefined && !error,
    error,
    hasMore: false,
    loadMore() {},
    retry: () => setAttempt(count => count + 1),
  };
}
