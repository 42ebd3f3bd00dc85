import { setTimeout as delay } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { RECONNECT_LIMIT_MS } from '../../core/calls/limits';
import { TRACKING_RATE } from '../../core/peer/budget';
import { deferred } from '../../core/serial';
import { button, CUT, openTab, type App } from '../support/browser/app';
import {
  expectFramesToAdvance,
  expectPicture,
  expectSound,
  joinAsGuest,
  joinByCode,
  joinFromLobby,
  pressControl,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import {
  linkStats,
  shapedLink,
  stillSide,
  tipIn,
  videoSize,
} from '../support/browser/links';
import { aimCamera, drag, marks } from '../support/browser/marks';
import { shareApps } from '../support/browser/sharedApps';
import { storedIn } from '../support/calls';
import { newTeam } from '../support/people';

const SMALL = { on: 'small', scene: '180x320@5' } as const;

const overlay = (page: Page) => page.getByText('Reconnecting', { exact: true });

/** While `window.unaware` is set, the page believes that it is online, as on Wi-Fi with no uplink. */
const allowSilentCuts = (page: Page) =>
  page.addInitScript(() => {
    const { get } = Object.getOwnPropertyDescriptor(
      Navigator.prototype,
      'onLine',
    );
    Object.defineProperty(navigator, 'onLine', {
      get: () => window.unaware || get.call(navigator),
    });
    for (const type of ['offline', 'online']) {
      window.addEventListener(
        type,
        event => window.unaware && event.stopImmediatePropagation(),
      );
    }
  });

test.describe(() => {
  const open = shareApps();
  // The first to join answers every offer, and the last makes them all.
  let answerer: App, offerer: App, bystanders: App[], sessionId: string;
  let stranded: { member: App; guest: App; endedAfter: Promise<number> };

  async function strandTwo() {
    const [member, guest] = await Promise.all([
      open({ as: (await newTeam()).worker, ...SMALL }),
      open(SMALL),
    ]);
    await joinAsGuest(guest, (await startCall(member, 'Boiler room')).code);
    const cutAt = Date.now();
    await Promise.all([member, guest].map(page => page.setNetwork(CUT)));
    await expect(overlay(member)).toBeVisible();
    const endedAfter = overlay(member)
      .waitFor({ state: 'hidden', timeout: 2 * RECONNECT_LIMIT_MS })
      .then(
        () => Date.now() - cutAt,
        () => NaN,
      );
    stranded = { member, guest, endedAfter };
  }

  test.beforeAll(async () => {
    // The long cut runs its course in a call of its own, behind the shorter ones.
    await strandTwo();
    const team = await newTeam();
    [answerer, offerer, ...bystanders] = await Promise.all([
      open({ as: team.worker, scene: '360x640@8' }),
      open({ ...SMALL, prepare: allowSilentCuts }),
      open({ as: team.expert, ...SMALL }),
      open({ as: team.admin, ...SMALL }),
    ]);
    const call = await startCall(answerer);
    sessionId = call.sessionId;
    await aimCamera(answerer, {});
    await Promise.all(bystanders.map(page => joinByCode(page, call.code)));
    await joinAsGuest(offerer, call.code);
  });

  async function cutAndRecover(seconds: number, unaware?: App) {
    const cut = [answerer, offerer];
    const everyone = [...cut, ...bystanders];
    const storedMarks = async () =>
      (await storedIn(`sessions/${sessionId}/annotations`)).length;
    const expected = (await storedMarks()) + 3;
    await Promise.all(everyone.map(page => expectFramesToAdvance(page, 3)));
    const steadyLinks = await bystanders[0].evaluateHandle(() => {
      const steady = new Set(
        window.connections.filter(each => each.connectionState === 'connected'),
      );
      steady.forEach(each =>
        each.addEventListener('connectionstatechange', () =>
          steady.delete(each),
        ),
      );
      return steady;
    });

    for (const page of cut) {
      await page.evaluate(flag => (window.unaware = flag), page === unaware);
      await page.setNetwork(CUT);
    }
    const restored = delay(1000 * seconds).then(() =>
      Promise.all(cut.map(page => page.setNetwork())),
    );
    await Promise.all([
      ...[...cut, bystanders[0]].map((page, index) =>
        drag(page, [0.25, 0.4 + index / 10], [0.5, 0.45 + index / 10]),
      ),
      ...cut.map(page => expect(overlay(page)).toBeVisible()),
    ]);
    await expect(overlay(bystanders[0])).toBeHidden();
    await restored;

    await Promise.all(
      everyone.map(async page => {
        await expect(overlay(page)).toBeHidden();
        await Promise.all([
          expectFramesToAdvance(page, 3),
          expectSound(page, 3),
        ]);
        await expect(marks(page)).toHaveCount(expected);
      }),
    );
    await expect.poll(storedMarks).toBe(expected);
    expect(await steadyLinks.evaluate(steady => steady.size)).toBeGreaterThan(
      0,
    );
  }

  test('field: a 5 s cut of either side recovers, and marks drawn meanwhile arrive once', () =>
    cutAndRecover(5));

  test('field: a 20 s cut of either side recovers, even one that the device never noticed', () =>
    cutAndRecover(20, offerer));

  test('field: a long cut ends in history, or for a guest on the ended screen, and both can rejoin', async () => {
    const { member, guest, endedAfter } = stranded;
    expect(await endedAfter).toBeGreaterThanOrEqual(RECONNECT_LIMIT_MS);
    await expect(button(member, 'New call')).toBeVisible();
    await expect(guest.getByText('The connection was lost.')).toBeVisible();
    expect(await linkStats(member)).toEqual([]);

    await Promise.all([member, guest].map(page => page.setNetwork()));
    await Promise.all(
      [member, guest].map(async page => {
        await page.getByText('Rejoin').click();
        await joinFromLobby(page);
      }),
    );
    await Promise.all([member, guest].map(page => expectFramesToAdvance(page)));
    await Promise.all([member, guest].map(page => page.close()));
  });
});

test('field: a request that is lost without an error holds back no mark, freeze or list', async ({
  call: { worker, expert, sessionId },
  open,
  team,
}) => {
  async function loseRequest(
    page: Page,
    url: RegExp,
    cause: () => Promise<unknown>,
  ) {
    const lost = deferred();
    await page.route(url, lost.resolve, { times: 1 });
    await cause();
    await lost.promise;
  }
  const admin = await open({ as: team.admin });
  await expect(admin.getByText('No calls yet')).toBeVisible();
  await loseRequest(admin, /Listen\/channel.*RID=\d/, () =>
    openTab(admin, 'Gallery'),
  );
  await loseRequest(expert, /Write\/channel.*RID=\d/, () =>
    drag(expert, [0.3, 0.5], [0.6, 0.5]),
  );
  await expect(expert.getByTestId('picture').locator('canvas')).toHaveCount(0);
  await expect(marks(expert)).toHaveCount(1);
  await pressControl(expert, 'Freeze');

  await expect(worker.getByText('Frozen')).toBeVisible();
  expect(await storedIn(`sessions/${sessionId}/annotations`)).toHaveLength(1);
  await expect(marks(worker)).toHaveCount(1);
  await expect(admin.getByText('No files yet')).toBeVisible();
});

test('field: the pen works while the tracker fails to load, and the marks hold once it has', async ({
  open,
  team,
}) => {
  const SCRIPT = /tracker\.worker/;
  const worker = await open({ as: team.worker });
  await worker.route(SCRIPT, route => route.abort());
  await aimCamera(worker, {});
  const { sessionId } = await startCall(worker);
  await expectPicture(worker);
  for (const count of [1, 2]) {
    await drag(worker, [0.3, 0.5], [0.6, 0.5 + count / 10]);
    await expect
      .poll(() => storedIn(`sessions/${sessionId}/annotations`))
      .toHaveLength(count);
    await expect(marks(worker)).toHaveCount(0);
  }
  await worker.unroute(SCRIPT);
  await expect(marks(worker)).toHaveCount(2);
});

test('field: a weak link lowers the picture, a freeze of it sharpens under its marks, and it recovers', async ({
  open,
  team,
}) => {
  const FULL = 960;
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, on: 'landscape', scene: `${FULL}x540@15` }),
    open({ as: team.expert, on: 'pc' }),
  ]);
  const width = async () => (await videoSize(expert)).width;
  const rate = async () =>
    (await linkStats(worker))[0].videoOut.framesPerSecond;
  await joinByCode(expert, (await startCall(worker)).code);
  await expect(expert.getByText('Good connection')).toBeVisible();

  await worker.setNetwork(shapedLink(150));
  await expect(worker.getByText('Weak connection')).toBeVisible();
  await expect(expert.getByText('Weak connection')).toBeVisible();
  await expect.poll(width).toBeLessThan(FULL);
  await expect.poll(rate).toBeLessThanOrEqual(TRACKING_RATE);

  await pressControl(expert, 'Arrow');
  await pressControl(expert, 'Freeze');
  await expect.poll(() => stillSide(expert)).toBeGreaterThan(0);
  expect(await stillSide(expert)).toBeLessThan(FULL);
  await drag(expert, [0.2, 0.2], [0.45, 0.55]);
  for (const page of [expert, worker]) {
    await expect.poll(() => stillSide(page)).toBe(FULL);
    await expect
      .poll(() => tipIn(page, 'arrow'))
      .toEqual([expect.closeTo(0.45, 2), expect.closeTo(0.55, 2)]);
  }

  await worker.setNetwork();
  await pressControl(expert, 'Unfreeze');
  // The size alone can return early, while the link is tried out.
  const recovery = async () => ({
    width: await width(),
    good: await expert.getByText('Good connection').isVisible(),
  });
  await expect
    .poll(recovery, { timeout: 85_000 })
    .toEqual({ width: FULL, good: true });
});
