import type { MediaStatus } from '../../../core/calls/model';
import { createWatchable } from '../../../core/emitter';
import { createSerialQueue } from '../../../core/serial';
import type {
  CameraCapture,
  Capture,
  InputChoice,
  VideoCapture,
} from '../../types/capture';
import { CaptureError, type CaptureProblem } from '../../utils/captureError';
import { device } from '../environment';

export interface LocalState {
  /** Whether the first try at the camera and microphone is over. */
  ready: boolean;
  microphone: Capture | null;
  muted: boolean;
  camera: CameraCapture | null;
  /** The camera in use, or the last one while it is off. */
  cameraId?: string;
  paused: boolean;
  torchOn: boolean;
  screen: VideoCapture | null;
  micProblem?: CaptureProblem;
  cameraProblem?: CaptureProblem;
  cameras: InputChoice[];
  microphones: InputChoice[];
}

export const statusOf = (local: LocalState): MediaStatus => ({
  micOn: !!local.microphone && !local.muted,
  cameraOn: !!local.camera,
  camera: local.cameraId ?? 'none',
  paused: local.paused,
});

const problemOf = (error: unknown) =>
  error instanceof CaptureError ? error.problem : 'busy';

/** This device's microphone, camera and screen, from the Lobby to the end of the call. */
export class LocalMedia {
  readonly state = createWatchable<LocalState>({
    ready: false,
    microphone: null,
    muted: false,
    camera: null,
    paused: false,
    torchOn: false,
    screen: null,
    cameras: [],
    microphones: [],
  });

  private readonly queue = createSerialQueue();
  private closed = false;

  async start() {
    await this.openMicrophone();
    await this.openCamera();
    this.update({ ready: true });
  }

  /** Tries again whatever failed, as after a visit to the settings. */
  async retry() {
    const { micProblem, cameraProblem } = this.state.get();
    await Promise.all([
      micProblem && this.openMicrophone(),
      cameraProblem && this.openCamera(),
    ]);
  }

  openMicrophone(inputId?: string) {
    return this.change(async ({ microphone: running }) => {
      try {
        const microphone = await device().microphones.open(
          inputId,
          running ?? undefined,
        );
        microphone.track.enabled = !this.state.get().muted;
        // An unplugged headset hands over to the default microphone.
        microphone.watch(
          state =>
            state === 'ended' &&
            microphone === this.state.get().microphone &&
            this.openMicrophone(),
        );
        this.update({ microphone, micProblem: undefined });
        this.update({ microphones: await device().microphones.list() });
      } catch (error) {
        this.update({ microphone: null, micProblem: problemOf(error) });
      }
    });
  }

  async toggleMicrophone() {
    const { microphone, muted } = this.state.get();
    this.update({ muted: !!microphone && !muted });
    if (microphone) {
      microphone.track.enabled = muted;
    } else {
      await this.openMicrophone();
    }
  }

  openCamera(inputId?: string) {
    return this.change(async ({ camera: running, cameraId, cameraProblem }) => {
      try {
        // After a problem, any camera will do.
        const camera = await device().cameras.open(
          inputId ?? (cameraProblem ? undefined : cameraId),
          running ?? undefined,
        );
        camera.watch(state => {
          if (camera === this.state.get().camera) {
            this.update(
              state === 'ended'
                ? { camera: null, cameraProblem: 'missing' }
                : { paused: state === 'paused' },
            );
          }
        });
        this.update({
          camera,
          cameraId: camera.inputId,
          cameraProblem: undefined,
          paused: false,
          torchOn: false,
        });
        this.update({ cameras: await device().cameras.list() });
      } catch (error) {
        this.update({ camera: null, cameraProblem: problemOf(error) });
      }
    });
  }

  /** Off means released, so that the camera's light goes out. */
  toggleCamera() {
    return this.state.get().camera
      ? this.change(({ camera }) => {
          camera?.close();
          this.update({ camera: null, paused: false, torchOn: false });
        })
      : this.openCamera();
  }

  switchCamera() {
    const { cameras, cameraId } = this.state.get();
    return this.openCamera(
      cameras[
        (cameras.findIndex(({ id }) => id === cameraId) + 1) % cameras.length
      ].id,
    );
  }

  toggleTorch() {
    return this.change(async ({ camera, torchOn }) => {
      await camera?.setTorch?.(!torchOn);
      this.update({ torchOn: !torchOn });
    });
  }

  /** Takes a running screen share, or with null ends it. */
  setScreen(screen: VideoCapture | null) {
    this.state.get().screen?.close();
    if (this.closed) {
      screen?.close();
    } else {
      screen?.watch(state => state === 'ended' && this.setScreen(null));
      this.update({ screen });
    }
  }

  /** Waits for an input that is still opening, so that none is left running. */
  close() {
    this.closed = true;
    void this.queue(() => {
      const { microphone, camera, screen } = this.state.get();
      [microphone, camera, screen].forEach(capture => capture?.close());
    });
  }

  private change(step: (state: LocalState) => void | Promise<void>) {
    return this.queue(() => (this.closed ? undefined : step(this.state.get())));
  }

  private update(change: Partial<LocalState>) {
    this.state.set({ ...this.state.get(), ...change });
  }
}
