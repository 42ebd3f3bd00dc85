import { openItem, shareItem } from '../../../backend/media/access';
import { copyItem } from '../../../backend/media/items';
import { GRANT_LIFETIME_MS } from '../../../core/media/limits';
import { originOf, PROJECT_ID } from '../../../dev/addresses';
import { addFile } from '../../../dev/sample/items';
import { admin } from '../../../dev/stack/admin';
import { currentStack } from '../../../dev/stack/stack';
import { guestInCall, join, startCall, stored } from '../../support/calls';
import { blobs, fetchWith, grantFor, storedBytesOf } from '../../support/media';
import { jpegFromPhone } from '../../support/mediaFiles';
import {
  anonymous,
  newMember,
  newTeam,
  signedIn,
  stranger,
  type Client,
} from '../../support/people';

const MEMBERS = ['owner', 'attendee', 'removed', 'colleague', 'admin'];
let team: Awaited<ReturnType<typeof newTeam>>;
let people: Record<string, Client>;
let sessionId: string;

beforeAll(async () => {
  team = await newTeam();
  const leaver = await newMember(team.orgId, 'Lee Aver', 'admin');
  const owner = await signedIn(team.worker);
  const call = await startCall(owner);
  sessionId = call.sessionId;
  people = {
    owner,
    attendee: await signedIn(team.expert),
    removed: await signedIn(await newMember(team.orgId, 'Remy Oved')),
    colleague: await signedIn(await newMember(team.orgId, 'Cole League')),
    admin: await signedIn(team.admin),
    guestOfThatCall: await guestInCall(call),
    otherOrganisation: await signedIn((await newTeam()).admin),
    deactivated: await signedIn(leaver),
    stranger: await stranger(),
    signedOut: anonymous(),
  };
  await join(people.attendee, sessionId, { token: call.token });
  await join(people.otherOrganisation, sessionId, { token: call.token });
  await join(people.removed, sessionId, { token: call.token });
  await owner.ask('calls', 'remove', { sessionId, uid: people.removed.uid });
  await admin().db.doc(`users/${leaver.id}`).update({ active: false });
});

async function newPhoto(details = {}) {
  const jpeg = await jpegFromPhone(1);
  return (
    await addFile(team.worker, jpeg, { name: 'Pump.jpg', ...details }, jpeg)
  ).id;
}
const newSnapshot = () => newPhoto({ origin: 'snapshot', sessionId });
const newPrivatePhoto = () => newPhoto({ audience: `user:${team.worker.id}` });

/** The names of those for whom `attempt` gives something. */
async function who(attempt: (person: Client) => Promise<unknown>) {
  const names: string[] = [];
  for (const [name, person] of Object.entries(people)) {
    const outcome = await attempt(person).catch(error => {
      expect(['PERMISSION_DENIED', 'UNAUTHENTICATED', 'NOT_FOUND']).toContain(
        error.status,
      );
    });
    if (outcome) {
      names.push(name);
    }
  }
  return names;
}

async function readsDocument({ idToken }: Client, id: string) {
  const documents = `${originOf(currentStack(), 'firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : {};
  return (await fetch(`${documents}/media/${id}`, { headers })).ok;
}

async function matrixOf(id: string) {
  const getsBytes = (part: string) => async (person: Client) => {
    const grant = await grantFor(person, id, part);
    return grant && (await fetchWith(grant)).ok;
  };
  return {
    document: await who(person => readsDocument(person, id)),
    description: await who(
      async ({ ask }) => (await ask('media', 'describe', { ids: [id] }))[0],
    ),
    original: await who(getsBytes('original')),
    thumbnail: await who(getsBytes('thumbnail')),
  };
}

const openTo = (names: string[], document = names) => ({
  document,
  description: names,
  original: names,
  thumbnail: names,
});

test("a call's snapshot opens for the organisation's active members, and nobody else", async () => {
  expect(await matrixOf(await newSnapshot())).toEqual(openTo(MEMBERS));
});

test("a private file opens for its owner, then for a conversation's current members, then for all", async () => {
  const id = await newPrivatePhoto();
  expect(await matrixOf(id)).toEqual(openTo(['owner']));

  const conversation = admin().db.collection('conversations').doc();
  await conversation.set({
    memberIds: [people.owner.uid, people.colleague.uid, people.deactivated.uid],
  });
  await shareItem(team.worker, id, conversation.path);
  expect(await matrixOf(id)).toEqual(openTo(['owner', 'colleague'], ['owner']));
  await expect(people.colleague.ask('media', 'share', { id })).rejects.toThrow(
    'Only its owner',
  );

  await conversation.update({ memberIds: [people.owner.uid] });
  expect(await grantFor(people.colleague, id)).toBeNull();

  await people.owner.ask('media', 'share', { id });
  expect(await who(person => grantFor(person, id))).toEqual(MEMBERS);
});

test("a manual's copy outlives its original, and opens for members once the manual is published", async () => {
  const id = await newPhoto();
  const manual = admin().db.collection('manuals').doc();
  await manual.set({ published: false });
  const copy = await copyItem(
    blobs(),
    await openItem(team.admin, id),
    manual.path,
  );
  await people.owner.ask('media', 'remove', { id });
  expect(await who(person => grantFor(person, copy.id))).toEqual(['admin']);

  await manual.update({ published: true });
  expect(await matrixOf(copy.id)).toEqual(openTo(MEMBERS, []));
});

test('a grant lasts 15 minutes, and its URL alone opens nothing', async () => {
  const before = Date.now();
  const { url, expiresAt } = await grantFor(people.owner, await newSnapshot());
  expect(expiresAt - before).toBeGreaterThanOrEqual(15 * 60_000);
  expect(expiresAt - Date.now()).toBeLessThanOrEqual(GRANT_LIFETIME_MS);
  expect((await fetch(url)).status).toBe(403);
});

test('the owner, an admin and members who were in the call can tag, unless the host removed them', async () => {
  const id = await newSnapshot();
  const tag = (person: Client, change: object) =>
    person.ask('media', 'tag', { id, ...change });
  expect(await who(person => tag(person, { add: ['#Válvula'] }))).toEqual([
    'owner',
    'attendee',
    'admin',
  ]);

  expect(
    await tag(people.attendee, { add: ['泵'], remove: ['never there'] }),
  ).toEqual({ tags: ['válvula', '泵'] });
  expect((await stored(`media/${id}`)).tagPrefixes).toEqual(
    expect.arrayContaining(['val', '泵']),
  );
  await expect(tag(people.owner, { add: [...'123456789'] })).rejects.toThrow(
    'at most 10 tags',
  );
  await expect(tag(people.owner, { add: ['x'.repeat(31)] })).rejects.toThrow(
    'at most 30 characters',
  );
  expect(await tag(people.owner, { remove: ['VÁLVULA'] })).toEqual({
    tags: ['泵'],
  });
});

test('only the owner and an admin can delete, and the bytes go too', async () => {
  const deleters = await who(async person => {
    const id = await newSnapshot();
    await person.ask('media', 'remove', { id });
    const gone = !(await stored(`media/${id}`));
    expect(await storedBytesOf(id)).toHaveLength(gone ? 0 : 2);
    return gone;
  });
  expect(deleters).toEqual(['owner', 'admin']);
});
