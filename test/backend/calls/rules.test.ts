import { randomUUID } from 'node:crypto';
import {
  Bytes,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { STILL_MAX_BYTES } from '../../../core/calls/limits';
import { MAX_STROKE_POINTS, TEXT_MAX } from '../../../core/marks/limits';
import { KEYFRAME_MAX_BYTES } from '../../../core/tracking/keyframe';
import {
  CALL,
  ENDED_CALL,
  MEMBERS,
  ORG,
  rulesWorld,
  sessionWith,
} from '../../support/rules';

const { seed, whoMay, isAllowed, as } = rulesWorld();

const SESSION = `sessions/${CALL}`;
const IN_CALL = ['owner', 'guest'];
const now = serverTimestamp();
const status = { micOn: true, cameraOn: true, camera: 'back', paused: false };
const bytes = (length: number) => Bytes.fromUint8Array(new Uint8Array(length));

const NEW = {
  annotations: uid => ({
    sessionId: CALL,
    authorId: uid,
    layer: 'live',
    type: 'stroke',
    points: [0, 0.0001, 0.5, 1],
    text: null,
    color: '#FACC15',
    width: 7,
    view: 'owner:back',
    freezeId: null,
    keyframeId: 'key',
    createdAt: now,
    changedAt: now,
    deleted: false,
    deletedAt: null,
  }),
  keyframes: uid => ({ authorId: uid, bytes: bytes(100), createdAt: now }),
  stills: uid => ({
    authorId: uid,
    view: 'owner:back',
    jpeg: bytes(100),
    width: 640,
    height: 360,
    poses: '{}',
    createdAt: now,
  }),
  events: uid => ({
    sessionId: CALL,
    actorId: uid,
    type: 'camera_switch',
    payload: { camera: 'front' },
    at: now,
  }),
  signals: uid => ({
    from: `seat-${uid}`,
    to: 'seat-owner',
    toUid: 'owner',
    body: '[]',
  }),
};

const create = (db, name: string, data: object, session = SESSION) =>
  setDoc(doc(db, `${session}/${name}/${randomUUID()}`), data);
const ownerMayCreate = (name: string, changes: object) =>
  isAllowed(create(as('owner'), name, { ...NEW[name]('owner'), ...changes }));

const READERS = {
  [SESSION]: [...MEMBERS, 'guest'],
  [`sessions/${ENDED_CALL}`]: MEMBERS,
  [`${SESSION}/participants/owner`]: [...MEMBERS, 'guest'],
  [`${SESSION}/events/one`]: [...MEMBERS, 'guest'],
  [`${SESSION}/private/invite`]: ['owner'],
  [`${SESSION}/signals/one`]: ['owner'],
  [`${SESSION}/annotations/one`]: IN_CALL,
  [`sessions/${ENDED_CALL}/annotations/one`]: [],
  [`${SESSION}/keyframes/one`]: IN_CALL,
  [`${SESSION}/stills/one`]: IN_CALL,
  [`${SESSION}/heartbeats/seat-owner`]: [],
  [`${SESSION}/freezes/one`]: [],
  [`${SESSION}/guests/guest`]: [],
  'codes/123456789': [],
  'links/one': [],
  'rateCounters/one': [],
};

beforeAll(() =>
  seed({
    ...Object.fromEntries(
      Object.keys(READERS)
        .slice(2)
        .map(path => [path, {}]),
    ),
    ...Object.fromEntries(
      Object.entries(NEW).map(([name, make]) => [
        `${SESSION}/${name}/one`,
        make('owner'),
      ]),
    ),
    [SESSION]: sessionWith(['owner', 'guest', 'deactivated'], {
      freeze: { id: 'current', byId: 'owner' },
    }),
    [`${SESSION}/participants/owner`]: { name: 'Farah', status },
  }),
);

describe.each(Object.entries(READERS))('%s', (path, readers) => {
  test(`is read by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await whoMay(db => getDoc(doc(db, path)))).toEqual(readers);
  });

  test('is neither taken over nor deleted by anyone', async () => {
    expect(
      await whoMay((db, uid) =>
        updateDoc(doc(db, path), { hostId: uid, name: 'Changed' }),
      ),
    ).toEqual([]);
    expect(await whoMay(db => deleteDoc(doc(db, path)))).toEqual([]);
  });
});

test('only members list their organisation’s calls, and nobody creates one', async () => {
  expect(
    await whoMay(db =>
      getDocs(query(collection(db, 'sessions'), where('orgId', '==', ORG))),
    ),
  ).toEqual(MEMBERS);
  expect(await whoMay(db => getDocs(collection(db, 'sessions')))).toEqual([]);
  expect(
    await whoMay((db, uid) =>
      setDoc(doc(db, 'sessions/new'), sessionWith([uid])),
    ),
  ).toEqual([]);
});

test('a member of another organisation has a guest’s rights in a call', async () => {
  await seed({
    'sessions/mixed': sessionWith(['outsider', 'colleague']),
    'sessions/mixed/private/invite': {},
  });
  expect(
    await whoMay(db => getDocs(collection(db, 'sessions/mixed/annotations'))),
  ).toEqual(['colleague', 'outsider']);
  expect(
    await whoMay(db => getDoc(doc(db, 'sessions/mixed/private/invite'))),
  ).toEqual(['owner', 'colleague']);
});

describe.each(Object.keys(NEW))('a new document in %s', name => {
  test('is created by those in the call, each in their own name', async () => {
    expect(await whoMay((db, uid) => create(db, name, NEW[name](uid)))).toEqual(
      IN_CALL,
    );
    expect(await whoMay(db => create(db, name, NEW[name]('owner')))).toEqual([
      'owner',
    ]);
  });

  test('is refused after the call, over an existing one, or with a field added or missing', async () => {
    const valid = NEW[name]('owner');
    const late = {
      ...valid,
      ...('sessionId' in valid && { sessionId: ENDED_CALL }),
    };
    expect(
      await isAllowed(
        create(as('owner'), name, late, `sessions/${ENDED_CALL}`),
      ),
    ).toBe(false);
    expect(
      await isAllowed(
        setDoc(doc(as('owner'), `${SESSION}/${name}/one`), valid),
      ),
    ).toBe(false);
    expect(await ownerMayCreate(name, { extra: 1 })).toBe(false);
    for (const field of Object.keys(valid)) {
      const without = Object.fromEntries(
        Object.entries(valid).filter(([key]) => key !== field),
      );
      expect([
        field,
        await isAllowed(create(as('owner'), name, without)),
      ]).toEqual([field, false]);
      expect([
        field,
        await ownerMayCreate(name, { [field]: { wrong: 'type' } }),
      ]).toEqual([field, false]);
    }
  });
});

const text = { type: 'text', points: [0.5, 0.5] };
const frozen = { layer: 'frozen', keyframeId: null };

test.each([
  [
    'annotations',
    'the longest stroke',
    { points: Array(2 * MAX_STROKE_POINTS).fill(0.1234) },
    true,
  ],
  [
    'annotations',
    'a longer stroke',
    { points: Array(2 * MAX_STROKE_POINTS + 2).fill(0.5) },
    false,
  ],
  [
    'annotations',
    'a point beyond the picture',
    { points: [0.5, 0.5, 0.5, 1.5] },
    false,
  ],
  ['annotations', 'a negative point', { points: [0.5, -0.5] }, false],
  ['annotations', 'a word among the points', { points: [0.5, 'word'] }, false],
  ['annotations', 'half a point', { points: [0.5, 0.5, 0.5] }, false],
  ['annotations', 'an arrow', { type: 'arrow' }, true],
  [
    'annotations',
    'an arrow without a tip',
    { type: 'arrow', points: [0.5, 0.5] },
    false,
  ],
  [
    'annotations',
    'the longest text, in Japanese',
    { ...text, text: '弁'.repeat(TEXT_MAX) },
    true,
  ],
  [
    'annotations',
    'a longer text',
    { ...text, text: 'a'.repeat(TEXT_MAX + 1) },
    false,
  ],
  ['annotations', 'a colour that is a URL', { color: 'url(#x)' }, false],
  ['annotations', 'a time of its own', { createdAt: new Date(0) }, false],
  [
    'annotations',
    'a mark on the current freeze',
    { ...frozen, freezeId: 'current' },
    true,
  ],
  [
    'annotations',
    'a mark on a freeze that is over',
    { ...frozen, freezeId: 'earlier' },
    false,
  ],
  ['keyframes', 'the largest', { bytes: bytes(KEYFRAME_MAX_BYTES) }, true],
  [
    'keyframes',
    'a larger one',
    { bytes: bytes(KEYFRAME_MAX_BYTES + 1) },
    false,
  ],
  ['stills', 'the largest', { jpeg: bytes(STILL_MAX_BYTES) }, true],
  ['stills', 'a larger one', { jpeg: bytes(STILL_MAX_BYTES + 1) }, false],
  [
    'events',
    'one that only the server logs',
    { type: 'freeze', payload: {} },
    false,
  ],
  [
    'signals',
    'one to a seat that is not on the roster',
    { to: 'seat-admin', toUid: 'admin' },
    false,
  ],
  ['signals', 'one that names the wrong reader', { toUid: 'stranger' }, false],
])('%s: %s', async (name, _, changes, allowed) => {
  expect(await ownerMayCreate(name, changes)).toBe(allowed);
});

test('a guest cannot log a measurement', async () => {
  const measure = { type: 'measure', payload: { measurementMm: 300 } };
  expect(
    await whoMay((db, uid) =>
      create(db, 'events', { ...NEW.events(uid), ...measure }),
    ),
  ).toEqual(['owner']);
});

test('only its author deletes a mark directly, and nobody moves or revives one', async () => {
  const path = `${SESSION}/annotations/guests`;
  await seed({ [path]: NEW.annotations('guest') });
  expect(
    await whoMay(db => updateDoc(doc(db, path), { points: [0.1, 0.1] })),
  ).toEqual([]);
  expect(
    await whoMay(
      db =>
        updateDoc(doc(db, path), {
          deleted: true,
          deletedAt: now,
          changedAt: now,
        }),
      () => seed({ [path]: NEW.annotations('guest') }),
    ),
  ).toEqual(['guest']);
  await seed({ [path]: { ...NEW.annotations('guest'), deleted: true } });
  expect(
    await whoMay(db =>
      updateDoc(doc(db, path), {
        deleted: false,
        deletedAt: now,
        changedAt: now,
      }),
    ),
  ).toEqual([]);
});

test('people write only their own status and heartbeat', async () => {
  const participant = `${SESSION}/participants/owner`;
  const heartbeat = `${SESSION}/heartbeats/seat-owner`;
  expect(
    await whoMay(db =>
      updateDoc(doc(db, participant), { status: { ...status, micOn: false } }),
    ),
  ).toEqual(['owner']);
  expect(
    await whoMay(db =>
      updateDoc(doc(db, participant), { status: { ...status, micOn: 'yes' } }),
    ),
  ).toEqual([]);
  expect(
    await whoMay(db => updateDoc(doc(db, heartbeat), { at: now })),
  ).toEqual(['owner']);
  expect(
    await whoMay(db =>
      updateDoc(doc(db, heartbeat), { at: new Date('2100-01-01') }),
    ),
  ).toEqual([]);
});
