import { createWatchable } from '../../core/emitter';

jest.useFakeTimers();

let setOnline: (online: boolean) => void;
let answerHeartbeat: () => void;
const reconnectNow = jest.fn();
jest.doMock('../../src/services/network', () => ({ reconnectNow }));
jest.doMock('../../src/services/call/sessionDocuments', () => ({
  sendHeartbeat: () => new Promise<void>(done => (answerHeartbeat = done)),
}));
jest.doMock('../../src/services/environment', () => ({
  device: () => ({
    watchOnline(listener) {
      setOnline = listener;
      listener(true);
      return jest.fn();
    },
  }),
}));
const { keepLifeline } = require('../../src/services/call/lifeline');

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(1000 * seconds);

function inCallWithOne() {
  const peers = createWatchable([{ state: 'connected' }]);
  const told: string[] = [];
  keepLifeline(
    {},
    { peers, forEachLink: jest.fn() },
    {
      onReconnecting: cut => told.push(cut ? 'reconnecting' : 'back'),
      onGiveUp: () => told.push('gave up'),
    },
  );
  return { told, setLink: (state: string) => peers.set([{ state }]) };
}

afterEach(() => {
  jest.clearAllTimers();
  reconnectNow.mockClear();
});

test('a silent cut is noticed, and given up after 30 s', async () => {
  const { told, setLink } = inCallWithOne();
  setLink('interrupted');
  await wait(34);
  expect(told).toEqual(['reconnecting']);
  await wait(1);
  expect(told).toEqual(['reconnecting', 'gave up']);
});

test('the other person’s cut is not one’s own', async () => {
  const { told, setLink } = inCallWithOne();
  setLink('interrupted');
  answerHeartbeat();
  await wait(15);
  expect(told).toEqual([]);
});

test('a call goes on while only the server is out of reach', async () => {
  const { told } = inCallWithOne();
  await wait(80);
  expect(told).toEqual([]);
});

test('an answer from the server overrules a system that says it is offline', async () => {
  const { told } = inCallWithOne();
  setOnline(false);
  answerHeartbeat();
  await wait(15);
  expect(told).toEqual(['reconnecting', 'back']);
});

test('a peer’s return makes Firestore connect at once', async () => {
  const { told, setLink } = inCallWithOne();
  setLink('interrupted');
  await wait(5);
  setLink('connected');
  expect(told).toEqual(['reconnecting', 'back']);
  expect(reconnectNow).toHaveBeenCalledTimes(1);
});
