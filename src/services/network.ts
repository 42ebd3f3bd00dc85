import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { db } from './documents';
import { device } from './environment';

/** Makes Firestore connect now, where it would wait out a back-off of up to a minute. */
export async function reconnectNow() {
  await disableNetwork(db());
  await enableNetwork(db());
}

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
