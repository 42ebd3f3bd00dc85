import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type * as z from 'zod';
import type { Role } from '../../../core/accounts/model';
import {
  mergeDrafts,
  sameDraft,
  type Draft,
} from '../../../core/manuals/merge';
import {
  manualForm,
  type Manual,
  type Step,
} from '../../../core/manuals/model';
import { readCopy, saveCopy } from '../../services/copies';
import {
  deleteManual,
  fetchChangedManual,
  fetchManual,
  saveManual,
} from '../../services/manuals/editing';
import { notify } from '../../services/notices';
import { Problem } from '../../utils/errors';
import { useAllUploads } from '../media/useUploader';
import { useTask } from '../useTask';

export interface Edit {
  /** The saved manual that the draft started from. */
  base: Draft & Pick<Manual, 'revision' | 'published'>;
  draft: Draft;
  notice?: string;
  /** Steps that another admin changed too. Each stands below their version. */
  clashIds?: string[];
}

const copyName = (id: string) => `manuals/edit/${id}`;

const UNSAVED_ID = 'manuals/unsaved';

/** The id for a new manual, or that of the one left unsaved on this device. */
export const newManualId = async () =>
  (await readCopy<string>(UNSAVED_ID)) ?? uuid();

const newStep = (): Step => ({
  id: uuid(),
  text: '',
  mediaId: null,
  media: null,
});

const unsaved = (steps: Step[]) => ({
  title: '',
  steps,
  revision: 0,
  published: false,
});

/** What this device has not saved yet, else the stored manual, else a blank one. */
export async function openEdit(id: string, role: Role): Promise<Edit> {
  if (role !== 'admin') {
    throw new Problem('Only an admin can edit manuals.');
  }
  const left = await readCopy<Edit>(copyName(id));
  if (left) {
    return { ...left, notice: 'Your unsaved changes are back.' };
  }
  const base = (await fetchManual(id)) ?? unsaved([newStep()]);
  return { base, draft: base };
}

function catchUp({ base, draft }: Edit, latest: Manual | null): Edit {
  if (!latest) {
    return {
      base: unsaved([]),
      draft,
      notice:
        'Another admin deleted this manual. Save again to bring it back with your changes.',
    };
  }
  const { lostTitle, ...merged } = mergeDrafts(base, draft, latest, uuid);
  const theirTitle = lostTitle ? ` Their title was “${lostTitle}”.` : '';
  return {
    ...merged,
    base: latest,
    notice: `Another admin changed this manual, so their changes are now joined with yours.${theirTitle} Check it and save again.`,
  };
}

type Change = (update: (draft: Draft) => Partial<Draft>) => void;

const stepActionsOf = (change: Change) => ({
  add: () => change(({ steps }) => ({ steps: [...steps, newStep()] })),
  change: (stepId: string, fields: Partial<Step>) =>
    change(({ steps }) => ({
      steps: steps.map(step =>
        step.id === stepId ? { ...step, ...fields } : step,
      ),
    })),
  remove: (stepId: string) =>
    change(({ steps }) => ({
      steps: steps.filter(step => step.id !== stepId),
    })),
  move: (from: number, to: number) =>
    change(draft => {
      const steps = [...draft.steps];
      steps.splice(to, 0, ...steps.splice(from, 1));
      return { steps };
    }),
});

export type StepActions = ReturnType<typeof stepActionsOf>;

export function useManualEditor(id: string, opened: Edit) {
  const [edit, setEdit] = useState(opened);
  const [problems, setProblems] = useState<z.core.$ZodIssue[]>([]);
  const [publishing, setPublishing] = useState(false);
  const [ending, end] = useState<'saved' | 'discarded' | 'deleted'>();
  const uploading = useAllUploads().filter(({ options }) =>
    edit.draft.steps.some(step => step.id === options.group),
  );
  const changed =
    !ending && (uploading.length > 0 || !sameDraft(edit.base, edit.draft));

  // A reload or a closed app loses nothing that was typed.
  useEffect(() => {
    saveCopy(copyName(id), changed ? edit : null);
    if (opened.base.revision === 0) {
      saveCopy(UNSAVED_ID, changed ? id : null);
    }
  }, [id, opened, edit, changed]);

  const saving = useTask(async (published: boolean) => {
    const waiting = edit.draft.steps.findIndex(step =>
      uploading.some(({ options }) => options.group === step.id),
    );
    if (waiting >= 0) {
      throw new Problem(
        `Step ${waiting + 1}: finish or cancel its upload first`,
      );
    }
    const form = manualForm.safeParse({
      ...edit.draft,
      id,
      published,
      revision: edit.base.revision,
    });
    setProblems(form.error?.issues ?? []);
    if (!form.success) {
      return;
    }
    setPublishing(published);
    if (!(await saveManual(form.data))) {
      const latest = await fetchChangedManual(id, form.data.revision);
      // An earlier try may have arrived, though its answer did not.
      if (latest?.published !== published || !sameDraft(latest, edit.draft)) {
        setEdit(current => catchUp(current, latest));
        return;
      }
    }
    notify(published ? 'Manual published' : 'Saved as a draft');
    end('saved');
  });

  function change(update: (draft: Draft) => Partial<Draft>) {
    // The editor closes after a save, and would take a later change with it.
    if (saving.busy) {
      return;
    }
    setEdit(({ draft, ...rest }) => ({
      ...rest,
      draft: { ...draft, ...update(draft) },
    }));
    setProblems([]);
    saving.clearError();
  }

  // These never change, so a keystroke draws only its own step again.
  const latestChange = useRef(change);
  useLayoutEffect(() => {
    latestChange.current = change;
  });
  const [stepActions] = useState(() =>
    stepActionsOf(update => latestChange.current(update)),
  );

  const problemAt = (...path: (string | number)[]) =>
    problems.find(problem => problem.path.join() === path.join())?.message;

  const [first] = problems;
  const stepAtFault = first?.path[1];
  return {
    ...edit,
    changed,
    ending,
    async discard() {
      await Promise.all(uploading.map(upload => upload.discard()));
      end('discarded');
    },
    remove: () => deleteManual(id).then(() => end('deleted')),
    save: saving.run,
    /** While a save runs, whether it publishes. */
    savingAs: saving.busy ? publishing : undefined,
    // Repeated beside the buttons, since the field at fault may be out of sight.
    error:
      typeof stepAtFault === 'number'
        ? `Step ${stepAtFault + 1}: ${first.message}`
        : (first?.message ?? saving.error),
    titleError: problemAt('title'),
    stepError: (index: number) => problemAt('steps', index, 'text'),
    setTitle: (title: string) => change(() => ({ title })),
    stepActions,
  };
}
