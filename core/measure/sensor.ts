/** The camera's sensor does not turn with the phone, as the picture does. */
import {
  picturePoint,
  type PicturePoint,
  type Point,
  type PointIn,
} from '../marks/space';

/** 0–1, edge to edge, on the sensor's own picture. */
export type SensorPoint = PointIn<'sensor'>;

const turnClockwise = ({ x, y }: Point, degrees: number): Point =>
  degrees > 0 ? turnClockwise({ x: 1 - y, y: x }, degrees - 90) : { x, y };

export const toSensor = (point: PicturePoint, rotation: number) =>
  turnClockwise(point, 360 - rotation) as SensorPoint;

export function fromSensor(point: Point, rotation: number) {
  const { x, y } = turnClockwise(point, rotation);
  return picturePoint(x, y);
}
