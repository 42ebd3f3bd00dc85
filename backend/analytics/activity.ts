import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { Counts } from '../../core/analytics/model';
import type { ProgressDocument } from '../../core/manuals/progress';
import { sessionIn } from '../calls/sessions';

/** All that one document stands for so far. */
export interface Activity {
  orgId: string;
  at: Timestamp;
  memberIds: string[];
  counts: Partial<Counts>;
}

export function sessionActivity(stored: DocumentSnapshot): Activity {
  const session = sessionIn(stored);
  const { startedAt, endedAt, attendeeIds } = session;
  const memberIds = attendeeIds.filter(uid => session.memberIds.includes(uid));
  const wasCall = session.kind === 'call' && attendeeIds.length > 0;
  return {
    orgId: session.orgId,
    at: startedAt,
    memberIds,
    counts: {
      calls: Number(wasCall),
      callMs:
        wasCall && endedAt
          ? Math.round(endedAt.toMillis() - startedAt.toMillis())
          : 0,
      guests: attendeeIds.length - memberIds.length,
      snapshots: session.snapshotCount,
      recordings: session.recordingCount,
    },
  };
}

export function progressActivity(stored: DocumentSnapshot): Activity {
  const progress = stored.data() as ProgressDocument<Timestamp>;
  const [, uid] = stored.ref.path.split('/');
  return {
    orgId: progress.orgId,
    at: progress.updatedAt,
    memberIds: [uid],
    counts: { completions: progress.finishes },
  };
}
