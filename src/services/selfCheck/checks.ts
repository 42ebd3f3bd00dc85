import type { Unsubscribe } from '../../../core/fields';
import { clamp } from '../../../core/marks/space';
import type { Quality } from '../../../core/peer/health';
import { pause } from '../../../core/serial';
import type { Capture } from '../../types/capture';
import { previewCall } from '../call/entry';
import type { LocalMedia } from '../call/localMedia';
import { openEcho } from './echo';

const LEVEL_EVERY_MS = 200;
/** The quietest sound that the meter shows, in decibels below the loudest. */
const METER_RANGE_DB = 50;
const MEASURE_EVERY_MS = 500;
const CONNECT_LIMIT_MS = 10_000;
/** A link's verdict takes this long to settle. */
const TRIAL_MS = 6000;

/** Tells how loud the microphone is, from 0 to 1. A phone offers the level only as a call's statistic. */
export function watchLevel(
  microphone: Capture,
  onLevel: (level: number) => void,
): Unsubscribe {
  const echo = openEcho(() => ({ microphone }));
  const timer = setInterval(() => {
    echo.sample().then(
      ({ myLevel }) =>
        onLevel(clamp(1 + (20 * Math.log10(myLevel)) / METER_RANGE_DB, 0, 1)),
      () => onLevel(0),
    );
  }, LEVEL_EVERY_MS);
  return () => {
    clearInterval(timer);
    echo.close();
  };
}

export interface ConnectionVerdict {
  /** `blocked`: the relay cannot be reached. `direct`: the operator runs none. */
  outcome: Quality | 'blocked' | 'direct';
  roundTripMs?: number;
}

/** Sends the camera and the microphone through the relay for a few seconds, and judges the link as a call would. */
export async function checkConnection(
  sessionId: string,
  media: LocalMedia,
): Promise<ConnectionVerdict> {
  const { iceServers } = await previewCall(sessionId);
  const relays = iceServers.filter(({ credential }) => credential);
  if (relays.length === 0) {
    return { outcome: 'direct' };
  }
  const { near, far, sample, close } = openEcho(media.state.get, relays);
  const measureFor = async (limitMs: number, isDone = () => false) => {
    for (
      let spent = 0;
      spent < limitMs && !isDone();
      spent += MEASURE_EVERY_MS
    ) {
      await pause(MEASURE_EVERY_MS);
      await Promise.all([near.measure(), far.measure()]);
    }
  };
  const isConnected = () => near.state === 'connected';
  try {
    await measureFor(CONNECT_LIMIT_MS, isConnected);
    if (!isConnected()) {
      return { outcome: 'blocked' };
    }
    await measureFor(TRIAL_MS);
    return {
      outcome: isConnected() ? near.health.quality : 'weak',
      roundTripMs: Math.ceil((await sample()).roundTripMs),
    };
  } finally {
    close();
  }
}
