import { Linking, Platform, Share } from 'react-native';
import Haptics from 'react-native-haptic-feedback';
import type { Device } from '../../types/device';
import { enterCall } from './callMode';
import { cameras, microphones } from './capture';
import { createConnection } from './connection';
import { files } from './files';
import { viewers } from './files/viewers';
import { frames } from './frames';
import { keyStore } from './keyStore';
import { ringer } from './ringer';
import NativeModals from './specs/NativeModalsIOS';
import NativeSurfaces from './specs/NativeSurfacesIOS';
import { catchBack, watchOnline } from './system';
import { VideoView } from './VideoView';

/** The abilities of the installed app. */
export function createPhoneDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    cameras,
    microphones,
    openSettings: () => Linking.openSettings(),
    createConnection,
    VideoView,
    frames,
    surfaces: NativeSurfaces?.isSupported() ? NativeSurfaces : undefined,
    files,
    viewers,
    enterCall,
    watchOnline,
    keyStore,
    ringer,
    catchBack,
    dismissStrayModal: async () => NativeModals?.dismissStray(),
    haptic: () => Haptics.trigger('impactMedium'),
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
