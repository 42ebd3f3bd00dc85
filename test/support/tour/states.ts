// States that take long to come about, stored as the server would store them.
import { sessionRef } from '../../../backend/calls/sessions';
import type { RecordingStatus } from '../../../core/recording/model';
import type { Ring, RingState } from '../../../core/ringing/model';
import type { SampleMember } from '../../../dev/sample/people';
import { ringRef } from '../ringing';

/** Lists recordings on a session, with no recorder behind them. */
export const listRecordings = (
  sessionId: string,
  owner: SampleMember,
  ...recordings: Partial<RecordingStatus>[]
) =>
  sessionRef(sessionId).update({
    recordings: recordings.map((details, index): RecordingStatus => ({
      id: `${sessionId}-${index}`,
      ownerId: owner.id,
      state: 'on',
      startedAt: Date.now() - 67_000,
      endsAt: Date.now() + 3_600_000,
      missingIds: [],
      ...details,
    })),
  });

export function addRing(
  sessionId: string,
  from: SampleMember,
  to: SampleMember,
  state: RingState = 'ringing',
) {
  const ring: Ring<Date> = {
    orgId: to.orgId,
    sessionId,
    fromId: from.id,
    toId: to.id,
    partyIds: [from.id, to.id],
    state,
    mailed: true,
    rungAt: new Date(),
    purgeAt: new Date(Date.now() + 3_600_000),
  };
  return ringRef(to, sessionId).set(ring);
}
