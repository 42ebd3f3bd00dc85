import { expect as expectNow, type Page } from '@playwright/test';
import { button, field } from './app';

// Benchmarks use these steps too, without the test runner's settings.
const expect = expectNow.configure({ timeout: 40_000 });

export const largeVideo = (page: Page) =>
  page.getByTestId('picture').locator('video');

/** Waits for the large tile to have a picture that can be drawn on. */
export async function expectPicture(page: Page) {
  await expect(button(page, /^(Freeze|Unfreeze)$/)).toBeEnabled();
}

/** Presses a control, wherever the layout has put it. */
export async function pressControl(page: Page, name: string | RegExp) {
  await expect(page.getByRole('toolbar')).toBeVisible();
  if (!(await button(page, name).isVisible())) {
    await button(page, /^More/).click();
  }
  await button(page, name).click();
}

export async function readCode(page: Page) {
  await button(page, 'Invite').click();
  const code = await page.getByTestId('invite-code').innerText();
  await button(page, 'Close').click();
  return code;
}

export async function joinFromLobby(page: Page) {
  await expect(page.getByTestId('preview')).toBeVisible();
  await button(page, /^Join( with audio only)?$/).click();
  await expect(page.getByTestId('stage')).toBeVisible();
}

export async function startCall(page: Page, title = 'Line 2 gearbox') {
  await button(page, 'New call').click();
  await field(page, 'Title (optional)').fill(title);
  await joinFromLobby(page);
  return {
    code: await readCode(page),
    sessionId: new URL(page.url()).pathname.split('/').pop(),
  };
}

export async function enterCode(page: Page, code: string) {
  await field(page, 'Join with code').fill(code);
  await button(page, 'Join').click();
}

export async function joinByCode(page: Page, code: string) {
  await enterCode(page, code);
  await joinFromLobby(page);
  await expectPicture(page);
}

export async function giveGuestName(page: Page, name = 'Vera Gomez') {
  await field(page, 'Your name').fill(name);
  await button(page, 'Continue').click();
}

export async function joinAsGuest(page: Page, code: string, name?: string) {
  await enterCode(page, code);
  await giveGuestName(page, name);
  await joinFromLobby(page);
  await expectPicture(page);
}

export async function leaveCall(page: Page, how = 'Leave call') {
  await button(page, 'Leave').click();
  await button(page, how).click();
}

/** One figure of what each open connection has received. */
const received = (
  page: Page,
  kind: string,
  figure: string,
): Promise<number[]> =>
  page.evaluate(
    wanted =>
      Promise.all(
        window.connections
          .filter(connection => connection.connectionState !== 'closed')
          .map(async connection => {
            const stats = [...(await connection.getStats()).values()];
            return (
              stats.find(
                stat =>
                  stat.type === 'inbound-rtp' && stat.kind === wanted.kind,
              )?.[wanted.figure] ?? 0
            );
          }),
      ),
    { kind, figure },
  );

async function expectGrowth(
  page: Page,
  peers: number,
  kind: string,
  figure: string,
  least: number,
) {
  let before = await received(page, kind, figure);
  await expect
    .poll(
      async () => {
        const now = await received(page, kind, figure);
        // A rebuilt connection counts from nothing again.
        before = now.map((value, index) =>
          Math.min(value, before[index] ?? value),
        );
        return now.filter((value, index) => value > before[index] + least)
          .length;
      },
      { message: `${figure} grows on every connection`, intervals: [200] },
    )
    .toBe(peers);
}

export const expectFramesToAdvance = (page: Page, peers = 1) =>
  expectGrowth(page, peers, 'video', 'framesDecoded', 3);

export const expectSound = (page: Page, peers = 1) =>
  expectGrowth(page, peers, 'audio', 'totalAudioEnergy', 1e-5);
