import { Platform } from 'react-native';
import {
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import { CaptureError } from '../../utils/captureError';

const { ANDROID, IOS } = PERMISSIONS;
const NEEDED =
  Platform.OS === 'ios'
    ? { video: IOS.CAMERA, audio: IOS.MICROPHONE }
    : { video: ANDROID.CAMERA, audio: ANDROID.RECORD_AUDIO };
const ANDROID_12 = 31;
const ANDROID_13 = 33;

const androidFrom = (version: number) =>
  Platform.OS === 'android' && Platform.Version >= version;

export async function requirePermission(kind: 'audio' | 'video') {
  const answer = await request(NEEDED[kind]);
  if (answer !== RESULTS.GRANTED) {
    throw new CaptureError(
      answer === RESULTS.UNAVAILABLE ? 'missing' : 'refused',
    );
  }
}

/** If this is refused, a call uses the loudspeaker or a wired headset. */
export async function askForBluetoothHeadsets() {
  if (androidFrom(ANDROID_12)) {
    await request(ANDROID.BLUETOOTH_CONNECT);
  }
}

/** If this is refused, a call still goes on in the background, without its notification. */
export async function askForCallNotification() {
  if (androidFrom(ANDROID_13)) {
    await requestNotifications();
  }
}
