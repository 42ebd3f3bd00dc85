import { deferred } from '../../core/serial';

jest.useFakeTimers();
jest.spyOn(console, 'warn').mockImplementation();

let setOnline: (online: boolean) => void;
let hear: (snapshot: object) => void;
let write: ReturnType<typeof deferred>;
let redials: number[];
let startedAt: number;
jest.doMock('firebase/firestore', () => ({
  disableNetwork: () => redials.push((Date.now() - startedAt) / 1000),
  enableNetwork: jest.fn(),
  waitForPendingWrites: () => write?.promise,
  onSnapshot(_target, _options, onNext) {
    hear = onNext;
    return jest.fn();
  },
}));
jest.doMock('../../src/services/environment', () => ({
  environment: () => ({ firebase: {} }),
  device: () => ({
    watchOnline(listener) {
      setOnline = listener;
      return jest.fn();
    },
  }),
}));
const { listenTo } = require('../../src/services/listening');
const { reconnectNow, watchNetwork } = require('../../src/services/network');

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(1000 * seconds);

let stop: () => void;
beforeEach(() => {
  [write, redials, startedAt] = [undefined, [], Date.now()];
  stop = watchNetwork(jest.fn());
});
afterEach(() => {
  stop();
  expect(jest.getTimerCount()).toBe(0);
});

test('a stalled write makes Firestore connect anew, ever more patiently, until it is through', async () => {
  write = deferred();
  await wait(55);
  write.resolve();
  write = deferred();
  await wait(10);
  write.resolve();
  await wait(100);
  expect(redials).toEqual([8, 22, 50, 63]);
});

test('so does a listener, until it hears from the server or stops', async () => {
  listenTo({}, jest.fn());
  hear({ metadata: { fromCache: true } });
  await wait(10);
  hear({ metadata: { fromCache: false } });
  listenTo({}, jest.fn())();
  await wait(100);
  expect(redials).toEqual([8]);
});

test('nothing counts as stalled while offline, or just after a new connection', async () => {
  write = deferred();
  setOnline(false);
  await wait(100);
  setOnline(true);
  await wait(6);
  await reconnectNow();
  await wait(20);
  expect(redials).toEqual([100, 106, 122]);
});
