import { useEffect, useState } from 'react';
import type { WithId } from '../../../core/fields';
import type { Manual } from '../../../core/manuals/model';
import { device } from '../../services/environment';
import {
  addMove,
  ledger,
  progressIn,
  watchProgress,
} from '../../services/manuals/progress';
import { noteOpened } from '../../services/manuals/recent';
import { notifyError } from '../../services/notices';
import { useWatched } from '../useWatched';

/** Which of a manual's steps this member has done, in the steps' order. */
export function useProgress({ id, steps }: WithId<Manual>) {
  const { run, doneIds } = progressIn(useWatched(ledger), id);
  const done = steps.map(step => doneIds.includes(step.id));
  return { run, done, doneCount: done.filter(Boolean).length };
}

/** Walks through a manual, from the first step that is not done. `index` is -1 at the end. */
export function useSteps(manual: WithId<Manual>) {
  const { id, steps } = manual;
  const { run, done, doneCount } = useProgress(manual);
  // By id, so that an admin's edit does not move the reader to another step.
  const [chosenId, setChosenId] = useState<string>();

  useEffect(() => watchProgress(id, notifyError), [id]);
  useEffect(() => {
    void noteOpened(manual);
  }, [manual]);

  const chosen = steps.findIndex(step => step.id === chosenId);
  const index = chosen >= 0 ? chosen : done.indexOf(false);
  const goTo = (to: number) => setChosenId(steps[to]?.id);

  return {
    index,
    done,
    doneCount,
    goTo,
    async setDone(isDone: boolean) {
      device().haptic();
      await addMove(manual, {
        run,
        tick: { stepId: steps[index].id, done: isDone },
      });
      goTo(isDone ? done.indexOf(false, index + 1) : index);
    },
    async restart() {
      await addMove(manual, { run: run + 1 });
      goTo(0);
    },
  };
}
