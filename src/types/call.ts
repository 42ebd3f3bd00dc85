import type { Sightings } from '../../core/marks/placing';
import type { HeldFrame, Still } from './frames';

/** This device's place in a call. */
export interface CallSeat {
  sessionId: string;
  uid: string;
  joinId: string;
}

/** How a call came to be over for this person. */
export interface CallEnding {
  message: string;
  /** They chose to go, so it is no news to them. */
  chosen?: boolean;
  canRejoin?: boolean;
}

/** One frame of a view, and where the marks were in it. */
export interface Moment {
  view: string;
  frame: HeldFrame;
  sightings: Sightings;
}

export interface FrozenView {
  id: string;
  view: string;
  still: Still;
  sightings: Sightings;
}
