import type { Locator, Page } from '@playwright/test';
import type { Aim } from '../../../dev/scene/camera';
import { button, field } from './app';

/** Shares of the picture's width and height, as it is shown. */
export type Spot = [x: number, y: number];

export const marks = (page: Page, type = '') =>
  page.locator(`[data-testid^="mark-${type}"]`);

export async function onScreen(page: Page, ...spots: Spot[]): Promise<Spot[]> {
  const picture = page.getByTestId('picture');
  await picture.waitFor();
  const box = await picture.boundingBox();
  return spots.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
}

/** Presses and moves through the spots, and stays down. */
export async function press(page: Page, ...spots: Spot[]) {
  const [first, ...rest] = await onScreen(page, ...spots);
  await page.mouse.move(...first);
  await page.mouse.down();
  for (const next of rest) {
    await page.mouse.move(...next, { steps: rest.length > 4 ? 1 : 3 });
  }
}

export async function drag(page: Page, ...spots: Spot[]) {
  await press(page, ...spots);
  await page.mouse.up();
}

export async function addText(page: Page, at: Spot, text: string) {
  await button(page, 'Text').click();
  await drag(page, at);
  await field(page, 'Text of the mark').fill(text);
  await button(page, 'Add the text').click();
}

/** Where a mark's line ends on the screen: an arrow's tip. */
export const tipOf = (mark: Locator): Promise<Spot> =>
  mark
    .locator('path')
    .last()
    .evaluate((path: SVGPathElement) => {
      const [x, y] = path
        .getAttribute('d')
        .split('M')[1]
        .split(' ')
        .slice(-2)
        .map(Number);
      const origin = path.ownerSVGElement.getBoundingClientRect();
      return [origin.x + x, origin.y + y];
    });

/** Holds the scene camera on one place, moving there over `overMs`. */
export const aimCamera = (page: Page, aim: Partial<Aim>, overMs = 0) =>
  page.evaluate(
    ({ wanted, duration }) => {
      const start = performance.now();
      const from = window.sceneAim?.(start) ?? {
        x: 800,
        y: 790,
        span: 1000,
        roll: 0,
      };
      const to = { ...from, ...wanted };
      window.sceneAim = now => {
        const share = duration ? Math.min(1, (now - start) / duration) : 1;
        const eased = share * share * (3 - 2 * share);
        return Object.fromEntries(
          Object.keys(from).map(key => [
            key,
            from[key] + (to[key] - from[key]) * eased,
          ]),
        );
      };
      return new Promise(resolve => setTimeout(resolve, duration));
    },
    { wanted: aim, duration: overMs },
  );

/** Opens the pen's colours and picks one. The pen must be the tool in hand. */
export async function pickColor(page: Page, name: string) {
  await button(page, 'Pen').click();
  await page.getByRole('radio', { name }).click();
}
