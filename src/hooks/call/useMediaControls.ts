import Flashlight from 'lucide-react-native/icons/flashlight';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings-2';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { statusOf, type LocalMedia } from '../../services/call/localMedia';
import { device } from '../../services/environment';
import { notifyError } from '../../services/notices';
import type { Control } from '../../types/control';
import { available } from '../../utils/controls';
import { useWatched } from '../useWatched';

/** The buttons for one's own microphone and camera, in the Lobby and in the call. */
export function useMediaControls(
  media: LocalMedia,
  openDevices: () => void,
  onProblem?: () => void,
): Control[] {
  const local = useWatched(media.state);
  const { micOn, cameraOn } = statusOf(local);
  const trying =
    (problem: 'micProblem' | 'cameraProblem', change: () => Promise<void>) =>
    async () => {
      await change();
      if (media.state.get()[problem]) {
        onProblem?.();
      }
    };
  return available([
    {
      id: 'mic',
      shortcut: 'm',
      ...(micOn
        ? { label: 'Mute', icon: Mic }
        : { label: 'Unmute', icon: MicOff, state: 'alert' }),
      onPress: trying('micProblem', () => media.toggleMicrophone()),
    },
    {
      id: 'camera',
      shortcut: 'v',
      caption: 'Camera',
      ...(cameraOn
        ? { label: 'Turn camera off', icon: Video }
        : { label: 'Turn camera on', icon: VideoOff, state: 'alert' }),
      onPress: trying('cameraProblem', () => media.toggleCamera()),
    },
    local.cameras.length > 1 && {
      id: 'flip',
      label: 'Switch camera',
      caption: 'Switch',
      icon: SwitchCamera,
      disabled: !cameraOn,
      onPress: trying('cameraProblem', () => media.switchCamera()),
    },
    !!local.camera?.setTorch && {
      id: 'torch',
      label: 'Torch',
      icon: Flashlight,
      state: local.torchOn ? 'on' : undefined,
      onPress: () => media.toggleTorch().catch(notifyError),
    },
    device().platform === 'pc' && {
      id: 'devices',
      label: 'Devices',
      icon: Settings,
      onPress: openDevices,
    },
  ]);
}
