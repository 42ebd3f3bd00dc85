import * as z from 'zod';
import { idField, lineField, tidyLine, type WithId } from '../fields';
import { SERVED_TYPES } from '../media/formats';
import type { MediaItem } from '../media/model';
import { MANUAL_TITLE_MAX, MAX_STEPS, STEP_TEXT_MAX } from './limits';

export const MANUAL_GONE = 'This manual was deleted, or is not published.';
export const NOT_FOR_A_STEP = 'A step takes a photo, a video or a PDF.';

export const suitsAStep = ({ kind, mime }: Pick<MediaItem, 'kind' | 'mime'>) =>
  kind !== 'document' || mime === SERVED_TYPES.pdf;

export interface Step<Time = number> {
  id: string;
  text: string;
  /** The gallery item that was picked, which may since have been deleted. */
  mediaId: string | null;
  /** What the step shows. Once saved, it is the manual's own copy of that item. */
  media: WithId<MediaItem<Time>> | null;
}

/** manuals/{id}, written only by the server. It holds its steps, in order, so that nobody reads half an edit. */
export interface Manual<Time = number> {
  orgId: string;
  title: string;
  published: boolean;
  steps: Step<Time>[];
  /** Rises with each save. A save that started from an older one is refused. */
  revision: number;
  searchKeys: string[];
  /** Whose files the steps hold copies of. */
  contributorIds: string[];
  updatedAt: Time;
}

const tidyLines = (text: string) =>
  text
    .split(/\r\n|[\n\v\r\u2028\u2029]/)
    .map(tidyLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

const stepSchema = z.object({
  id: idField,
  text: z
    .string()
    .overwrite(tidyLines)
    .max(STEP_TEXT_MAX, `Use at most ${STEP_TEXT_MAX} characters`),
  mediaId: idField.nullable(),
});

/** What an admin saves. A draft may be unfinished, but a published manual may not. */
export const manualForm = z
  .object({
    id: idField,
    revision: z.int().min(0),
    title: lineField(MANUAL_TITLE_MAX).min(1, 'Give the manual a title'),
    published: z.boolean(),
    steps: z
      .array(stepSchema)
      .max(MAX_STEPS, `A manual has at most ${MAX_STEPS} steps`)
      .refine(
        steps => new Set(steps.map(step => step.id)).size === steps.length,
        'Two steps have the same id',
      ),
  })
  .superRefine(({ published, steps }, context) => {
    const refuse = (message: string, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', message, path });
    if (published && steps.length === 0) {
      refuse('Add a step before publishing', 'steps');
    }
    steps.forEach((step, index) => {
      if (published && !step.text) {
        refuse('Say what to do in this step', 'steps', index, 'text');
      }
    });
  });
export type ManualForm = z.infer<typeof manualForm>;
