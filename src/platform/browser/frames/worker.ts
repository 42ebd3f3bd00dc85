import type { Pose } from '../../../../core/marks/space';
import { createSerialQueue } from '../../../../core/serial';
import type { GreyFrame, Placements } from '../../../../core/tracking/types';
import type { AnchorControls, Still } from '../../../types/frames';

export type Picture = ImageBitmap | VideoFrame | GreyFrame;

/** What the worker answers. */
interface Questions {
  step(frame: Picture, timeMs: number): Placements;
  align(from: Still, to: Still): Promise<Pose | null>;
}
export type Commands = AnchorControls & Questions;

/** The worker loads with its first command, and if that fails, with the next. */
export function startWorker() {
  const inTurn = createSerialQueue();
  let worker: Worker | undefined;
  /** Until the worker has answered, the commands that another would need. */
  let unheard: object[] | undefined = [];

  function load() {
    const loading = new Worker(
      new URL('./tracker.worker.ts', import.meta.url),
      { type: 'module' },
    );
    loading.addEventListener('error', event => {
      if (!(event instanceof ErrorEvent)) {
        worker = undefined;
      }
    });
    unheard?.forEach(message => loading.postMessage(message));
    return loading;
  }

  function command<Name extends keyof Commands>(
    name: Name,
    ...args: Parameters<Commands[Name]>
  ) {
    worker ??= load();
    if (name !== 'step' && name !== 'align') {
      unheard?.push({ name, args });
    }
    const [first] = args;
    const isHandedOver = typeof first === 'object' && 'close' in first;
    worker.postMessage({ name, args }, isHandedOver ? [first] : []);
    return worker;
  }

  const ask = <Name extends keyof Questions>(
    name: Name,
    ...args: Parameters<Commands[Name]>
  ) =>
    inTurn(
      () =>
        new Promise<Awaited<ReturnType<Questions[Name]>>>((resolve, reject) => {
          const asked = command(name, ...args);
          asked.onmessage = ({ data }) => {
            unheard = undefined;
            resolve(data);
          };
          asked.onerror = ({ message }) =>
            reject(new Error(message ?? 'The tracker did not load.'));
        }),
    );

  return { command, ask, stop: () => worker?.terminate() };
}

/** In a worker of its own, so that tracking does not stall. */
export function alignInWorker(from: Still, to: Still) {
  const { ask, stop } = startWorker();
  return ask('align', from, to).finally(stop);
}
