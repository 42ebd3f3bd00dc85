import type { Timeline } from '../../core/recording/model';
import { queries } from '../../core/recording/queries';
import { FieldValue } from 'firebase-admin/firestore';
import { db, pagesOf } from '../shared/firestore';
import type { Crew } from './jobs';
import { discardRecording } from './records';

/** Removes a person's unfinished recordings, their marks on videos, and their notes from timelines. Safe to repeat. */
export async function forgetInRecordings(crew: Crew, uid: string) {
  for await (const recordings of pagesOf(queries.unfinishedOf(uid))) {
    for (const recording of recordings) {
      const sessionId = recording.get('sessionId');
      await discardRecording(crew, { sessionId, recordingId: recording.id });
    }
  }
  for await (const marks of pagesOf(queries.videoMarksBy(uid))) {
    const batch = db().batch();
    marks.forEach(mark => batch.delete(mark.ref));
    await batch.commit();
  }
  for await (const timelines of pagesOf(queries.timelinesQuoting(uid))) {
    for (const timeline of timelines) {
      const { moments } = timeline.data() as Timeline;
      await timeline.ref.update({
        moments: FieldValue.arrayRemove(
          ...moments.filter(({ authorId }) => authorId === uid),
        ),
        authorIds: FieldValue.arrayRemove(uid),
      });
    }
  }
}
