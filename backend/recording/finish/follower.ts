import { anchorOf } from '../../../core/marks/anchors';
import { marksOn } from '../../../core/marks/model';
import { nextSightings, type Sightings } from '../../../core/marks/placing';
import type { Size } from '../../../core/marks/space';
import {
  BROWSER_TRACKING as TRACKING,
  createTracker,
  decodeKeyframe,
  restoreTracker,
  trackingSize,
  type Tracker,
} from '../../../core/tracking';
import { logFailure } from '../../shared/errors';
import type { TimedPicture } from './decoder';
import type { Replay, TimedMark } from './replay';
import { greyOf } from './yuv';

/** A mark is stored at pen-up. Looking for it from about pen-down, the tracker has it by then. */
const HEAD_START_MS = 2000;

/** What one part's follower hands to the next. */
export interface Followed {
  tracker: Uint8Array;
  /** Null for a keyframe that cannot be had. */
  keyframes: Map<string, Size | null>;
  anchored: Set<string>;
  sightings: Sightings;
  steppedAt: number;
}

/** Follows the call's anchored marks through the recorded pictures. It rests while there are none. */
export class Follower {
  sightings: Sightings;

  private tracker?: Tracker;
  private readonly keyframes: Followed['keyframes'];
  private readonly anchored: Set<string>;
  private steppedAt: number;

  constructor(
    private readonly replay: Replay,
    before?: Followed,
  ) {
    this.tracker = before && restoreTracker(before.tracker, TRACKING);
    // A keyframe that was missing may have been stored since.
    this.keyframes = new Map(
      [...(before?.keyframes ?? [])].filter(([, size]) => size),
    );
    this.anchored = new Set(before?.anchored);
    this.sightings = before?.sightings ?? {};
    this.steppedAt = before?.steppedAt ?? 0;
  }

  async step(picture: TimedPicture, view: string) {
    const { at } = picture;
    // A segment opens with the picture that the one before ended on.
    if (at <= this.steppedAt) {
      return;
    }
    const wanted = marksOn(this.replay.marks, view).filter(
      ({ keyframeId, from, to }) =>
        keyframeId && from - HEAD_START_MS <= at && at < to,
    );
    if (wanted.length > 0) {
      this.tracker ??= createTracker(TRACKING);
      await this.anchor(this.tracker, wanted);
      const grey = greyOf(picture, trackingSize(picture, TRACKING.longSide));
      const placements = this.tracker.step(grey, at);
      this.sightings = nextSightings(
        this.sightings,
        placements,
        at - this.steppedAt,
      );
    } else {
      this.tracker = undefined;
      this.keyframes.clear();
      this.anchored.clear();
      this.sightings = {};
    }
    this.steppedAt = at;
  }

  save(): Followed | undefined {
    const { tracker, keyframes, anchored, sightings, steppedAt } = this;
    return (
      tracker && {
        tracker: tracker.save(),
        keyframes,
        anchored,
        sightings,
        steppedAt,
      }
    );
  }

  private async anchor(tracker: Tracker, wanted: TimedMark[]) {
    const unusedMarks = new Set(this.anchored);
    const unusedKeyframes = new Set(this.keyframes.keys());
    for (const mark of wanted) {
      const keyframeId = mark.keyframeId ?? '';
      unusedMarks.delete(mark.id);
      unusedKeyframes.delete(keyframeId);
      if (!this.keyframes.has(keyframeId)) {
        this.keyframes.set(keyframeId, await this.load(tracker, keyframeId));
      }
      const size = this.keyframes.get(keyframeId);
      if (size && !this.anchored.has(mark.id)) {
        this.anchored.add(mark.id);
        tracker.setAnchor(anchorOf(mark, keyframeId, size));
      }
    }
    for (const id of unusedMarks) {
      this.anchored.delete(id);
      tracker.removeAnchor(id);
    }
    for (const id of unusedKeyframes) {
      this.keyframes.delete(id);
      tracker.removeKeyframe(id);
    }
  }

  private async load(tracker: Tracker, id: string) {
    const bytes = await this.replay.keyframe(id);
    if (!bytes) {
      return null;
    }
    try {
      const frame = decodeKeyframe(bytes);
      tracker.addKeyframe(id, frame);
      return { width: frame.width, height: frame.height };
    } catch (error) {
      logFailure('A keyframe could not be read', { id })(error);
      return null;
    }
  }
}
