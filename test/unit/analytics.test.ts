import fc from 'fast-check';
import { PERIODS, slotOf } from '../../core/analytics/model';
import { periodStart, summarise } from '../../core/analytics/summary';

const HOUR_MS = 3_600_000;
const HALF_PAST = Date.UTC(2027, 0, 1, 0, 30);
const localDay = (time: number) => new Date(time).toDateString();

test('a call lands on its local day, or nowhere if it is before the period', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...PERIODS),
      fc.nat(24 * 365),
      fc.nat(24 * 95),
      (period, hour, hoursAgo) => {
        const now = HALF_PAST + hour * HOUR_MS;
        const at = now - hoursAgo * HOUR_MS;
        const slot = slotOf(at);
        const start = periodStart(period, now);
        const { total, days } = summarise(
          [{ day: slot.day, hours: { [slot.hour]: { calls: 1 } } }],
          start,
          period,
        );
        expect(localDay(days[period - 1].start)).toBe(localDay(now));
        expect(total.calls).toBe(Number(at >= start));
        expect(
          days.filter(day => day.calls).map(day => localDay(day.start)),
        ).toEqual(at >= start ? [localDay(at)] : []);
      },
    ),
    { seed: 8 },
  );
});
