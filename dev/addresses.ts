/** Where the parts of a local stack listen. All follow from its first port, the app's. */

export const PROJECT_ID = 'demo-overshoulder';
export const LOOPBACK = '127.0.0.1';
export const DEFAULT_PORT = 5100;

export const portsFrom = (first: number) => ({
  app: first,
  auth: first + 1,
  firestore: first + 2,
  functions: first + 3,
  tasks: first + 4,
  eventarc: first + 5,
  hub: first + 6,
  logging: first + 7,
  firestoreSocket: first + 8,
  stun: first + 9,
  blobs: first + 10,
  outbox: first + 11,
  /** Nothing listens here: Google's libraries are pointed at it in place of the cloud's metadata service. */
  metadata: first + 12,
});
export type StackPorts = ReturnType<typeof portsFrom>;

export interface StackAddress {
  /** Where clients reach the stack: loopback, or with `--lan` this computer's address. */
  host: string;
  ports: StackPorts;
}

export const originOf = (
  { host, ports }: StackAddress,
  part: keyof StackPorts,
) => `http://${host}:${ports[part]}`;

export const functionUrl = (stack: StackAddress, name: string) =>
  `${originOf(stack, 'functions')}/${PROJECT_ID}/us-central1/${name}`;
