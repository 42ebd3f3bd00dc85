import type { Page } from '@playwright/test';
import { SCREENS } from '../browser/app';

export const LOOKS = [
  ['phone', 'light'],
  ['pc', 'dark'],
  ['phone', 'dark'],
  ['pc', 'light'],
] as const;

/** Waits for a text, and runs `inspect` in each look. */
export async function inLooks(
  page: Page,
  shows: string | RegExp,
  looks,
  inspect: (look: string) => Promise<unknown>,
) {
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  for (const [screen, colorScheme] of looks) {
    await page.setViewportSize(SCREENS[screen].viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      // A new size is measured in one frame and drawn in the next ones.
      for (let frame = 0; frame < 4; frame++) {
        await new Promise(requestAnimationFrame);
      }
      const ending = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1);
      await Promise.allSettled([
        ...ending.map(({ finished }) => finished),
        ...Array.from(document.images, image => image.decode()),
      ]);
    });
    await inspect(`${screen}-${colorScheme}`);
  }
  await page.setViewportSize(SCREENS.phone.viewport);
}
