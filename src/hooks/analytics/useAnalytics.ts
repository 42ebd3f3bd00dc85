import { useCallback, useMemo, useState } from 'react';
import {
  slotOf,
  type Period,
  type RollUp,
} from '../../../core/analytics/model';
import { queries } from '../../../core/analytics/queries';
import { periodStart, summarise } from '../../../core/analytics/summary';
import { countActiveMembers } from '../../services/analytics/activeMembers';
import { useMember } from '../useAccount';
import { useLoaded } from '../useLoaded';
import { usePagedList } from '../usePagedList';

/** The organisation's figures for its last days, kept up to date. */
export function useAnalytics(period: Period) {
  const { orgId } = useMember();
  const start = periodStart(period, Date.now());
  const rollUps = usePagedList<RollUp>(
    useMemo(
      () => queries.rollUpsFrom(orgId, slotOf(start).day),
      [orgId, start],
    ),
    // Local days touch one more day of UTC, and a page that is not full is the last.
    { pageSize: period + 2 },
  );
  const { items } = rollUps;
  const members = useLoaded(
    useCallback(
      async () =>
        items.length > 0
          ? { start, count: await countActiveMembers(orgId, start) }
          : undefined,
      [orgId, start, items],
    ),
  );
  // Each new roll-up counts again, and the period's last count stands meanwhile.
  const [last, setLast] = useState(members.value);
  if (members.value && members.value !== last) {
    setLast(members.value);
  }

  return {
    ...useMemo(() => summarise(items, start, period), [items, start, period]),
    activeMembers: last?.start === start ? last.count : undefined,
    status: members.error
      ? { ...rollUps, error: members.error, retry: members.retry }
      : rollUps,
  };
}
