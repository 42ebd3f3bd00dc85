import { useMemo } from 'react';
import type { Conversation } from '../../../core/chat/model';
import { queries } from '../../../core/chat/queries';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';

export const INBOX_COPY = 'chat/inbox';

/** The member's conversations by recency. A direct one appears with its first message. */
export function useInbox() {
  const { id, orgId } = useMember();
  const list = usePagedList<Conversation>(
    useMemo(() => queries.inbox(orgId, id), [orgId, id]),
    { copyName: INBOX_COPY },
  );
  const items = useMemo(
    () => list.items.filter(({ kind, last }) => kind === 'group' || last),
    [list.items],
  );
  return { ...list, items };
}
