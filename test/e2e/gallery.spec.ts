import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { deferred } from '../../core/serial';
import { functionUrl } from '../../dev/addresses';
import { docxOf, pdfOf } from '../../dev/sample/documents';
import { addFile, addFilm, addPhoto } from '../../dev/sample/items';
import { addPastCall } from '../../dev/sample/pastCalls';
import { PARTS } from '../../dev/scene/photos';
import { admin } from '../../dev/stack/admin';
import { currentStack } from '../../dev/stack/stack';
import { button, CUT, field, openTab } from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import {
  keptFiles,
  openUploaded,
  pictures,
  saveTags,
  tile,
  tiles,
  uploadFiles,
} from '../support/browser/gallery';
import { marks, pickColor } from '../support/browser/marks';
import { CYAN, findColors } from '../support/browser/pixels';
import { blobs, download, fetchWith, storedBytesOf } from '../support/media';
import { cutOff, jpegFromPhone } from '../support/mediaFiles';
import { signedIn } from '../support/people';

const shownId = (page: Page) => new URL(page.url()).pathname.split('/')[2];

const neverIdle = (page: Page) =>
  page.addInitScript(() => {
    window.requestIdleCallback = (work, options) =>
      setTimeout(work, options?.timeout ?? 1e9);
  });

test('acceptance 7: a media URL is refused when it is copied, signed out or expired', async ({
  open,
  team,
}) => {
  const { id, storageKey } = await addFilm(team.expert, PARTS.valve, {
    name: 'Valve.mp4',
    durationMs: 4000,
  });
  const [member, outsider] = await Promise.all([
    open({ as: team.worker, path: '/gallery' }),
    open(),
  ]);
  const asked = member.waitForResponse(response =>
    response.request().postData()?.includes('"original"'),
  );
  await tile(member, 'Valve.mp4').click();
  const [grant] = (await (await asked).json()).result;

  const video = member.getByTestId('video').locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 640);
  const reached = await video.evaluate(async player => {
    player.currentTime = 3;
    await new Promise(resolve => player.addEventListener('seeked', resolve));
    return player.currentTime;
  });
  expect(reached).toBeGreaterThanOrEqual(3);

  expect((await outsider.goto(grant.url)).status()).toBe(403);
  await outsider.goto(`/file/${id}`);
  await expect(button(outsider, 'Sign in')).toBeVisible();
  const secondTab = await member.context().newPage();
  expect((await secondTab.goto(await video.getAttribute('src'))).status()).toBe(
    403,
  );
  expect((await secondTab.goto(grant.url)).status()).toBe(403);

  expect((grant.expiresAt - Date.now()) / 60_000).toBeLessThanOrEqual(15);
  expect((await fetchWith(grant)).status).toBe(200);
  expect((await fetchWith(await blobs().grantRead(storageKey, 0))).status).toBe(
    403,
  );
});

test('files are uploaded, dropped, refused, cancelled and tried again', async ({
  open,
  team,
}) => {
  const app = await open({ as: team.expert, on: 'pc', path: '/gallery' });
  const permit = docxOf(['Lock out']);
  await expect(app.getByText('No files yet')).toBeVisible();

  await app.route(
    '**/quarantine/**',
    route =>
      route.fulfill({
        status: 403,
        headers: { 'access-control-allow-origin': '*' },
      }),
    { times: 1 },
  );
  await uploadFiles(app, 'Documents', { '作業許可.DOCX': permit });
  await button(app, 'Retry 作業許可.DOCX').click();
  await uploadFiles(app, 'Documents', {
    'setup.exe': Buffer.from('MZ'),
    'cut.pdf': cutOff(pdfOf(['Torque'])),
  });
  await expect(app.getByRole('alert')).toContainText([
    /not allowed/,
    /cut off/,
  ]);
  await button(app, 'Dismiss setup.exe').click();
  await button(app, 'Dismiss cut.pdf').click();

  await app.setNetwork({ uploadThroughput: 200_000 });
  await uploadFiles(app, 'Documents', { 'log.txt': Buffer.alloc(8e6, 'a') });
  await expect(app.getByText(/^[1-9]\d*% of 7.6 MB$/)).toBeVisible();
  await button(app, 'Cancel log.txt').click();
  await app.setNetwork();

  const dataTransfer = await app.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['<b>6 bar</b>\r\n20 °C'], 'note.txt'));
    return dragged;
  });
  await app.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(app.getByText('Drop to upload')).toBeVisible();
  await app.dispatchEvent('body', 'drop', { dataTransfer });
  await openUploaded(app, 'note.txt');
  await expect(app.getByText('<b>6 bar</b> 20 °C')).toBeVisible();
  await button(app, 'Back').click();
  await expect(tiles(app)).toHaveCount(2);

  await tile(app, '作業許可').click();
  const saved = app.waitForEvent('download');
  await button(app, 'Download').click();
  expect(readFileSync(await (await saved).path())).toEqual(permit);
});

