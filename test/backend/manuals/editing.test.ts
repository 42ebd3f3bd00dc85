import { randomUUID } from 'node:crypto';
import { buildQuery } from '../../../backend/shared/firestore';
import { MAX_STEPS, STEP_TEXT_MAX } from '../../../core/manuals/limits';
import { queries } from '../../../core/manuals/queries';
import { addFile } from '../../../dev/sample/items';
import { addPastCall } from '../../../dev/sample/pastCalls';
import { stored } from '../../support/calls';
import { download, grantFor, storedBytesOf } from '../../support/media';
import { newTeam, signedIn } from '../../support/people';

let team, admin, worker, outsider;
beforeAll(async () => {
  team = await newTeam();
  const people = [team.admin, team.worker, (await newTeam()).admin];
  [admin, worker, outsider] = await Promise.all(
    people.map(each => signedIn(each)),
  );
});

const step = (mediaId = null, text = 'Stop') => ({
  id: randomUUID(),
  text,
  mediaId,
});
const form = (changes = {}) => ({
  id: randomUUID(),
  revision: 0,
  title: 'Pump',
  published: true,
  steps: [step()],
  ...changes,
});
const save = (manual, by = admin) => by.ask('manuals', 'save', manual);
const file = (name = 'Torques.pdf', details = {}) =>
  addFile(team.worker, Buffer.from(name), { name, ...details });
const copiesOf = async ({ id }) =>
  (await buildQuery(queries.copiesOf(id)).get()).docs.map(copy => copy.id);

test('only an admin of its own organisation changes a manual', async () => {
  const manual = form();
  await save(manual);
  const { sessionId } = await addPastCall({
    title: '',
    hoursAgo: 1,
    minutes: 1,
    members: [team.worker],
  });
  const input = { ...manual, revision: 1, title: 'Taken', sessionId };
  for (const action of ['save', 'remove', 'fromCall']) {
    await expect(worker.ask('manuals', action, input)).rejects.toThrow(
      'Only an admin',
    );
    await expect(outsider.ask('manuals', action, input)).rejects.toMatchObject({
      status: 'NOT_FOUND',
    });
  }
  await expect(admin.ask('manuals', 'fromCall', input)).rejects.toThrow(
    'no snapshots',
  );
  expect(await stored(`manuals/${manual.id}`)).toMatchObject({
    title: 'Pump',
    revision: 1,
  });
});

test('of two saves at once one wins, and the other leaves no copy behind', async () => {
  const manual = form({ steps: [step((await file()).id)] });
  const replies = await Promise.all([save(manual), save(manual)]);
  expect(replies.filter(({ saved }) => saved)).toHaveLength(1);
  const { steps } = await stored(`manuals/${manual.id}`);
  expect(await copiesOf(manual)).toEqual([steps[0].media.id]);
});

test('a step’s copy opens for members once published, and goes with its step or manual', async () => {
  const manual = form({
    published: false,
    steps: [step((await file()).id), step((await file()).id)],
  });
  await save(manual);
  const [first, second] = (await stored(`manuals/${manual.id}`)).steps.map(
    ({ media }) => media.id,
  );
  expect(await grantFor(worker, first)).toBeNull();

  await save({
    ...manual,
    revision: 1,
    published: true,
    steps: [manual.steps[0]],
  });
  expect(String(await download(worker, first))).toBe('Torques.pdf');
  expect(await grantFor(outsider, first)).toBeNull();
  expect(await storedBytesOf(second)).toEqual([]);

  await admin.ask('manuals', 'remove', manual);
  expect(await storedBytesOf(first)).toEqual([]);
  expect(await copiesOf(manual)).toEqual([]);
  expect(await storedBytesOf(manual.steps[0].mediaId)).toHaveLength(1);
});

test('the longest manual saves, and a bad one is refused with its cause', async () => {
  const steps = Array.from({ length: MAX_STEPS }, () =>
    step(null, '齿'.repeat(STEP_TEXT_MAX)),
  );
  expect(await save(form({ steps }))).toEqual({ saved: true });
  const secret = await file('Own.pdf', { audience: `user:${team.worker.id}` });
  for (const [bad, cause] of [
    [[...steps, step()], 'at most 100 steps'],
    [[], 'Add a step'],
    [[step(null, ' \n')], 'Say what to do'],
    [[step(), step(secret.id)], 'file of step 2'],
    [[step((await file('Notes.txt')).id)], 'a photo, a video or a PDF'],
  ]) {
    await expect(save(form({ steps: bad }))).rejects.toThrow(cause);
  }
});
