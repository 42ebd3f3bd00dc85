import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../utils/errors';

/** iOS has no live regions, so VoiceOver must be told what they say. */
export function readOut(text: string) {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

// Not at once: a sheet that the same press closes would take the notice away with it.
function show(type: 'info' | 'error', text1: string, visibilityTime: number) {
  setTimeout(() => Toast.show({ type, text1, visibilityTime }), 0);
  readOut(text1);
}

export const notify = (text: string) => show('info', text, 2500);

export const notifyError = (error: unknown) =>
  show('error', describeError(error), 5000);
