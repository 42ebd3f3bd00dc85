import type { ItemDraft, ItemFiles } from '../items';

/** A file that cannot be used. The message is for its owner. */
export class Unusable extends Error {}

export const CUT_OFF =
  'This file is cut off or damaged. Copy it again from where it came from.';

export function limitPixels(
  { width, height }: { width: number; height: number },
  limit: number,
) {
  if (width * height > limit) {
    throw new Unusable(
      `This picture has too many pixels (${width} × ${height}). The limit for its format is ${limit / 1e6} megapixels.`,
    );
  }
}

/** The copy of an upload that is served. */
export type Checked = Pick<
  ItemDraft,
  'kind' | 'mime' | 'width' | 'height' | 'durationMs'
> &
  Pick<ItemFiles, 'poster'> & { path: string };
