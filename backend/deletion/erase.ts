import { FieldValue } from 'firebase-admin/firestore';
import { DELETED_USER } from '../../core/accounts/model';
import { requestPath } from '../../core/deletion/model';
import { queries } from '../../core/deletion/queries';
import { queries as manualQueries } from '../../core/manuals/queries';
import { forgetAccount } from '../accounts/forget';
import { dropFromCalls } from '../accounts/members';
import { userRef } from '../accounts/users';
import { sessionPart } from '../calls/sessions';
import { eraseFromChat } from '../chat/erase';
import { removeMediaOf } from '../media/owner';
import type { Ports } from '../ports';
import { forgetInRecordings } from '../recording/forget';
import { queuedCrew } from '../recording/jobs';
import { db, deleteAll, pagesOf } from '../shared/firestore';

const now = () => FieldValue.serverTimestamp();

/** Also in the calls of other organisations that they visited. */
async function eraseFromCalls(uid: string) {
  for await (const calls of pagesOf(queries.callsOf(uid))) {
    const batch = db().batch();
    calls.forEach(({ id }) =>
      batch.set(
        sessionPart(id, 'participants', uid),
        { name: DELETED_USER },
        { merge: true },
      ),
    );
    await batch.commit();
  }
  for await (const marks of pagesOf(queries.textMarksBy(uid))) {
    const batch = db().batch();
    // Changed and not removed, since that is how a live call learns that a mark is gone.
    marks.forEach(mark =>
      batch.update(mark.ref, {
        text: null,
        deleted: true,
        deletedAt: mark.get('deletedAt') ?? now(),
        changedAt: now(),
      }),
    );
    await batch.commit();
  }
}

/**
 * Removes all that is a user's. Every step can be repeated, and the request is marked
 * done last, so running this again after a crash finishes the work.
 */
export async function eraseUser(ports: Ports, uid: string) {
  await Promise.all([forgetAccount(uid), dropFromCalls(uid)]);
  // Before their media goes, since this edits the timelines under their own recordings too.
  await forgetInRecordings(queuedCrew(ports), uid);
  const steps = [
    removeMediaOf(ports.blobs(), uid),
    eraseFromChat(uid),
    eraseFromCalls(uid),
    deleteAll(manualQueries.progressOf(uid)),
  ];
  // One step's failure must not end the task while the others are still at work.
  await Promise.allSettled(steps);
  await Promise.all(steps);
  await db()
    .batch()
    .update(userRef(uid), { deletedAt: now() })
    .update(db().doc(requestPath(uid)), { state: 'done', doneAt: now() })
    .commit();
}
