import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { Timestamp } from 'firebase-admin/firestore';
import { sessionTitle } from '../../../core/calls/model';
import { readSession, sessionIn, sessionRef } from '../../calls/sessions';
import type { BlobStore } from '../../media/blobs';
import { itemRef, publishItem, type ItemDraft } from '../../media/items';
import { pagesOf } from '../../shared/firestore';
import type { Crew, Job } from '../jobs';
import {
  discardRecording,
  findRecording,
  readValue,
  recordingRef,
} from '../records';
import { listedWith, type Recording } from '../state';
import type { Chunk } from './mp4';
import { wrapParts, type Carry } from './part';
import { timelineOf, withoutDeletedAuthors } from './timeline';

const READ_AHEAD = 6;

/** recordings/{id}/parts/{number} */
export interface StoredPart {
  key: string;
  /** As JSON, which Firestore handles far faster than thousands of numbers. */
  chunks: string;
}

const partsOf = (recordingId: string) =>
  recordingRef(recordingId).collection('parts');

/** Padded, so that the ids sort as the numbers do. */
export const partRef = (recordingId: string, number: number) =>
  partsOf(recordingId).doc(String(number).padStart(6, '0'));

/** The whole MP4 as a stream, with only a few parts in memory at a time. */
async function joinParts(blobs: BlobStore, recordingId: string, carry: Carry) {
  const parts: StoredPart[] = [];
  for await (const page of pagesOf({ path: partsOf(recordingId).path })) {
    parts.push(...page.map(part => part.data() as StoredPart));
  }
  const { head, tail, fileBytes } = await wrapParts(
    parts.flatMap(({ chunks }): Chunk[] => JSON.parse(chunks)),
    carry,
  );
  async function* bytes() {
    yield head;
    yield* Readable.from(parts).map(
      async ({ key }: StoredPart) => buffer(await blobs.read(key)),
      { concurrency: READ_AHEAD },
    );
    yield tail;
  }
  return {
    stream: Readable.from(bytes(), { objectMode: false }),
    sizeBytes: fileBytes,
  };
}

/** Makes the media item. The recording leaves its session's list in the same transaction. */
export async function publish(
  job: Job,
  crew: Crew,
  { orgId, ownerId, startedAt, doneUntil }: Recording,
  carryKey: string,
) {
  const { sessionId, recordingId: id } = job;
  const blobs = crew.ports.blobs();
  const span = { from: startedAt ?? 0, to: doneUntil ?? 0 };
  const carry = await readValue<Carry>(blobs, carryKey);
  const [original, timeline, session] = await Promise.all([
    joinParts(blobs, id, carry),
    timelineOf(sessionId, span),
    readSession(sessionId),
  ]);
  const draft: ItemDraft = {
    id,
    orgId,
    ownerId,
    sessionId,
    kind: 'video',
    origin: 'recording',
    name: `${sessionTitle(session)}.mp4`,
    mime: 'video/mp4',
    ...carry.film.size,
    durationMs: span.to - span.from,
    createdAt: Timestamp.fromMillis(span.from),
  };
  const files = { original, poster: carry.film.poster.jpeg };
  const item = await publishItem(blobs, draft, files, async transaction => {
    const call = await transaction.get(sessionRef(sessionId));
    const recording = await findRecording(job, transaction);
    if (!recording || recording.outcome) {
      return false;
    }
    const current = await withoutDeletedAuthors(timeline, transaction);
    // Tags can still arrive while the file is being stored.
    draft.tags = recording.tags;
    recording.outcome = 'ready';
    transaction.set(recordingRef(id), recording);
    transaction.set(itemRef(id).collection('timeline').doc('call'), current);
    transaction.update(call.ref, {
      recordings: listedWith(sessionIn(call).recordings, id, recording),
    });
    return true;
  });
  if (!item) {
    await discardRecording(crew, job);
  }
}
