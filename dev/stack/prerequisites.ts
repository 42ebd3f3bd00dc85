import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import type { Stack } from './stack';

/** A problem that the person can fix, told in one sentence with no stack trace. */
export class SetupProblem extends Error {}

export const describeFailure = (error: unknown) =>
  error instanceof SetupProblem ? error.message : error;

/** Looks on PATH, leaving out the folders that npm puts there. */
export function findProgram(...names: string[]) {
  const folders = (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter(folder => !folder.includes('node_modules'));
  return names
    .flatMap(name => folders.map(folder => path.join(folder, name)))
    .find(existsSync);
}

export function checkPrograms() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new SetupProblem(
      `Overshoulder needs Node 20.19 or newer, and this is ${process.versions.node}.`,
    );
  }
  const java = /version "(\d+)/.exec(
    String(spawnSync('java', ['-version']).stderr),
  );
  if (!java || Number(java[1]) < 11) {
    throw new SetupProblem(
      'The Firebase emulators need Java 11 or newer on PATH.',
    );
  }
  if (spawnSync('ffmpeg', ['-version']).status !== 0) {
    throw new SetupProblem('Videos need ffmpeg on PATH.');
  }
}

export const isFree = (port: number, host: string) =>
  new Promise<boolean>(resolve => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });

export async function checkPorts({ ports, bind }: Stack) {
  for (const port of Object.values(ports)) {
    if (!Number.isInteger(port) || port < 1024 || port > 65535) {
      throw new SetupProblem(
        'OVERSHOULDER_PORT must be a number from 1024 to 65000.',
      );
    }
    if (!(await isFree(port, bind))) {
      throw new SetupProblem(
        `Port ${port} is busy: stop what uses it, or set OVERSHOULDER_PORT to another first port.`,
      );
    }
  }
}
