import * as z from 'zod';
import { idField, lineField } from '../fields';
import { MAX_STROKE_POINTS, TEXT_MAX } from './limits';
import { picturePoint, type PicturePoint } from './space';

export const MARK_COLORS = {
  Yellow: '#FACC15',
  Cyan: '#22D3EE',
  Red: '#F87171',
  Green: '#4ADE80',
};
/** In thousandths of the picture's long side. */
export const MARK_WIDTHS = { Thin: 4, Medium: 7, Thick: 12 };

export const markTextField = lineField(TEXT_MAX).min(1, 'Type some text');

export const pointsField = z
  .array(z.number().min(0).max(1))
  .max(MAX_STROKE_POINTS * 2)
  .refine(points => points.length % 2 === 0);

/** How a mark looks, wherever it is drawn. */
export const drawingSchema = z.object({
  id: idField,
  type: z.enum(['stroke', 'arrow', 'text']),
  /** x and y in turn: a stroke's path, an arrow's tail and tip, or the middle of a text. */
  points: pointsField,
  text: markTextField.nullable(),
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  width: z.number().min(1).max(30),
});
export type Drawing = z.infer<typeof drawingSchema>;

/** What a mark in a call is drawn on. With neither a freeze nor a keyframe, it is fixed to the picture. */
export const surfaceSchema = z.object({
  view: z.string().min(1).max(130),
  freezeId: idField.nullable(),
  keyframeId: idField.nullable(),
});
export type Surface = z.infer<typeof surfaceSchema>;

export type Mark = Drawing & Surface & { authorId: string };

export type Layer = 'live' | 'frozen';
export const layerOf = ({ freezeId }: Pick<Surface, 'freezeId'>): Layer =>
  freezeId ? 'frozen' : 'live';

/** sessions/{id}/annotations/{id}. The server stamps the times, so that a recording can replay them. */
export type Annotation<Time = number> = Omit<Mark, 'id'> & {
  sessionId: string;
  layer: Layer;
  createdAt: Time;
  changedAt: Time;
  deleted: boolean;
  deletedAt: Time | null;
};

const rounded = (value: number) => Math.round(value * 1e4) / 1e4;

export const packPoints = (points: PicturePoint[]) =>
  points.flatMap(({ x, y }) => [rounded(x), rounded(y)]);

export const unpackPoints = (packed: number[]) =>
  Array.from({ length: packed.length >> 1 }, (_, index) =>
    picturePoint(packed[2 * index], packed[2 * index + 1]),
  );

/** The marks that show on a view: its live ones, and those of the freeze if there is one. */
export const marksOn = <M extends Surface>(
  marks: M[],
  view: string,
  freezeId?: string,
) =>
  marks.filter(mark =>
    mark.freezeId ? mark.freezeId === freezeId : mark.view === view,
  );
