import { createWatchable } from '../../../core/emitter';

jest.useFakeTimers();

let asked: { action: string; resolve; reject }[];
let loads: string[];
jest.doMock('../../../src/services/call/entry', () => ({
  askCalls: action =>
    new Promise((resolve, reject) => asked.push({ action, resolve, reject })),
}));
jest.doMock('../../../src/services/environment', () => ({
  device: () => ({ haptic: jest.fn() }),
}));
jest.doMock('../../../src/services/marks/stills', () => ({
  fitStill: still => still,
  saveFrozenView: jest.fn(),
  watchFrozenView(_, id, onFound) {
    loads.push(id);
    const timer = setTimeout(() => onFound({ id, still: {} }), 100);
    return () => clearTimeout(timer);
  },
}));
const { Freezer } = require('../../../src/services/marks/freezer');

const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function inCall(sharpen = async (_, still) => still) {
  asked = [];
  loads = [];
  const session = createWatchable({ freeze: null });
  const call = {
    session,
    seat: {},
    mesh: { peers: createWatchable([]) },
    onOver: jest.fn(),
    report: jest.fn(),
  };
  const freezer = new Freezer(
    call,
    { capture: async () => ({ frame: { still: () => ({}) } }) },
    { offer: jest.fn(), sharpen },
  );
  const shown = () => freezer.shown.get()?.id;
  return {
    call,
    freezer,
    shown,
    async press(action: 'freeze' | 'unfreeze') {
      freezer[action]().catch(call.report);
      await wait();
      return shown();
    },
    async answer(won = true) {
      asked.shift().resolve({ won });
      await wait();
    },
    sessionShows: (id?: string) => session.set({ freeze: id ? { id } : null }),
  };
}

test('a freeze right after an unfreeze outlasts the late news of both, and keeps its marks', async () => {
  const { freezer, press, answer, sessionShows, shown } = inCall();
  const first = await press('freeze');
  await press('unfreeze');
  const second = await press('freeze');
  const stands = freezer.stands(second);
  await answer();
  sessionShows(first);
  await answer();
  await answer();
  expect(shown()).toBe(second);
  sessionShows();
  expect([shown(), await stands]).toEqual([second, true]);

  sessionShows(second);
  sessionShows();
  expect([shown(), await freezer.stands(second)]).toEqual([undefined, false]);
  expect(loads).toEqual([]);
});

test('a freeze whose answer is lost keeps its marks', async () => {
  const { freezer, press, sessionShows, shown } = inCall();
  const id = await press('freeze');
  const stands = freezer.stands(id);
  asked[0].reject(new Error('Cut off'));
  await wait();
  sessionShows(id);
  await wait(100);
  expect([shown(), await stands]).toEqual([id, true]);
});

test('a freeze that loses gives way to the winner’s', async () => {
  const { freezer, press, answer, sessionShows, shown } = inCall();
  const id = await press('freeze');
  sessionShows('theirs');
  await answer(false);
  await wait(100);
  expect([shown(), await freezer.stands(id)]).toEqual(['theirs', false]);
});

test('a freeze that the session never shows is given up', async () => {
  const { press, answer, shown } = inCall();
  await press('freeze');
  await answer();
  await wait(10_000);
  expect(shown()).toBeUndefined();
});

test('nothing is frozen or loaded once the call is over', async () => {
  const { call, press, answer, sessionShows } = inCall();
  sessionShows('first');
  await wait(100);
  await press('unfreeze');
  await press('freeze');
  call.onOver.mock.calls[0][0]();
  await answer();
  await wait(10_000);
  expect([asked, loads]).toEqual([[], ['first']]);
});

test('a sharp still that cannot be read leaves the first one, without a complaint', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { call, freezer, press } = inCall(() =>
    Promise.reject(new Error('Not a JPEG')),
  );
  await press('freeze');
  expect(await freezer.sharpest).toBe(freezer.shown.get().still);
  expect(call.report).not.toHaveBeenCalled();
  warn.mockRestore();
});
