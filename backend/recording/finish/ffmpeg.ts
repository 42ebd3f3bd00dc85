import { spawn } from 'node:child_process';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

/** Far more than any one segment takes. */
const TIME_LIMIT_MS = 5 * 60_000;
const COMPLAINT_MAX = 2000;
const FIRST_INPUT = 3;

export interface Input {
  options: string;
  data: Iterable<Buffer> | AsyncIterable<Buffer>;
}

/** Runs ffmpeg over pipes, and gives its output as it comes. Options are split at spaces, and hold no user's text. */
export async function* streamFfmpeg(
  inputs: Input[],
  options: string,
): AsyncGenerator<Buffer> {
  const command = [
    '-nostdin -loglevel error',
    ...inputs.map(
      (input, index) => `${input.options} -i pipe:${FIRST_INPUT + index}`,
    ),
    `${options} pipe:1`,
  ].join(' ');
  const child = spawn('ffmpeg', command.split(' '), {
    stdio: ['ignore', 'pipe', 'pipe', ...inputs.map(() => 'pipe' as const)],
    signal: AbortSignal.timeout(TIME_LIMIT_MS),
    killSignal: 'SIGKILL',
  });
  let complaint = '';
  const complain = (words: unknown) => {
    complaint = `${complaint}${words}`.slice(-COMPLAINT_MAX);
  };
  child.on('error', complain).stderr?.on('data', complain);
  // An input's pipe can still be reset after its last byte was written.
  child.stdio.forEach(pipe => pipe?.on('error', complain));
  const exited = new Promise(resolve => child.on('close', resolve));
  const fed = Promise.allSettled(
    inputs.map(({ data }, index) =>
      pipeline(data, child.stdio[FIRST_INPUT + index] as Writable),
    ),
  );
  try {
    yield* child.stdout as Readable;
    if ((await exited) !== 0) {
      const cause = (await fed).find(({ status }) => status === 'rejected');
      throw new Error(`ffmpeg failed: ${complaint}`, { cause });
    }
    for (const result of await fed) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
    }
  } finally {
    child.kill('SIGKILL');
  }
}

export const runFfmpeg = (inputs: Input[], options: string) =>
  buffer(streamFfmpeg(inputs, options));
