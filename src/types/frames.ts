import type { StyleProp, ViewStyle } from 'react-native';
import type { MarkShape } from '../../core/marks/shapes';
import type { Pose, Size } from '../../core/marks/space';
import type { Track } from '../../core/peer/rtc';
import type { GreyFrame, Placements, Tracker } from '../../core/tracking/types';

/** An upright, unmirrored picture. */
export interface Still extends Size {
  readonly jpeg: Uint8Array;
}

/** One frame of a video, at its full size. `VideoView` can show it in place of the live picture. */
export interface HeldFrame extends Size {
  /** At the tracker's full size, ready to become a keyframe. */
  readonly grey: GreyFrame;
  /** Where the marks are in it, unless it is the frame that was tracked last. */
  readonly placements?: Placements;
  still(): Promise<Still>;
}

export interface VideoViewProps {
  track: Track;
  mirrored: boolean;
  fit: 'contain' | 'cover';
  held?: HeldFrame | null;
  style?: StyleProp<ViewStyle>;
}

export type AnchorControls = Pick<
  Tracker,
  'addKeyframe' | 'removeKeyframe' | 'setAnchor' | 'removeAnchor'
>;

export interface TapListener {
  /** The upright size of the picture: on a track's first frame, and whenever it changes. */
  onSize(size: Size): void;
  onPlacements(placements: Placements): void;
}

/** Reads the frames of the large tile and runs one tracker on them. */
export interface ViewTap extends AnchorControls {
  /** Changes the video and keeps the anchors. Without `tracking`, only its size is watched. */
  watch(track: Track | null, tracking: boolean): void;
  /** The frame on screen now. Fails if the video has shown none. */
  hold(): Promise<HeldFrame>;
  close(): void;
}

export interface Painting extends Size {
  /** Each is stretched to the whole painting, moved by its pose and drawn over the one before. */
  layers: { still: Still; pose?: Pose }[];
  /** Drawn on top, in the painting's pixels. */
  shapes?: MarkShape[];
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface Frames {
  tap(listener: TapListener): ViewTap;
  paint(painting: Painting): Promise<Still>;
  /** The pose that lays one still over another of the same scene, or null if unsure. */
  align(from: Still, to: Still): Promise<Pose | null>;
}
