import NetInfo from '@react-native-community/netinfo';
import { AppState, BackHandler } from 'react-native';
import type { Unsubscribe } from '../../../core/fields';

// By default the library asks a Google host whether the internet can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;

export function watchOnline(listener: (online: boolean) => void): Unsubscribe {
  listener(online);
  return NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
    listener(online);
  });
}

export function catchBack(listener: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Another app is in front, or the phone is locked. */
export const inBackground = () => AppState.currentState === 'background';

export function watchBackground(
  listener: (background: boolean) => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'background'),
  );
  return () => subscription.remove();
}
