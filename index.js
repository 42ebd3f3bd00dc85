// The production entry point of the phone app.
import { startApp } from './src/platform/phone/start';
import { createPhoneDevice } from './src/platform/phone';
import { phonePersistence } from './src/platform/phone/persistence';
import { openOperatorProject } from './src/services/firebase';
import { serverStore } from './src/services/media/serverStore';

/* global BUILD_SETTINGS */
startApp(() => ({
  ...openOperatorProject(BUILD_SETTINGS, phonePersistence),
  media: serverStore,
  device: createPhoneDevice(),
}));
