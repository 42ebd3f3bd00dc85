import {
  mkdirSync,
  readdirSync,
  readlinkSync,
  realpathSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import type { Stack } from './stack';

function listOf({ folder }: Stack, functionName = '') {
  const list = path.join(folder, 'workers', functionName);
  mkdirSync(list, { recursive: true });
  return list;
}

/** Each emulated function notes its process, so that a test can crash it and a benchmark can weigh it. */
export function noteWorker(stack: Stack, functionName: string) {
  writeFileSync(
    path.join(listOf(stack, functionName), String(process.pid)),
    '',
  );
}

/** The ids of a function's running processes. It needs Linux. */
export function workersOf(stack: Stack, functionName: string) {
  const home = realpathSync(path.join(stack.folder, 'functions'));
  return readdirSync(listOf(stack, functionName))
    .filter(pid => {
      try {
        return readlinkSync(`/proc/${pid}/cwd`) === home;
      } catch {
        // It has ended, and its id may be another's by now.
        return false;
      }
    })
    .map(Number);
}

export const everyWorker = (stack: Stack) =>
  readdirSync(listOf(stack)).flatMap(name => workersOf(stack, name));
