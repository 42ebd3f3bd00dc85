// The production entry point of the PC client.
import { indexedDBLocalPersistence } from 'firebase/auth';
import { createBrowserDevice } from '../src/platform/browser';
import { openOperatorProject } from '../src/services/firebase';
import { serverStore } from '../src/services/media/serverStore';
import { mountApp } from './mount';

mountApp(() => ({
  ...openOperatorProject(import.meta.env, indexedDBLocalPersistence),
  device: createBrowserDevice(),
  media: serverStore,
}));
