import { createPhoneDevice } from '../../src/platform/phone';
import { phonePersistence } from '../../src/platform/phone/persistence';
import { serverStore } from '../../src/services/media/serverStore';
import type { Environment } from '../../src/types/environment';
import { originOf, type StackAddress } from '../addresses';
import { openEmulatedFirebase } from '../emulatedFirebase';

/** The real phone, against a local stack. */
export const emulatedEnvironment = (stack: StackAddress): Environment => ({
  appUrl: originOf(stack, 'app'),
  firebase: openEmulatedFirebase(stack, phonePersistence),
  media: serverStore,
  device: createPhoneDevice(),
});
