import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { currentStack } from '../../dev/stack/stack';

/** Runs the operator's command against the test stack. A refusal rejects with its `stderr`. */
export const operate = (...args: string[]) =>
  promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'dev/organisation.ts', ...args],
    {
      env: {
        ...process.env,
        OVERSHOULDER_PORT: String(currentStack().ports.app),
      },
    },
  );
