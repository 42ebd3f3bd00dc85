import { removeUnpublished } from '../../media/items';
import { db } from '../../shared/firestore';
import { whileRenewing, type Crew, type Job } from '../jobs';
import {
  changeRecording,
  enterPieces,
  failRecording,
  findRecording,
  readValue,
  recordingRef,
  removePiece,
  storeBytes,
  storeValue,
  workFolder,
} from '../records';
import { gapSegment, type Segment, type Span } from '../segment';
import { LEASE_MS, nextStep, type Recording } from '../state';
import { renderPart, type Carry } from './part';
import { partRef, publish, type StoredPart } from './publish';
import { storedReplay } from './replay';

/** After this many tries at a segment, whatever cannot be decoded in it is left out. */
const STRICT_TRIES = 2;
/** A finisher that is behind hands on after this long, which leaves the next one time to publish. */
const SHIFT_MS = 10 * 60_000;

async function addPart(
  job: Job,
  crew: Crew,
  before: Recording,
  { span, key }: { span: Span; key?: string },
  { lenient, handOn }: { lenient: boolean; handOn: boolean },
) {
  const { sessionId, recordingId } = job;
  const blobs = crew.ports.blobs();
  const [segment, carry] = await Promise.all([
    key ? readValue<Segment>(blobs, key) : gapSegment(span),
    before.carryKey ? readValue<Carry>(blobs, before.carryKey) : undefined,
  ]);
  const part = await renderPart({ ...segment, ...span }, carry, {
    replay: await storedReplay(sessionId, span),
    longSide: before.plan.longSide,
    lenient,
  });
  const [partKey, carryKey] = await Promise.all([
    storeBytes(blobs, recordingId, part.bytes),
    storeValue(blobs, recordingId, part.carry),
  ]);
  const after = await enterPieces(crew, job, (recording, transaction) => {
    // A task can be delivered twice.
    if (recording.partCount !== before.partCount) {
      return;
    }
    const stored: StoredPart = {
      key: partKey,
      chunks: JSON.stringify(part.chunks),
    };
    transaction.create(partRef(recordingId, recording.partCount), stored);
    Object.assign(recording, {
      partCount: recording.partCount + 1,
      doneUntil: span.to,
      carryKey,
      progressAt: Date.now(),
      waiting: recording.waiting.filter(({ to }) => to > span.to),
      finisher: handOn ? null : recording.finisher,
    } satisfies Partial<Recording>);
  });
  const spent = after?.carryKey === carryKey ? [key, before.carryKey] : [];
  await Promise.all(spent.map(used => used && removePiece(blobs, used)));
  return after;
}

async function work(job: Job, crew: Crew, earlierTries: number) {
  const { recordingId } = job;
  const shiftEnds = Date.now() + SHIFT_MS;
  let recording = await findRecording(job);
  while (recording?.finisher?.token === job.token) {
    const step = nextStep(recording);
    if (step?.kind === 'render') {
      recording = await addPart(job, crew, recording, step, {
        lenient: earlierTries >= STRICT_TRIES,
        // A new task starts with all its tries.
        handOn: earlierTries > 0 || Date.now() > shiftEnds,
      });
    } else if (step?.kind === 'publish') {
      await (recording.carryKey
        ? publish(job, crew, recording, recording.carryKey)
        : failRecording(crew, job));
      recording = await findRecording(job);
    } else {
      if (step) {
        await crew.ports.blobs().removeFolder(workFolder(recordingId));
        await removeUnpublished(crew.ports.blobs(), recordingId);
        await db().recursiveDelete(recordingRef(recordingId));
      }
      return;
    }
  }
}

/** Finishes the waiting segments in order, and after the last one publishes the video. */
export async function runFinisher(job: Job, crew: Crew, earlierTries = 0) {
  const renew = () =>
    changeRecording(crew, job, ({ finisher }) => {
      if (finisher?.token === job.token) {
        finisher.until = Date.now() + LEASE_MS;
      }
    });
  await whileRenewing(job, renew, work(job, crew, earlierTries));
}
