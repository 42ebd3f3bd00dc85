import { once } from 'node:events';
import { isUnreachable } from '../../src/utils/errors';
import {
  ANSWER_LIMIT_MS,
  answeredInTime,
  STANDSTILL_LIMIT_MS,
  whileMoving,
} from '../../src/utils/transfer';

jest.useFakeTimers();

test('a request with no answer fails as an unreachable server', async () => {
  const failed = jest.fn();
  answeredInTime(new Promise(() => {})).catch(failed);
  await jest.advanceTimersByTimeAsync(ANSWER_LIMIT_MS - 1);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(isUnreachable(failed.mock.lastCall[0])).toBe(true);
});

test('a transfer may take any time, but is broken off once it stands still', async () => {
  let transfer;
  const ended = whileMoving(watched =>
    once((transfer = watched).signal, 'abort'),
  );
  for (const fraction of [0.1, 0.2, 0.3]) {
    jest.advanceTimersByTime(STANDSTILL_LIMIT_MS - 1);
    transfer.onProgress(fraction);
  }
  expect(transfer.signal.aborted).toBe(false);
  jest.advanceTimersByTime(STANDSTILL_LIMIT_MS);
  expect(transfer.signal.aborted).toBe(true);
  await ended;
});

test('an answer or a refusal passes through, and leaves no timer', async () => {
  await expect(answeredInTime(Promise.resolve(7))).resolves.toBe(7);
  await expect(answeredInTime(Promise.reject('no'))).rejects.toBe('no');
  expect(jest.getTimerCount()).toBe(0);
});
