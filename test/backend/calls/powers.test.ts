import { randomUUID } from 'node:crypto';
import { admin } from '../../../dev/stack/admin';
import { runSweep } from '../../../dev/stack/sweep';
import {
  admittedGuest,
  createCall,
  guestInCall,
  join,
  startCall,
  stored,
  storedIn,
} from '../../support/calls';
import { anonymous, newTeam, signedIn } from '../../support/people';

let host, member, guest, call, sessionId, memberSeat;
const part = (path: string) => admin().db.doc(`sessions/${sessionId}/${path}`);
const session = () => stored(`sessions/${sessionId}`);
const ask = (caller, action: string, input = {}) =>
  caller.ask('calls', action, { sessionId, ...input });
const ago = (seconds: number) => new Date(Date.now() - seconds * 1000);

beforeAll(async () => {
  const team = await newTeam();
  [host, member] = await Promise.all([
    signedIn(team.expert),
    signedIn(team.worker),
  ]);
});

beforeEach(async () => {
  call = await startCall(host);
  sessionId = call.sessionId;
  memberSeat = await join(member, sessionId, {
    token: call.token,
    platform: 'android',
  });
  guest = await guestInCall(call);
});

async function freeze(caller) {
  const freezeId = randomUUID();
  await part(`stills/${freezeId}`).set({ authorId: caller.uid });
  return { freezeId, ...(await ask(caller, 'freeze', { freezeId })) };
}

test('only the host locks, removes and ends', async () => {
  for (const caller of [member, guest]) {
    for (const action of ['lock', 'remove', 'end']) {
      await expect(
        ask(caller, action, { locked: true, uid: host.uid }),
      ).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
    }
  }
  await ask(host, 'lock', { locked: true });
  await expect(admittedGuest(call.token)).rejects.toThrow('locked');
  expect((await join(guest, sessionId)).session.presentIds).toContain(
    guest.uid,
  );
  await ask(host, 'end');
  expect(await session()).toMatchObject({ state: 'ended', presentIds: [] });
});

test('removal bars the person and changes the code and the link', async () => {
  const spare = await admittedGuest(call.token);
  await ask(host, 'remove', { uid: guest.uid });
  await expect(join(guest, sessionId)).rejects.toThrow('removed');
  await expect(join(spare, sessionId)).rejects.toThrow('Code not valid');
  await expect(ask(guest, 'erase', { markIds: ['any'] })).rejects.toThrow(
    'You are not in this call.',
  );
  await expect(
    anonymous().ask('calls', 'find', { token: call.token }),
  ).rejects.toThrow('Code not valid');
  expect(await stored(`codes/${call.code}`)).toBeUndefined();
  const { token } = (await part('private/invite').get()).data();
  expect((await guestInCall({ sessionId, token })).claims.sessionId).toBe(
    sessionId,
  );
});

test('the first phone presents, until a camera is chosen or a PC shares its screen', async () => {
  expect((await session()).presenterId).toBe(member.uid);
  await ask(guest, 'present', { uid: host.uid });
  expect((await session()).presenterId).toBe(host.uid);
  await expect(ask(member, 'shareScreen', { active: true })).rejects.toThrow(
    'Only a PC',
  );
  await ask(guest, 'shareScreen', { active: true });
  await expect(ask(host, 'shareScreen', { active: true })).rejects.toThrow(
    'Someone else',
  );
  expect((await session()).presenterId).toBe(guest.uid);
  await ask(guest, 'leave', { joinId: guest.joinId });
  expect(await session()).toMatchObject({
    presenterId: host.uid,
    screenId: null,
  });
});

test('two simultaneous freezes give one', async () => {
  const winners = (await Promise.all([freeze(member), freeze(guest)])).filter(
    attempt => attempt.won,
  );
  expect(winners.map(winner => winner.freezeId)).toEqual([
    (await session()).freeze.id,
  ]);
  expect(
    (await storedIn(`sessions/${sessionId}/events`)).filter(
      event => event.type === 'freeze',
    ),
  ).toHaveLength(1);
});

