import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { streamOfFile } from '../../backend/media/blobs';
import { publishItem } from '../../backend/media/items';
import { GRANT_LIFETIME_MS } from '../../core/media/limits';
import { functionUrl } from '../../dev/addresses';
import { createDiskStore } from '../../dev/blobs/diskStore';
import { admin } from '../../dev/stack/admin';
import { currentStack } from '../../dev/stack/stack';
import { button } from '../support/browser/app';
import { addText, drag, marks } from '../support/browser/marks';
import { stored } from '../support/calls';
import { expect, test } from '../support/recording/fixtures';

/** The store's clock cannot be moved on as the page's is, so its grants are cut short. */
const SHORT_GRANT_MS = 8000;

/** Twenty minutes, and too large for a browser to fetch at once. */
async function publishLongVideo(team, folder: string) {
  const ffmpeg = (options: string) =>
    execFileSync('ffmpeg', `-v error ${options}`.split(' '), { cwd: folder });
  ffmpeg(
    '-f lavfi -i testsrc2=s=480x270:r=10:d=2 -pix_fmt yuv420p -b:v 400k loop.mp4',
  );
  ffmpeg('-stream_loop 599 -i loop.mp4 -c copy -movflags faststart long.mp4');
  const id = randomUUID();
  await admin()
    .db.doc(`media/${id}/timeline/call`)
    .set({
      moments: [
        { kind: 'snapshot', atMs: 65_000, text: null },
        { kind: 'freeze', atMs: 400_000, text: null },
        { kind: 'note', atMs: 1_000_000, text: 'Worn seal' },
      ],
    });
  const draft = {
    id,
    orgId: team.orgId,
    ownerId: team.worker.id,
    kind: 'video',
    origin: 'recording',
    name: 'Gearbox.mp4',
    mime: 'video/mp4',
    width: 480,
    height: 270,
    durationMs: 1_200_000,
  };
  const original = await streamOfFile(path.join(folder, 'long.mp4'));
  return publishItem(createDiskStore(currentStack()), draft, { original });
}

test('recording: the player jumps to points, outlasts its grant, and shares marks drawn on a pause', async ({
  open,
  team,
  folder,
}) => {
  const { id, storageKey } = await publishLongVideo(team, folder);
  const before = await stored(`media/${id}`);
  const grants = [];
  const shortenGrants = page =>
    page.context().route(functionUrl(currentStack(), 'media'), async route => {
      const response = await route.fetch();
      const { result } = await response.json();
      const short = await createDiskStore(currentStack()).grantRead(
        storageKey,
        SHORT_GRANT_MS,
      );
      grants.push(short);
      const swapped = result.map(given =>
        given?.url?.includes(storageKey) ? short : given,
      );
      await route.fulfill({ response, json: { result: swapped } });
    });
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, path: `/file/${id}` }),
    open({
      as: team.expert,
      on: 'pc',
      path: `/file/${id}`,
      prepare: shortenGrants,
    }),
  ]);
  const secondsOn = page => () =>
    page.locator('video').evaluate(video => video.currentTime);
  await button(worker, 'Pause').click();

  await expect.poll(secondsOn(expert)).toBeGreaterThan(0.3);
  await button(expert, '01:05 Snapshot').click();
  await expect.poll(secondsOn(expert)).toBe(65);
  await button(expert, 'Forward 5 seconds').click();
  await button(expert, 'Draw').click();
  await drag(expert, [0.2, 0.2], [0.4, 0.2]);
  await drag(expert, [0.2, 0.8], [0.4, 0.8]);
  await button(expert, 'Undo').click();
  await addText(expert, [0.6, 0.6], 'Loose bolt');
  await button(expert, 'Done').click();

  await expect(worker.getByTestId('tick')).toHaveCount(4);
  await expect(marks(worker)).toHaveCount(0);
  await button(worker, '01:10 Loose bolt').click();
  await expect(marks(worker)).toHaveCount(2);
  await button(worker, 'Draw').click();
  await button(worker, 'Eraser').click();
  await drag(worker, [0.3, 0.1], [0.3, 0.3]);
  await expect(marks(expert)).toHaveCount(1);
  await worker.getByRole('slider').click();
  await expect.poll(secondsOn(worker)).toBeCloseTo(600, -1.5);
  await expect(marks(worker)).toHaveCount(0);
  expect(await stored(`media/${id}`)).toEqual(before);

  const { url, headers } = grants.at(-1);
  const ranged = { headers: { ...headers, range: 'bytes=0-0' } };
  await expect.poll(async () => (await fetch(url, ranged)).status).toBe(403);
  await expert.clock.setSystemTime(Date.now() + GRANT_LIFETIME_MS);
  await button(expert, '16:40 Worn seal').click();
  await button(expert, 'Play').click();
  await expect.poll(secondsOn(expert)).toBeGreaterThan(1000.5);
  expect(grants.at(-1).url).not.toBe(url);
  await expert.context().unrouteAll({ behavior: 'ignoreErrors' });
});
