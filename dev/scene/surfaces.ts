// A stand-in for ARKit: a pinhole camera in a room that has the drawn machine on its wall, and a floor.
import { longSideOf, type Size } from '../../core/marks/space';
import type { SurfaceView } from '../../core/measure/model';
import type { Surfaces } from '../../src/types/surfaces';
import type { Aim } from './camera';

/** The ends of the machine's number plate, in the scene's pixels. It is 30 cm wide. */
export const PLATE_ENDS = [
  { x: 1080, y: 190 },
  { x: 1460, y: 190 },
];
export const METRES_PER_PIXEL = 0.3 / 380;

/** In long sides of the picture. */
const FOCAL_LENGTH = 0.8;
/** In the room x runs right, y down and z into the wall. */
const PLANES = [
  { axis: 2, at: 0 },
  { axis: 1, at: 1.4 },
];
const REACH_METRES = 5;

export interface Standpoint extends Aim {
  /** How far the camera has walked round its target, in radians. */
  slant?: number;
  /** The upright picture. */
  picture: Size;
  rotation: number;
  tracking?: SurfaceView['tracking'];
}

type Vector = number[];

const dot = (a: Vector, b: Vector) =>
  a.reduce((sum, value, axis) => sum + value * b[axis], 0);

const blend = (...terms: [factor: number, vector: Vector][]) =>
  [0, 1, 2].map(axis =>
    terms.reduce((sum, [factor, vector]) => sum + factor * vector[axis], 0),
  );

/** With a rotation of 0, the sensor's picture is the upright one. */
export function pinhole(standpoint: Standpoint) {
  const { x, y, span, roll, slant = 0, picture, rotation } = standpoint;
  const ahead = [Math.sin(slant), 0, Math.cos(slant)];
  const level = [Math.cos(slant), 0, -Math.sin(slant)];
  const turn = roll - (rotation * Math.PI) / 180;
  const right = blend([Math.cos(turn), level], [-Math.sin(turn), [0, 1, 0]]);
  const down = blend([Math.sin(turn), level], [Math.cos(turn), [0, 1, 0]]);
  const eye = blend(
    [METRES_PER_PIXEL, [x, y, 0]],
    [-METRES_PER_PIXEL * span * FOCAL_LENGTH, ahead],
  );
  const sides = [picture.width, picture.height].map(
    side => side / longSideOf(picture) / FOCAL_LENGTH,
  );
  const [width, height] = rotation % 180 ? sides.reverse() : sides;

  return {
    see(position: Vector) {
      const offset = blend([1, position], [-1, eye]);
      const depth = dot(offset, ahead);
      return {
        position,
        depth,
        x: 0.5 + dot(offset, right) / depth / width,
        y: 0.5 + dot(offset, down) / depth / height,
      };
    },
    raycast(u: number, v: number) {
      const ray = blend(
        [1, ahead],
        [(u - 0.5) * width, right],
        [(v - 0.5) * height, down],
      );
      const depth = Math.min(
        ...PLANES.map(({ axis, at }) => (at - eye[axis]) / ray[axis]).filter(
          along => along > 0,
        ),
      );
      return depth < REACH_METRES ? blend([1, eye], [depth, ray]) : null;
    },
  };
}

export function sceneSurfaces(standpoint: () => Standpoint): Surfaces {
  let positions: Vector[] = [];
  const clearPins = () => {
    positions = [];
  };
  return {
    start: async () => clearPins(),
    stop: clearPins,
    clearPins,
    async observe() {
      const now = standpoint();
      const camera = pinhole(now);
      return {
        tracking: now.tracking ?? 'steady',
        surfaceAhead: !!camera.raycast(0.5, 0.5),
        rotation: now.rotation,
        pins: positions.map(camera.see),
      };
    },
    async pin(x, y) {
      const hit = pinhole(standpoint()).raycast(x, y);
      positions = hit ? [...positions, hit] : positions;
      return !!hit;
    },
  };
}
