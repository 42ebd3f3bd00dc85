import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { openFirebase } from '../src/services/firebase';
import { originOf, PROJECT_ID, type StackAddress } from './addresses';

/** Apps with different names keep separate sign-ins, even in one browser. */
export function openEmulatedFirebase(
  stack: StackAddress,
  persistence: Persistence,
  name?: string,
) {
  const firebase = openFirebase(
    { projectId: PROJECT_ID, apiKey: 'local' },
    persistence,
    name,
  );
  connectAuthEmulator(firebase.auth, originOf(stack, 'auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, stack.host, stack.ports.firestore);
  connectFunctionsEmulator(
    firebase.functions,
    stack.host,
    stack.ports.functions,
  );
  return firebase;
}
