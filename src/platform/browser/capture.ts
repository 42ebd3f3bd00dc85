import type {
  CameraCapture,
  Capture,
  Inputs,
  VideoCapture,
} from '../../types/capture';
import { CaptureError, type CaptureProblem } from '../../utils/captureError';
import { listen } from './listen';

const CAMERA = { width: 1280, height: 720, frameRate: 30 };
const MICROPHONE = {
  echoCancellation: true,
  noiseSuppression: true,
  autoGainControl: true,
};

const PROBLEMS: Record<string, CaptureProblem> = {
  NotAllowedError: 'refused',
  SecurityError: 'refused',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
};

const shortId = (deviceId = '') =>
  deviceId.replace(/[^a-z\d]/gi, '').slice(0, 16) || 'default';

const inputsOf = async (kind: 'audio' | 'video') =>
  (await navigator.mediaDevices.enumerateDevices()).filter(
    input => input.kind === `${kind}input` && input.deviceId,
  );

const choicesOf = async (kind: 'audio' | 'video') =>
  (await inputsOf(kind)).map(({ deviceId, label }) => ({
    id: shortId(deviceId),
    label,
  }));

async function openTrack(
  kind: 'audio' | 'video',
  wanted: MediaTrackConstraints,
  inputId?: string,
) {
  try {
    const chosen =
      inputId &&
      (await inputsOf(kind)).find(
        ({ deviceId }) => shortId(deviceId) === inputId,
      );
    const stream = await navigator.mediaDevices.getUserMedia({
      [kind]: {
        ...wanted,
        ...(chosen && { deviceId: { exact: chosen.deviceId } }),
      },
    });
    return stream.getTracks()[0];
  } catch (error) {
    throw new CaptureError(PROBLEMS[(error as DOMException).name] ?? 'busy');
  }
}

export function captureOf(track: MediaStreamTrack): VideoCapture {
  return {
    track,
    inputId: shortId(track.getSettings().deviceId),
    longSide: () =>
      Math.max(track.getSettings().width ?? 0, track.getSettings().height ?? 0),
    watch: listener =>
      listen(track, ['mute', 'unmute', 'ended'], ({ type }) =>
        listener(type === 'ended' ? 'ended' : track.muted ? 'paused' : 'live'),
      ),
    close: () => track.stop(),
  };
}

export const microphones: Inputs<Capture> = {
  list: () => choicesOf('audio'),
  async open(inputId, replacing) {
    replacing?.close();
    return captureOf(await openTrack('audio', MICROPHONE, inputId));
  },
};

/** A phone lists each lens as a camera, where people think of a back and a front. */
export const createCameras = (onPhone: boolean): Inputs<CameraCapture> => ({
  async list() {
    const choices = await choicesOf('video');
    return onPhone && choices.length > 1
      ? [
          { id: 'back', label: 'Back camera' },
          { id: 'front', label: 'Front camera' },
        ]
      : choices;
  },
  async open(inputId, replacing) {
    // Most phones cannot run two cameras at once.
    replacing?.close();
    const track = await openTrack(
      'video',
      { ...CAMERA, facingMode: inputId === 'front' ? 'user' : 'environment' },
      inputId,
    );
    const mirrored = track.getSettings().facingMode === 'user';
    const { torch } = (track.getCapabilities?.() ?? {}) as { torch?: boolean };
    return {
      ...captureOf(track),
      ...(onPhone && { inputId: mirrored ? 'front' : 'back' }),
      mirrored,
      setTorch: torch
        ? on =>
            track.applyConstraints({
              advanced: [{ torch: on } as MediaTrackConstraintSet],
            })
        : undefined,
    };
  },
});

export async function captureScreen() {
  try {
    const [track] = (
      await navigator.mediaDevices.getDisplayMedia({ video: { frameRate: 15 } })
    ).getTracks();
    track.contentHint = 'detail';
    return captureOf(track);
  } catch (error) {
    if ((error as DOMException).name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}
