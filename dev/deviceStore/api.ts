import * as z from 'zod';
import { takes } from '../../core/api';
import { mediaApi } from '../../core/media/api';
import { MEDIA_KINDS } from '../../core/media/model';

export const deviceItemsApi = {
  /** Lists a file whose bytes stay on the caller's device. */
  record: takes(
    mediaApi.begin.input.extend({
      kind: z.enum(MEDIA_KINDS),
      size: z.object({ width: z.int(), height: z.int() }).optional(),
    }),
  ).gives<{ id: string }>(),
};
