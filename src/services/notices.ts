import Toast from 'react-native-toast-message';
import { describeError } from '../utils/errors';

// Not at once: a sheet that the same press closes would take the notice away with it.
function show(type: 'info' | 'error', text1: string, visibilityTime: number) {
  setTimeout(() => Toast.show({ type, text1, visibilityTime }), 0);
}

export const notify = (text: string) => show('info', text, 2500);

export const notifyError = (error: unknown) =>
  show('error', describeError(error), 5000);
