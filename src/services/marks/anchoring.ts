import { createWatchable } from '../../../core/emitter';
import { anchorOf } from '../../../core/marks/anchors';
import type { Mark } from '../../../core/marks/model';
import { nextSightings, type Sightings } from '../../../core/marks/placing';
import type { Size } from '../../../core/marks/space';
import type { Track } from '../../../core/peer/rtc';
import type { Placements } from '../../../core/tracking/types';
import type { Moment } from '../../types/call';
import type { ViewTap } from '../../types/frames';
import { Problem } from '../../utils/errors';
import type { Connection } from '../call/connection';
import { device } from '../environment';
import { Keyframes } from './keyframes';

/** Follows the marks of the large tile through the video that this device shows. */
export class Anchoring {
  /** Null until the video has shown a frame. */
  readonly picture = createWatchable<Size | null>(null);
  readonly sightings = createWatchable<Sightings>({});
  readonly keyframes: Keyframes;

  private readonly tap: ViewTap;
  private readonly anchored = new Map<string, Mark>();
  private wanted: Mark[] = [];
  private view = '';
  private lastStep = Date.now();

  constructor(call: Connection) {
    this.tap = device().frames.tap({
      onSize: this.picture.set,
      onPlacements: placements => this.place(placements),
    });
    this.keyframes = new Keyframes(call, this.tap, () => this.syncAnchors());
    call.onOver(() => this.tap.close());
  }

  show(view: string, track: Track | null, tracking: boolean) {
    this.view = view;
    this.picture.set(null);
    this.sightings.set({});
    this.tap.watch(track, tracking);
  }

  /** The marks of the view on show. A keyframe is fetched only for a mark that is stored. */
  follow(marks: Mark[], isStored: (mark: Mark) => boolean) {
    const keyframesOf = (some: Mark[]) =>
      new Set(some.flatMap(mark => mark.keyframeId ?? []));
    this.wanted = marks;
    this.syncAnchors();
    this.keyframes.keep(
      keyframesOf(marks),
      keyframesOf(marks.filter(isStored)),
    );
  }

  async capture(): Promise<Moment> {
    if (!this.picture.get()) {
      throw new Problem('There is no picture yet.');
    }
    const { view } = this;
    const last = this.sightings.get();
    const frame = await this.tap.hold();
    const { placements } = frame;
    return {
      view,
      frame,
      sightings: placements ? nextSightings(last, placements, 0) : last,
    };
  }

  private syncAnchors() {
    const gone = new Set(this.anchored.keys());
    for (const mark of this.wanted) {
      gone.delete(mark.id);
      const size = mark.keyframeId && this.keyframes.sizeOf(mark.keyframeId);
      if (mark.keyframeId && size && this.anchored.get(mark.id) !== mark) {
        this.anchored.set(mark.id, mark);
        this.tap.setAnchor(anchorOf(mark, mark.keyframeId, size));
      }
    }
    gone.forEach(id => {
      this.anchored.delete(id);
      this.tap.removeAnchor(id);
    });
  }

  private place(placements: Placements) {
    const now = Date.now();
    if (this.anchored.size > 0) {
      this.sightings.set(
        nextSightings(this.sightings.get(), placements, now - this.lastStep),
      );
    }
    this.lastStep = now;
  }
}
