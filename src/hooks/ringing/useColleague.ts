import { useSyncExternalStore } from 'react';
import {
  isOnline,
  presencePath,
  ringPath,
  type Presence,
  type Ring,
} from '../../../core/ringing/model';
import { serverNow } from '../../services/ringing/presence';
import { useDocument } from '../useDocument';

const RECHECK_MS = 5000;

function everyFewSeconds(recheck: () => void) {
  const timer = setInterval(recheck, RECHECK_MS);
  return () => clearInterval(timer);
}

/** Whether a member's app can ring now, and how this call's ring to them stands. */
export function useColleague(
  member: { orgId: string; id: string },
  sessionId: string,
) {
  const presence = useDocument<Presence>(presencePath(member)).value;
  const ring = useDocument<Ring>(
    ringPath(member.orgId, sessionId, member.id),
  ).value;
  const online = useSyncExternalStore(everyFewSeconds, () =>
    presence === undefined
      ? undefined
      : isOnline(presence?.seenAt, serverNow()),
  );
  return { online, ring };
}
