// Runs suites against one local stack. Further arguments go to Jest or Playwright.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serveBuiltClient } from '../dev/stack/client';
import { fail, onShutdown, shutDown } from '../dev/stack/shutdown';
import { openTestStack } from './support/stack';

const jestWith = (...options: string[]) => [
  require.resolve('jest/bin/jest'),
  ...options,
];
const playwrightWith = (project: string) => [
  require.resolve('@playwright/test/cli'),
  'test',
  '--config=test/playwright.config.ts',
  `--project=${project}`,
];

const SUITES = {
  unit: jestWith('--selectProjects=unit', '--ci'),
  backend: jestWith('--selectProjects=backend', '--runInBand'),
  phone: jestWith('--config=test/phone/jest.config.js', '--runInBand'),
  e2e: playwrightWith('e2e'),
  servers: playwrightWith('servers'),
};
const ALL = ['unit', 'backend', 'phone', 'e2e'];
const IN_BROWSER = ['e2e', 'servers'];

async function run(command: string[]) {
  const child = spawn(process.execPath, command, {
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'test' },
  });
  onShutdown(() => child.kill('SIGINT'));
  const [code] = await once(child, 'exit');
  return code === 0;
}

async function main([name, ...options]: string[]) {
  const stack = await openTestStack();
  if (name === 'stack') {
    console.log('Tests and benchmarks reuse this stack until Ctrl-C.');
    return;
  }
  const failed = [];
  for (const suite of name === 'all' ? ALL : [name]) {
    if (IN_BROWSER.includes(suite)) {
      await serveBuiltClient(stack);
    }
    if (!(await run([...SUITES[suite], ...options]))) {
      failed.push(suite);
    }
  }
  if (failed.length > 0) {
    console.error(`Failed suites: ${failed.join(', ')}`);
  }
  await shutDown(failed.length > 0 ? 1 : 0);
}

main(process.argv.slice(2)).catch(fail);
