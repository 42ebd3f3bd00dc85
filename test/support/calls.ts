import { randomUUID } from 'node:crypto';
import { admin } from '../../dev/stack/admin';
import { anonymous, withCustomToken, type Client } from './people';

export const stored = async (path: string) =>
  (await admin().db.doc(path).get()).data();

export const storedIn = async (path: string) =>
  (await admin().db.collection(path).get()).docs.map(entry => ({
    id: entry.id,
    ...entry.data(),
  }));

/** Takes a seat without any media. */
export async function join(client: Client, sessionId: string, details = {}) {
  const joinId = randomUUID();
  const admission = await client.ask('calls', 'join', {
    sessionId,
    joinId,
    platform: 'pc',
    hasCamera: true,
    status: { micOn: true, cameraOn: true, camera: 'back', paused: false },
    ...details,
  });
  return { joinId, ...admission };
}

export async function createCall(host: Client) {
  const { sessionId } = await host.ask('calls', 'create', { kind: 'call' });
  const { code, token } = await stored(`sessions/${sessionId}/private/invite`);
  return { sessionId, code, token };
}

/** A live call with its host in it. */
export async function startCall(host: Client, details = {}) {
  const call = await createCall(host);
  const { joinId } = await join(host, call.sessionId, details);
  return { ...call, joinId };
}

/** A guest who holds a token for the call but has not joined it. */
export async function admittedGuest(token: string, name = 'Vera Gomez') {
  const { customToken } = await anonymous().ask('calls', 'admitGuest', {
    token,
    name,
  });
  return withCustomToken(customToken);
}

export async function guestInCall(
  { sessionId, token }: { sessionId: string; token: string },
  details = {},
) {
  const guest = await admittedGuest(token);
  const { joinId } = await join(guest, sessionId, details);
  return { ...guest, joinId };
}
