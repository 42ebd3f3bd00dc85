import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../addresses';
import { currentStack, SERVICE_ACCOUNT } from './stack';

/** The emulators, with the server's rights. */
export function admin() {
  currentStack();
  if (getApps().length === 0) {
    initializeApp({ projectId: PROJECT_ID, serviceAccountId: SERVICE_ACCOUNT });
  }
  return { auth: getAuth(), db: getFirestore() };
}
