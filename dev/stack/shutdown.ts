import { describeFailure } from './prerequisites';

const steps: (() => unknown)[] = [];
let closing = false;

export function onShutdown(step: () => unknown) {
  steps.push(step);
}

/** Stops everything that was started, then exits. */
export async function shutDown(exitCode: number) {
  if (!closing) {
    closing = true;
    await Promise.allSettled(steps.map(async step => step()));
    process.exit(exitCode);
  }
}

export function fail(error: unknown) {
  if (!closing) {
    console.error(describeFailure(error));
  }
  return shutDown(1);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => shutDown(130));
}
process.on('uncaughtException', fail);
