import type { Pose } from '../../../../core/marks/space';
import type { Placements } from '../../../../core/tracking/types';
import type { AnchorControls, Still } from '../../../types/frames';

/** What the worker does. It answers each command that gives a result. */
export interface Commands extends AnchorControls {
  step(frame: ImageBitmap | VideoFrame, timeMs: number): Placements;
  align(from: Still, to: Still): Promise<Pose | null>;
}

/** The worker loads with its first command. */
export function startWorker<Result>(
  onResult: (result: Result) => void,
  onError: (error: Error) => void,
) {
  let loaded: Worker | undefined;
  function load() {
    const worker = new Worker(new URL('./tracker.worker.ts', import.meta.url), {
      type: 'module',
    });
    worker.onmessage = ({ data }) => onResult(data);
    worker.onerror = ({ message }) =>
      onError(new Error(message ?? 'The tracker did not load.'));
    return worker;
  }
  return {
    command<Name extends keyof Commands>(
      name: Name,
      ...args: Parameters<Commands[Name]>
    ) {
      (loaded ??= load()).postMessage(
        { name, args },
        name === 'step' ? [args[0] as Transferable] : [],
      );
    },
    stop: () => loaded?.terminate(),
  };
}

/** In a worker of its own, so that tracking does not stall. */
export function alignInWorker(from: Still, to: Still) {
  let stop: () => void;
  return new Promise<Pose | null>((resolve, reject) => {
    const worker = startWorker(resolve, reject);
    stop = worker.stop;
    worker.command('align', from, to);
  }).finally(() => stop());
}
