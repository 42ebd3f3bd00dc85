import {
  FRAME_MS,
  LANDSCAPE,
  shoot,
  toPicturePoint,
  toScenePoint,
} from '../../../bench/tracking/film';
import { applyPose } from '../../../core/marks/space';
import {
  createTracker,
  decodeKeyframe,
  encodeKeyframe,
  PHONE_TRACKING,
} from '../../../core/tracking';

export const HOME = { x: 800, y: 790, span: 900, roll: 0 };

export const paint = (brightnessAt, { width, height } = LANDSCAPE) => {
  const pixels = new Uint8ClampedArray(width * height);
  for (let at = 0; at < pixels.length; at++) {
    pixels[at] = brightnessAt(at % width, (at / width) | 0, at);
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
};

export const retouch = (frame, change) =>
  paint((x, y, at) => change(frame.pixels[at], x, y), frame);

/** A pattern unlike anything on the machine. */
export const cloth = (x, y) =>
  120 +
  45 * Math.sin(x / 2.3 + 2 * Math.sin(y / 5)) +
  45 * Math.sin(y / 2.9 + 2 * Math.cos(x / 7));

/** An effect that shows a small round part in each of these columns, and the middle of one. */
export const partAt =
  (...middles) =>
  frame =>
    retouch(frame, (value, x, y) => {
      const middle = middles.find(
        at => (x - at) ** 2 + (y - 135) ** 2 < 16 ** 2,
      );
      return middle === undefined ? value : cloth(x - middle, y);
    });
export const pointAt = middle => ({ x: (middle + 0.5) / 320, y: 135.5 / 180 });

/** In pixels of the frame. */
export const pixelsBetween = (a, b, { width, height } = LANDSCAPE) =>
  Math.hypot((a.x - b.x) * width, (a.y - b.y) * height);

/** A camera on the drawn machine, and a tracker that watches its video. */
export class Studio {
  aim = HOME;
  size = LANDSCAPE;
  timeMs = 0;
  placements = {};
  marks = {};
  /** Applied to every frame. */
  effect = frame => frame;
  tracker = createTracker(PHONE_TRACKING);

  frame() {
    return this.effect(shoot([this.aim], this.size));
  }

  /** Draws on the current view. The tracker hears of it when the result is called. */
  sketch(id, point, radius = 0) {
    const bytes = encodeKeyframe(this.frame());
    this.marks[id] = { point, part: toScenePoint(point, this.aim, this.size) };
    return () => {
      this.tracker.setAnchor({ id, keyframeId: id, point, radius });
      this.tracker.addKeyframe(id, decodeKeyframe(bytes));
    };
  }

  draw(id, point, radius = 0) {
    this.sketch(id, point, radius)();
    this.step();
  }

  step(frame = this.frame()) {
    this.timeMs += FRAME_MS;
    this.placements = this.tracker.step(frame, this.timeMs);
  }

  wait(frames) {
    const frame = this.frame();
    for (let i = 0; i < frames; i++) {
      this.step(frame);
    }
  }

  moveTo(change, frames, afterEach = () => {}) {
    const from = this.aim;
    for (let i = 1; i <= frames; i++) {
      const share = (1 - Math.cos((Math.PI * i) / frames)) / 2;
      this.aim = { ...from };
      for (const key of Object.keys(change)) {
        this.aim[key] += share * (change[key] - from[key]);
      }
      this.step();
      afterEach();
    }
  }

  shownAt(id) {
    return applyPose(this.marks[id].point, this.placements[id].pose);
  }

  /** Pixels between a mark and its part; infinite unless it is tracked. */
  errorOf(id) {
    const truth = toPicturePoint(this.marks[id].part, this.aim, this.size);
    return this.placements[id].state === 'tracked'
      ? pixelsBetween(this.shownAt(id), truth, this.size)
      : Infinity;
  }
}

export const SPOT = { x: 0.42, y: 0.45 };

/** A studio with one mark, 'a'. */
export function marked() {
  const studio = new Studio();
  studio.draw('a', SPOT);
  return studio;
}
