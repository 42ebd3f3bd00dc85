import { hashedId } from '../../../backend/shared/firestore';
import { admin } from '../../../dev/stack/admin';
import { nextMessage, sentTo } from '../../support/outbox';
import {
  anonymous,
  newEmail,
  newMember,
  newTeam,
  signedIn,
  withCustomToken,
} from '../../support/people';

const password = 'gearbox oil at noon';
const ask = (action: string, input: object) =>
  anonymous().ask('accounts', action, input);
const storedLink = (token: string) =>
  admin().db.doc(`accountLinks/${hashedId(token)}`);

async function mailedToken({ email }, purpose: string) {
  const mail = await nextMessage(email, () =>
    ask('requestLink', { email, purpose }),
  );
  return mail.token;
}

let team, anna;
beforeAll(async () => {
  team = await newTeam();
  anna = await signedIn(team.admin);
});

test('a magic link is stored hashed, survives being looked at, and signs in once', async () => {
  const token = await mailedToken(team.worker, 'signIn');
  expect(JSON.stringify((await storedLink(token).get()).data())).not.toContain(
    token,
  );
  expect(await ask('previewLink', { token })).toMatchObject({
    state: 'open',
    name: 'Farah Wilson',
  });
  await expect(ask('reset', { token, password })).rejects.toThrow('not valid');

  const { customToken } = await ask('signIn', { token });
  const payload = Buffer.from(customToken.split('.')[1], 'base64url');
  expect(JSON.parse(String(payload)).claims).toBeUndefined();
  expect((await withCustomToken(customToken)).claims).toMatchObject({
    user_id: team.worker.id,
    orgId: team.orgId,
    role: 'worker',
  });
  await expect(ask('signIn', { token })).rejects.toThrow('has been used');
  expect(await ask('previewLink', { token })).toEqual({
    state: 'used',
    purpose: 'signIn',
  });
});

test('an expired link, a made-up one and a deactivated member’s are refused', async () => {
  const member = await newMember(team.orgId, 'Omar Said');
  const token = await mailedToken(member, 'signIn');
  await storedLink(token).update({ expiresAt: new Date() });
  await expect(ask('signIn', { token })).rejects.toThrow('has expired');
  await expect(ask('signIn', { token: '../users/x' })).rejects.toThrow(
    'not valid',
  );

  await storedLink(token).update({ expiresAt: new Date(Date.now() + 60_000) });
  await anna.ask('accounts', 'changeMember', { uid: member.id, active: false });
  await expect(ask('signIn', { token })).rejects.toThrow('not valid');
});

test('a reset replaces the password and ends the member’s other links', async () => {
  const earlier = await mailedToken(team.expert, 'signIn');
  const token = await mailedToken(team.expert, 'reset');
  await expect(ask('reset', { token, password: 'short' })).rejects.toThrow(
    'at least 10',
  );
  await ask('reset', { token, password });

  await expect(signedIn(team.expert)).rejects.toThrow('INVALID');
  expect((await signedIn(team.expert, password)).uid).toBe(team.expert.id);
  await expect(ask('signIn', { token: earlier })).rejects.toThrow('not valid');
});

test('an unknown address gets the same answers and the same limit as a member’s, and no mail', async () => {
  async function answersFor(email: string) {
    const answers = [];
    while (answers.length < 6) {
      answers.push(
        await ask('requestLink', { email, purpose: 'signIn' }).catch(
          error => error.status,
        ),
      );
    }
    return answers;
  }
  const expected = [...Array(5).fill(null), 'RESOURCE_EXHAUSTED'];
  const unknown = newEmail('nobody');
  expect(await answersFor(unknown)).toEqual(expected);
  await nextMessage(team.admin.email, async () =>
    expect(await answersFor(team.admin.email)).toEqual(expected),
  );
  expect(await sentTo(unknown)).toEqual([]);
});
