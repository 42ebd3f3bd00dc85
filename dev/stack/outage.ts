import { existsSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { currentStack, type Stack } from './stack';
import { everyWorker } from './workers';

export type Service = 'functions' | 'store';

// A file, since the functions and the blob server run in other processes.
const noticeOf = ({ folder }: Stack, service: Service) =>
  path.join(folder, `${service}.stopped`);

export const isStopped = (stack: Stack, service: Service) =>
  existsSync(noticeOf(stack, service));

/** Breaks off a service's work and has it refuse more. Gives the way to start it again. */
export function stopService(stack: Stack, service: Service) {
  writeFileSync(noticeOf(stack, service), '');
  if (service === 'functions') {
    everyWorker(stack).forEach(pid => process.kill(pid, 'SIGKILL'));
  }
  return () => rmSync(noticeOf(stack, service), { force: true });
}

/** The same functions, but while their service is stopped, `refuse` runs in the place of each. */
export const stoppable = <T extends object>(
  service: Service,
  functions: T,
  refuse: (...args: never[]) => unknown,
) =>
  Object.fromEntries(
    Object.entries(functions).map(([name, run]) => [
      name,
      new Proxy(run, {
        apply: (_, self, args) =>
          Reflect.apply(
            isStopped(currentStack(), service) ? refuse : run,
            self,
            args,
          ),
      }),
    ]),
  ) as T;
