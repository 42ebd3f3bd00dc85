import type { PicturePoint, Pose, Size } from '../marks/space';

/** An upright, unmirrored picture, one byte of brightness a pixel, row after row. */
export interface GreyFrame extends Size {
  readonly pixels: Uint8Array;
}

/** The place on a keyframe that a mark holds on to. */
export interface Anchor {
  readonly id: string;
  readonly keyframeId: string;
  /** What must stay on the object: an arrow's tip, a stroke's centre, a text's point. */
  readonly point: PicturePoint;
  /** Half the mark's extent, as a share of the picture's long side; 0 for a single point. */
  readonly radius: number;
}

export interface Placement {
  /**
   * `tracked`: verified, or briefly covered and held by its surroundings.
   * `outside`: beyond the picture's edge, and the
   * pose still tells which way. `lost`: covered, uncertain or not found yet.
   */
  readonly state: 'tracked' | 'outside' | 'lost';
  /** From the keyframe to this frame. When lost, the last pose that was known. */
  readonly pose: Pose;
}

/** By anchor id. */
export type Placements = Record<string, Placement>;

export type ViewQuality = 'good' | 'dark' | 'blank';

export interface Tracker {
  /** May come before or after the anchors that name it. Adding an id again does nothing. */
  addKeyframe(id: string, frame: GreyFrame): void;
  removeKeyframe(id: string): void;
  /** Adds an anchor, or moves one cheaply, as when a stroke grows while it is drawn. */
  setAnchor(anchor: Anchor): void;
  removeAnchor(id: string): void;
  /** Takes the next frame, which it does not keep. Size and rate may change at any time. */
  step(frame: GreyFrame, timeMs: number): Placements;
  /** Everything that `restoreTracker` needs to carry on with the same results. */
  save(): Uint8Array;
}
