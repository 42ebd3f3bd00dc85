import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { until } from '../until';
import type { Spot } from './marks';

type Matches = (red: number, green: number, blue: number) => boolean;

/** The scene's lamp, and ink of a colour that the scene does not have. */
export const MAGENTA: Matches = (red, green, blue) =>
  red > 150 && blue > 150 && green < 90;
export const CYAN: Matches = (red, green, blue) =>
  red < 80 && green > 180 && blue > 205;

/** The middle of the area that each colour spans in a picture, in its pixels. Null where it has none. */
export async function findColors(
  picture: Buffer,
  ...colors: Matches[]
): Promise<(Spot | null)[]> {
  const { data, info } = await sharp(picture)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return colors.map(matches => {
    const low = [Infinity, Infinity];
    const high = [-1, -1];
    for (let at = 0; at < data.length; at += info.channels) {
      if (matches(data[at], data[at + 1], data[at + 2])) {
        const pixel = at / info.channels;
        [pixel % info.width, Math.floor(pixel / info.width)].forEach(
          (value, axis) => {
            low[axis] = Math.min(low[axis], value);
            high[axis] = Math.max(high[axis], value + 1);
          },
        );
      }
    }
    return high[0] < 0
      ? null
      : [(low[0] + high[0]) / 2, (low[1] + high[1]) / 2];
  });
}

/** From one screenshot: where the lamp is, and how far the cyan mark is from it as a share of the diagonal. */
export async function sightLamp(page: Page) {
  const clip = await page.getByTestId('picture').boundingBox();
  // Thumbnails film the same scene, and buttons may cover the lamp.
  const style = '[data-testid="stage"] [role="button"] { opacity: 0 }';
  const [lamp, mark] = await findColors(
    await page.screenshot({ clip, style }),
    MAGENTA,
    CYAN,
  );
  return {
    lamp: lamp && ([lamp[0] / clip.width, lamp[1] / clip.height] as Spot),
    miss:
      lamp && mark
        ? Math.hypot(lamp[0] - mark[0], lamp[1] - mark[1]) /
          Math.hypot(clip.width, clip.height)
        : Infinity,
  };
}

/** Where the lamp is, once a picture is painted. */
export const findLamp = (page: Page) =>
  until(async () => (await sightLamp(page)).lamp);

/** A closed ring of spots, a little larger than the lamp. */
export async function ringAround(page: Page, [x, y]: Spot): Promise<Spot[]> {
  const { width, height } = await page.getByTestId('picture').boundingBox();
  const radius = 0.04 * Math.max(width, height);
  return Array.from({ length: 13 }, (_, step) => [
    x + (radius / width) * Math.cos((step * Math.PI) / 6),
    y + (radius / height) * Math.sin((step * Math.PI) / 6),
  ]);
}
