import type { RecordingKey } from '../../core/recording/api';
import { logFailure } from '../shared/errors';
import { pagesOf } from '../shared/firestore';
import type { Crew } from './jobs';
import { changeInCall, dropLegs, RECORDINGS, workFolder } from './records';
import type { Lease, Recording } from './state';

/** How long a recording may go without progress, before it has begun and after. */
const PATIENCE_MS = { starting: 90_000, started: 10 * 60_000 };
/**
 * An outage also stops progress. So one that has begun then gets this long, with the functions and the store running.
 * Failing deletes its footage, so the operator first gets time to mend a full store or a broken deployment.
 */
const LAST_CHANCE_MS = { empty: 5 * 60_000, withFootage: 24 * 60 * 60_000 };

const hasRunOut = (lease: Lease | null) => !!lease && lease.until < Date.now();

const isStuck = ({ outcome, startedAt, progressAt }: Recording) =>
  !outcome &&
  Date.now() - progressAt >
    PATIENCE_MS[startedAt === null ? 'starting' : 'started'];

function judgeStuck(recording: Recording, storeAnswers: boolean) {
  const {
    startedAt,
    progressAt,
    stalledAt = 0,
    partCount,
    waiting,
  } = recording;
  const lastChanceMs =
    LAST_CHANCE_MS[partCount + waiting.length > 0 ? 'withFootage' : 'empty'];
  if (startedAt !== null && (!storeAnswers || stalledAt < progressAt)) {
    recording.stalledAt = storeAnswers ? Date.now() : 0;
  } else if (Date.now() - stalledAt > lastChanceMs) {
    recording.outcome = 'failed';
  }
}

async function rescue(crew: Crew, key: RecordingKey, stuck: boolean) {
  const storeAnswers =
    stuck &&
    (await crew.ports
      .blobs()
      .list(workFolder(key.recordingId))
      .then(
        () => true,
        () => false,
      ));
  await changeInCall(crew, key, (recording, change) => {
    recording.recorderDown ||= hasRunOut(recording.legs[0]);
    dropLegs(recording, change, recording.legs.filter(hasRunOut));
    if (hasRunOut(recording.finisher)) {
      recording.finisher = null;
    }
    if (isStuck(recording)) {
      judgeStuck(recording, storeAnswers);
    }
  });
}

/** Replaces work that went silent and that the queue did not run again, and fails what is stuck. */
export async function sweepRecordings(crew: Crew) {
  for await (const page of pagesOf({ path: RECORDINGS })) {
    await Promise.all(
      page.map(async stored => {
        const recording = stored.data() as Recording;
        const { sessionId, legs, finisher } = recording;
        const key = { sessionId, recordingId: stored.id };
        const stuck = isStuck(recording);
        if (stuck || [...legs, finisher].some(hasRunOut)) {
          await rescue(crew, key, stuck).catch(
            logFailure('A recording could not be swept', key),
          );
        }
      }),
    );
  }
}
