import { eraseUser } from '../../../backend/deletion/erase';
import { openRequest, requestPath } from '../../../core/deletion/model';
import { addFile } from '../../../dev/sample/items';
import { admin as server } from '../../../dev/stack/admin';
import { runSweep } from '../../../dev/stack/sweep';
import { stored } from '../../support/calls';
import { storedBytesOf } from '../../support/media';
import { newTeam, signedIn } from '../../support/people';
import { until } from '../../support/until';

let team, admin;
beforeAll(async () => {
  team = await newTeam();
  admin = await signedIn(team.admin);
});

const ask = (client, action, { id }) =>
  client.ask('deletion', action, { userId: id });
const request = (user, changes = {}) =>
  server()
    .db.doc(requestPath(user.id))
    .set({ ...openRequest(user, new Date()), ...changes });

test('only their own admin handles a request, and the last admin stays', async () => {
  const worker = await signedIn(team.worker);
  const outsider = await signedIn((await newTeam()).admin);
  await request(team.admin);
  for (const action of ['open', 'withdraw', 'review', 'complete']) {
    await expect(ask(worker, action, team.admin)).rejects.toThrow(
      'Only an admin',
    );
    await expect(ask(outsider, action, team.admin)).rejects.toThrow(
      'not a member of your organisation',
    );
  }
  await expect(ask(admin, 'complete', team.admin)).rejects.toThrow(
    'needs an admin',
  );
  expect(await stored(`users/${team.admin.id}`)).toMatchObject({
    active: true,
  });

  await request(team.worker);
  await expect(ask(admin, 'withdraw', team.worker)).rejects.toThrow(
    'Only the member who asked',
  );
  await ask(worker, 'withdraw', team.worker);
  await expect(ask(admin, 'complete', team.worker)).rejects.toThrow(
    'withdrawn',
  );
});

test('a leaver’s deletion that crashes stays open, and the sweep finishes it', async () => {
  const leaver = team.expert;
  const { id } = await addFile(leaver, Buffer.from('Mine'), {
    name: 'Notes.txt',
  });
  const state = async () => (await stored(requestPath(leaver.id))).state;
  await expect(ask(admin, 'open', leaver)).rejects.toThrow('Deactivate');
  await server().db.doc(`users/${leaver.id}`).update({ active: false });
  await ask(admin, 'open', leaver);

  const down = { removeFolder: () => Promise.reject(new Error('Store down')) };
  await expect(eraseUser({ blobs: () => down }, leaver.id)).rejects.toThrow(
    'Store down',
  );
  expect(await state()).toBe('open');
  expect(await storedBytesOf(id)).toHaveLength(1);

  await request(leaver, { startedAt: new Date(Date.now() - 3_600_000) });
  await expect(ask(admin, 'withdraw', leaver)).rejects.toThrow('already begun');
  await request(team.worker);
  await runSweep();
  await until(async () => (await state()) === 'done', 50_000);
  expect(await storedBytesOf(id)).toEqual([]);
  // A request that no admin has completed is not the sweep's to start.
  expect(await stored(requestPath(team.worker.id))).toMatchObject({
    startedAt: null,
  });
});
