/** How far one person is in one manual. */
export interface Progress {
  /** Rises each time they start again. */
  run: number;
  doneIds: string[];
  /** The last run that was finished, so that none counts twice. */
  finishedRun: number;
  finishes: number;
  /** Rises with each write, so that a late snapshot cannot undo a newer one. */
  revision: number;
}

/** users/{uid}/progress/{manualId}, written by that user. */
export interface ProgressDocument<Time = number> extends Progress {
  orgId: string;
  manualId: string;
  /** Whether analytics has seen this state. */
  counted: boolean;
  updatedAt: Time;
}

export const NOT_STARTED: Progress = {
  run: 1,
  doneIds: [],
  finishedRun: 0,
  finishes: 0,
  revision: 0,
};

/** Ticks or unticks a step in a run. Without a tick, it only starts that run. */
export interface Move {
  run: number;
  tick?: { stepId: string; done: boolean };
}

/** What a device has done in a manual and not yet sent. */
export interface Moves {
  stepIds: string[];
  moves: Move[];
}

/** Adds one device's moves to what another has saved. Ticks from before a restart lapse. */
export function applyMoves(saved: Progress, { stepIds, moves }: Moves) {
  return moves.reduce((progress: Progress, { run, tick }): Progress => {
    if (run < progress.run) {
      return progress;
    }
    const earlier = new Set(run === progress.run ? progress.doneIds : []);
    const doneIds = stepIds.filter(id =>
      id === tick?.stepId ? tick.done : earlier.has(id),
    );
    const finishing =
      !!tick && doneIds.length === stepIds.length && run > progress.finishedRun;
    return {
      run,
      doneIds,
      finishedRun: finishing ? run : progress.finishedRun,
      finishes: progress.finishes + Number(finishing),
      revision: progress.revision,
    };
  }, saved);
}
