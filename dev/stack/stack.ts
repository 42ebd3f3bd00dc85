import path from 'node:path';
import { operatorSettings } from '../../scripts/operatorSettings';
import {
  DEFAULT_PORT,
  LOOPBACK,
  portsFrom,
  PROJECT_ID,
  type StackAddress,
} from '../addresses';

export interface Stack extends StackAddress {
  /** The interface that its servers listen on. */
  bind: string;
  /** Its builds, logs and stored files. */
  folder: string;
}

export const SERVICE_ACCOUNT = `functions@${PROJECT_ID}.iam.gserviceaccount.com`;

/** The first port of `npm run dev`, from the environment or a .env file. */
export const chosenPort = () =>
  Number(operatorSettings().OVERSHOULDER_PORT ?? DEFAULT_PORT);

export const stackAt = (firstPort: number, host = LOOPBACK): Stack => ({
  host,
  bind: host === LOOPBACK ? LOOPBACK : '0.0.0.0',
  ports: portsFrom(firstPort),
  folder: path.resolve('build', `stack-${firstPort}`),
});

/** Points this process and its children at the stack, and keeps Google's libraries on loopback. */
export function enterStack(stack: Stack) {
  Object.assign(process.env, {
    OVERSHOULDER_STACK: JSON.stringify(stack),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${stack.ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK}:${stack.ports.tasks}`,
    GCE_METADATA_HOST: `${LOOPBACK}:${stack.ports.metadata}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** The stack that this process was started in. */
export function currentStack(): Stack {
  if (!process.env.OVERSHOULDER_STACK) {
    throw new Error(
      'This needs the local stack. Run it through its npm script.',
    );
  }
  return JSON.parse(process.env.OVERSHOULDER_STACK);
}
