import { THUMBNAIL_SIDE } from '../../core/media/limits';

/** A panorama's thumbnail shows only its middle. */
const MAX_ASPECT = 2;

export const loadSharp = async () => (await import('sharp')).default;

/** A small WebP of an upright picture, in its proportions. */
export async function thumbnailOf(picture: Uint8Array | string) {
  const image = (await loadSharp())(picture);
  const { width, height } = await image.metadata();
  const shortSide = Math.min(width, height);
  const scale = Math.min(1, THUMBNAIL_SIDE / shortSide);
  const scaled = (side: number) =>
    Math.round(Math.min(side, shortSide * MAX_ASPECT) * scale);
  return image
    .resize(scaled(width), scaled(height))
    .flatten({ background: 'white' })
    .webp({ quality: 72 })
    .toBuffer();
}
