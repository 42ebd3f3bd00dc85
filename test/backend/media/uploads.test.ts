import { randomUUID } from 'node:crypto';
import { removeMediaOf } from '../../../backend/media/owner';
import { sweepUploads } from '../../../backend/media/uploads';
import { hashedId } from '../../../backend/shared/firestore';
import { UPLOADS_PER_HOUR } from '../../../core/media/limits';
import { addFile } from '../../../dev/sample/items';
import { addPastCall } from '../../../dev/sample/pastCalls';
import { admin } from '../../../dev/stack/admin';
import { stored, storedIn } from '../../support/calls';
import {
  beginUpload,
  blobs,
  putWith,
  storedBytesOf,
  upload,
} from '../../support/media';
import { jpegFromPhone } from '../../support/mediaFiles';
import {
  newMember,
  newTeam,
  signedIn,
  type Client,
} from '../../support/people';

const NOTE = Buffer.from('Check the seal.');
let team: Awaited<ReturnType<typeof newTeam>>;
let worker: Client;
let expert: Client;

beforeAll(async () => {
  team = await newTeam();
  [worker, expert] = await Promise.all(
    [team.worker, team.expert].map(member => signedIn(member)),
  );
});

const pastCall = () =>
  addPastCall({
    title: 'Pump',
    hoursAgo: 30,
    minutes: 10,
    members: [team.worker],
  });

test('a snapshot that arrives late and twice is kept once, dated within its call', async () => {
  const { sessionId } = await pastCall();
  const details = {
    key: randomUUID(),
    tags: [' Pump', 'PUMP', '#pump'],
    source: {
      origin: 'snapshot',
      sessionId,
      takenAt: Date.now(),
      measurementMm: 305,
    },
  };
  const jpeg = await jpegFromPhone(1);
  const { id, item } = await upload(worker, 'Pump.jpg', jpeg, details);
  expect((await upload(worker, 'Pump.jpg', jpeg, details)).id).toBe(id);

  const session = await stored(`sessions/${sessionId}`);
  const events = await storedIn(`sessions/${sessionId}/events`);
  expect(item).toMatchObject({ sessionId, tags: ['pump'], measurementMm: 305 });
  expect(item.createdAt.toMillis()).toBe(session.endedAt.toMillis());
  expect(session.snapshotCount).toBe(1);
  expect(events.filter(({ type }) => type === 'snapshot')).toMatchObject([
    { actorId: worker.uid, payload: { mediaId: id } },
  ]);

  await worker.ask('media', 'remove', { id });
  await worker.ask('media', 'remove', { id });
  expect(await storedBytesOf(id)).toEqual([]);
  expect((await stored(`sessions/${sessionId}`)).snapshotCount).toBe(0);
});

test('only those who were in a call add to it', async () => {
  const { sessionId } = await pastCall();
  const source = { origin: 'snapshot', sessionId, takenAt: 0 };
  await expect(beginUpload(expert, 'a.jpg', 9, { source })).rejects.toThrow(
    'who were in a call',
  );
});

test("nobody takes over or finishes another's upload", async () => {
  const key = randomUUID();
  const { id } = await beginUpload(worker, 'a.txt', 9, { key });
  expect((await beginUpload(expert, 'a.txt', 9, { key })).id).not.toBe(id);
  await expect(expert.ask('media', 'finish', { id })).rejects.toThrow('lapsed');
  await expert.ask('media', 'remove', { id });
  await expect(worker.ask('media', 'finish', { id })).rejects.toThrow(
    'did not arrive',
  );
});

test('an annotated copy of a private photo is private too', async () => {
  const original = await addFile(team.worker, NOTE, {
    name: 'a.jpg',
    audience: `user:${worker.uid}`,
  });
  const source = { origin: 'annotated', originalId: original.id };
  const { item } = await upload(worker, 'copy.jpg', await jpegFromPhone(1), {
    source,
  });
  expect(item.audience).toBe(original.audience);
});

test('a cancelled upload leaves nothing, even if its bytes arrive afterwards', async () => {
  const { id, grant } = await beginUpload(worker, 'note.txt', NOTE.length);
  await worker.ask('media', 'remove', { id });
  await putWith(grant, NOTE);
  await worker.ask('media', 'finish', { id });
  expect((await stored(`uploads/${id}`)).state).toBe('cancelled');
  expect(await storedBytesOf(id)).toHaveLength(1);

  await admin()
    .db.doc(`uploads/${id}`)
    .update({ expiresAt: new Date(0) });
  await sweepUploads(blobs());
  expect(await storedBytesOf(id)).toEqual([]);
  expect([await stored(`uploads/${id}`), await stored(`media/${id}`)]).toEqual([
    undefined,
    undefined,
  ]);
});

test("a deleted person's files go, and one that finishes later is not kept", async () => {
  const leaver = await newMember(team.orgId, 'Lee Aver');
  const kept = await addFile(leaver, NOTE, { name: 'a.txt' });
  const begun = await beginUpload(await signedIn(leaver), 'b.txt', NOTE.length);
  await putWith(begun.grant, NOTE);

  await admin().db.doc(`users/${leaver.id}`).update({ deleted: true });
  expect(await removeMediaOf(blobs(), leaver.id)).toBe(1);
  expect((await stored(`uploads/${begun.id}`)).state).toBe('cancelled');
  const late = { id: randomUUID(), name: 'c.txt' };
  expect(await addFile(leaver, NOTE, late)).toBeNull();
  for (const { id } of [kept, begun, late]) {
    expect([await stored(`media/${id}`), await storedBytesOf(id)]).toEqual([
      undefined,
      [],
    ]);
  }
});

test('uploads stop at the hourly limit', async () => {
  const busy = await signedIn(await newMember(team.orgId, 'Busy Bee'));
  await admin()
    .db.doc(`rateCounters/${hashedId(`uploads:${busy.uid}`)}`)
    .set({
      count: UPLOADS_PER_HOUR - 1,
      expiresAt: new Date(Date.now() + 600_000),
    });
  await beginUpload(busy, 'a.txt', 9);
  await expect(beginUpload(busy, 'b.txt', 9)).rejects.toThrow('files an hour');
});
