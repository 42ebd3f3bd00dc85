import type { Page } from '@playwright/test';
import { button, field } from './app';

export const composer = (page: Page) => field(page, 'Message');

/** The rows of the open thread, or those with this text. */
export const messages = (page: Page, hasText?: string | RegExp) =>
  page.getByTestId('message').filter({ hasText });

export async function sendMessage(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function attachFile(
  page: Page,
  source: 'Photo or video' | 'Document',
  name: string,
  buffer: Buffer,
) {
  await button(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles({ name, mimeType: '', buffer });
}

/** Everything that the page has stored, as one text. */
export const storedInBrowser = (page: Page) =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then(state => JSON.stringify(state));
