// The dev entry point of the phone app. Debug builds start here.
import { startApp } from '../../src/platform/phone/start';
import type { StackAddress } from '../addresses';
import { emulatedEnvironment } from './environment';

function runningStack(): StackAddress {
  try {
    // `npm run dev` writes it. Metro bundles without a file that is required inside a try block.
    return require('./stack.local.json');
  } catch {
    throw new Error('Run `npm run dev`, and then start Metro again.');
  }
}

startApp(() => emulatedEnvironment(runningStack()));
