import type { Page } from '@playwright/test';
import { button, field } from './app';

export const tiles = (page: Page) =>
  page.getByTestId('media-tile').filter({ visible: true });

export const tile = (page: Page, name: string) =>
  tiles(page).and(page.getByLabel(name));

/** The pictures that have loaded: `thumbnail` or `photo`. */
export const pictures = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true }).locator('img');

export async function uploadFiles(
  page: Page,
  choice: string,
  files: Record<string, Buffer> | string,
) {
  await button(page, 'Upload').click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: choice }).click();
  await (
    await chooser
  ).setFiles(
    typeof files === 'string'
      ? files
      : Object.entries(files).map(([name, buffer]) => ({
          name,
          buffer,
          mimeType: 'application/octet-stream',
        })),
  );
}

/** Waits for the uploads' rows to go first, since the tiles then move up. */
export async function openUploaded(page: Page, name: string) {
  await tile(page, name).waitFor();
  await page
    .getByRole('group', { name: 'Uploads' })
    .waitFor({ state: 'hidden' });
  await tile(page, name).click();
}

/** In an open tag sheet. */
export async function saveTags(page: Page, typed: string) {
  await field(page, 'Add a tag').fill(typed);
  await button(page, 'Save tags').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** How many files the browser keeps that exist nowhere else. */
export const keptFiles = (page: Page) =>
  page.evaluate(
    async () => (await (await caches.open('outbox')).keys()).length,
  );
