import type { Frames } from '../../../types/frames';
import { paint } from './paint';
import { openTap } from './tap';
import { alignInWorker } from './worker';

export const frames: Frames = { tap: openTap, paint, align: alignInWorker };
