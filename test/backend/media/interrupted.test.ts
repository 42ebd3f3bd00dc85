// Runs an upload's check in this process, with a store that fails where the test says.
import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { checkUploadTask } from '../../../backend/media/checkUpload';
import { removeMediaOf } from '../../../backend/media/owner';
import { sweepUploads, uploadRef } from '../../../backend/media/uploads';
import { openEmulatedFirebase } from '../../../dev/emulatedFirebase';
import { PASSWORD } from '../../../dev/logins';
import { currentStack } from '../../../dev/stack/stack';
import { adoptEnvironment } from '../../../src/services/environment';
import { serverStore } from '../../../src/services/media/serverStore';
import { stored } from '../../support/calls';
import {
  beginUpload,
  blobs,
  putWith,
  storedBytesOf,
} from '../../support/media';
import { newTeam, signedIn } from '../../support/people';

const NOTE = Buffer.from('Check the seal.');
let team, worker;

beforeAll(async () => {
  team = await newTeam();
  worker = await signedIn(team.worker);
});

const down = () => Promise.reject(new Error('Store down'));
/** The served copy is stored, and its document is not. */
const HALFWAY = {
  write: (...file) =>
    blobs()
      .write(...file)
      .then(down),
};

async function sentUpload() {
  const key = randomUUID();
  const begin = () => beginUpload(worker, 'note.txt', NOTE.length, { key });
  const { id, grant } = await begin();
  await putWith(grant, NOTE);
  const { quarantineKey } = await stored(`uploads/${id}`);
  const check = (faults = {}) =>
    checkUploadTask({ blobs: () => ({ ...blobs(), ...faults }) }).run({
      data: { id, quarantineKey },
    });
  return {
    id,
    begin,
    check,
    breakOff: faults => expect(check(faults)).rejects.toThrow('Store down'),
    state: async () => (await stored(`uploads/${id}`)).state,
    keys: async () => (await storedBytesOf(id)).map(blob => blob.key),
  };
}

test('the queue keeps a check for as long as its upload, and an outage uses up no try', async () => {
  const { maxAttempts, maxBackoffSeconds } = checkUploadTask({ blobs })
    .__endpoint.taskQueueTrigger.retryConfig;
  expect(maxAttempts * maxBackoffSeconds).toBeGreaterThanOrEqual(6 * 3600);

  const upload = await sentUpload();
  for (let run = 0; run < 4; run++) {
    await upload.breakOff({ list: down, read: down, removeFolder: down });
  }
  await upload.check();
  expect(await upload.state()).toBe('ready');
});

test('a file whose check breaks off three times is a failure, and leaves no bytes', async () => {
  const upload = await sentUpload();
  for (let run = 0; run < 3; run++) {
    await upload.breakOff(HALFWAY);
  }
  await upload.check();
  expect([await upload.state(), await upload.keys()]).toEqual(['failed', []]);
});

test('a check that has begun is not replaced, and clears its quarantine when it is repeated', async () => {
  const upload = await sentUpload();
  await upload.breakOff(HALFWAY);
  expect((await upload.begin()).grant).toBeNull();
  await upload.breakOff({ removeFolder: down });
  await upload.check();
  expect(await upload.keys()).toEqual([`media/${upload.id}/original`]);
});

test.each([
  [
    'lapses',
    async ({ id }) => {
      await uploadRef(id).update({ expiresAt: new Date(0) });
      await sweepUploads(blobs());
    },
  ],
  ['loses its owner', () => removeMediaOf(blobs(), worker.uid)],
])('a half-published upload that %s leaves no bytes', async (_, happen) => {
  const upload = await sentUpload();
  await upload.breakOff(HALFWAY);
  await happen(upload);
  expect(await upload.keys()).toEqual([]);
});

test('the app’s Retry waits for the new check, and does not repeat the old verdict', async () => {
  const firebase = openEmulatedFirebase(currentStack(), inMemoryPersistence);
  const bodies = [Buffer.alloc(NOTE.length, 0xff), NOTE];
  const send = (_, grant) => putWith(grant, bodies.shift());
  adoptEnvironment({ firebase, device: { files: { send } } });
  const key = randomUUID();
  const attempt = () =>
    serverStore.upload(
      { uri: '', name: 'note.txt', mime: '', sizeBytes: NOTE.length },
      { key, source: { origin: 'upload' }, tags: [] },
    );
  try {
    await signInWithEmailAndPassword(
      firebase.auth,
      team.worker.email,
      PASSWORD,
    );
    await expect(attempt()).rejects.toThrow();
    expect(await attempt()).toMatchObject({ sizeBytes: NOTE.length });
  } finally {
    await deleteApp(firebase.auth.app);
  }
});
