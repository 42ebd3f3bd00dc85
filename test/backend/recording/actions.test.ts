import { randomUUID } from 'node:crypto';
import { STANDARD_PLAN } from '../../../backend/recording/settings';
import { newLeg, newRecording } from '../../../backend/recording/state';
import { admin } from '../../../dev/stack/admin';
import { guestInCall, join, startCall, stored } from '../../support/calls';
import { anonymous, newTeam, signedIn } from '../../support/people';

const REFUSED = { status: 'PERMISSION_DENIED' };
const recordingId = randomUUID();
let team, host, colleague, outsider, guest, key;

beforeAll(async () => {
  team = await newTeam();
  [host, colleague, outsider] = await Promise.all(
    [team.worker, team.admin, (await newTeam()).admin].map(member =>
      signedIn(member),
    ),
  );
  const call = await startCall(host);
  const { sessionId, token } = call;
  guest = await guestInCall(call);
  await join(outsider, sessionId, { token });
  key = { sessionId, recordingId };
  await admin()
    .db.doc(`recordings/${recordingId}`)
    .set({
      ...newRecording({
        sessionId,
        orgId: team.orgId,
        ownerId: host.uid,
        plan: STANDARD_PLAN,
      }),
      legs: [newLeg()],
    });
});
afterAll(() => admin().db.doc(`recordings/${recordingId}`).delete());

test.each(['start', 'stop', 'tag', 'discard'])(
  '%s is refused to guests, other organisations and members outside the call',
  async action => {
    const ask = client => client.ask('recording', action, { ...key, tags: [] });
    for (const client of [guest, outsider, colleague]) {
      await expect(ask(client)).rejects.toMatchObject(REFUSED);
    }
    await expect(ask(anonymous())).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    });
  },
);

test("one's own call gives no hold on another call's recording", async () => {
  const { sessionId } = await startCall(colleague);
  await colleague.ask('recording', 'stop', { sessionId, recordingId });
  await colleague.ask('recording', 'tag', {
    sessionId,
    recordingId,
    tags: ['mine'],
  });
  expect(await stored(`recordings/${recordingId}`)).toMatchObject({
    stopped: false,
    tags: [],
  });
});

test('tags are tidied and limited', async () => {
  const tag = tags => host.ask('recording', 'tag', { ...key, tags });
  expect(await tag([' Pump', '#pump', 'Seal'])).toEqual({ unfinished: true });
  await expect(tag([...'abcdefghijk'])).rejects.toThrow('at most 10 tags');
  expect((await stored(`recordings/${recordingId}`)).tags).toEqual([
    'pump',
    'seal',
  ]);
});

test('even its host cannot discard a call that had other people in it', async () => {
  await expect(host.ask('recording', 'discard', key)).rejects.toMatchObject(
    REFUSED,
  );
});

test("discarding a self-assistance keeps a colleague's copy of its snapshot", async () => {
  const { sessionId } = await host.ask('calls', 'create', { kind: 'self' });
  const [own, copy] = await Promise.all(
    [host, colleague].map(({ uid }) =>
      admin()
        .db.collection('media')
        .add({
          ownerId: uid,
          sessionId,
          audience: `org:${team.orgId}`,
          createdAt: new Date(),
        }),
    ),
  );
  await host.ask('recording', 'discard', { sessionId });
  expect(await stored(own.path)).toBeUndefined();
  expect(await stored(copy.path)).toBeDefined();
});

test("only a video's audience can erase another's mark on it", async () => {
  const mediaId = randomUUID();
  const mark = `media/${mediaId}/marks/mark`;
  await admin()
    .db.doc(`media/${mediaId}`)
    .set({ audience: `org:${team.orgId}` });
  await admin().db.doc(mark).set({ authorId: host.uid });
  const erase = client =>
    client.ask('recording', 'eraseMarks', { mediaId, markIds: ['mark'] });
  await expect(erase(guest)).rejects.toMatchObject(REFUSED);
  await expect(erase(outsider)).rejects.toMatchObject({ status: 'NOT_FOUND' });
  expect(await stored(mark)).toBeDefined();
  await erase(colleague);
  expect(await stored(mark)).toBeUndefined();
});
