import type { Size } from '../../core/marks/space';
import { captureOf } from '../../src/platform/browser/capture';
import { newCanvas } from '../../src/platform/browser/frames/canvas';
import type { CameraCapture, Capture, Inputs } from '../../src/types/capture';
import { handheld, sceneToPicture, type Aim } from '../scene/camera';
import { drawMachine } from '../scene/machine';
import { sceneSurfaces } from '../scene/surfaces';

declare global {
  interface Window {
    /** Set this to aim the scene camera. Without it, the camera wanders as in a hand. */
    sceneAim?: (timeMs: number) => Aim;
    /** Set this to turn the scene camera or change its resolution. */
    sceneSize?: Size;
  }
}

let machine: Promise<ImageBitmap> | undefined;

function paintedMachine() {
  const { rgba, width, height } = drawMachine();
  return createImageBitmap(new ImageData(rgba, width, height));
}

const aimNow = () => (window.sceneAim ?? handheld)(performance.now());

const readFormat = (format: string) => format.split(/[x@]/).map(Number);

/** Measures in the room that the scene cameras film. A sensor's picture is always the wide one. */
export function filmedSurfaces(format: string) {
  const [width, height] = readFormat(format);
  return sceneSurfaces(() => ({
    ...aimNow(),
    picture: { width, height },
    rotation: width < height ? 90 : 0,
  }));
}

/** Two cameras that film our own drawing of a machine. `format` is like `1280x720@30`. */
export function sceneCameras(format: string): Inputs<CameraCapture> {
  const [width, height, rate] = readFormat(format);
  return {
    list: async () => [
      { id: 'back', label: 'Machine scene' },
      { id: 'front', label: 'Machine scene, front camera' },
    ],
    async open(inputId = 'back', replacing?: CameraCapture) {
      replacing?.close();
      const picture = await (machine ??= paintedMachine());
      const context = newCanvas({ width, height });
      const film = () => {
        // Setting the size also clears the canvas to black.
        const size = Object.assign(
          context.canvas,
          window.sceneSize ?? { width, height },
        );
        context.setTransform(...sceneToPicture(aimNow(), size));
        context.drawImage(picture, 0, 0);
      };
      const capture = captureOf(context.canvas.captureStream().getTracks()[0]);
      const timer = setInterval(film, 1000 / rate);
      return {
        ...capture,
        inputId,
        mirrored: inputId === 'front',
        // A canvas track calls itself muted whenever the page is busy.
        watch: () => () => undefined,
        close() {
          clearInterval(timer);
          capture.close();
        },
      };
    },
  };
}

/** Two people on one computer would otherwise howl through its speakers. */
export const silentMicrophones: Inputs<Capture> = {
  list: async () => [{ id: 'silence', label: 'Silence' }],
  async open(_, replacing) {
    replacing?.close();
    const audio = new AudioContext();
    const [track] = audio.createMediaStreamDestination().stream.getTracks();
    return {
      ...captureOf(track),
      inputId: 'silence',
      close: () => audio.close(),
    };
  },
};
