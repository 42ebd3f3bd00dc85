import { useMemo, useState } from 'react';
import type { MediaItem, MediaKind } from '../../../core/media/model';
import { queries } from '../../../core/media/queries';
import { searchKey, suggestTags, tidyTag } from '../../../core/media/tags';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';
import { useSettled } from '../useSettled';

const PAGE_SIZE = 36;
const MAX_SUGGESTIONS = 8;

/** The files that this member may see, newest first, narrowed by kind and by the start of a tag. */
export function useGallery() {
  const { id, orgId } = useMember();
  const [kind, setKind] = useState<MediaKind>();
  const [search, setSearch] = useState('');
  const prefix = searchKey(search);
  const asked = useSettled(prefix);

  const all = usePagedList<MediaItem>(
    useMemo(() => queries.gallery(orgId, id), [orgId, id]),
    { pageSize: PAGE_SIZE, copyName: 'gallery' },
  );
  // With nothing to narrow by this is the same query, which Firestore then serves once.
  const found = usePagedList<MediaItem>(
    useMemo(
      () => queries.gallery(orgId, id, kind, asked),
      [orgId, id, kind, asked],
    ),
    { pageSize: PAGE_SIZE },
  );

  const narrowed = !!(kind || prefix);
  // Until the server answers, and offline, what is already here is searched.
  const loading = found.loading || asked !== prefix;
  const candidates = loading ? all.items : found.items;
  const items = useMemo(
    () =>
      candidates.filter(
        item =>
          (!kind || item.kind === kind) &&
          (!prefix || item.tagPrefixes.includes(prefix)),
      ),
    [candidates, kind, prefix],
  );
  const list = narrowed ? { ...found, items, loading } : all;

  return {
    list,
    narrowed,
    kind,
    setKind,
    search,
    setSearch,
    // Taken from the results, so they never tell of a file that is closed to this member.
    suggestions: useMemo(
      () =>
        suggestTags(list.items, search)
          .filter(tag => tag !== tidyTag(search))
          .slice(0, MAX_SUGGESTIONS),
      [list.items, search],
    ),
  };
}

export type Gallery = ReturnType<typeof useGallery>;
