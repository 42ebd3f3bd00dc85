import { forgetAccount } from '../../../backend/accounts/forget';
import { changeMember, LAST_ADMIN } from '../../../backend/accounts/members';
import { createCall, join, startCall, stored } from '../../support/calls';
import { anonymous, newTeam, signedIn } from '../../support/people';

let team, anna;
beforeEach(async () => {
  team = await newTeam();
  anna = await signedIn(team.admin);
});

const change = ({ id }, changes: object, by = anna) =>
  by.ask('accounts', 'changeMember', { uid: id, ...changes });

test('nobody raises their own role', async () => {
  await expect(
    change(team.worker, { role: 'admin' }, await signedIn(team.worker)),
  ).rejects.toThrow('Only an admin');
  await expect(change(team.admin, { role: 'owner' })).rejects.toThrow(
    'not known',
  );
  expect((await stored(`users/${team.worker.id}`)).role).toBe('worker');
});

test('an admin cannot touch another organisation', async () => {
  const { worker } = await newTeam();
  await expect(
    change(worker, { role: 'admin', active: false }),
  ).rejects.toThrow('not a member of your organisation');
  expect(await stored(`users/${worker.id}`)).toMatchObject({
    role: 'worker',
    active: true,
  });
});

test('a role counts at once, whatever the token says', async () => {
  const rafael = await signedIn(team.expert);
  await change(team.expert, { role: 'admin' });
  await change(team.admin, { role: 'worker' }, rafael);
  await expect(change(team.admin, { role: 'admin' })).rejects.toThrow(
    'Only an admin',
  );
  expect((await signedIn(team.admin)).claims.role).toBe('worker');
});

test('the last admin stays, even when two step down at the same moment', async () => {
  await expect(change(team.admin, { role: 'expert' })).rejects.toThrow(
    LAST_ADMIN,
  );
  await expect(change(team.admin, { active: false })).rejects.toThrow(
    LAST_ADMIN,
  );

  await change(team.expert, { role: 'admin' });
  const outcomes = await Promise.allSettled([
    changeMember(team.orgId, team.admin.id, { role: 'worker' }),
    changeMember(team.orgId, team.expert.id, { active: false }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('a deactivated host loses their seat, their sign-in and the code, until reactivated', async () => {
  const farah = await signedIn(team.worker);
  const { sessionId, token } = await startCall(farah);
  await join(anna, sessionId, { token });
  await change(team.worker, { active: false });

  expect(await stored(`sessions/${sessionId}`)).toMatchObject({
    state: 'live',
    presentIds: [anna.uid],
    hostId: anna.uid,
  });
  await expect(join(farah, sessionId)).rejects.toThrow('Only members');
  await expect(signedIn(team.worker)).rejects.toThrow('USER_DISABLED');
  await expect(anonymous().ask('calls', 'find', { token })).rejects.toThrow(
    'Code not valid',
  );

  await change(team.worker, { active: true });
  const { session } = await join(await signedIn(team.worker), sessionId);
  expect(session.presentIds).toContain(farah.uid);
});

test('a deactivated host loses the link of a call that they never joined', async () => {
  const { token } = await createCall(await signedIn(team.worker));
  await change(team.worker, { active: false });
  await expect(anonymous().ask('calls', 'find', { token })).rejects.toThrow(
    'Code not valid',
  );
});

test('a deleted user cannot be reactivated', async () => {
  await forgetAccount(team.worker.id);
  await expect(change(team.worker, { active: true })).rejects.toThrow(
    'not a member',
  );
});
