import { createPace } from '../../../core/tracking/pace';
import { PHONE_TRACKING, trackingSize } from '../../../core/tracking/settings';

function after(costs, pace = createPace(PHONE_TRACKING)) {
  costs.forEach(cost => pace.record(cost));
  return pace.current();
}
const steps = costMs => Array(120).fill(costMs);
const FULL = { longSide: 320, intervalMs: 1000 / 30 };

test('cheap steps keep the full pace, in spite of one long stall', () => {
  expect(after([...Array(14).fill(5), 5000])).toEqual(FULL);
});

test('costly steps lower the rate first, and then the size', () => {
  expect(after(steps(20))).toEqual({ longSide: 320, intervalMs: 1000 / 15 });
  expect(after(steps(80)).longSide).toBeLessThan(320);
});

test('the pace comes back when steps are cheap again', () => {
  expect(after([...steps(80), ...steps(5)])).toEqual(FULL);
});

test('frames keep their aspect and are never enlarged', () => {
  expect(trackingSize({ width: 720, height: 1280 }, 320)).toEqual({
    width: 180,
    height: 320,
  });
  expect(trackingSize({ width: 160, height: 120 }, 320)).toEqual({
    width: 160,
    height: 120,
  });
});
