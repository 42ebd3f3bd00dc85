import { pause } from '../../../core/serial';

jest.useFakeTimers();

const askCalls = jest.fn();
const waitForPendingWrites = jest.fn();
jest.doMock('firebase/firestore', () => ({ waitForPendingWrites }));
jest.doMock('../../../src/services/call/entry', () => ({ askCalls }));
jest.doMock('../../../src/services/documents', () => ({ db: jest.fn() }));
jest.doMock('../../../src/services/account/session', () => ({}));
const { giveUpSeat } = require('../../../src/services/call/admission');

test.each([
  ['until the last marks have arrived', 20_000, 20_000],
  ['for no more than 30 s', 90_000, 30_000],
])('one who leaves keeps their seat %s', async (_, writesMs, keptMs) => {
  askCalls.mockClear();
  waitForPendingWrites.mockReturnValue(pause(writesMs));
  void giveUpSeat('seat');
  await jest.advanceTimersByTimeAsync(keptMs - 1);
  expect(askCalls).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(askCalls).toHaveBeenCalledWith('leave', 'seat');
});
