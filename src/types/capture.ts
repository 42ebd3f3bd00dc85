import type { Unsubscribe } from '../../core/fields';
import type { Track } from '../../core/peer/rtc';

/** A camera or microphone that can be picked. */
export interface InputChoice {
  /** Stable across restarts. A camera's is `back`, `front` or up to 64 letters and digits. */
  id: string;
  label: string;
}

export type CaptureState = 'live' | 'paused' | 'ended';

/** A running microphone, camera or screen share. */
export interface Capture {
  readonly track: Track;
  /** The id of the input that it runs on. */
  readonly inputId: string;
  /** Tells when the system pauses it, as in the background, or takes it away. */
  watch(listener: (state: CaptureState) => void): Unsubscribe;
  close(): void;
}

export interface VideoCapture extends Capture {
  /** The long side of its pictures, in pixels. */
  longSide(): number;
}

export interface CameraCapture extends VideoCapture {
  /** It faces its user, who expects to see a mirror image. Others never do. */
  readonly mirrored: boolean;
  setTorch?(on: boolean): Promise<void>;
}

/** Opening asks for permission if need be, and fails with a `CaptureError`. */
export interface Inputs<Opened extends Capture> {
  list(): Promise<InputChoice[]>;
  /**
   * Opens the given input, or the default: the rear camera where there is one.
   * `replacing` is closed or reused, and must not be used afterwards, even on failure.
   */
  open(inputId?: string, replacing?: Opened): Promise<Opened>;
}
