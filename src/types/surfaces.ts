import type { SurfaceView } from '../../core/measure/model';

/** Finds real surfaces through the back camera, and keeps chosen points on them. */
export interface Surfaces {
  /** Takes the camera over from its running track, which goes on showing the scene. */
  start(trackId: string): Promise<void>;
  /** Hands the camera back. */
  stop(): void;
  /** Fails once the system has ended the session. The camera is then back already. */
  observe(): Promise<SurfaceView>;
  /** Adds a pin on the surface behind a `SensorPoint`. Says whether there was one. */
  pin(x: number, y: number): Promise<boolean>;
  clearPins(): void;
}
