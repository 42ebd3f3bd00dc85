import type { CallsApi } from '../../../core/calls/api';
import { CODE_NOT_VALID, readInviteKey } from '../../../core/calls/invite';
import type { Session } from '../../../core/calls/model';
import { Problem } from '../../utils/errors';
import { signInWithToken } from '../account/session';
import { serverDomain } from '../server';

export const askCalls = serverDomain<CallsApi>('calls');

export const createSession = (kind: Session['kind']) =>
  askCalls('create', { kind });

/** Takes a code or a link, as it was typed or pasted. */
export async function findCall(text: string) {
  const key = readInviteKey(text);
  if (!key) {
    throw new Problem(text.trim() ? CODE_NOT_VALID : 'Enter the 9-digit code');
  }
  return askCalls('find', key);
}

export const findCallByLink = (token: string) => askCalls('find', { token });

export const previewCall = (sessionId: string, token?: string) =>
  askCalls('preview', { sessionId, token });

export async function enterAsGuest(token: string, name: string) {
  const { customToken } = await askCalls('admitGuest', { token, name });
  await signInWithToken(customToken);
}
