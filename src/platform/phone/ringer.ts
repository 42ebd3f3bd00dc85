import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { FullWindowOverlay } from 'react-native-screens';
import { RING_MS } from '../../../core/ringing/limits';
import type { Ringer } from '../../types/ringer';
import { ringVibration } from '../../utils/ringPattern';

/** The phone's own ringtone, which obeys its silent switch. */
export const ringer: Ringer = {
  ring() {
    // Android pauses timers in the background, so the library is given the limit too.
    InCallManager.startRingtone(
      '_DEFAULT_',
      ringVibration(),
      'default',
      RING_MS / 1000,
    );
    return () => InCallManager.stopRingtone();
  },
  ...(Platform.OS === 'ios' && { Cover: FullWindowOverlay }),
};
