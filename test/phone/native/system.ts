// The operating system's side of storage, permissions, the network, links and the app's state.
import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Linking,
  NativeModules,
} from 'react-native';
import { createEmitter } from '../../../core/emitter';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const AIM = { x: 800, y: 790, span: 1000, roll: 0 };

const appStates = createEmitter<[string]>();
const links = createEmitter<[{ url: string }]>();
const storage = new Map<string, string>();

/** What a test can do to the phone. */
export const phone = {
  /** Permissions that its owner refuses, such as `CAMERA`. */
  refused: [] as string[],
  /** Where every camera looks. */
  aim: AIM,
  online: true,
  setOnline(online: boolean) {
    phone.online = online;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network());
  },
  setAppState(state: 'active' | 'background') {
    AppState.currentState = state;
    appStates.emit(state);
  },
  openLink: (url: string) => links.emit({ url }),
  /** Only Android has this button. */
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
};

const network = () => ({
  type: phone.online ? 'wifi' : 'none',
  isConnected: phone.online,
});

export function resetPhone() {
  Object.assign(phone, { refused: [], aim: AIM });
  phone.setOnline(true);
  phone.setAppState('active');
  Dimensions.set({ window: WINDOW, screen: WINDOW });
}

AppState.addEventListener = (_, listener) => ({
  remove: appStates.subscribe(listener),
});
Linking.addEventListener = (_, listener) => ({
  remove: links.subscribe(listener),
});

/** Methods that only note their calls. */
export const spies = (...names: string[]) =>
  Object.fromEntries(
    ['addListener', 'removeListeners', ...names].map(name => [name, jest.fn()]),
  );

const answerTo = async (permission: string) =>
  phone.refused.some(name => permission.endsWith(name)) ? 'blocked' : 'granted';

const constants = NativeModules.PlatformConstants.getConstants();

export const modules = {
  PlatformConstants: {
    getConstants: () => ({ ...constants, Version: 36, osVersion: '26.0' }),
  },
  RNAsyncStorage: {
    legacy_multiGet: async keys =>
      keys.map(key => [key, storage.get(key) ?? null]),
    legacy_multiSet: async pairs => pairs.forEach(pair => storage.set(...pair)),
    legacy_multiRemove: async keys => keys.forEach(key => storage.delete(key)),
    legacy_getAllKeys: async () => [...storage.keys()],
    legacy_clear: async () => storage.clear(),
  },
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
  },
  RNCNetInfo: { ...spies('configure'), getCurrentState: async () => network() },
  RNPermissions: { request: jest.fn(answerTo) },
  PermissionsAndroid: { requestPermission: answerTo },
  RNCClipboard: spies('setString'),
  RNHapticFeedback: spies('trigger'),
  InCallManager: spies(
    'start',
    'stop',
    'setFlashOn',
    'startRingtone',
    'stopRingtone',
  ),
  ShareModule: { share: jest.fn(async () => ({ action: 'sharedAction' })) },
  ActionSheetManager: {
    showShareActionSheetWithOptions: jest.fn((_, __, done) => done(true)),
  },
  ...(global.PLATFORM === 'ios' && { ModalsIOS: spies('dismissStray') }),
  ...(global.PLATFORM === 'android' && {
    CallServiceAndroid: { start: jest.fn(async () => null) },
    HeadlessJsTaskSupport: spies('notifyTaskFinished'),
  }),
};
