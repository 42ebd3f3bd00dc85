import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { CALL, MEMBERS, ORG, rulesWorld } from '../../support/rules';

const { seed, whoMay, isAllowed, as } = rulesWorld();

const markBy = (authorId: string, changes = {}) => ({
  authorId,
  atMs: 1500,
  type: 'arrow',
  points: [0.1, 0.2, 0.3, 0.4],
  text: null,
  color: '#FACC15',
  width: 7,
  createdAt: serverTimestamp(),
  ...changes,
});
const video = { kind: 'video', durationMs: 9000, audience: `org:${ORG}` };
const OWN_MARK = 'media/video/marks/own';
const seedMark = () => seed({ [OWN_MARK]: { authorId: 'owner' } });

beforeAll(() =>
  seed({
    'recordings/running': { orgId: ORG, ownerId: 'owner', sessionId: CALL },
    'recordings/running/parts/000000': { key: 'recordings/running/part' },
    'media/video': video,
    'media/video/timeline/call': { moments: [] },
    'media/private': { ...video, audience: 'user:owner' },
    'media/photo': { ...video, kind: 'photo' },
  }),
);

test.each(['recordings/running', 'recordings/running/parts/000000'])(
  '%s is closed to every client',
  async path => {
    expect(await whoMay(db => getDoc(doc(db, path)))).toEqual([]);
    expect(
      await whoMay(db => updateDoc(doc(db, path), { stopped: true })),
    ).toEqual([]);
  },
);

test("nobody can write a call's recording state", async () => {
  expect(
    await whoMay(db =>
      updateDoc(doc(db, `sessions/${CALL}`), { recordings: [] }),
    ),
  ).toEqual([]);
});

test("a video's audience reads its timeline and marks, and only the server writes the timeline", async () => {
  const timeline = db => doc(db, 'media/video/timeline/call');
  expect(await whoMay(db => getDoc(timeline(db)))).toEqual(MEMBERS);
  expect(await whoMay(db => setDoc(timeline(db), { moments: [] }))).toEqual([]);
  expect(
    await whoMay(db => getDocs(collection(db, 'media/video/marks'))),
  ).toEqual(MEMBERS);
  expect(
    await whoMay(db => getDocs(collection(db, 'media/private/marks'))),
  ).toEqual(['owner']);
});

test('its audience can draw on it, and only the author can delete a mark', async () => {
  const drawOn = (id: string) => (db, uid) =>
    setDoc(doc(db, `media/${id}/marks/${uid}`), markBy(uid));
  expect(await whoMay(drawOn('video'))).toEqual(MEMBERS);
  expect(await whoMay(drawOn('private'))).toEqual(['owner']);
  expect(await isAllowed(drawOn('photo')(as('owner'), 'owner'))).toBe(false);
  await seedMark();
  expect(await whoMay(db => updateDoc(doc(db, OWN_MARK), { atMs: 1 }))).toEqual(
    [],
  );
  expect(await whoMay(db => deleteDoc(doc(db, OWN_MARK)), seedMark)).toEqual([
    'owner',
  ]);
});

test.each([
  { authorId: 'colleague' },
  { atMs: -1 },
  { atMs: 9001 },
  { atMs: '1500' },
  { points: [0, 0, 1, 2] },
  { type: 'text', points: [0.5, 0.5], text: 'x'.repeat(201) },
  { createdAt: new Date(0) },
  { extra: true },
])('a mark with %j is refused', async changes => {
  const attempt = setDoc(
    doc(as('owner'), 'media/video/marks/bad'),
    markBy('owner', changes),
  );
  expect(await isAllowed(attempt)).toBe(false);
});
