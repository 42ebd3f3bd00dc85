import {
  disableNetwork,
  enableNetwork,
  waitForPendingWrites,
} from 'firebase/firestore';
import type { Unsubscribe } from '../../core/fields';
import { FIRST_STALL_MS, watchStalls } from '../../core/stalls';
import { db } from './documents';
import { device } from './environment';
import { waitForFirstAnswers } from './listening';

let reconnectedAt = 0;

/** Makes Firestore connect now, where it would wait out a back-off of up to a minute. */
export async function reconnectNow() {
  reconnectedAt = Date.now();
  await disableNetwork(db());
  await enableNetwork(db());
}

/** Firestore waits ten minutes for a request that got lost, and holds back every later one. */
const reconnectOnStalls = () =>
  watchStalls(
    () => Promise.all([waitForPendingWrites(db()), waitForFirstAnswers()]),
    () => {
      if (Date.now() - reconnectedAt >= FIRST_STALL_MS) {
        console.warn('Firestore has not answered, so it connects anew.');
        void reconnectNow();
      }
    },
  );

export function watchNetwork(onChange: (online: boolean) => void): Unsubscribe {
  let wasOnline = true;
  let stopStalls = reconnectOnStalls();
  const stopWatching = device().watchOnline(online => {
    if (!online) {
      stopStalls();
    } else if (!wasOnline) {
      void reconnectNow();
      stopStalls = reconnectOnStalls();
    }
    wasOnline = online;
    onChange(online);
  });
  return () => {
    stopWatching();
    stopStalls();
  };
}
