import { randomUUID } from 'node:crypto';
import { functionUrl, originOf } from '../../dev/addresses';
import { LOGINS, PASSWORD, SAMPLE_ORGANISATION } from '../../dev/logins';
import { addMember, addOrganisation } from '../../dev/sample/people';
import { currentStack } from '../../dev/stack/stack';

export const newEmail = (name: string) =>
  `${name}-${randomUUID().slice(0, 8)}@plant.test`;

export const newMember = (
  orgId: string,
  displayName: string,
  role = 'worker' as 'worker' | 'expert' | 'admin',
) => addMember(orgId, { displayName, role, email: newEmail(role) });

/** An organisation of its own for each test, so that tests share a stack without meeting. */
export async function newTeam() {
  const orgId = await addOrganisation(SAMPLE_ORGANISATION.name);
  const [worker, expert, admin] = await Promise.all(
    Object.values(LOGINS).map(({ displayName, role }) =>
      newMember(orgId, displayName, role),
    ),
  );
  return { orgId, worker, expert, admin };
}

async function post(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  if (reply.error) {
    throw Object.assign(new Error(reply.error.message), {
      status: reply.error.status,
    });
  }
  return reply;
}

/** Calls functions over HTTP, as the app does. A refusal throws with its message and `status`. */
export const anonymous = (headers = {}) => ({
  ask: async (domain: string, action: string, input: unknown = {}) =>
    (
      await post(
        functionUrl(currentStack(), domain),
        { data: { action, input } },
        headers,
      )
    ).result,
});

async function authenticate(method: string, body: object) {
  const url = `${originOf(currentStack(), 'auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=local`;
  const { idToken } = await post(url, { ...body, returnSecureToken: true });
  const claims = JSON.parse(
    Buffer.from(idToken.split('.')[1], 'base64url').toString(),
  );
  return {
    uid: claims.user_id as string,
    idToken,
    claims,
    ...anonymous({ authorization: `Bearer ${idToken}` }),
  };
}
export type Client = Awaited<ReturnType<typeof authenticate>>;

export const signedIn = ({ email }: { email: string }, password = PASSWORD) =>
  authenticate('signInWithPassword', { email, password });

export const withCustomToken = (token: string) =>
  authenticate('signInWithCustomToken', { token });

/** Someone who registered through the public API key and belongs to no organisation. */
export const stranger = (email = newEmail('stranger')) =>
  authenticate('signUp', { email, password: PASSWORD });
