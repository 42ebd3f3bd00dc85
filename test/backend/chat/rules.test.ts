import { randomUUID } from 'node:crypto';
import {
  collection,
  collectionGroup,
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
import { BODY_MAX } from '../../../core/chat/limits';
import { callChatId } from '../../../core/chat/model';
import { messagesPath } from '../../../core/chat/queries';
import {
  CALL,
  ENDED_CALL,
  MEMBERS,
  ORG,
  rulesWorld,
  sessionWith,
} from '../../support/rules';

const { seed, whoMay, isAllowed, as } = rulesWorld();
const TALK = 'talk';
const MESSAGE = `${messagesPath(TALK)}/first`;

const read = (conversationId: string) => db =>
  getDocs(collection(db, messagesPath(conversationId)));

const send =
  (conversationId: string, changes = {}) =>
  (db, senderId) =>
    setDoc(doc(db, messagesPath(conversationId), randomUUID()), {
      conversationId,
      senderId,
      body: 'A'.repeat(80),
      mediaId: null,
      sentAt: serverTimestamp(),
      ...changes,
    });

beforeAll(() =>
  seed({
    [`conversations/${TALK}`]: {
      orgId: ORG,
      memberIds: ['owner', 'deactivated', 'outsider'],
    },
    [MESSAGE]: { senderId: 'owner', body: 'A'.repeat(80) },
    [`conversationKeys/${TALK}`]: { wrapped: 'key' },
    'sessions/mixed': sessionWith(['outsider'], {
      attendeeIds: ['outsider', 'owner', 'colleague'],
      barredIds: ['colleague'],
    }),
    [`sessions/${ENDED_CALL}`]: sessionWith(
      ['owner', 'pastGuest', 'outsider'],
      { state: 'ended', barredIds: [] },
    ),
  }),
);

test('only its active members read a conversation, and no client changes it', async () => {
  const ref = db => doc(db, 'conversations', TALK);
  expect(await whoMay(db => getDoc(ref(db)))).toEqual(['owner']);
  expect(
    await whoMay((db, uid) => updateDoc(ref(db), { memberIds: [uid] })),
  ).toEqual([]);
  expect(
    await isAllowed(
      setDoc(doc(as('owner'), 'conversations/new'), {
        orgId: ORG,
        memberIds: ['owner'],
      }),
    ),
  ).toBe(false);
});

test("nobody lists another's conversations, all messages, or a key", async () => {
  const ownersInbox = db =>
    getDocs(
      query(
        collection(db, 'conversations'),
        where('orgId', '==', ORG),
        where('memberIds', 'array-contains', 'owner'),
      ),
    );
  expect(await whoMay(ownersInbox)).toEqual(['owner']);
  expect(await whoMay(db => getDocs(collectionGroup(db, 'messages')))).toEqual(
    [],
  );
  expect(await whoMay(db => getDoc(doc(db, 'conversationKeys', TALK)))).toEqual(
    [],
  );
});

test('only its active members read and send messages', async () => {
  expect(await whoMay(read(TALK))).toEqual(['owner']);
  expect(await whoMay(send(TALK, { body: 'A'.repeat(BODY_MAX) }))).toEqual([
    'owner',
  ]);
});

test('no client changes or deletes a message', async () => {
  expect(
    await whoMay(db => updateDoc(doc(db, MESSAGE), { body: 'B'.repeat(80) })),
  ).toEqual([]);
  expect(await whoMay(db => deleteDoc(doc(db, MESSAGE)))).toEqual([]);
});

test.each([
  ["in another's name", { senderId: 'colleague' }],
  [
    'in plain words',
    { body: 'The gearbox on line 2 is knocking again, but only under load.' },
  ],
  ['that is empty', { body: '' }],
  ['that is too long', { body: 'A'.repeat(BODY_MAX + 1) }],
  ['with a chosen time', { sentAt: new Date(0) }],
  ['for another conversation', { conversationId: 'other' }],
  ['with a path as its file', { mediaId: '../users/owner' }],
  ['with another field', { senderName: 'Farah' }],
])('a message %s is refused', async (_, changes) => {
  expect(await isAllowed(send(TALK, changes)(as('owner'), 'owner'))).toBe(
    false,
  );
});

test("everyone in a call has its chat, and only the organisation's members attach", async () => {
  const chat = callChatId(CALL);
  expect(await whoMay(read(chat))).toEqual(['owner', 'guest']);
  expect(await whoMay(send(chat))).toEqual(['owner', 'guest']);
  expect(await whoMay(send(chat, { mediaId: 'photo' }))).toEqual(['owner']);
});

test('a member who left a call still reads its chat, but not one who was removed', async () => {
  expect(await whoMay(read(callChatId('mixed')))).toEqual([
    'owner',
    'outsider',
  ]);
  expect(await whoMay(send(callChatId('mixed')))).toEqual(['outsider']);
});

test('after a call, the members who took part read its chat, and nobody writes', async () => {
  expect(await whoMay(read(callChatId(ENDED_CALL)))).toEqual(['owner']);
  expect(await whoMay(send(callChatId(ENDED_CALL)))).toEqual([]);
});

test("read marks are their owner's, and change one at a time", async () => {
  const mark = (db, uid, upTo, latest = TALK) =>
    setDoc(doc(db, 'readMarks', uid), { upTo, latest }, { merge: true });
  expect(await whoMay((db, uid) => mark(db, uid, { [TALK]: 1 }))).toEqual([
    ...MEMBERS,
    'outsider',
  ]);
  expect(await whoMay(db => mark(db, 'owner', { next: 2 }, 'next'))).toEqual([
    'owner',
  ]);
  expect(await whoMay(db => getDoc(doc(db, 'readMarks/owner')))).toEqual([
    'owner',
  ]);
  for (const upTo of [{ [TALK]: 'words' }, { [TALK]: 3, other: 'words' }]) {
    expect(await isAllowed(mark(as('owner'), 'owner', upTo))).toBe(false);
  }
});
