import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { APP_SETTINGS, readSettings } from '../../core/settings';
import type { FirebaseHandles } from '../types/environment';

export function openFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
  name?: string,
): FirebaseHandles {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** The operator's project, from the settings that a release is built with. */
export function openOperatorProject(
  source: Record<string, unknown>,
  persistence: Persistence,
) {
  const settings = readSettings(APP_SETTINGS, source);
  return {
    appUrl: settings.APP_URL,
    firebase: openFirebase(
      {
        projectId: settings.FIREBASE_PROJECT_ID,
        apiKey: settings.FIREBASE_API_KEY,
      },
      persistence,
    ),
  };
}
