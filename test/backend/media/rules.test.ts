import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { queries } from '../../../core/media/queries';
import { prefixesOf, suggestTags } from '../../../core/media/tags';
import type { QuerySpec } from '../../../core/query';
import {
  CALL,
  MEMBERS,
  ORG,
  rulesWorld,
  type Actor,
} from '../../support/rules';

const { seed, whoMay, as } = rulesWorld();

const item = (audience: string, tag: string) => ({
  orgId: ORG,
  ownerId: 'owner',
  sessionId: CALL,
  kind: 'photo',
  audience,
  tags: [tag],
  tagPrefixes: prefixesOf([tag]),
});

const list = (db, spec: QuerySpec) =>
  getDocs(
    query(
      collection(db, spec.path),
      ...spec.where.map(filter => where(...filter)),
    ),
  );

beforeAll(() =>
  seed({
    'media/shared': item(`org:${ORG}`, 'pump'),
    'media/private': item('user:owner', 'puncture'),
    'uploads/pending': { ownerId: 'owner', state: 'waiting' },
  }),
);

test("members list the gallery and a call's files, and only the owner lists a private one", async () => {
  expect(
    await whoMay((db, uid) =>
      list(db, queries.gallery(ORG, uid, 'photo', 'pu')),
    ),
  ).toEqual(MEMBERS);
  expect(await whoMay(db => list(db, queries.ofSession(ORG, CALL)))).toEqual(
    MEMBERS,
  );
  expect(await whoMay(db => list(db, queries.gallery(ORG, 'owner')))).toEqual([
    'owner',
  ]);
  expect(
    await whoMay(db =>
      list(db, { path: 'media', where: [['orgId', '==', ORG]] }),
    ),
  ).toEqual([]);
});

test("a private file's tags are suggested to its owner only", async () => {
  async function suggestedTo(uid: Actor) {
    const { docs } = await list(
      as(uid),
      queries.gallery(ORG, uid, undefined, 'pu'),
    );
    return suggestTags(
      docs.map(found => found.data()),
      'pu',
    ).sort();
  }
  expect(await suggestedTo('owner')).toEqual(['pump', 'puncture']);
  expect(await suggestedTo('colleague')).toEqual(['pump']);
  expect(await suggestedTo('admin')).toEqual(['pump']);
});

test('only its owner follows an upload', async () => {
  expect(await whoMay(db => getDoc(doc(db, 'uploads/pending')))).toEqual([
    'owner',
  ]);
});

test('no client writes an item or an upload', async () => {
  expect(
    await whoMay(db => setDoc(doc(db, 'media/new'), item(`org:${ORG}`, 'a'))),
  ).toEqual([]);
  expect(
    await whoMay(db =>
      updateDoc(doc(db, 'media/private'), { audience: `org:${ORG}` }),
    ),
  ).toEqual([]);
  expect(await whoMay(db => deleteDoc(doc(db, 'media/shared')))).toEqual([]);
  expect(
    await whoMay(db =>
      updateDoc(doc(db, 'uploads/pending'), { state: 'ready' }),
    ),
  ).toEqual([]);
});
