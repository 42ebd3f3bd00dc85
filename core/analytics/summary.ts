import dayjs from 'dayjs';
import { addCounts, NO_COUNTS, type RollUp } from './model';

/** The local midnight that starts a period of `days` whose last day is today. */
export const periodStart = (days: number, now: number) =>
  dayjs(now)
    .subtract(days - 1, 'day')
    .startOf('day')
    .valueOf();

/** The totals of a period, and of each of its local days, quiet ones too. */
export function summarise(rollUps: RollUp[], start: number, dayCount: number) {
  const total = { ...NO_COUNTS };
  const days = Array.from({ length: dayCount }, (_, index) => ({
    ...NO_COUNTS,
    start: dayjs(start).add(index, 'day').startOf('day').valueOf(),
  }));
  const byStart = new Map(days.map(day => [day.start, day]));
  for (const rollUp of rollUps) {
    for (const [hour, counts] of Object.entries(rollUp.hours)) {
      const middle = dayjs(`${rollUp.day}T${hour}:30:00Z`);
      const day = byStart.get(middle.startOf('day').valueOf());
      if (day) {
        addCounts(day, counts);
        addCounts(total, counts);
      }
    }
  }
  return { total, days };
}
export type Summary = ReturnType<typeof summarise>;
