import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Ring } from '../../../core/ringing/model';
import { queries } from '../../../core/ringing/queries';
import { createSession } from '../../services/call/entry';
import { serverNow } from '../../services/ringing/presence';
import { answerRing, ringMember } from '../../services/ringing/rings';
import type { MemberNavigation } from '../../types/navigation';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';
import { useTask } from '../useTask';
import { useRungCall } from './useRungCall';

/** Dismissing one shows the next. */
const SHOWN = 3;
/** After this, a caller who rang from the Lobby and never joined has given up. */
const LOBBY_PATIENCE_MS = 5 * 60_000;

/** The newest rings that the member missed and has not yet dismissed. */
export function useMissedRings() {
  const { id, orgId } = useMember();
  return usePagedList<Ring>(
    useMemo(() => queries.missed(orgId, id), [orgId, id]),
    { pageSize: SHOWN },
  ).items;
}

/** A missed call that the member is not in, and the ways to answer it late. */
export function useMissedCall(ring: Ring) {
  const navigation = useNavigation<MemberNavigation>();
  const call = useRungCall(ring);
  const dismiss = useTask(() => answerRing(ring.sessionId, 'dismissed'));
  const callBack = useTask(async () => {
    const { sessionId } = await createSession('call');
    await ringMember(sessionId, ring.fromId);
    navigation.navigate('Room', { sessionId });
    await dismiss.run();
  });
  if (!call || call.joined) {
    return null;
  }
  const { state } = call.session;
  const awaited =
    state === 'live' ||
    (state === 'waiting' && serverNow() - ring.rungAt < LOBBY_PATIENCE_MS);
  return { ...call, awaited, dismiss, callBack };
}
