import { useCallback, useMemo } from 'react';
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
        items.length > 0 ? countActiveMembers(orgId, start) : undefined,
      [orgId, start, items],
    ),
  );

  return {
    ...useMemo(() => summarise(items, start, period), [items, start, period]),
    activeMembers: members.value,
    status: members.error
      ? { ...rollUps, error: members.error, retry: members.retry }
      : rollUps,
  };
}
