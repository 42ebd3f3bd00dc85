import { admin } from '../../../dev/stack/admin';
import { stored } from '../../support/calls';
import { operate } from '../../support/operator';
import { nextMessage, sentTo } from '../../support/outbox';
import {
  anonymous,
  newEmail,
  newMember,
  newTeam,
  signedIn,
  stranger,
  withCustomToken,
} from '../../support/people';

const password = 'gearbox oil at noon';

let team, anna;
beforeAll(async () => {
  team = await newTeam();
  anna = await signedIn(team.admin);
});

const invite = (emails: string[], by = anna) =>
  by.ask('accounts', 'invite', {
    invitees: emails.map(email => ({ email, name: '', role: 'expert' })),
  });
const invitedToken = async (email: string) =>
  (await nextMessage(email, () => invite([email]))).token;
const accept = (token: string, extra = {}) =>
  anonymous().ask('accounts', 'join', {
    token,
    name: 'Omar Said',
    password,
    ...extra,
  });

test('an invitation makes one member, with the role that the admin chose', async () => {
  const email = newEmail('omar');
  const token = await invitedToken(email);
  const { customToken } = await accept(token, { role: 'admin' });
  const omar = await withCustomToken(customToken);
  expect(omar.claims).toMatchObject({ orgId: team.orgId, role: 'expert' });
  expect(await stored(`users/${omar.uid}`)).toMatchObject({
    email,
    displayName: 'Omar Said',
    role: 'expert',
    active: true,
  });
  await expect(accept(token, { password: 'another password' })).rejects.toThrow(
    'has been used',
  );
  expect((await signedIn({ email }, password)).uid).toBe(omar.uid);
});

test.each([
  ['deactivated', { active: false }, 'worker'],
  ['demoted', { role: 'expert' }, 'admin'],
])('a %s admin’s invitation must be sent again', async (_, changes, role) => {
  const leaver = await newMember(team.orgId, 'Lena Leaver', 'admin');
  const email = newEmail('omar');
  const sentBy = async sender =>
    (
      await nextMessage(email, () =>
        sender.ask('accounts', 'invite', {
          invitees: [{ email, name: '', role }],
        }),
      )
    ).token;
  const token = await sentBy(await signedIn(leaver));
  await anna.ask('accounts', 'changeMember', { uid: leaver.id, ...changes });
  await expect(accept(token)).rejects.toThrow('no longer an admin');

  await accept(await sentBy(anna));
  expect((await signedIn({ email }, password)).claims.role).toBe(role);
});

test('an account that someone registered with the address is replaced, not adopted', async () => {
  const email = newEmail('omar');
  const registered = await stranger(email);
  await accept(await invitedToken(email));

  await expect(signedIn({ email })).rejects.toThrow('INVALID');
  await expect(admin().auth.getUser(registered.uid)).rejects.toThrow(
    'no user record',
  );
  expect((await signedIn({ email }, password)).claims.orgId).toBe(team.orgId);
});

test('a member who moved their sign-in to the address keeps their own account', async () => {
  const email = newEmail('omar');
  await admin().auth.updateUser(team.worker.id, { email });
  await accept(await invitedToken(email));
  expect((await signedIn(team.worker)).uid).toBe(team.worker.id);
  expect((await signedIn({ email }, password)).uid).not.toBe(team.worker.id);
});

test('resending ends the earlier link, withdrawing ends the last, and an address is mailed three times an hour', async () => {
  const email = newEmail('omar');
  const tokens = [
    await invitedToken(email),
    await invitedToken(email),
    await invitedToken(email),
  ];
  await expect(accept(tokens[0])).rejects.toThrow('not valid');
  expect(await invite([email])).toEqual(['tooOften']);

  const outsider = await signedIn((await newTeam()).admin);
  await outsider.ask('accounts', 'withdraw', { email });
  expect(
    await anonymous().ask('accounts', 'previewLink', { token: tokens[2] }),
  ).toMatchObject({ state: 'open' });
  await anna.ask('accounts', 'withdraw', { email });
  await expect(accept(tokens[2])).rejects.toThrow('not valid');
});

test('each line has its result, and none reveals another organisation’s member', async () => {
  const { worker: elsewhere, orgId } = await newTeam();
  await anna.ask('accounts', 'changeMember', {
    uid: team.expert.id,
    active: false,
  });
  expect(
    await invite([
      newEmail('new'),
      team.worker.email,
      team.expert.email,
      elsewhere.email,
    ]),
  ).toEqual(['invited', 'member', 'deactivated', 'invited']);

  await expect(accept(await invitedToken(elsewhere.email))).rejects.toThrow(
    'another organisation',
  );
  expect((await signedIn(elsewhere)).claims.orgId).toBe(orgId);
});

test('only an admin invites, and at most twenty in a request', async () => {
  const email = newEmail('omar');
  await expect(invite([email], await signedIn(team.worker))).rejects.toThrow(
    'Only an admin',
  );
  await expect(invite([email], await stranger())).rejects.toThrow(
    'Only members',
  );
  await expect(invite(Array(21).fill(email))).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
  });
  expect(await sentTo(email)).toEqual([]);
});

test('the operator restores an admin, and cannot take one from another organisation', async () => {
  const { orgId, worker } = await newTeam();
  await admin().db.doc(`users/${worker.id}`).update({ active: false });
  await Promise.all([
    operate('restore', '--id', orgId, '--admin', worker.email),
    expect(
      operate('create', '--name', 'Other', '--admin', worker.email),
    ).rejects.toMatchObject({
      stderr: expect.stringContaining(`belongs to the organisation ${orgId}`),
    }),
  ]);
  expect(await stored(`users/${worker.id}`)).toMatchObject({
    role: 'admin',
    active: true,
  });
});
