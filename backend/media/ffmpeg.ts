import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Leaves a task of 30 minutes the time to store its result. */
const TIME_LIMIT_MS = 27 * 60_000;
const OUTPUT_LIMIT = 64 * 2 ** 20;

/** Runs without a shell. A failure carries the tool's warnings, and `killed` if it ran out of time. */
export const runTool = (tool: 'ffmpeg' | 'ffprobe', args: string[]) =>
  promisify(execFile)(tool, ['-loglevel', 'warning', ...args], {
    encoding: 'buffer',
    timeout: TIME_LIMIT_MS,
    maxBuffer: OUTPUT_LIMIT,
  });
