import type { RecordingKey } from '../../core/recording/api';
import { logFailure } from '../shared/errors';
import { pagesOf } from '../shared/firestore';
import type { Crew } from './jobs';
import { changeInCall, dropLegs, RECORDINGS } from './records';
import type { Lease, Recording } from './state';

/** How long a recording may go without progress, before it has begun and after. */
const PATIENCE_MS = { starting: 90_000, started: 15 * 60_000 };

const hasRunOut = (lease: Lease | null) => !!lease && lease.until < Date.now();

const isStuck = ({ outcome, startedAt, progressAt }: Recording) =>
  !outcome &&
  Date.now() - progressAt >
    PATIENCE_MS[startedAt === null ? 'starting' : 'started'];

const rescue = (crew: Crew, key: RecordingKey) =>
  changeInCall(crew, key, (recording, change) => {
    recording.recorderDown ||= hasRunOut(recording.legs[0]);
    dropLegs(recording, change, recording.legs.filter(hasRunOut));
    if (hasRunOut(recording.finisher)) {
      recording.finisher = null;
    }
    if (isStuck(recording)) {
      recording.outcome = 'failed';
    }
  });

/** Replaces work that went silent and that the queue did not run again, and fails what is stuck. */
export async function sweepRecordings(crew: Crew) {
  for await (const page of pagesOf({ path: RECORDINGS })) {
    await Promise.all(
      page.map(async stored => {
        const recording = stored.data() as Recording;
        const { sessionId, legs, finisher } = recording;
        const key = { sessionId, recordingId: stored.id };
        if (isStuck(recording) || [...legs, finisher].some(hasRunOut)) {
          await rescue(crew, key).catch(
            logFailure('A recording could not be swept', key),
          );
        }
      }),
    );
  }
}
