import Toast from 'react-native-toast-message';
import { describeError } from '../utils/errors';

export const notify = (text: string) =>
  Toast.show({ type: 'info', text1: text, visibilityTime: 2500 });

export const notifyError = (error: unknown) =>
  Toast.show({
    type: 'error',
    text1: describeError(error),
    visibilityTime: 5000,
  });
