import type { Environment } from '../types/environment';

let current: Environment | undefined;

export function adoptEnvironment(handedIn: Environment) {
  current = handedIn;
}

/** What the entry point handed in. */
export function environment() {
  if (!current) {
    throw new Error('The app has not been handed its environment.');
  }
  return current;
}

export const device = () => environment().device;
