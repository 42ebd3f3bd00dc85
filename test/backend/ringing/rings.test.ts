import { presencePath } from '../../../core/ringing/model';
import { admin } from '../../../dev/stack/admin';
import { runSweep } from '../../../dev/stack/sweep';
import {
  createCall,
  guestInCall,
  join,
  startCall,
  stored,
} from '../../support/calls';
import { nextMessage, sentTo } from '../../support/outbox';
import { newMember, newTeam, signedIn } from '../../support/people';
import { ageRing, ringRef } from '../../support/ringing';

let team, host;
beforeAll(async () => {
  team = await newTeam();
  host = await signedIn(team.worker);
});

const ringOf = async (member, sessionId: string) =>
  (await ringRef(member, sessionId).get()).data();
const ring = (member, sessionId: string, by = host) =>
  by.ask('ringing', 'ring', { sessionId, uid: member.id });
const hangUp = (member, sessionId: string, by = host) =>
  by.ask('ringing', 'hangUp', { sessionId, uid: member.id });

async function colleague(seenMsAgo = 0) {
  const member = await newMember(team.orgId, 'Rafael Eze', 'expert');
  await admin()
    .db.doc(presencePath(member))
    .set({ seenAt: new Date(Date.now() - seenMsAgo) });
  return member;
}

test('a ring from the Lobby lets its member in without the code, and only they answer it', async () => {
  const member = await colleague();
  const rung = await signedIn(member);
  const { sessionId } = await createCall(host);
  await expect(join(rung, sessionId)).rejects.toThrow('Code not valid');

  await ring(member, sessionId);
  await host.ask('ringing', 'answer', { sessionId, answer: 'declined' });
  await expect(
    hangUp(member, sessionId, await signedIn(team.admin)),
  ).rejects.toThrow('Only members in this call');
  expect((await ringOf(member, sessionId)).state).toBe('ringing');

  await rung.ask('ringing', 'answer', { sessionId, answer: 'accepted' });
  await join(rung, sessionId);
  expect(await hangUp(member, sessionId)).toEqual({ missed: false });
  expect((await ringOf(member, sessionId)).state).toBe('accepted');
  expect(await sentTo(member.email)).toEqual([]);
});

test('an offline member is mailed at once, and once', async () => {
  const member = await colleague(10 * 60_000);
  const { sessionId } = await startCall(host, { title: '<b>Pump</b> & co' });
  const mail = await nextMessage(member.email, () => ring(member, sessionId));
  expect(mail.path).toBe(`/call/${sessionId}`);
  expect(mail.text).toContain('<b>Pump</b> & co');
  expect(mail.html).not.toContain('<b>');

  await ageRing(member, sessionId);
  await hangUp(member, sessionId);
  await ring(member, sessionId);
  expect(await ringOf(member, sessionId)).toMatchObject({
    state: 'ringing',
    mailed: true,
  });
  expect(await sentTo(member.email)).toHaveLength(1);
});

test('the sweep mails a ring that ran out, but not one that was stopped or answered by joining', async () => {
  const members = await Promise.all([colleague(), colleague(), colleague()]);
  const [unanswered, stopped, arrived] = members;
  const { sessionId, token } = await startCall(host);
  for (const member of members) {
    await ring(member, sessionId);
  }
  await hangUp(stopped, sessionId);
  await join(await signedIn(arrived), sessionId, { token });
  await Promise.all(
    [unanswered, arrived].map(member => ageRing(member, sessionId)),
  );
  await runSweep();

  const outcomes = members.map(async member => [
    (await ringOf(member, sessionId)).state,
    (await sentTo(member.email)).length,
  ]);
  expect(await Promise.all(outcomes)).toEqual([
    ['missed', 1],
    ['missed', 0],
    ['accepted', 0],
  ]);
});

test('only members of the call’s organisation who are in it ring, and only their own colleagues', async () => {
  const other = await newTeam();
  const visitor = await signedIn(other.worker);
  const call = await startCall(host);
  const { sessionId, token } = call;
  await join(visitor, sessionId, { token });

  await expect(
    ring(team.expert, sessionId, await guestInCall(call)),
  ).rejects.toThrow('Only members of the organisation');
  await expect(
    ring(team.expert, sessionId, await signedIn(team.admin)),
  ).rejects.toThrow('Only members in this call');
  await expect(ring(other.expert, sessionId, visitor)).rejects.toThrow(
    'Only members in this call',
  );
  await expect(ring(other.expert, sessionId)).rejects.toThrow(
    'only other members',
  );
  await expect(ring(team.worker, sessionId)).rejects.toThrow(
    'only other members',
  );
  expect((await stored(`sessions/${sessionId}`)).memberIds).toEqual([host.uid]);
});

test('nobody is rung into a call that they could not enter', async () => {
  const { sessionId, token } = await startCall(host);
  await join(await signedIn(team.expert), sessionId, { token });
  await expect(ring(team.expert, sessionId)).rejects.toThrow('already in');
  await host.ask('calls', 'remove', { sessionId, uid: team.expert.id });
  await expect(ring(team.expert, sessionId)).rejects.toThrow('removed');
  await host.ask('calls', 'lock', { sessionId, locked: true });
  await expect(ring(team.admin, sessionId)).rejects.toThrow('locked');
  await host.ask('calls', 'end', { sessionId });
  await expect(ring(team.admin, sessionId)).rejects.toThrow('ended');
  const alone = await host.ask('calls', 'create', { kind: 'self' });
  await expect(ring(team.admin, alone.sessionId)).rejects.toThrow(
    'self-assistance',
  );
});
