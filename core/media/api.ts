import * as z from 'zod';
import { takes } from '../api';
import { idField } from '../fields';
import { fileNameField } from './formats';
import { MAX_BATCH } from './limits';
import { MEDIA_PARTS, type Grant, type Item } from './model';
import { tagsField } from './tags';

/** Where a file comes from, which decides who sees it. */
const sourceSchema = z.discriminatedUnion('origin', [
  /** A private one is its owner's alone until it is shared. */
  z.object({
    origin: z.literal('upload'),
    private: z.boolean().optional(),
    sessionId: idField.optional(),
  }),
  z.object({
    origin: z.literal('snapshot'),
    sessionId: idField,
    takenAt: z.number(),
    measurementMm: z.number().min(0).max(100_000).optional(),
  }),
  z.object({ origin: z.literal('annotated'), originalId: idField }),
]);
export type UploadSource = z.infer<typeof sourceSchema>;

const oneItem = z.object({ id: idField });
const batchOf = <T extends z.ZodType>(entry: T) =>
  z.array(entry).max(MAX_BATCH, `Ask for at most ${MAX_BATCH} files at once.`);

export const mediaApi = {
  /** Can be repeated with the same key. Gives no grant if the bytes have already arrived. */
  begin: takes(
    z.object({
      key: z.uuid(),
      name: fileNameField,
      mime: z.string().max(255),
      sizeBytes: z.int().min(0),
      tags: tagsField.default([]),
      source: sourceSchema,
    }),
  ).gives<{ id: string; grant: Grant | null }>(),
  /** The bytes are sent. uploads/{id} then tells how their check ends. */
  finish: takes(oneItem).gives(),
  /** Gives null for each item that is gone or closed to the caller. */
  describe: takes(z.object({ ids: batchOf(idField) })).gives<(Item | null)[]>(),
  grant: takes(
    z.object({
      wanted: batchOf(oneItem.extend({ part: z.enum(MEDIA_PARTS) })),
    }),
  ).gives<(Grant | null)[]>(),
  /** Sent as changes, so that two people who tag at once both succeed. */
  tag: takes(
    oneItem.extend({
      add: tagsField.default([]),
      remove: tagsField.default([]),
    }),
  ).gives<{ tags: string[] }>(),
  /** Moves a private item into the organisation's gallery. */
  share: takes(oneItem).gives(),
  /** Deletes an item, or cancels its upload. */
  remove: takes(oneItem).gives(),
};
export type MediaApi = typeof mediaApi;
