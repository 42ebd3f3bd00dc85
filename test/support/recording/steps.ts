import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { download } from '../../../backend/media/blobs';
import { createDiskStore } from '../../../dev/blobs/diskStore';
import { admin } from '../../../dev/stack/admin';
import { currentStack } from '../../../dev/stack/stack';
import { button, glimpse } from '../browser/app';
import { pressControl } from '../browser/call';
import { stored } from '../calls';
import { until } from '../until';

/** The functions may have to start first. */
export const PATIENCE = { timeout: 90_000 };

const STORED_WITHIN_MS = 5 * 60_000;

export const recBadge = (page: Page) => page.getByText(/^REC \d/);

/** Presses Record and waits for REC. Gives the recording's status. */
export async function startRecording(page: Page, sessionId: string) {
  await Promise.all([
    glimpse(page, 'Starting…', PATIENCE),
    pressControl(page, 'Record'),
  ]);
  await expect(recBadge(page)).toBeVisible(PATIENCE);
  return (await stored(`sessions/${sessionId}`)).recordings.at(-1);
}

/** Gives a document as soon as it exists and passes the check. */
export const whenStored = (documentPath: string, check = _ => true) =>
  // The emulator's listeners can miss a write that is under way as they start.
  until(async () => {
    const found = await stored(documentPath);
    return found && check(found) && found;
  }, STORED_WITHIN_MS);

/** Waits for a recording's media item, and copies its video into `folder`. */
export async function finishedVideo(
  id: string,
  folder: string,
  blobs = createDiskStore(currentStack()),
) {
  const item = await whenStored(`media/${id}`);
  const file = path.join(folder, `${id}.mp4`);
  await download(blobs, item.storageKey, file);
  return { item, file };
}

/** Notes when each recorder leaves the roster while another stays. */
export function watchHandOvers(sessionId: string) {
  const times: number[] = [];
  let seated: string[] = [];
  const stop = admin()
    .db.doc(`sessions/${sessionId}`)
    .onSnapshot(snapshot => {
      const roster = snapshot.get('roster');
      const now = Object.keys(roster).filter(
        id => roster[id].standing === 'recorder',
      );
      if (
        seated.some(id => !now.includes(id)) &&
        seated.some(id => now.includes(id))
      ) {
        times.push(snapshot.updateTime.toMillis());
      }
      seated = now;
    });
  return { times, stop };
}

/** Times as they fall in a video that starts at `startedAt`. */
export const timesIn = (times: number[], startedAt: number) =>
  times.map(time => time - startedAt);

/** The video passes to the next leg a second before the last one leaves. */
export const isAtHandOver =
  (handOversMs: number[]) =>
  ({ atMs }: { atMs: number }) =>
    handOversMs.some(leftMs => atMs > leftMs - 1500 && atMs < leftMs + 500);

/** A thick pen in a colour that the scene does not have. The pen must be in hand. */
export async function pickCyan(page: Page) {
  await button(page, 'Pen').click();
  await page.getByRole('radio', { name: 'Cyan' }).click();
  await page.getByRole('button', { name: /width/i }).click();
}

/** Opens the Lobby of a self-assistance, and gives its session's id. */
export async function openSelfAssistance(page: Page) {
  await button(page, /^Self-assistance Try/).click();
  await expect(page.getByTestId('preview')).toBeVisible(PATIENCE);
  return new URL(page.url()).pathname.split('/').pop();
}

/** Waits until a page has sent the recorder about a second of pictures. */
export async function letCameraRun(page: Page) {
  const sent = () =>
    page.evaluate(async () => {
      const counts = window.connections.map(async connection => {
        const stats = connection.sctp
          ? []
          : [...(await connection.getStats()).values()];
        // A closed connection forgets its count.
        connection.sent =
          stats.find(
            ({ type, framesSent }) => type === 'outbound-rtp' && framesSent,
          )?.framesSent ??
          connection.sent ??
          0;
        return connection.sent;
      });
      return (await Promise.all(counts)).reduce((a, b) => a + b);
    });
  const before = await sent();
  const earliest = Date.now() + 800;
  await until(async () => Date.now() > earliest && (await sent()) > before + 5);
}
