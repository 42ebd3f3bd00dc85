import { createWatchable } from '../../../core/emitter';
import type { PicturePoint } from '../../../core/marks/space';
import type { SurfaceView } from '../../../core/measure/model';
import { toSensor } from '../../../core/measure/sensor';
import type { Track } from '../../../core/peer/rtc';
import { createSerialQueue, pause } from '../../../core/serial';
import type { Surfaces } from '../../types/surfaces';
import { Problem } from '../../utils/errors';
import { device } from '../environment';
import { notify } from '../notices';

const OBSERVE_EVERY_MS = 40;

/** One use of the measuring tool, from taking the camera to handing it back. */
export class Measurer {
  readonly view = createWatchable<SurfaceView>({
    tracking: 'starting',
    surfaceAhead: false,
    rotation: 0,
    pins: [],
  });

  // A tap must see the pins of the taps before it, or a quick third one would add a pin.
  private readonly steps = createSerialQueue();
  private running = false;

  constructor(private readonly surfaces: Surfaces) {}

  /** Settles once it is stopped. While `held` says so, the view stays as it is. */
  async run(camera: Track, held: () => boolean) {
    this.running = true;
    try {
      await this.surfaces.start(camera.id);
      while (this.running) {
        await this.steps(() => (held() ? undefined : this.observe()));
        await pause(OBSERVE_EVERY_MS);
      }
    } catch (cause) {
      if (this.running) {
        throw new Problem('Measuring has stopped. Try again.', { cause });
      }
    }
  }

  stop() {
    this.running = false;
    this.surfaces.stop();
  }

  pick(at: PicturePoint) {
    return this.steps(async () => {
      const { tracking, rotation, pins } = this.view.get();
      if (tracking !== 'steady' || pins.length === 2) {
        return;
      }
      const { x, y } = toSensor(at, rotation);
      if (await this.surfaces.pin(x, y)) {
        device().haptic();
        await this.observe();
      } else {
        notify('No surface found there. Move closer and tap again.');
      }
    });
  }

  redo() {
    this.surfaces.clearPins();
  }

  private async observe() {
    this.view.set(await this.surfaces.observe());
  }
}
