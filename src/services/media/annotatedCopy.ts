import type { Drawing } from '../../../core/marks/model';
import { withoutExtension } from '../../../core/media/formats';
import type { Item } from '../../../core/media/model';
import { pictureSize } from '../../utils/media';
import { device } from '../environment';
import { addressOf } from './downloads';
import { withMarks } from './painting';
import { holdStill } from './uploads';

const ENDING = ' (annotated)';

/** Resolves once the copy is safe on this device. The original is left as it is. */
export async function saveAnnotatedCopy(item: Item, marks: Drawing[]) {
  // Painting decodes a PNG as it does a JPEG.
  const jpeg = await device().files.readBytes(await addressOf(item));
  const upload = await holdStill(
    await withMarks({ ...pictureSize(item), jpeg }, marks),
    {
      name: `${withoutExtension(item.name).replace(ENDING, '')}${ENDING}.jpg`,
      tags: item.tags,
      source: { origin: 'annotated', originalId: item.id },
    },
  );
  upload.queue();
}
