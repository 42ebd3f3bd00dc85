import { deleteDoc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { AppState } from 'react-native';
import { createWatchable } from '../../../core/emitter';
import { PRESENCE_BEAT_MS } from '../../../core/ringing/limits';
import { presencePath, type Presence } from '../../../core/ringing/model';
import { errorCode, isUnreachable } from '../../utils/errors';
import { dataOf, docAt } from '../documents';
import { device } from '../environment';

/** The server's clock minus this device's, so that a wrong clock neither mutes a ring nor prolongs it. */
export const clockOffset = createWatchable(0);
export const serverNow = () => Date.now() + clockOffset.get();

/** Nobody waits for this work, and signing out or going offline cuts it short in the ordinary way. */
export function warnOfRinging(error: unknown) {
  if (errorCode(error) !== 'permission-denied' && !isUnreachable(error)) {
    console.warn('Ringing may not work.', error);
  }
}

// A phone suspends an app or a page that is not on its screen.
const canRing = () =>
  device().platform === 'pc' || AppState.currentState !== 'background';

/** Shows the member as online for as long as this device can ring. */
export function stayPresent(member: { orgId: string; id: string }) {
  const own = docAt(presencePath(member));
  let writing = false;

  async function beat() {
    // Offline, one waiting write is enough.
    if (writing || !canRing()) {
      return;
    }
    writing = true;
    await setDoc(own, { seenAt: serverTimestamp() }).finally(() => {
      writing = false;
    });
    const confirmedAt = Date.now();
    const stored = await getDoc(own);
    if (stored.exists()) {
      clockOffset.set(dataOf<Presence>(stored).seenAt - confirmedAt);
    }
  }

  function withdraw() {
    // This comes after a waiting write, so the return needs one of its own.
    writing = false;
    return deleteDoc(own).catch(warnOfRinging);
  }

  const renew = () => beat().catch(warnOfRinging);
  void renew();
  const timer = setInterval(renew, PRESENCE_BEAT_MS);
  const changes = AppState.addEventListener('change', () =>
    canRing() ? renew() : withdraw(),
  );
  return () => {
    clearInterval(timer);
    changes.remove();
  };
}