test('a download shows its progress, outlasts its screen, and can be cancelled and started again', async ({
  open,
  team,
}) => {
  const bytes = Buffer.alloc(8e6, 'parts');
  await addFile(team.worker, bytes, { name: 'Parts.xlsx' });
  const app = await open({ as: team.worker, path: '/gallery' });
  const saved = [];
  app.on('download', file => saved.push(file));

  await tile(app, 'Parts.xlsx').click();
  await app.setNetwork({ downloadThroughput: 200_000 });
  await button(app, 'Save to this device').click();
  await button(app, 'Back').click();
  await tile(app, 'Parts.xlsx').click();
  await expect(app.getByText(/^[1-9]\d*% of 7.6 MB$/)).toBeVisible();
  await button(app, 'Cancel the download').click();
  await app.setNetwork();
  await expect(app.getByRole('progressbar')).toBeHidden();
  expect(saved).toEqual([]);

  await button(app, 'Save to this device').click();
  await expect.poll(() => saved.length).toBe(1);
  expect(readFileSync(await saved[0].path()).equals(bytes)).toBe(true);
});

test('a press on a tile counts though its thumbnail arrives meanwhile', async ({
  open,
  team,
}) => {
  await addPhoto(team.expert, PARTS.gauge, { name: 'Gauge.jpg' });
  const pressed = deferred();
  const app = await open({
    as: team.worker,
    path: '/gallery',
    prepare: page =>
      page.route(functionUrl(currentStack(), 'media'), route =>
        pressed.promise.then(() => route.continue()),
      ),
  });
  await tile(app, 'Gauge.jpg').hover();
  await app.mouse.down();
  pressed.resolve();
  await expect(pictures(app, 'thumbnail')).toHaveCount(1);
  await app.mouse.up();
  await expect(pictures(app, 'photo')).toHaveCount(1);
});

