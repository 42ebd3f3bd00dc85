import type { SurfaceView } from './model';

export const UNITS = ['cm', 'in'] as const;
export type Unit = (typeof UNITS)[number];

const STEP_MM = 5;
const MM_PER_UNIT = { cm: 10, in: 25.4 };

/** To the nearest half centimetre. There is none until both ends are chosen, or while tracking is poor. */
export function lengthMm({ tracking, pins: [from, to] }: SurfaceView) {
  if (!to || tracking !== 'steady') {
    return null;
  }
  const metres = Math.hypot(
    ...from.position.map((value, axis) => value - to.position[axis]),
  );
  return STEP_MM * Math.round((1000 * metres) / STEP_MM);
}

export const formatLength = (mm: number, unit: Unit = 'cm') =>
  `${(mm / MM_PER_UNIT[unit]).toFixed(1)} ${unit}`;
