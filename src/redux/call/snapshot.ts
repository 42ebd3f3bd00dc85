import dayjs from 'dayjs';
import { v4 as uuid } from 'uuid';
import { sessionTitle } from '../../../core/calls/model';
import { marksOn } from '../../../core/marks/model';
import { keepStill } from '../../services/media/outbox';
import { withMarks } from '../../services/media/painting';
import type { Upload } from '../../services/media/upload';
import { holdStill } from '../../services/media/uploads';
import type { Still } from '../../types/frames';
import { standingMarks } from '../slices/board';
import type { Thunk } from '../store';
import type { LiveCall } from './joinCall';

export interface Snapshot {
  still: Still;
  upload: Upload;
}

/** What the large tile shows now, and the way to a sharper picture of it. */
async function largeTile({ freezer, anchoring, sharpener }: LiveCall) {
  const frozen = freezer.shown.get();
  if (frozen) {
    const { sharpest } = freezer;
    return { ...frozen, sharpen: async () => (await sharpest) ?? frozen.still };
  }
  const { frame, ...moment } = await anchoring.capture();
  const still = await frame.still();
  return { ...moment, still, sharpen: () => sharpener.sharpen(uuid(), still) };
}

/** Resolves once the snapshot is safe on this device. Its upload outlasts the call. */
export const takeSnapshot =
  (call: LiveCall, measurementMm?: number): Thunk<Promise<Snapshot>> =>
  async (_, getState) => {
    const takenAt = Date.now();
    const standing = standingMarks(getState());
    const { view, still, sightings, sharpen } = await largeTile(call);
    const marks = marksOn(standing, view, call.freezer.shown.get()?.id);
    const name = `${sessionTitle(call.session.get())} ${dayjs(takenAt).format('HH.mm.ss')}.jpg`;

    const marked = await withMarks(still, marks, sightings);
    const upload = await holdStill(marked, {
      name,
      tags: [],
      source: {
        origin: 'snapshot',
        sessionId: call.seat.sessionId,
        takenAt,
        measurementMm,
      },
    });
    void sharpen()
      .then(async sharp => {
        if (sharp !== still) {
          await upload.replaceFile(
            await keepStill(name, await withMarks(sharp, marks, sightings)),
          );
        }
      })
      .catch(error => console.warn('A snapshot is kept as it was seen.', error))
      .then(() => upload.queue());
    return { still: marked, upload };
  };
