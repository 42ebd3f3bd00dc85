import { createWatchable } from '../../core/emitter';
import { watchStalls } from '../../core/stalls';

jest.useFakeTimers();
jest.spyOn(console, 'warn').mockImplementation();

let setOnline: (online: boolean) => void;
let answerHeartbeat: () => void;
let lastWrite: Promise<void>;
const reconnectNow = jest.fn();
jest.doMock('../../src/services/network', () => ({
  reconnectNow,
  watchStalledWrites: onStall => watchStalls(() => lastWrite, onStall),
}));
jest.doMock('../../src/services/call/sessionDocuments', () => ({
  sendHeartbeat: () =>
    (lastWrite = new Promise(done => (answerHeartbeat = done))),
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
  const leave = keepLifeline(
    {},
    { peers, forEachLink: jest.fn() },
    {
      onReconnecting: cut => told.push(cut ? 'reconnecting' : 'back'),
      onGiveUp: () => told.push('gave up'),
    },
  );
  return { told, leave, setLink: (state: string) => peers.set([{ state }]) };
}

afterEach(() => {
  jest.clearAllTimers();
  reconnectNow.mockReset();
  lastWrite = undefined;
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

test('stalled writes make Firestore connect anew, ever more patiently, until they are through', async () => {
  const { leave } = inCallWithOne();
  const start = Date.now();
  const redials = [];
  reconnectNow.mockImplementation(() =>
    redials.push((Date.now() - start) / 1000),
  );
  const stall = () => (lastWrite = new Promise(done => (answer = done)));
  let answer: () => void;

  stall();
  await wait(55);
  expect(redials).toEqual([8, 22, 50]);

  answer();
  stall();
  await wait(10);
  leave();
  await wait(100);
  expect(redials).toEqual([8, 22, 50, 63]);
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
