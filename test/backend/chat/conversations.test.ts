import { randomUUID } from 'node:crypto';
import { eraseFromChat } from '../../../backend/chat/erase';
import { sweepPreviews } from '../../../backend/chat/previews';
import { openMessage } from '../../../core/chat/cipher';
import { GROUP_MAX } from '../../../core/chat/limits';
import { callChatId } from '../../../core/chat/model';
import { messagesPath } from '../../../core/chat/queries';
import { addConversation } from '../../../dev/sample/conversations';
import { admin } from '../../../dev/stack/admin';
import {
  admittedGuest,
  guestInCall,
  startCall,
  stored,
  storedIn,
} from '../../support/calls';
import {
  anonymous,
  newMember,
  newTeam,
  signedIn,
  stranger,
} from '../../support/people';

let team, worker, expert, boss;

beforeAll(async () => {
  team = await newTeam();
  [worker, expert, boss] = await Promise.all(
    [team.worker, team.expert, team.admin].map(member => signedIn(member)),
  );
});

const conversation = (id: string) => stored(`conversations/${id}`);
const change = (id: string, fields: object) =>
  admin().db.doc(`conversations/${id}`).update(fields);
const keyOf = async (client, id: string) =>
  (await client.ask('chat', 'keys', { conversationIds: [id] }))[id];
const newGroup = (lines = []) =>
  addConversation(team.orgId, [team.worker, team.expert], {
    title: 'Line 2',
    lines,
  });

describe('membership', () => {
  test('two people have one direct conversation, which nobody joins or leaves', async () => {
    const started = await worker.ask('chat', 'startDirect', {
      uid: expert.uid,
    });
    expect(
      await expert.ask('chat', 'startDirect', { uid: worker.uid }),
    ).toEqual(started);
    await expect(
      worker.ask('chat', 'add', { ...started, uids: [boss.uid] }),
    ).rejects.toThrow('only in a group');
    await expect(worker.ask('chat', 'leave', started)).rejects.toThrow(
      'only in a group',
    );
    await expect(
      worker.ask('chat', 'startDirect', { uid: worker.uid }),
    ).rejects.toThrow('other than yourself');
  });

  test('a repeated request gives one group, with a tidy name', async () => {
    const request = {
      requestId: randomUUID(),
      title: '  Night\nshift ',
      uids: [expert.uid, expert.uid],
    };
    const started = await worker.ask('chat', 'startGroup', request);
    expect(await worker.ask('chat', 'startGroup', request)).toEqual(started);
    expect(await boss.ask('chat', 'startGroup', request)).not.toEqual(started);
    expect(await conversation(started.conversationId)).toMatchObject({
      title: 'Night shift',
      memberIds: [worker.uid, expert.uid],
    });
    await expect(
      worker.ask('chat', 'rename', { ...started, title: ' ' }),
    ).rejects.toThrow('Give the group a name');
  });

  test('only active colleagues can be added, and only until the group is full', async () => {
    const conversationId = await newGroup();
    const [outsider, leaver] = await Promise.all([
      newMember('elsewhere', 'Omar'),
      newMember(team.orgId, 'Lena'),
    ]);
    await admin().db.doc(`users/${leaver.id}`).update({ active: false });
    for (const uid of [outsider.id, leaver.id, 'nobody']) {
      await expect(
        worker.ask('chat', 'add', { conversationId, uids: [uid] }),
      ).rejects.toThrow('Only active members');
    }
    await expect(
      worker.ask('chat', 'startDirect', { uid: outsider.id }),
    ).rejects.toThrow('Only active members');
    await change(conversationId, {
      memberIds: [
        worker.uid,
        ...Array.from({ length: GROUP_MAX - 1 }, () => randomUUID()),
      ],
    });
    await expect(
      worker.ask('chat', 'add', { conversationId, uids: [boss.uid] }),
    ).rejects.toThrow('up to 100 people');
  });

  test('an admin outside a conversation can do nothing to it', async () => {
    const input = {
      conversationId: await newGroup(),
      uids: [boss.uid],
      title: 'Mine',
      mediaId: 'photo',
    };
    for (const action of ['add', 'rename', 'attach', 'announce']) {
      await expect(boss.ask('chat', action, input)).rejects.toThrow(
        'not in this conversation',
      );
    }
  });

  test('the last one to leave takes the messages and the key along', async () => {
    const conversationId = await newGroup([
      { from: team.worker, text: 'Done' },
    ]);
    for (const client of [worker, expert, expert]) {
      await client.ask('chat', 'leave', { conversationId });
    }
    expect(await conversation(conversationId)).toBeUndefined();
    expect(await stored(`conversationKeys/${conversationId}`)).toBeUndefined();
    expect(await storedIn(messagesPath(conversationId))).toEqual([]);
  });
});

