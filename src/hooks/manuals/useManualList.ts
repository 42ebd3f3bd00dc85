import { useEffect, useMemo } from 'react';
import type { Manual } from '../../../core/manuals/model';
import type { Progress } from '../../../core/manuals/progress';
import { queries } from '../../../core/manuals/queries';
import { longestWord, titleMatches } from '../../../core/manuals/search';
import { noteSaved } from '../../services/manuals/progress';
import { recentManuals } from '../../services/manuals/recent';
import { useMember } from '../useAccount';
import { usePagedList, type PagedList } from '../usePagedList';
import { useSettled } from '../useSettled';
import { useOnline } from '../useStore';
import { useWatched } from '../useWatched';

const SCREENFUL = 12;
const PROGRESS_SHOWN = 100;

/** The manuals that this member may read and whose titles match, the last changed first. */
export function useManualList(typed: string): PagedList<Manual> {
  const { id, orgId, role } = useMember();
  const online = useOnline();
  const recent = useWatched(recentManuals);
  const withDrafts = role === 'admin';
  const longest = longestWord(typed) ?? '';
  const word = useSettled(longest);
  const all = usePagedList<Manual>(
    useMemo(() => queries.list(orgId, withDrafts), [orgId, withDrafts]),
    { copyName: 'manuals/list' },
  );
  const found = usePagedList<Manual>(
    useMemo(
      () => queries.list(orgId, withDrafts, word || undefined),
      [orgId, withDrafts, word],
    ),
  );
  const loading = found.loading || word !== longest;
  const list = longest
    ? { ...found, loading, hasMore: found.hasMore && !loading }
    : all;

  const progress = usePagedList<Progress>(
    useMemo(() => queries.progressOf(id), [id]),
    { pageSize: PROGRESS_SHOWN },
  ).items;
  useEffect(() => {
    void noteSaved(progress);
  }, [progress]);

  // Until the server answers, and offline, what the device has is searched.
  const known = online && !loading ? list.items : [...all.items, ...recent];
  const items = [
    ...new Map(known.map(manual => [manual.id, manual])).values(),
  ].filter(manual => titleMatches(manual.title, typed));

  // The other words of a search can empty a page, which then has no end to scroll to.
  useEffect(() => {
    if (list.hasMore && items.length < SCREENFUL) {
      list.loadMore();
    }
  });

  return { ...list, items };
}