test('a photo is zoomed, tagged, annotated as a copy and deleted', async ({
  open,
  team,
}) => {
  const { during } = await addPastCall({
    title: 'Pump 4',
    hoursAgo: 2,
    minutes: 9,
    members: [team.worker],
  });
  await addPhoto(team.expert, PARTS.gauge, { name: 'Gauge.jpg' });
  const { id } = await addPhoto(team.worker, PARTS.gearbox, {
    name: 'Gears.jpg',
    tags: ['old'],
    ...during(1),
  });
  const app = await open({ as: team.worker, on: 'pc', path: '/gallery' });

  await tile(app, 'Gauge.jpg').click();
  await expect(pictures(app, 'photo')).toHaveCount(1);
  await expect(button(app, /^(Delete|Add tags)$/)).toHaveCount(0);
  await app.mouse.move(500, 400);
  await app.mouse.wheel(0, -400);
  await button(app, 'Show the whole picture').click();
  await app.keyboard.press('ArrowRight');

  await button(app, 'Edit tags').click();
  await button(app, 'Remove tag old').click();
  await field(app, 'Add a tag').fill('x'.repeat(31));
  await button(app, 'Save tags').click();
  await expect(app.getByRole('alert')).toHaveText(
    'A tag has at most 30 characters',
  );
  await saveTags(app, '#Gear, Växellåda, GEAR');
  await expect(button(app, /^Search for/)).toHaveText(['gear', 'växellåda']);
  await button(app, /^Open session/).click();
  await expect(app.getByText('9 min', { exact: true })).toBeVisible();
  await button(app, 'Back').click();

  await button(app, 'Annotate image').click();
  const photo = app.getByTestId('annotator').getByTestId('photo');
  await expect(photo).toBeVisible();
  const { x, y, width, height } = await photo.boundingBox();
  await pickColor(app, 'Cyan');
  for (const share of [0.25, 0.75]) {
    await app.mouse.click(x + share * width, y + share * height);
  }
  await button(app, 'Undo').click();
  await button(app, 'Back').click();
  await button(app, 'Cancel').click();
  await expect(marks(app)).toHaveCount(1);
  await button(app, 'Save copy').click();

  await field(app, 'Search by tag').fill('vax');
  await button(app, 'Search for växellåda').click();
  await openUploaded(app, 'Gears (annotated).jpg');
  await expect(app).toHaveURL(/\/file\//);
  const client = await signedIn(team.worker);
  const [dot] = await findColors(await download(client, shownId(app)), CYAN);
  expect(Math.hypot(dot[0] - 320, dot[1] - 240)).toBeLessThan(4);
  expect(await findColors(await download(client, id), CYAN)).toEqual([null]);
  await button(app, 'Back').click();

  await tile(app, 'Gears.jpg').click();
  await button(app, 'Delete').click();
  await button(app, 'Delete file').click();
  await expect(tiles(app)).toHaveCount(1);
  expect(await storedBytesOf(id)).toEqual([]);
});

test('the gallery pages, and filters past what it has loaded, in a browser that is never idle', async ({
  open,
  team,
}) => {
  const note = await addFile(team.expert, Buffer.from('Old'), {
    name: 'oldest.txt',
    tags: ['archive'],
  });
  const { id, ...photo } = await addPhoto(team.expert, PARTS.motor, {
    name: 'Motor.jpg',
  });
  const batch = admin().db.batch();
  for (let copy = 0; copy < 50; copy++) {
    batch.set(admin().db.doc(`media/${id}-${copy}`), photo);
  }
  await batch.commit();
  const app = await open({
    as: team.worker,
    path: '/gallery',
    prepare: neverIdle,
  });
  await expect(pictures(app, 'thumbnail').first()).toBeAttached();
  await expect(tile(app, note.name)).toHaveCount(0);

  await field(app, 'Search by tag').fill('ARC');
  await expect(tiles(app)).toHaveAccessibleName(
    'Document: oldest.txt, archive',
  );
  await app.getByRole('radio', { name: 'Videos' }).click();
  await button(app, 'Show all files').click();

  await app.mouse.move(200, 500);
  await expect(async () => {
    await app.mouse.wheel(0, 3000);
    await expect(tile(app, note.name)).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('history opens offline, and a deactivation clears everything from the device', async ({
  open,
  team,
}) => {
  const { during } = await addPastCall({
    title: 'Pump 4',
    hoursAgo: 2,
    minutes: 9,
    members: [team.worker, team.expert],
  });
  await addPhoto(team.worker, PARTS.valve, {
    name: 'Valve.jpg',
    origin: 'snapshot',
    ...during(3),
  });
  const app = await open({ as: team.worker });
  const row = button(app, /^Pump 4.*9 min.*1 snapshot$/);
  const log = app.getByRole('region', { name: 'Action log' });
  await row.click();
  await expect(log).toContainText('Farah Wilson took a snapshot');
  await expect(pictures(app, 'thumbnail')).toHaveCount(1);

  // The page itself must still load, as an installed app would.
  await app.route(
    url =>
      url.port !== String(currentStack().ports.app) && url.protocol === 'http:',
    route => route.abort(),
  );
  await app.goto('/');
  await expect(row).toBeVisible();
  await app.setNetwork(CUT);
  await row.click();
  await expect(log).toContainText('Rafael Eze joined from a PC');
  await expect(tiles(app)).toHaveCount(1);

  await app.unrouteAll();
  await app.setNetwork();
  const address = await pictures(app, 'thumbnail').getAttribute('src');
  await admin().db.doc(`users/${team.worker.id}`).update({ active: false });
  await expect(button(app, 'Sign in')).toBeVisible();
  const left = () =>
    app.evaluate(
      async url => [
        Object.keys(localStorage),
        await fetch(url).then(
          () => 'a picture',
          () => 'nothing',
        ),
      ],
      address,
    );
  await expect.poll(left).toEqual([[], 'nothing']);
});

test('the on-device store keeps a file without the blob server', async ({
  open,
  team,
}) => {
  const app = await open({
    as: team.worker,
    prepare: page => page.addInitScript("window.name += '&store=device'"),
  });
  await openTab(app, 'Gallery');
  await uploadFiles(app, 'Photos and videos', {
    'Pump.jpg': await jpegFromPhone(1),
  });
  await openUploaded(app, 'Pump.jpg');
  await expect(pictures(app, 'photo')).toHaveCount(1);
  await app.reload();
  await expect(pictures(app, 'photo')).toHaveJSProperty('naturalWidth', 192);
  expect(await storedBytesOf(shownId(app))).toEqual([]);

  await button(app, 'Delete').click();
  await button(app, 'Delete file').click();
  await expect.poll(() => keptFiles(app)).toBe(0);
});
