// The dev entry point of the PC client: the emulators, and stand-ins chosen by the window's name.
import {
  indexedDBLocalPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { platformField } from '../../core/calls/model';
import { createBrowserDevice } from '../../src/platform/browser';
import { serverStore } from '../../src/services/media/serverStore';
import { mountApp } from '../../web/mount';
import { portsFrom } from '../addresses';
import { openEmulatedFirebase } from '../emulatedFirebase';
import { PASSWORD } from '../logins';
import { deviceStore } from './deviceStore';
import { filmedSurfaces, sceneCameras, silentMicrophones } from './sceneInputs';

/**
 * A window's name outlasts navigation and reloads, and each frame has its own:
 * `login=EMAIL`, `platform=ios|android|pc`, `scene=WIDTHxHEIGHT@RATE`, `store=device` and `silent`.
 */
const options = new URLSearchParams(window.name);
const login = options.get('login') ?? undefined;
const scene = options.get('scene');

const stack = {
  host: location.hostname,
  ports: portsFrom(Number(location.port)),
};
const firebase = openEmulatedFirebase(stack, indexedDBLocalPersistence, login);

// Signs in once for each tab, so that signing out can be tried too.
if (login && !sessionStorage.getItem(login)) {
  await signInWithEmailAndPassword(firebase.auth, login, PASSWORD);
  sessionStorage.setItem(login, 'signed in');
}

mountApp(() => ({
  appUrl: location.origin,
  firebase,
  media: options.get('store') === 'device' ? deviceStore : serverStore,
  device: {
    ...createBrowserDevice(
      platformField.safeParse(options.get('platform')).data,
    ),
    ...(scene && { cameras: sceneCameras(scene) }),
    ...(scene &&
      options.get('platform') === 'ios' && { surfaces: filmedSurfaces(scene) }),
    ...(options.has('silent') && { microphones: silentMicrophones }),
  },
}));
