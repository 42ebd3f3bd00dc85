import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { createEmitter } from '../../../core/emitter';
import type {
  CameraCapture,
  Capture,
  CaptureState,
  Inputs,
} from '../../types/capture';
import { CaptureError } from '../../utils/captureError';
import {
  askForBluetoothHeadsets,
  askForCallNotification,
  requirePermission,
} from './permissions';
import { watchBackground } from './system';
import { LOCAL, publishVideo } from './videoSources';

const FORMAT = { width: 1280, height: 720, frameRate: 30 };

/** A phone lists each lens as a camera, where people think of a back and a front. */
const SIDES = [
  { id: 'back', label: 'Back camera', facing: 'environment' },
  { id: 'front', label: 'Front camera', facing: 'front' },
];

async function openStream(kind: 'audio' | 'video', wanted: object) {
  await requirePermission(kind);
  return mediaDevices.getUserMedia({ [kind]: wanted }).catch(() => {
    throw new CaptureError('busy');
  });
}

/** The system chooses the microphone, and follows a headset by itself. */
export const microphones: Inputs<Capture> = {
  list: async () => [{ id: 'default', label: 'Microphone' }],
  async open(_, replacing) {
    replacing?.close();
    const stream = await openStream('audio', {});
    // Asked before the camera opens, since a prompt pauses it.
    await askForBluetoothHeadsets();
    await askForCallNotification();
    return {
      track: stream.getAudioTracks()[0],
      inputId: 'default',
      watch: () => () => undefined,
      close: () => stream.release(),
    };
  },
};

async function listCameras() {
  const lenses = (await mediaDevices.enumerateDevices()) as {
    facing?: string;
  }[];
  return SIDES.filter(side =>
    lenses.some(lens => lens.facing === side.facing),
  ).map(({ id, label }) => ({ id, label }));
}

export const cameras: Inputs<CameraCapture> = {
  list: listCameras,
  async open(inputId, replacing) {
    replacing?.close();
    if ((await listCameras()).length === 0) {
      throw new CaptureError('missing');
    }
    const stream = await openStream('video', {
      ...FORMAT,
      facingMode: inputId === 'front' ? 'user' : 'environment',
    });
    const [track] = stream.getVideoTracks();
    const { facingMode, width = 0, height = 0 } = track.getSettings();
    const mirrored = facingMode === 'user';
    const release = publishVideo(stream, LOCAL);
    const states = createEmitter<[CaptureState]>();
    let lit = false;
    const setTorch = async (on: boolean) =>
      InCallManager.setFlashOn((lit = on), 1);

    const stopWatching = watchBackground(background => {
      // Android takes the camera from an app in the background and, unlike iOS, does not hand it back.
      if (Platform.OS === 'android') {
        track.enabled = !background;
      }
      // The torch goes out with the camera, and does not come back with it.
      if (lit && !background) {
        void setTorch(true);
      }
      states.emit(background ? 'paused' : 'live');
    });

    // Android lights the torch of a running camera only through its session, which the library keeps to itself.
    const hasTorch = Platform.OS === 'ios' && !Platform.isPad && !mirrored;
    return {
      track,
      inputId: mirrored ? 'front' : 'back',
      mirrored,
      longSide: () => Math.max(width, height),
      watch: states.subscribe,
      setTorch: hasTorch ? setTorch : undefined,
      close() {
        stopWatching();
        release();
      },
    };
  },
};
