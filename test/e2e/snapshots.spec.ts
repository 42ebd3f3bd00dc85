import sharp from 'sharp';
import { PASSWORD } from '../../dev/logins';
import { admin } from '../../dev/stack/admin';
import { button, field, openTab } from '../support/browser/app';
import {
  expectPicture,
  largeVideo,
  leaveCall,
  pressControl,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import {
  keptFiles,
  pictures,
  saveTags,
  tiles,
} from '../support/browser/gallery';
import { aimCamera, drag, marks, pickColor } from '../support/browser/marks';
import {
  CYAN,
  findColors,
  MAGENTA,
  findLamp,
  ringAround,
  sightLamp,
} from '../support/browser/pixels';
import { download } from '../support/media';
import { signedIn } from '../support/people';
import { until } from '../support/until';

/** The size of a call's nth snapshot, and where the lamp and the cyan marks are in it, from 0 to 1. */
async function readSnapshot(
  member: { email: string },
  sessionId: string,
  index: number,
) {
  const snapshots = admin()
    .db.collection('media')
    .where('sessionId', '==', sessionId)
    .orderBy('createdAt');
  const { id } = await until(
    async () => (await snapshots.get()).docs[index],
    60_000,
  );
  const jpeg = await download(await signedIn(member), id);
  const { format, width, height } = await sharp(jpeg).metadata();
  const [lamp, mark] = (await findColors(jpeg, MAGENTA, CYAN)).map(
    spot => spot && [spot[0] / width, spot[1] / height],
  );
  return { format, width, height, lamp, mark };
}

const apart = ([x, y]: number[], [otherX, otherY]: number[]) =>
  Math.hypot(x - otherX, y - otherY);

test('acceptance 6: a snapshot shows the scene and its marks, and is found by its tag and in its session', async ({
  call,
  team,
}) => {
  const { worker, expert, sessionId } = call;
  const snapshot = (index: number) =>
    readSnapshot(team.expert, sessionId, index);

  await test.step('live, after the camera has moved', async () => {
    await aimCamera(worker, { x: 800, y: 790, span: 1000 });
    await expect
      .poll(async () => apart(await findLamp(expert), [0.5, 0.47]))
      .toBeLessThan(0.005);
    await pickColor(expert, 'Cyan');
    await drag(expert, ...(await ringAround(expert, [0.5, 0.47])));
    await expect(marks(worker)).toHaveCount(1);
    await aimCamera(worker, { y: 860 }, 1000);
    await expect
      .poll(async () => (await sightLamp(worker)).miss)
      .toBeLessThan(0.01);

    await button(worker, 'Snapshot').click();
    await expect(worker.getByTestId('flash')).toBeAttached();
    await button(worker, /Add tags/).click();
    await saveTags(worker, 'Pump');
    const { lamp, mark, ...picture } = await snapshot(0);
    expect(picture).toEqual({ format: 'jpeg', width: 360, height: 640 });
    expect(apart(lamp, [0.5, 0.4])).toBeLessThan(0.01);
    expect(apart(mark, lamp)).toBeLessThan(0.02);
  });

  await test.step('from degraded video, sharpened', async () => {
    await worker.evaluate(() => {
      const sender = window.connections
        .at(-1)
        .getSenders()
        .find(({ track }) => track?.kind === 'video');
      const parameters = sender.getParameters();
      parameters.encodings[0].scaleResolutionDownBy = 2;
      return sender.setParameters(parameters);
    });
    await expect
      .poll(() => largeVideo(expert).evaluate(video => video.videoHeight))
      .toBeLessThanOrEqual(320);
    await button(expert, 'Snapshot').click();
    const { lamp, mark, height } = await snapshot(1);
    expect(height).toBe(640);
    expect(apart(mark, lamp)).toBeLessThan(0.02);
  });

  await test.step('frozen, while the camera looks elsewhere', async () => {
    await button(expert, 'Undo').click();
    await button(expert, 'Freeze').click();
    await expect(worker.getByTestId('still')).toBeVisible();
    await aimCamera(worker, { y: 500 });
    await drag(expert, ...(await ringAround(expert, [0.3, 0.7])));
    await button(expert, 'Snapshot').click();
    const { lamp, mark } = await snapshot(2);
    expect(apart(lamp, [0.5, 0.4])).toBeLessThan(0.01);
    expect(apart(mark, [0.3, 0.7])).toBeLessThan(0.01);
    await button(expert, 'Unfreeze').click();
  });

  await test.step('of a shared screen', async () => {
    await expert.evaluate(() => {
      const screen = Object.assign(document.createElement('canvas'), {
        width: 800,
        height: 480,
      });
      const context = Object.assign(screen.getContext('2d', { alpha: false }), {
        fillStyle: 'magenta',
      });
      setInterval(() => context.fillRect(580, 100, 40, 40), 200);
      navigator.mediaDevices.getDisplayMedia = async () =>
        screen.captureStream();
    });
    await pressControl(expert, 'Share screen');
    await expect(largeVideo(expert)).toHaveJSProperty('videoWidth', 800);
    await expectPicture(expert);
    await drag(expert, ...(await ringAround(expert, [0.2, 0.5])));
    await button(expert, 'Snapshot').click();
    const { lamp, mark, width } = await snapshot(3);
    expect(width).toBe(800);
    expect(apart(lamp, [0.75, 0.25])).toBeLessThan(0.01);
    expect(apart(mark, [0.2, 0.5])).toBeLessThan(0.01);
  });

  await leaveCall(expert);
  await leaveCall(worker);
  await openTab(expert, 'Gallery');
  await expect(tiles(expert)).toHaveCount(4);
  await field(expert, 'Search by tag').fill('pu');
  await expect(tiles(expert)).toHaveAccessibleName(
    /^Snapshot: Line 2 gearbox .*, pump$/,
  );

  await button(worker, /Line 2 gearbox.*4 snapshots/).click();
  await expect(pictures(worker, 'thumbnail')).toHaveCount(4);
  await expect(tiles(worker).first()).toHaveAccessibleName(/, pump$/);
  await expect(
    worker.getByRole('region', { name: 'Participants' }),
  ).toContainText(/Farah Wilson.*Rafael Eze/);
  await expect(
    worker.getByRole('region', { name: 'Action log' }),
  ).toContainText(
    /Rafael Eze joined from a PC.*Farah Wilson took a snapshot.*Rafael Eze froze the view/,
  );
});

test('a snapshot outlasts an unreachable store, the call, a reload and a sign-out, and stays its taker’s', async ({
  open,
  team,
}) => {
  const app = await open({ as: team.worker });
  const waiting = app
    .getByText('Waiting for a connection')
    .filter({ visible: true });
  async function changeTo({ email }: { email: string }, confirmation: string) {
    await openTab(app, 'Profile');
    await button(app, 'Sign out').click();
    await app
      .getByRole('dialog')
      .getByRole('button', { name: confirmation })
      .click();
    await field(app, 'Email').fill(email);
    await field(app, 'Password').fill(PASSWORD);
    await button(app, 'Sign in').click();
    await openTab(app, 'Gallery');
  }

  await app.route('**/quarantine/**', route => route.abort());
  await startCall(app);
  await button(app, 'Snapshot').click();
  await button(app, /Saved on this device/).click();
  await saveTags(app, 'seal');
  await leaveCall(app);
  await expect(button(app, 'New call')).toBeVisible();

  await app.goto('/gallery');
  await expect(waiting).toBeVisible();
  await changeTo(team.expert, 'Sign out anyway');
  await app.unrouteAll();
  await expect(app.getByText('No files yet')).toBeVisible();
  await expect(app.getByRole('group', { name: 'Uploads' })).toBeHidden();

  await changeTo(team.worker, 'Sign out');
  await expect(tiles(app)).toHaveAccessibleName(/^Snapshot: .*, seal$/);
  await expect.poll(() => keptFiles(app)).toBe(0);
});
