import { randomInt } from 'node:crypto';
import { MAX_PEOPLE } from '../../../core/calls/limits';
import { admin } from '../../../dev/stack/admin';
import {
  admittedGuest,
  createCall,
  guestInCall,
  join,
  startCall,
  stored,
  storedIn,
} from '../../support/calls';
import {
  anonymous,
  newMember,
  newTeam,
  signedIn,
  stranger,
} from '../../support/people';

let team, worker, expert, outsider;
beforeAll(async () => {
  team = await newTeam();
  [worker, expert, outsider] = await Promise.all(
    [team.worker, team.expert, (await newTeam()).admin].map(person =>
      signedIn(person),
    ),
  );
});

const newAddress = () => `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
const visitorAt = (address: string) =>
  anonymous({ 'x-forwarded-for': address });

test('a call waits, goes live with its first person and ends with its last', async () => {
  const { sessionId, code, token } = await createCall(worker);
  const session = () => stored(`sessions/${sessionId}`);
  expect(code).toMatch(/^\d{9}$/);
  expect(await session()).toMatchObject({
    state: 'waiting',
    hostId: worker.uid,
    memberIds: [],
  });

  const first = await join(worker, sessionId, { title: '  Line 2\tgearbox ' });
  const second = await join(expert, sessionId, { token });
  expect(await session()).toMatchObject({
    state: 'live',
    title: 'Line 2 gearbox',
    presentIds: [worker.uid, expert.uid],
  });

  await expert.ask('calls', 'leave', { sessionId, joinId: first.joinId });
  expect((await session()).presentIds).toHaveLength(2);
  await worker.ask('calls', 'leave', { sessionId, joinId: first.joinId });
  expect(await session()).toMatchObject({ state: 'live', hostId: expert.uid });
  await expert.ask('calls', 'leave', { sessionId, joinId: second.joinId });
  expect(await session()).toMatchObject({
    state: 'ended',
    roster: {},
    endedAt: expect.anything(),
  });

  const events = (await storedIn(`sessions/${sessionId}/events`))
    .filter(event => event.type !== 'presenter')
    .sort((a, b) => a.at - b.at);
  expect(events.map(event => [event.type, event.actorId])).toEqual([
    ['join', worker.uid],
    ['join', expert.uid],
    ['leave', worker.uid],
    ['leave', expert.uid],
  ]);
  await expect(
    visitorAt(newAddress()).ask('calls', 'find', { code }),
  ).rejects.toThrow('Code not valid');
  await expect(anonymous().ask('calls', 'find', { token })).rejects.toThrow(
    'Code not valid',
  );
  await expect(join(worker, sessionId)).rejects.toThrow('This call has ended.');
});

test('only an active member creates a call', async () => {
  const leaver = await signedIn(await newMember(team.orgId, 'Lee Ver'));
  await admin().db.doc(`users/${leaver.uid}`).update({ active: false });
  const guest = await admittedGuest((await createCall(worker)).token);
  for (const caller of [leaver, guest, await stranger()]) {
    await expect(
      caller.ask('calls', 'create', { kind: 'call' }),
    ).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
  }
  await expect(
    anonymous().ask('calls', 'create', { kind: 'call' }),
  ).rejects.toMatchObject({ status: 'UNAUTHENTICATED' });
});

test('entering takes the invite or having been there, and a guest’s token fits one call', async () => {
  const [call, other] = [await startCall(worker), await startCall(worker)];
  await expect(join(expert, call.sessionId)).rejects.toThrow('Code not valid');
  await expect(
    join(expert, call.sessionId, { token: other.token }),
  ).rejects.toThrow('Code not valid');
  await expect(
    join(await stranger(), call.sessionId, { token: call.token }),
  ).rejects.toThrow('Only members');

  const guest = await guestInCall(call);
  expect(guest.claims).toMatchObject({
    sessionId: call.sessionId,
    guestName: 'Vera Gomez',
  });
  await expect(
    join(guest, other.sessionId, { token: other.token }),
  ).rejects.toThrow('Only members');

  const { session, joinId } = await join(outsider, call.sessionId, {
    token: call.token,
    title: 'Taken over',
  });
  expect(session).toMatchObject({
    title: '',
    memberIds: [worker.uid],
    roster: { [joinId]: { standing: 'guest' } },
  });
});

test('a second device takes over the seat, and a repeated join changes nothing', async () => {
  const { sessionId } = await startCall(worker);
  const again = await join(worker, sessionId);
  expect(Object.keys(again.session.roster)).toEqual([again.joinId]);
  expect(
    (await join(worker, sessionId, { joinId: again.joinId })).session,
  ).toEqual(again.session);
});

test('a seventh person is told that the call is full', async () => {
  const call = await startCall(worker);
  for (let count = 1; count < MAX_PEOPLE; count++) {
    await guestInCall(call);
  }
  await expect(
    join(expert, call.sessionId, { token: call.token }),
  ).rejects.toThrow('This call is full');
  await expect(admittedGuest(call.token)).rejects.toThrow('This call is full');
});

test('wrong codes are limited by the address that Google appends, and links never are', async () => {
  const { code, token, sessionId } = await createCall(worker);
  const factory = newAddress();
  const guess = (attempt: number) =>
    visitorAt(`10.0.0.${attempt}, ${factory}`).ask('calls', 'find', {
      code: `${attempt % 10}00000000`,
    });
  for (let attempt = 0; attempt < 20; attempt++) {
    expect(
      await visitorAt(factory).ask('calls', 'find', { code }),
    ).toMatchObject({ sessionId });
    await expect(guess(attempt)).rejects.toThrow('Code not valid');
  }
  await expect(guess(20)).rejects.toThrow('Too many wrong codes');
  await expect(
    visitorAt(factory).ask('calls', 'find', { code }),
  ).rejects.toThrow('Too many wrong codes');
  expect(
    await visitorAt(factory).ask('calls', 'find', { token }),
  ).toMatchObject({ sessionId });
  expect(
    await visitorAt(newAddress()).ask('calls', 'find', { code }),
  ).toMatchObject({ sessionId });
});

test.each([
  ['constructor', {}, 'That action is not known'],
  ['preview', { sessionId: '../users/admin' }, 'That id is not valid'],
  ['find', { code: '12345' }, 'Code not valid'],
  [
    'admitGuest',
    { token: 'a'.repeat(32), name: ' \u200B ' },
    'Enter your name',
  ],
  [
    'admitGuest',
    { token: 'a'.repeat(32), name: 'a'.repeat(61) },
    'Use at most 60 characters',
  ],
])('%s refuses %j', async (action, input, message) => {
  await expect(worker.ask('calls', action, input)).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
    message,
  });
});
