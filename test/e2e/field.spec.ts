import type { Page } from '@playwright/test';
import { button, type App } from '../support/browser/app';
import {
  enterCode,
  expectFramesToAdvance,
  expectPicture,
  expectSound,
  giveGuestName,
  joinByCode,
  joinFromLobby,
  pressControl,
  readCode,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { linkStats, tipIn, videoSize } from '../support/browser/links';
import { drag, marks, onScreen } from '../support/browser/marks';
import { shareApps } from '../support/browser/sharedApps';
import { guestInCall, stored } from '../support/calls';
import { chromiumOptions } from '../support/chromium';
import { newTeam } from '../support/people';

const SHARED_TAB = 'Wiring diagram';
const SMALL_CAMERA = '180x320@5';

test.use({
  launchOptions: chromiumOptions(
    `--auto-select-tab-capture-source-by-title=${SHARED_TAB}`,
    // The second generated camera gives depth, which cannot be encoded.
    '--use-fake-device-for-media-stream=device-count=3,fps=5',
  ),
});

const tile = (page: Page, facts: RegExp) =>
  page.getByTestId('tile').and(page.getByLabel(facts));

const expectOnAll = (pages: Page[], text: string) =>
  Promise.all(pages.map(page => expect(page.getByText(text)).toBeVisible()));

const expectLinks = (page: Page, count: number) =>
  expect.poll(async () => (await linkStats(page)).length).toBe(count);

/** As quick as a fling, however busy the computer is. */
async function swipe(page: Page, from: number[], to: number[]) {
  const input = await page.context().newCDPSession(page);
  const middle = from.map((share, axis) => (share + to[axis]) / 2);
  const places = await onScreen(page, from, middle, to);
  const start = Date.now();
  const atFrame = (frame: number) => (start + 16 * frame) / 1000;
  for (const [index, [x, y]] of places.entries()) {
    await input.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
      timestamp: atFrame(index),
    });
  }
  await input.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: atFrame(places.length),
  });
}

