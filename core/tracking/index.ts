export { alignFrames } from './alignFrames';
export { decodeKeyframe, encodeKeyframe, KEYFRAME_MAX_BYTES } from './keyframe';
export { createPace, type Pace } from './pace';
export { assessView, sameView } from './quality';
export {
  BROWSER_TRACKING,
  PHONE_TRACKING,
  trackingSize,
  type TrackingSettings,
} from './settings';
export { createTracker, restoreTracker } from './tracker';
export type {
  Anchor,
  GreyFrame,
  Placement,
  Placements,
  Tracker,
  ViewQuality,
} from './types';