test('only the freezer or the host unfreezes, which deletes that layer alone', async () => {
  const { freezeId } = await freeze(guest);
  await part('annotations/frozen').set({
    layer: 'frozen',
    freezeId,
    deleted: false,
  });
  await part('annotations/live').set({
    layer: 'live',
    freezeId: null,
    deleted: false,
  });
  await expect(ask(member, 'unfreeze', { freezeId })).rejects.toThrow(
    'Only the person who froze',
  );
  await ask(host, 'unfreeze', { freezeId });
  expect(await storedIn(`sessions/${sessionId}/annotations`)).toMatchObject([
    { id: 'frozen', deleted: true },
    { id: 'live', deleted: false },
  ]);
  await expect(ask(guest, 'freeze', { freezeId })).rejects.toThrow(
    'did not arrive',
  );

  await freeze(guest);
  await ask(guest, 'leave', { joinId: guest.joinId });
  expect((await session()).freeze).toBeNull();
});

test('a guest erases anyone’s mark, once', async () => {
  await part('annotations/hosts').set({ authorId: host.uid, deleted: false });
  await ask(guest, 'erase', { markIds: ['hosts', 'hosts', 'never-drawn'] });
  const erased = await storedIn(`sessions/${sessionId}/annotations`);
  expect(erased).toMatchObject([{ id: 'hosts', deleted: true }]);
  await ask(member, 'erase', { markIds: ['hosts'] });
  expect(await storedIn(`sessions/${sessionId}/annotations`)).toEqual(erased);
});

test('the sweep drops those who vanish, ends the call after the last, and cleans up', async () => {
  await freeze(host);
  await part('keyframes/one').set({});
  await part('signals/one').set({});
  await part(`heartbeats/${call.joinId}`).set({ at: ago(91) });
  await part(`heartbeats/${memberSeat.joinId}`).set({ at: ago(45) });
  await runSweep();
  expect(await session()).toMatchObject({
    hostId: member.uid,
    presentIds: [member.uid, guest.uid],
    freeze: null,
  });

  await Promise.all(
    [memberSeat, guest].map(({ joinId }) =>
      part(`heartbeats/${joinId}`).set({ at: ago(91) }),
    ),
  );
  await runSweep();
  expect(await session()).toMatchObject({ state: 'ended', cleanedUp: true });
  const leaves = (await storedIn(`sessions/${sessionId}/events`)).filter(
    event => event.type === 'leave',
  );
  expect(leaves.map(event => event.payload.reason)).toEqual([
    'lost',
    'lost',
    'lost',
  ]);
  for (const name of [
    'keyframes',
    'stills',
    'signals',
    'heartbeats',
    'private',
  ]) {
    expect(await storedIn(`sessions/${sessionId}/${name}`)).toEqual([]);
  }
  expect(await stored(`codes/${call.code}`)).toBeUndefined();
  await expect(admin().auth.getUser(guest.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('guests wait for a host who is late, and a member takes over from one who does not come', async () => {
  call = await createCall(host);
  sessionId = call.sessionId;
  const backdate = changes =>
    admin().db.doc(`sessions/${sessionId}`).update(changes);
  await guestInCall(call);
  await backdate({ guestsAloneSince: ago(10 * 60) });
  await runSweep();
  await join(member, sessionId, { token: call.token });
  expect(await session()).toMatchObject({ state: 'live', hostId: host.uid });

  await backdate({ startedAt: ago(5 * 60 + 1) });
  await runSweep();
  expect((await session()).hostId).toBe(member.uid);
});

test('the sweep ends a call of guests after two minutes, and an unused one after a day', async () => {
  await ask(host, 'leave', { joinId: call.joinId });
  await ask(member, 'leave', { joinId: memberSeat.joinId });
  const unused = `sessions/${(await createCall(host)).sessionId}`;
  await runSweep();
  expect([(await session()).state, (await stored(unused)).state]).toEqual([
    'live',
    'waiting',
  ]);

  await admin()
    .db.doc(`sessions/${sessionId}`)
    .update({ guestsAloneSince: ago(121) });
  await admin()
    .db.doc(unused)
    .update({ startedAt: ago(24 * 3600 + 1) });
  await runSweep();
  expect([(await session()).state, (await stored(unused)).state]).toEqual([
    'ended',
    'ended',
  ]);
});
