import type { Locator, Page } from '@playwright/test';
import { button, SCREENS, type App, type AppOptions } from '../browser/app';
import { newTeam } from '../people';

export type Look = [screen: keyof typeof SCREENS, theme: 'light' | 'dark'];
type Name = string | RegExp;
/** A text or an element that tells that a stop has been reached. */
type Sign = Name | Locator;

interface Purpose {
  open(options?: AppOptions): Promise<App>;
  team: Awaited<ReturnType<typeof newTeam>>;
  /** The looks of the next stop. */
  looks(): Look[];
  inspect(page: App, title: string): Promise<unknown>;
}

const UNFINISHED =
  '[role="progressbar"][aria-label="Loading"], [aria-busy="true"]';

/** Presses buttons in turn. Of two with one name, it takes the one in front. */
export async function tap(page: Page, ...names: Name[]) {
  for (const name of names) {
    await button(page, name).last().click();
  }
}

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Goes to an address without loading the app again. */
export const visit = (page: Page, address: string) =>
  page.evaluate(url => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new Event('popstate'));
  }, address);

export async function waitFor(page: Page, ...signs: Sign[]) {
  for (const sign of signs) {
    const isText = typeof sign === 'string' || sign instanceof RegExp;
    await (isText ? page.getByText(sign) : sign)
      .filter({ visible: true })
      .first()
      .waitFor();
  }
}

const settle = (page: Page) =>
  page.evaluate(async () => {
    // A new size is measured in one frame and drawn in the next ones.
    for (let frame = 0; frame < 3; frame++) {
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .forEach(animation => animation.finish());
      await new Promise(requestAnimationFrame);
    }
    const blank = [
      ...document.querySelectorAll('[data-testid="preview"] video'),
    ].filter(video => video.readyState < video.HAVE_CURRENT_DATA);
    await Promise.allSettled([
      document.fonts.ready,
      ...blank.map(
        video =>
          new Promise(shown => video.addEventListener('loadeddata', shown)),
      ),
      ...Array.from(document.images, image => image.decode()),
    ]);
  });

async function resize(page: Page, size: { width: number; height: number }) {
  if (size.width !== page.viewportSize().width) {
    await page.setViewportSize(size);
    await settle(page);
  }
}

export function createGuide({ open, team, looks, inspect }: Purpose) {
  /**
   * Inspects the page in each look, once the signs show and, unless its name ends in
   * `loading`, nothing loads. `reach` is what has to be done anew at each size.
   */
  async function stop(
    page: App,
    name: string,
    signs: Sign | Sign[],
    reach?: () => Promise<unknown>,
  ) {
    const own = page.viewportSize();
    const arrive = () => waitFor(page, ...[signs].flat());
    let size: Look[0];
    if (!reach) {
      await arrive();
    }
    for (const [screen, colorScheme] of looks()) {
      await page.emulateMedia({ colorScheme });
      if (screen !== size) {
        size = screen;
        await resize(page, SCREENS[screen].viewport);
        await reach?.().then(arrive);
      }
      if (!name.endsWith('loading')) {
        await page
          .locator(UNFINISHED)
          .filter({ visible: true })
          .first()
          .waitFor({ state: 'hidden' });
      }
      await page.mouse.move(0, 0);
      await settle(page);
      await inspect(page, `${name}.${screen}-${colorScheme}`);
    }
    await resize(page, own);
  }

  /** Opens a sheet by its buttons, stops there, and closes it. */
  async function sheet(
    page: App,
    way: Name | Name[],
    name: string,
    signs: Sign | Sign[],
  ) {
    await tap(page, ...[way].flat());
    await stop(page, name, signs);
    await tap(page, 'Close');
  }

  return { open, team, stop, sheet };
}

export type Guide = ReturnType<typeof createGuide>;
