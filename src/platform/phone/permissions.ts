import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { CaptureError } from '../../utils/captureError';

const { ANDROID, IOS } = PERMISSIONS;
const NEEDED =
  Platform.OS === 'ios'
    ? { video: IOS.CAMERA, audio: IOS.MICROPHONE }
    : { video: ANDROID.CAMERA, audio: ANDROID.RECORD_AUDIO };
const ANDROID_12 = 31;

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
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    await request(ANDROID.BLUETOOTH_CONNECT);
  }
}
