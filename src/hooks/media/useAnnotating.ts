import { useState } from 'react';
import type { Item } from '../../../core/media/model';
import { saveAnnotatedCopy } from '../../services/media/annotatedCopy';
import { notify, notifyError } from '../../services/notices';
import { usePenControls } from '../marks/usePenControls';
import { useTask } from '../useTask';
import { useSketchpad } from './useSketchpad';

/** Marks on a photo, and the copy that they are saved in. */
export function useAnnotating(item: Item) {
  const { marks, editor, undo, canUndo } = useSketchpad();
  const [saved, setSaved] = useState(false);
  const save = useTask(() =>
    saveAnnotatedCopy(item, marks).then(() => {
      setSaved(true);
      notify('A copy with your marks is saved.');
    }, notifyError),
  );
  return {
    marks,
    editor,
    controls: usePenControls(undo, canUndo),
    save,
    saved,
  };
}
