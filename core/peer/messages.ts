/** What peers tell each other directly. The author is whoever holds the connection. */
import * as z from 'zod';
import { idField } from '../fields';
import { parseJson } from '../json';
import { MAX_MARKS, MAX_STROKE_POINTS } from '../marks/limits';
import { drawingSchema, surfaceSchema } from '../marks/model';
import { QUALITIES } from './health';

const MESSAGE_MAX = 32 * 1024;
const unit = z.number().min(0).max(1);

const messageSchema = z.discriminatedUnion('kind', [
  /** A mark being drawn. Its points replace those from `offset` on. */
  z
    .object({
      kind: z.literal('ink'),
      mark: drawingSchema.extend(surfaceSchema.shape),
      offset: z.int().min(0).multipleOf(2),
    })
    .refine(
      ({ mark, offset }) =>
        mark.points.length > 0 &&
        offset + mark.points.length <= 2 * MAX_STROKE_POINTS,
    ),
  /** The mark being drawn was given up. */
  z.object({ kind: z.literal('drop'), id: idField }),
  z.object({ kind: z.literal('hide'), ids: z.array(idField).max(MAX_MARKS) }),
  z.object({
    kind: z.literal('point'),
    at: z.object({ x: unit, y: unit }).nullable(),
  }),
  /** Asks the presenter for a better picture than one with this long side. */
  z.object({ kind: z.literal('wantSharp'), id: idField, longSide: z.number() }),
  z.object({ kind: z.literal('noSharp'), id: idField }),
  /** How the link looks from the sender's side. */
  z.object({
    kind: z.literal('quality'),
    quality: z.enum(QUALITIES),
  }),
]);

export type PeerMessage = z.infer<typeof messageSchema>;

export const readMessage = (data: unknown) =>
  typeof data === 'string' && data.length <= MESSAGE_MAX
    ? parseJson(messageSchema, data)
    : null;
