import { createKeyedQueue, deferred } from '../../core/serial';

test('jobs of one key run in turn, also after a failure, and hold up no other key', async () => {
  const inTurn = createKeyedQueue();
  const gate = deferred();
  const second = jest.fn(async () => 'second');
  const results = Promise.allSettled([
    inTurn('a', () => gate.promise.then(() => Promise.reject('first'))),
    inTurn('a', second),
  ]);
  expect(await inTurn('b', async () => 'other')).toBe('other');
  expect(second).not.toHaveBeenCalled();
  gate.resolve();
  expect(await results).toMatchObject([
    { reason: 'first' },
    { value: 'second' },
  ]);
});
