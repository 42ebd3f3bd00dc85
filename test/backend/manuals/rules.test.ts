import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { NOT_STARTED } from '../../../core/manuals/progress';
import { MEMBERS, ORG, rulesWorld } from '../../support/rules';

const { seed, whoMay, isAllowed, as } = rulesWorld();
const PROGRESS = 'users/owner/progress/pump';

beforeAll(() =>
  seed({
    'manuals/pump': { orgId: ORG, published: true },
    'manuals/draft': { orgId: ORG, published: false },
  }),
);

const tick =
  ({ manualId = 'pump', ...changes } = {}) =>
  db =>
    setDoc(doc(db, `users/owner/progress/${manualId}`), {
      ...NOT_STARTED,
      orgId: ORG,
      manualId,
      doneIds: ['a', 'b'],
      counted: false,
      updatedAt: serverTimestamp(),
      ...changes,
    });

test('acceptance 2: members read published manuals, admins drafts too, and guests none', async () => {
  const list =
    (...filters) =>
    db =>
      getDocs(
        query(collection(db, 'manuals'), where('orgId', '==', ORG), ...filters),
      );
  expect(await whoMay(db => getDoc(doc(db, 'manuals/pump')))).toEqual(MEMBERS);
  expect(await whoMay(db => getDoc(doc(db, 'manuals/draft')))).toEqual([
    'admin',
  ]);
  expect(await whoMay(list(where('published', '==', true)))).toEqual(MEMBERS);
  expect(await whoMay(list())).toEqual(['admin']);
  expect(
    await whoMay(db => setDoc(doc(db, 'manuals/pump'), { orgId: ORG })),
  ).toEqual([]);
});

test('progress is its owner’s alone', async () => {
  expect(await whoMay(tick())).toEqual(['owner']);
  expect(await whoMay(db => getDoc(doc(db, PROGRESS)))).toEqual(['owner']);
  expect(await whoMay(db => deleteDoc(doc(db, PROGRESS)))).toEqual([]);
});

test.each([
  { manualId: 'draft' },
  { orgId: 'other-org' },
  { counted: true },
  { tally: {} },
  { finishes: 1 },
  { run: 500, finishedRun: 500, finishes: 500 },
  { doneIds: ['x'.repeat(65)] },
  { updatedAt: new Date(0) },
])('progress with %j is refused', async changes => {
  expect(await isAllowed(tick(changes)(as('owner')))).toBe(false);
});
