import type { DevicePlatform } from '../../../core/calls/model';
import type { PeerConnection } from '../../../core/peer/rtc';
import type { Device } from '../../types/device';
import { captureScreen, createCameras, microphones } from './capture';
import { files } from './files';
import { viewers } from './files/viewers';
import { frames } from './frames';
import { claimDrags, watchKeys, watchWheel } from './input';
import { createKeyStore } from './keyStore';
import { keepAwake, shareText, watchOnline } from './page';
import { playVoice } from './players';
import { createRinger } from './ringer';
import { VideoView } from './VideoView';

const HAPTIC_MS = 20;

function detectPlatform(): DevicePlatform {
  const { userAgent, maxTouchPoints } = navigator;
  if (userAgent.includes('Android')) {
    return 'android';
  }
  // An iPad says that it is a Mac.
  return /iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 1
    ? 'ios'
    : 'pc';
}

/** The abilities of a browser, on a PC or on a guest's phone. */
export function createBrowserDevice(platform = detectPlatform()): Device {
  return {
    platform,
    cameras: createCameras(platform !== 'pc'),
    microphones,
    createConnection: iceServers =>
      new RTCPeerConnection({
        iceServers,
        bundlePolicy: 'max-bundle',
      }) as unknown as PeerConnection,
    VideoView,
    playVoice,
    frames,
    enterCall: keepAwake,
    watchOnline,
    keyStore: createKeyStore(),
    files,
    viewers,
    ringer: createRinger(platform === 'pc'),
    haptic: () => navigator.vibrate?.(HAPTIC_MS),
    claimDrags,
    watchWheel,
    ...(platform === 'pc'
      ? { captureScreen, watchKeys }
      : 'share' in navigator && { shareText }),
  };
}