test.describe(() => {
  const open = shareApps();
  let team, call, link: string;
  let worker: App, expert: App, admin: App, guest: App;

  test.beforeAll(async () => {
    team = await newTeam();
    [worker, expert, admin] = await Promise.all([
      open({ as: team.worker, scene: '360x640@8' }),
      open({ as: team.expert, on: 'pc', scene: null }),
      open({ as: team.admin, on: 'small', scene: '320x180@5' }),
    ]);
    call = await startCall(worker);
    Object.assign(
      call,
      await stored(`sessions/${call.sessionId}/private/invite`),
    );
    link = `/join/${call.token}`;
    guest = await open({
      path: link,
      scene: SMALL_CAMERA,
      hasTouch: true,
      isMobile: true,
    });
    await Promise.all([
      joinByCode(expert, call.code),
      joinByCode(admin, call.code),
      giveGuestName(guest).then(() => joinFromLobby(guest)),
    ]);
  });

  test('field: four people see and hear each other, with names, mute, speaking and a guest badge', async () => {
    const everyone = [worker, expert, admin, guest];
    await Promise.all(everyone.map(page => expectFramesToAdvance(page, 3)));
    await Promise.all(everyone.map(page => expectSound(page, 3)));
    await expect(expert.getByTestId('tile')).toHaveCount(4);
    await expect(tile(expert, /guest/)).toHaveText(/Guest.*Vera Gomez/);
    await expect(guest.getByText('4 people')).toBeVisible();

    const adminIs = (fact: string) =>
      expect(
        tile(expert, new RegExp(`^${team.admin.displayName}, ${fact}$`)),
      ).toBeVisible();
    await adminIs('speaking');
    await pressControl(admin, 'Mute');
    await adminIs('muted');
    await pressControl(admin, 'Unmute');
    await adminIs('speaking');
  });

  test('field: a guest who came by link and name draws by touch in a phone’s browser', async () => {
    await expectPicture(guest);
    await swipe(guest, [0.3, 0.4], [0.5, 0.55]);
    await expect(marks(worker, 'stroke')).toHaveCount(1);
    await button(guest, 'Undo').tap();
    await expect(marks(worker)).toHaveCount(0);
  });

  test('field: a PC changes its camera and microphone, and has keyboard shortcuts', async () => {
    const sentLabels = () =>
      expert.evaluate(() =>
        window.connections
          .filter(({ connectionState }) => connectionState !== 'closed')
          .map(connection =>
            connection.getSenders().map(({ track }) => track?.label),
          ),
      );
    await pressControl(expert, 'Devices');
    const picked = [];
    for (const name of ['Microphone', 'Camera']) {
      const choice = expert
        .getByRole('radiogroup', { name })
        .getByRole('radio', { checked: false })
        .last();
      picked.push(await choice.innerText());
      await choice.click();
    }
    await expect.poll(sentLabels).toEqual([picked, picked, picked]);
    await button(expert, 'Close').click();
    await Promise.all([
      expectFramesToAdvance(worker, 3),
      expectSound(worker, 3),
    ]);

    await expert.keyboard.press('a');
    await drag(expert, [0.3, 0.3], [0.5, 0.5]);
    await expect(marks(worker, 'arrow')).toHaveCount(1);
    await expert.keyboard.press('Control+z');
    await expect(marks(worker)).toHaveCount(0);
    await expert.keyboard.press('m');
    await expect(tile(worker, /muted/)).toHaveCount(1);
    await expert.keyboard.press('v');
    await expect(button(expert, 'Turn camera on')).toBeVisible();
    await expert.keyboard.press('?');
    await expect(expert.getByText('Keyboard shortcuts')).toBeVisible();
    await expert.keyboard.press('Escape');
    await expect(expert.getByText('Keyboard shortcuts')).toBeHidden();
  });

  test('field: a screen share is seen and marked on a phone, and then hands back', async () => {
    const isLandscape = async () => {
      const { width, height } = await videoSize(admin);
      return width > 0 ? width > height : null;
    };
    await button(worker, /^More/).click();
    await expect(button(worker, 'People')).toBeVisible();
    await expect(button(worker, 'Share screen')).toHaveCount(0);
    await button(worker, 'Close').click();

    const tab = await expert.context().newPage();
    await tab.setContent(`<title>${SHARED_TAB}</title><h1>Terminal X4</h1>`);
    await expert.bringToFront();
    await pressControl(expert, 'Share screen');
    await expectOnAll([worker, guest], `${team.expert.displayName}’s screen`);
    await expect.poll(isLandscape).toBe(true);
    await expect
      .poll(async () => (await videoSize(worker)).width)
      .toBeGreaterThan(1000);

    await expectPicture(worker);
    await pressControl(worker, 'Arrow');
    await drag(worker, [0.6, 0.7], [0.3, 0.4]);
    await expect
      .poll(() => tipIn(expert, 'arrow'))
      .toEqual([expect.closeTo(0.3, 2), expect.closeTo(0.4, 2)]);

    await pressControl(expert, 'Stop sharing');
    await expectOnAll([expert, guest], `${team.worker.displayName}’s camera`);
    await expect.poll(isLandscape).toBe(false);
    await expect(marks(worker)).toHaveCount(0);
    await tab.close();
  });

  test('field: anyone chooses whose camera is large', async () => {
    await pressControl(guest, 'People');
    await button(guest, `Show ${team.admin.displayName} large`).click();
    await expectOnAll(
      [worker, expert, guest],
      `${team.admin.displayName}’s camera`,
    );
    await expect
      .poll(() => videoSize(worker))
      .toEqual({ width: 320, height: 180 });
    await expect
      .poll(async () =>
        (await linkStats(worker)).map(({ videoOut }) => videoOut.frameHeight),
      )
      .toEqual([320, 320, 320]);
  });

  test('field: a seventh person is refused, and so is anyone new while the call is locked', async () => {
    const seated = [await guestInCall(call), await guestInCall(call)];
    const late = await open({ path: link, scene: SMALL_CAMERA });
    await giveGuestName(late, 'Lena Late');
    await expect(late.getByText('This call is full')).toBeVisible();
    for (const { ask, joinId } of seated) {
      await ask('calls', 'leave', { sessionId: call.sessionId, joinId });
    }

    await pressControl(worker, 'People');
    await button(worker, 'Lock call').click();
    await expect(worker.getByText('The call is locked')).toBeVisible();
    await button(late, 'Continue').click();
    await expect(late.getByText('The host has locked this call')).toBeVisible();
    await button(worker, 'Unlock call').click();
    await expect(button(worker, 'Lock call')).toBeVisible();
    await button(late, 'Continue').click();
    await expect(late.getByTestId('preview')).toBeVisible();
    await button(worker, 'Close').click();
    await late.close();
  });

  test('field: removal cuts a person’s media and their way back', async () => {
    // Their own app refuses to hang up, so the others must do the cutting.
    await guest.evaluate(() =>
      window.connections.forEach(connection => (connection.close = () => {})),
    );
    await pressControl(worker, 'People');
    await button(worker, 'Remove Vera Gomez').click();
    await button(worker, 'Remove').click();
    await expectOnAll([guest], 'The host removed you from this call.');
    await expect(worker.getByText('People (3 of 6)')).toBeVisible();
    await button(worker, 'Close').click();
    await Promise.all(
      [worker, expert, admin].map(page => expectLinks(page, 2)),
    );

    const packetsHeard = async () =>
      (await linkStats(guest)).map(({ voiceIn }) => voiceIn.packetsReceived);
    await expectFramesToAdvance(expert, 2);
    const heard = await packetsHeard();
    await expectFramesToAdvance(expert, 2);
    expect(await packetsHeard()).toEqual(heard);

    await guest.reload();
    await expectOnAll([guest], 'The host removed you from this call.');
    await button(guest, 'Go back').click();
    await enterCode(guest, call.code);
    await expectOnAll([guest], 'Code not valid');
    expect((await readCode(worker)).replaceAll(' ', '')).not.toBe(call.code);
  });

  test('field: a second device takes over from the first', async () => {
    const second = await open({ as: team.worker, scene: SMALL_CAMERA });
    const others = (await linkStats(worker)).length;
    await second.getByText('Rejoin').click();
    await Promise.all([
      expectOnAll([worker], 'You joined this call on another device.'),
      joinFromLobby(second),
    ]);
    await expectLinks(worker, 0);
    await expectPicture(second);
    await expectFramesToAdvance(expert, others);
    await expect(expert.getByTestId('tile')).toHaveCount(others + 1);
    await pressControl(second, 'People');
    await expect(button(second, 'Lock call')).toBeVisible();
  });
});
