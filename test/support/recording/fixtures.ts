import { mkdirSync } from 'node:fs';
import type { Plan } from '../../../backend/recording/settings';
import { handInPlan } from '../../../dev/stack/recorder';
import { currentStack } from '../../../dev/stack/stack';
import { runSweep } from '../../../dev/stack/sweep';
import { joinByCode, startCall } from '../browser/call';
import { test as base } from '../browser/fixtures';
import { withSignals } from './signals';

export const VOICES = { worker: 400, expert: 1000 };

const SWEEP_EVERY_MS = 60_000;
const SMALL = { longSide: 640, segmentMs: 4000 };

interface Fixtures {
  /** Hands in a plan for this test's recordings, which are small whatever it says. */
  plan(changes: Partial<Plan>, network?: object): void;
  /** Where this test keeps its videos. */
  folder: string;
}

export const test = base.extend<Fixtures>({
  async plan({}, provide) {
    const handIn = (changes, network?) =>
      handInPlan(currentStack(), { ...SMALL, ...changes }, network);
    const undo = handIn({});
    // Clearing away earlier tests' calls would take the processor from a recording.
    await runSweep();
    // As in production, the sweep replaces a task that a crash left unqueued.
    const sweeping = setInterval(
      () => runSweep().catch(console.error),
      SWEEP_EVERY_MS,
    );
    await provide(handIn);
    clearInterval(sweeping);
    undo();
  },

  async folder({}, provide, { outputDir }) {
    mkdirSync(outputDir, { recursive: true });
    await provide(outputDir);
  },

  async call({ open, team }, provide) {
    const [worker, expert] = await Promise.all([
      open({
        as: team.worker,
        on: 'small',
        prepare: withSignals({ hertz: VOICES.worker, beeps: true }),
      }),
      open({
        as: team.expert,
        on: 'pc',
        viewport: { width: 1100, height: 560 },
        prepare: withSignals({ hertz: VOICES.expert }),
      }),
    ]);
    const started = await startCall(worker);
    await joinByCode(expert, started.code);
    await provide({ worker, expert, ...started });
  },
});

export { expect } from '../browser/fixtures';
