import sharp from 'sharp';
import { seedGallery } from '../../../dev/sample/gallery';
import { addFile } from '../../../dev/sample/items';
import { button, CUT, field, type App } from '../browser/app';
import { pictures, tile } from '../browser/gallery';
import { addText, marks } from '../browser/marks';
import { until } from '../until';
import { tap, visit, waitFor, type Guide } from './guide';

async function photo({ stop, sheet }: Guide, page: App) {
  await tile(page, 'Inlet valve').click();
  await stop(page, 'photo', [
    pictures(page, 'photo'),
    'Pump 4 loses',
    'Rafael Eze',
  ]);
  await sheet(page, 'Edit tags', 'tags', button(page, 'Add tag gearbox'));
  await sheet(page, 'Delete', 'delete-file', 'Delete this file?');
  await tap(page, 'Annotate image', 'Arrow');
  const { x, y, width, height } = await page
    .getByTestId('annotator')
    .boundingBox();
  await waitFor(page, pictures(page, 'photo'));
  await page.mouse.click(x + width * 0.7, y + height * 0.45);
  await stop(page, 'annotate-image', marks(page));
  await tap(page, 'Back');
  await stop(page, 'annotate-discard', 'Discard your marks?');
  await tap(page, 'Discard');
  await waitFor(page, 'Open session');
  await tap(page, 'Back');
}

async function otherFiles({ stop }: Guide, page: App) {
  await tile(page, 'gearbox.mp4').click();
  await tap(page, 'Draw');
  await addText(page, [0.5, 0.2], 'Close this first');
  await stop(page, 'player-drawing', marks(page));
  await tap(page, 'Done');
  await stop(page, 'player', button(page, /Close this first/));
  await tap(page, 'Back');

  await tile(page, 'torque.pdf').click();
  // The browser's own viewer tells nothing, so this waits for its white page.
  const brightness = async () =>
    (await sharp(await page.locator('iframe').screenshot()).stats()).channels[0]
      .mean;
  await stop(page, 'pdf', 'Rafael Eze', () =>
    until(async () => (await brightness()) > 170),
  );
  await tap(page, 'Back');
  for (const [name, file, sign] of [
    ['text', 'handover.txt', 'It holds 6 bar'],
    ['spreadsheet', 'parts.xlsx', 'Anna Dahl'],
  ]) {
    await tile(page, file).click();
    await stop(page, name, sign);
    await tap(page, 'Back');
  }
}

async function saving({ team, stop }: Guide, page: App) {
  await addFile(team.admin, Buffer.alloc(2e7), {
    name: 'Spare parts 2026.xlsx',
  });
  await page.getByTestId('media-grid').evaluate(grid => (grid.scrollTop = 0));
  await tile(page, 'Spare parts 2026').click();
  await page.setNetwork({ downloadThroughput: 400_000 });
  await tap(page, 'Save to this device');
  await stop(page, 'file-saving', /^[1-9]\d*% of/);
  await tap(page, 'Cancel the download', 'Back');
  await page.setNetwork();
}

async function uploads({ stop, sheet }: Guide, page: App) {
  await sheet(page, 'Upload', 'upload', 'Photos and videos');
  const dataTransfer = await page.evaluateHandle(() => {
    const dragged = new DataTransfer();
    dragged.items.add(new File(['6 bar\n'.repeat(2e6)], 'Pressure log.txt'));
    dragged.items.add(new File(['MZ'], 'Setup.exe'));
    return dragged;
  });
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await stop(page, 'gallery-drop', 'Drop to upload');
  await page.setNetwork({ uploadThroughput: 150_000 });
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await stop(page, 'gallery-uploads', [
    /^[1-9]\d*% of/,
    button(page, 'Dismiss Setup.exe'),
  ]);
  await page.setNetwork(CUT);
  await stop(page, 'gallery-offline', 'Waiting for a connection');
  await tile(page, 'Pump motor').click();
  await stop(page, 'file-failed', 'This file did not open');
  await visit(page, '/profile');
  await sheet(page, 'Sign out', 'sign-out-uploads', 'Uploads are not finished');
}

export async function gallery(guide: Guide) {
  const { open, team, stop } = guide;
  const page = await open({ as: team.expert, path: '/file/gone' });
  await stop(page, 'file-not-available', 'Not available');
  await visit(page, '/gallery');
  await stop(page, 'gallery-empty', 'No files yet');
  await seedGallery(team);
  await stop(page, 'gallery', [
    tile(page, 'gearbox.mp4'),
    tile(page, 'Return line'),
  ]);
  await field(page, 'Search by tag').fill('p');
  await stop(page, 'gallery-search', button(page, 'Search for pump'));
  await field(page, 'Search by tag').fill('boiler');
  await stop(page, 'gallery-no-match', 'No files match');
  await tap(page, 'Show all files');
  for (const part of [photo, otherFiles, saving, uploads]) {
    await part(guide, page);
  }
}
