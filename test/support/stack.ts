import { statSync } from 'node:fs';
import path from 'node:path';
import { functionUrl } from '../../dev/addresses';
import { buildBackend, startBackend, warmUp } from '../../dev/stack/backend';
import { isFree } from '../../dev/stack/prerequisites';
import { chosenPort, enterStack, stackAt } from '../../dev/stack/stack';
import { until } from './until';

/** Keeps tests clear of a running `npm run dev`. */
const PORT_OFFSET = 50;

/** Starts the stack for tests and benchmarks, or updates the one that `npm run test:stack` keeps running. */
export async function openTestStack() {
  const stack = stackAt(chosenPort() + PORT_OFFSET);
  if (await isFree(stack.ports.hub, stack.bind)) {
    await startBackend(stack);
    return stack;
  }
  enterStack(stack);
  await buildBackend(stack);
  const { mtimeMs } = statSync(path.join(stack.folder, 'functions/index.js'));
  await until(
    async () =>
      (await (await fetch(functionUrl(stack, 'dev'))).json()).builtAt ===
      mtimeMs,
    90_000,
  );
  await warmUp(stack);
  return stack;
}
