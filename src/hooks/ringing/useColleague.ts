import { useSyncExternalStore } from 'react';
import {
  isOnline,
  presencePath,
  ringPath,
  type Presence,
  type Ring,
} from '../../../core/ringing/model';
import { serverNow } from '../../services/ringing/presence';
import { hangUp, ringMember } from '../../services/ringing/rings';
import { useDocument } from '../useDocument';
import { useTask } from '../useTask';

const RECHECK_MS = 5000;

function everyFewSeconds(recheck: () => void) {
  const timer = setInterval(recheck, RECHECK_MS);
  return () => clearInterval(timer);
}

/** Whether a member's app can ring now, how this call's ring to them stands, and the way to start or stop it. */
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
  const ringing = ring?.state === 'ringing';
  const toggle = useTask(() =>
    ringing ? hangUp(ring) : ringMember(sessionId, member.id),
  );
  return { online, ring, ringing, toggle };
}
