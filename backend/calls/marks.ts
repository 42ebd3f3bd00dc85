import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { queries } from '../../core/calls/queries';
import { db, pagesOf } from '../shared/firestore';

/** Skips marks that are missing or already deleted, so that `deletedAt` is set once. */
export async function deleteMarks(marks: DocumentSnapshot[]) {
  const batch = db().batch();
  const now = FieldValue.serverTimestamp();
  marks
    .filter(mark => mark.get('deleted') === false)
    .forEach(mark =>
      batch.update(mark.ref, { deleted: true, deletedAt: now, changedAt: now }),
    );
  await batch.commit();
}

/** Deletes the marks of one freeze, or of all. */
export async function clearFrozenLayer(sessionId: string, freezeId?: string) {
  for await (const marks of pagesOf(queries.frozenMarks(sessionId))) {
    await deleteMarks(
      marks.filter(mark => !freezeId || mark.get('freezeId') === freezeId),
    );
  }
}
