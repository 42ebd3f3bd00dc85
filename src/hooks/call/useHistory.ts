import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Session } from '../../../core/calls/model';
import { queries } from '../../../core/calls/queries';
import { leaving } from '../../services/call/admission';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';
import { useWatched } from '../useWatched';

/** The member's own calls, newest first. */
export function useHistory() {
  const { id, orgId } = useMember();
  // A call that was just left would first show as one to rejoin.
  const isLeaving = useWatched(leaving);
  return usePagedList<Session>(
    useMemo(() => queries.history(orgId, id), [orgId, id]),
    // A call changes its session often, and the history lies under it.
    { copyName: 'history', paused: !useIsFocused() || isLeaving },
  );
}