describe('keys', () => {
  test('a key goes to those who are in the conversation now, and is stored wrapped', async () => {
    const { conversationId } = await worker.ask('chat', 'startGroup', {
      requestId: randomUUID(),
      title: 'Pumps',
      uids: [expert.uid],
    });
    const key = await keyOf(worker, conversationId);
    const bytes = Buffer.from(key, 'base64');
    const { wrapped } = await stored(`conversationKeys/${conversationId}`);
    expect(bytes).toHaveLength(32);
    expect(Buffer.from(wrapped, 'base64').includes(bytes)).toBe(false);
    expect(await keyOf(expert, conversationId)).toBe(key);
    expect(await keyOf(expert, await newGroup())).not.toBe(key);
    expect(await keyOf(boss, conversationId)).toBeUndefined();
    expect(await keyOf(await stranger(), conversationId)).toBeUndefined();
    await expect(keyOf(anonymous(), conversationId)).rejects.toThrow(
      'Sign in first',
    );

    await expert.ask('chat', 'add', { conversationId, uids: [boss.uid] });
    await expert.ask('chat', 'leave', { conversationId });
    expect(await keyOf(boss, conversationId)).toBe(key);
    expect(await keyOf(expert, conversationId)).toBeUndefined();
  });

  test('a deactivated member gets no key, though their token is still good', async () => {
    const member = await newMember(team.orgId, 'Lena');
    const client = await signedIn(member);
    const id = await addConversation(team.orgId, [member, team.worker]);
    await admin().db.doc(`users/${member.id}`).update({ active: false });
    expect(await keyOf(client, id)).toBeUndefined();
  });

  test("a guest has a call's key only while in it, and a member who took part keeps it", async () => {
    const call = await startCall(worker);
    const id = callChatId(call.sessionId);
    const guest = await guestInCall(call);
    const key = await keyOf(guest, id);
    expect(key).toEqual(expect.any(String));
    expect(await keyOf(guest, await newGroup())).toBeUndefined();
    expect(await keyOf(await admittedGuest(call.token), id)).toBeUndefined();
    expect(await keyOf(boss, id)).toBeUndefined();

    await worker.ask('calls', 'end', { sessionId: call.sessionId });
    expect(await keyOf(guest, id)).toBeUndefined();
    expect(await keyOf(worker, id)).toBe(key);
  });
});

describe('previews', () => {
  test.each([
    [
      'a member',
      conversationId => worker.ask('chat', 'announce', { conversationId }),
    ],
    ['the sweep', sweepPreviews],
  ])(
    '%s brings the newest message to the list, still encrypted',
    async (_, announce) => {
      const id = await newGroup(
        ['Older', 'Newer'].map(text => ({
          from: team.worker,
          text,
          minutesAgo: 0,
        })),
      );
      await change(id, { last: null, updatedAt: new Date(0) });
      await announce(id);
      const { last, updatedAt } = await conversation(id);
      expect(JSON.stringify(last)).not.toContain('Newer');
      expect(
        openMessage(Buffer.from(await keyOf(worker, id), 'base64'), last),
      ).toEqual({ text: 'Newer' });
      expect(updatedAt).toEqual(last.sentAt);
    },
  );
});

test("erasing a user leaves tombstones everywhere, and others' messages as they were", async () => {
  const leaver = await newMember(team.orgId, 'Lena');
  const theirs = { from: leaver, text: 'Mine', mediaId: 'photo' };
  const reply = { from: team.worker, text: 'Thanks' };
  const ids = await Promise.all([
    addConversation(team.orgId, [leaver, team.worker], {
      lines: [reply, ...Array(205).fill(theirs)],
    }),
    addConversation(team.orgId, [team.worker], {
      title: 'Left earlier',
      lines: [theirs, reply],
    }),
    addConversation(team.orgId, [], {
      sessionId: randomUUID(),
      lines: [theirs, reply],
    }),
  ]);
  await admin()
    .db.doc(`readMarks/${leaver.id}`)
    .set({ upTo: { [ids[0]]: 1 } });
  const everything = async () => ({
    conversations: await Promise.all(ids.map(conversation)),
    messages: (
      await Promise.all(ids.map(id => storedIn(messagesPath(id))))
    ).flat(),
  });
  const before = await everything();

  await eraseFromChat(leaver.id);
  const after = await everything();
  const tombstone = { senderId: null, body: '', mediaId: null };
  expect(JSON.stringify(after)).not.toContain(leaver.id);
  expect(after.messages).toEqual(
    before.messages.map(message =>
      message.senderId === leaver.id ? { ...message, ...tombstone } : message,
    ),
  );
  expect(after.conversations[0].last).toMatchObject(tombstone);
  expect(after.conversations[1].last).toEqual(before.conversations[1].last);
  expect(after.conversations.every(({ erasedAt }) => erasedAt)).toBe(true);
  expect(await stored(`readMarks/${leaver.id}`)).toBeUndefined();

  await eraseFromChat(leaver.id);
  expect(await everything()).toEqual(after);
});
