import { startBlobServer } from '../blobs/server';
import { startOutbox } from '../outbox/server';
import type { Stack } from './stack';
import { startStun } from './stun';

/** Starts a local server in place of one of the operator's, and gives the way to stop it. */
export type StandIn = (stack: Stack) => Promise<() => unknown>;

export const STAND_INS: StandIn[] = [startStun, startOutbox, startBlobServer];
