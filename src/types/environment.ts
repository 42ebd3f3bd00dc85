import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { Device } from './device';
import type { MediaStore } from './media';

export interface FirebaseHandles {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Everything that an entry point hands to the app. */
export interface Environment {
  /** Where the PC client is served. Invite links point there. */
  appUrl: string;
  firebase: FirebaseHandles;
  device: Device;
  media: MediaStore;
}
