import { Bytes, serverTimestamp, setDoc } from 'firebase/firestore';
import { STILL_MAX_BYTES } from '../../../core/calls/limits';
import type { StillDocument } from '../../../core/calls/model';
import { parseJson } from '../../../core/json';
import { posesOf, posesSchema, sightingsAt } from '../../../core/marks/placing';
import type { CallSeat, FrozenView } from '../../types/call';
import type { Still } from '../../types/frames';
import { errorCode } from '../../utils/errors';
import { docAt, watchDocument, type OnError } from '../documents';
import { device } from '../environment';

const REDUCED_QUALITY = 0.6;
const SHRINK_STEP = 0.7;

const pathOf = (sessionId: string, freezeId: string) =>
  `sessions/${sessionId}/stills/${freezeId}`;

/** Lowers a still's quality, and then its size, until it fits. */
export async function fitStill(
  still: Still,
  maxBytes = STILL_MAX_BYTES,
): Promise<Still> {
  let fitted = still;
  for (let scale = 1; fitted.jpeg.length > maxBytes; scale *= SHRINK_STEP) {
    const size = {
      width: Math.ceil(still.width * scale),
      height: Math.ceil(still.height * scale),
    };
    fitted = await device().frames.paint({
      ...size,
      layers: [{ still }],
      quality: REDUCED_QUALITY,
    });
  }
  return fitted;
}

const rounded = (_: string, value: unknown) =>
  typeof value === 'number' ? Number(value.toFixed(5)) : value;

export function saveFrozenView(
  { sessionId, uid }: CallSeat,
  { id, view, still, sightings }: FrozenView,
) {
  const document: StillDocument<Bytes, unknown> = {
    authorId: uid,
    view,
    width: still.width,
    height: still.height,
    jpeg: Bytes.fromUint8Array(still.jpeg),
    poses: JSON.stringify(posesOf(sightings), rounded),
    createdAt: serverTimestamp(),
  };
  // A write that is sent again is refused if the first one arrived. The freeze checks that it did.
  return setDoc(docAt(pathOf(sessionId, id)), document).catch(error => {
    if (errorCode(error) !== 'permission-denied') {
      throw error;
    }
  });
}

export const watchFrozenView = (
  sessionId: string,
  freezeId: string,
  onFound: (frozen: FrozenView) => void,
  onError: OnError,
) =>
  watchDocument<StillDocument<Bytes>>(
    pathOf(sessionId, freezeId),
    found => {
      if (found) {
        const { id, view, width, height, jpeg, poses } = found;
        onFound({
          id,
          view,
          still: { width, height, jpeg: jpeg.toUint8Array() },
          sightings: sightingsAt(parseJson(posesSchema, poses) ?? {}),
        });
      }
    },
    onError,
  );
