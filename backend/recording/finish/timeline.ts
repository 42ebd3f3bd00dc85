import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { MAX_MOMENTS } from '../../../core/recording/limits';
import type { CallMoment, Timeline } from '../../../core/recording/model';
import { queries } from '../../../core/recording/queries';
import { userRef } from '../../accounts/users';
import { pagesOf } from '../../shared/firestore';
import type { Span } from '../segment';

/** The snapshots, freezes and notes of a stretch of a call. */
export async function timelineOf(
  sessionId: string,
  { from, to }: Span,
): Promise<Timeline> {
  const all: CallMoment[] = [];
  const inVideo = (time: Timestamp) => Math.ceil(time.toMillis() - from);
  for await (const events of pagesOf(
    queries.eventsSince(sessionId, new Date(from)),
  )) {
    for (const { type, at } of events.map(event => event.data())) {
      if (type === 'snapshot' || type === 'freeze') {
        all.push({ kind: type, atMs: inVideo(at), text: null });
      }
    }
  }
  for await (const notes of pagesOf(queries.notes(sessionId))) {
    for (const { text, authorId, createdAt } of notes.map(note =>
      note.data(),
    )) {
      // A deleted person's notes have no text.
      if (text) {
        all.push({ kind: 'note', atMs: inVideo(createdAt), text, authorId });
      }
    }
  }
  const moments = all
    .filter(({ atMs }) => atMs >= 0 && atMs < to - from)
    .sort((a, b) => a.atMs - b.atMs)
    .slice(0, MAX_MOMENTS);
  const authorIds = new Set(moments.flatMap(({ authorId }) => authorId ?? []));
  return { moments, authorIds: [...authorIds] };
}

/** A deletion that runs before the timeline is stored would not find the notes in it. */
export async function withoutDeletedAuthors(
  { moments, authorIds }: Timeline,
  transaction: Transaction,
): Promise<Timeline> {
  const authors = await Promise.all(
    authorIds.map(uid => transaction.get(userRef(uid))),
  );
  const kept = authors.filter(user => !user.get('deleted')).map(({ id }) => id);
  return {
    moments: moments.filter(
      ({ authorId }) => !authorId || kept.includes(authorId),
    ),
    authorIds: kept,
  };
}
