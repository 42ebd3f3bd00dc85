import { audiencesOf, FILE_GONE } from '../../core/media/model';
import type { RecordingApi } from '../../core/recording/api';
import { findItem, itemRef } from '../media/items';
import type { Handlers } from '../shared/domain';
import { missing } from '../shared/errors';
import { db } from '../shared/firestore';

export const videoMarkHandlers = {
  async eraseMarks({ mediaId, markIds }, caller) {
    const member = await caller.member();
    const item = await findItem(mediaId);
    if (!item || !audiencesOf(member).includes(item.audience)) {
      throw missing(FILE_GONE);
    }

    const batch = db().batch();
    const marks = itemRef(mediaId).collection('marks');
    new Set(markIds).forEach(id => batch.delete(marks.doc(id)));
    await batch.commit();
  },
} satisfies Partial<Handlers<RecordingApi>>;
