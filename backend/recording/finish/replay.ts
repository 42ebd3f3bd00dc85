import type { Timestamp } from 'firebase-admin/firestore';
import type { StillDocument } from '../../../core/calls/model';
import { queries } from '../../../core/calls/queries';
import { MAX_MARKS } from '../../../core/marks/limits';
import type { Annotation, Mark } from '../../../core/marks/model';
import { sessionPart } from '../../calls/sessions';
import { buildQuery } from '../../shared/firestore';
import type { Span } from '../segment';

/** Bounds the work for a segment, however many marks were erased since. */
const MAX_CHANGES = 4 * MAX_MARKS;

/** A mark, and when it stood. */
export type TimedMark = Mark & Span;

/** What people drew on a stretch of the call. */
export interface Replay {
  /** Oldest first. */
  marks: TimedMark[];
  keyframe(id: string): Promise<Uint8Array | undefined>;
  still(freezeId: string): Promise<StillDocument<Buffer, unknown> | undefined>;
}

export async function storedReplay(
  sessionId: string,
  span: Span,
): Promise<Replay> {
  // In this order, a mark that is erased between the two reads is in the second.
  const standing = await buildQuery(
    queries.standingMarks(sessionId, new Date(span.from)),
  )
    .limit(MAX_MARKS)
    .get();
  const changed = await buildQuery(
    queries.marksChangedSince(sessionId, new Date(span.from)),
  )
    .limit(MAX_CHANGES)
    .get();
  const marks = new Map<string, TimedMark>();
  for (const stored of [...standing.docs, ...changed.docs]) {
    const mark = stored.data() as Annotation<Timestamp>;
    marks.set(stored.id, {
      ...mark,
      id: stored.id,
      from: mark.createdAt.toMillis(),
      to: mark.deletedAt?.toMillis() ?? Infinity,
    });
  }
  const read = async (collection: string, id: string) =>
    (await sessionPart(sessionId, collection, id).get()).data();
  return {
    // A deleted person's notes have no text.
    marks: [...marks.values()]
      .filter(({ type, text }) => type !== 'text' || text)
      .sort((a, b) => a.from - b.from),
    keyframe: async id => (await read('keyframes', id))?.bytes,
    still: async id =>
      (await read('stills', id)) as StillDocument<Buffer> | undefined,
  };
}
