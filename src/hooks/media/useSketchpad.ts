import { useMemo, useState } from 'react';
import { UNDO_DEPTH } from '../../../core/marks/limits';
import type { Drawing } from '../../../core/marks/model';
import type { MarkEditor } from '../../types/markEditor';

interface Pad {
  marks: Drawing[];
  /** The marks as they were before each change. */
  earlier: Drawing[][];
}

const changed = (pad: Pad, marks: Drawing[]): Pad =>
  marks.length === pad.marks.length
    ? pad
    : { marks, earlier: [...pad.earlier, pad.marks].slice(-UNDO_DEPTH) };

/** Marks that one person draws on one picture, kept only in memory. */
export function useSketchpad() {
  const [pad, setPad] = useState<Pad>({ marks: [], earlier: [] });
  const [sketch, setSketch] = useState<Drawing | null>(null);

  const editor = useMemo(
    (): MarkEditor => ({
      sketch: setSketch,
      discard: id =>
        setSketch(current => (current?.id === id ? null : current)),
      finish(drawing) {
        setSketch(null);
        setPad(current => changed(current, [...current.marks, drawing]));
      },
      erase: ids =>
        setPad(current =>
          changed(
            current,
            current.marks.filter(({ id }) => !ids.includes(id)),
          ),
        ),
    }),
    [],
  );

  return {
    editor,
    marks: sketch ? [...pad.marks, sketch] : pad.marks,
    canUndo: pad.earlier.length > 0,
    undo: () =>
      setPad(({ marks, earlier }) => ({
        marks: earlier.at(-1) ?? marks,
        earlier: earlier.slice(0, -1),
      })),
  };
}
