import {
  disableNetwork,
  enableNetwork,
  waitForPendingWrites,
} from 'firebase/firestore';
import { watchStalls } from '../../core/stalls';
import { db } from './documents';
import { device } from './environment';

/** Makes Firestore connect now, where it would wait out a back-off of up to a minute. */
export async function reconnectNow() {
  await disableNetwork(db());
  await enableNetwork(db());
}

/** Firestore waits ten minutes for a request that got lost, and holds back every later write. */
export const watchStalledWrites = (onStall: () => void) =>
  watchStalls(() => waitForPendingWrites(db()), onStall);

export function watchNetwork(onChange: (online: boolean) => void) {
  let wasOnline = true;
  return device().watchOnline(online => {
    if (online && !wasOnline) {
      void reconnectNow();
    }
    wasOnline = online;
    onChange(online);
  });
}
