import { AppRegistry } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { createWatchable } from '../../../core/emitter';
import type { Unsubscribe } from '../../../core/fields';
import CallService from './specs/NativeCallServiceAndroid';
import { inBackground, watchBackground } from './system';

export const inCall = createWatchable(false);

let callOver = Promise.resolve();

// Android stops an app's timers in the background unless a task runs. The service ends with this one.
AppRegistry.registerHeadlessTask('OngoingCall', () => () => callOver);

/** Android lets only an app in front start the service, so each return to the front asks again. */
function keepRunning(service: NonNullable<typeof CallService>): Unsubscribe {
  let endTask: () => void;
  callOver = new Promise(resolve => (endTask = resolve));
  const start = (background: boolean) => {
    if (!background) {
      service
        .start()
        .catch(error =>
          console.warn('The call may stop in the background.', error),
        );
    }
  };
  start(inBackground());
  const stopWatching = watchBackground(start);
  return () => {
    stopWatching();
    endTask();
  };
}

/**
 * In its video mode the library keeps the screen awake, and plays through a headset
 * while there is one and else the loudspeaker. On iOS, the call's audio keeps the app running.
 */
export function enterCall(): Unsubscribe {
  InCallManager.start({ media: 'video' });
  inCall.set(true);
  const stopService = CallService && keepRunning(CallService);
  return () => {
    stopService?.();
    InCallManager.stop();
    inCall.set(false);
  };
}
