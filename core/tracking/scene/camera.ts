/** Follows the whole scene from each frame to the next. */
import type { Size } from '../../marks/space';
import { extentOf, gap, partOf, STILL, type Warp } from '../geometry/warp';
import { buildPyramid, type Pyramid } from '../image/pyramid';
import { latest, recall, type History } from './history';
import { measureMotion } from './motion';

export interface Camera {
  /** The frame that `pyramid` shows. */
  serial: number;
  pyramid: Pyramid;
  /** The pyramid before it, whose memory the next one takes over. */
  spare: Pyramid;
  /** The last motion, and the time that it took. */
  motion: Warp;
  elapsedMs: number;
  agreement: number;
}

/** The current frame, and what is known of how it follows from the last. */
export interface View {
  readonly serial: number;
  readonly pyramid: Pyramid;
  readonly previous: Pyramid;
  readonly extent: Size;
  readonly timeMs: number;
  readonly elapsedMs: number;
  readonly motion: Warp;
  /** The share of the scene that moved so. */
  readonly agreement: number;
  /** `guessed`: blurred or blank, so the last motion is assumed to go on. `cut`: another scene. */
  readonly link: 'measured' | 'guessed' | 'cut';
}

/** After a longer wait for a frame, earlier motion says nothing. */
export const PAUSE_MS = 400;
/** The share of its speed that the camera is assumed to keep through an unreadable frame. */
const GUESSED_SPEED = 0.8;
/** A clear, slow view does not become unreadable in one frame, except by a cut. */
const CLEAR_AGREEMENT = 0.7;
const SLOW_PER_MS = 0.1;

/** In tracker pixels: a guess at a longer movement may be off by a whole part. */
const MAX_SAFE_GUESS = 4;

/** Whether the scene may have moved far without being seen to. */
export const isBlind = ({ link, motion }: View) =>
  link === 'cut' || (link === 'guessed' && gap(motion, STILL) > MAX_SAFE_GUESS);

export const createCamera = (): Camera => ({
  serial: -1,
  pyramid: [],
  spare: [],
  motion: STILL,
  elapsedMs: 1,
  agreement: 1,
});

/** Moves on to the latest frame of the history. */
export function advance(camera: Camera, history: History): View {
  const frame = latest(history);
  const before = recall(history, frame.serial - 1) ?? frame;
  if (camera.serial !== before.serial) {
    Object.assign(camera, createCamera(), { pyramid: buildPyramid(before) });
  }
  const pyramid = buildPyramid(frame, camera.spare);
  const elapsedMs = Math.max(1, frame.timeMs - before.timeMs);
  const paused = elapsedMs > PAUSE_MS;
  const expected = partOf(
    camera.motion,
    paused ? 0 : Math.min(2, elapsedMs / camera.elapsedMs),
  );
  const measured = measureMotion(camera.pyramid, pyramid, expected);
  const motion = measured?.warp ?? partOf(expected, GUESSED_SPEED);
  const wasCalm =
    camera.agreement > CLEAR_AGREEMENT &&
    gap(expected, STILL) < SLOW_PER_MS * elapsedMs;
  const unlinked = paused || wasCalm ? 'cut' : 'guessed';
  if (before !== frame) {
    before.link = {
      serial: frame.serial,
      warp: measured || unlinked === 'guessed' ? motion : null,
    };
  }
  camera.serial = frame.serial;
  camera.spare = camera.pyramid;
  camera.pyramid = pyramid;
  // A jump that comes with a pause or a new frame size does not go on.
  camera.motion = paused || before.width !== frame.width ? STILL : motion;
  camera.elapsedMs = elapsedMs;
  camera.agreement = measured?.agreement ?? 0;
  return {
    serial: frame.serial,
    pyramid,
    previous: camera.spare,
    extent: extentOf(frame),
    timeMs: frame.timeMs,
    elapsedMs,
    motion,
    agreement: camera.agreement,
    link: measured ? 'measured' : unlinked,
  };
}
