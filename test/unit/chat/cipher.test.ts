import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import {
  newStoredKey,
  readChatSecret,
  unwrapKey,
} from '../../../backend/chat/wrapping';
import { KEY_BYTES, openMessage, sealMessage } from '../../../core/chat/cipher';
import { BODY_MAX, MESSAGE_MAX } from '../../../core/chat/limits';
import { tidyMessage } from '../../../core/chat/model';

const RUNS = { seed: 7, numRuns: 100 };
const key = new Uint8Array(KEY_BYTES).fill(7);
const address = { conversationId: 'talk', id: 'first', senderId: 'farah' };
const sealed = (text: string) => ({
  ...address,
  body: sealMessage(key, address, { text }),
});

test('any text opens as it was sealed', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }).map(tidyMessage), text => {
      expect(openMessage(key, sealed(text))).toEqual({ text });
    }),
    RUNS,
  );
});

test('a body in the first format still opens', () => {
  const body =
    'AdZCj+Ve9dGgKF210Ho8QHANVOjhGZzDkG20fmB0pMZByd1AKyab/oS3mwB2el9JhEexbsLviztTT80MVz3fZuaEHkzkxg==';
  expect(openMessage(key, { ...address, body })).toEqual({
    text: 'Ölstand 油位 ok',
  });
});

test('the same words never give the same body, and do not show in it', () => {
  const [first, second] = [sealed('pump seal'), sealed('pump seal')];
  expect(first.body).not.toBe(second.body);
  expect(Buffer.from(first.body, 'base64').includes('pump')).toBe(false);
});

test.each([
  { id: 'second' },
  { senderId: 'rafael' },
  { senderId: null },
  { conversationId: 'other' },
  { conversationId: 'talkfirst', id: '' },
])('a body that was moved to %j is rejected', elsewhere => {
  expect(
    openMessage(key, { ...sealed('Stop the line'), ...elsewhere }),
  ).toBeNull();
});

test('a changed bit, a cut or another key is rejected', () => {
  const message = sealed('Stop the line');
  const { length } = Buffer.from(message.body, 'base64');
  for (let at = 0; at < length; at++) {
    const bytes = Buffer.from(message.body, 'base64');
    const cut = bytes.subarray(0, at).toString('base64');
    bytes[at] ^= 1;
    expect(openMessage(key, { ...address, body: cut })).toBeNull();
    expect(
      openMessage(key, { ...address, body: bytes.toString('base64') }),
    ).toBeNull();
  }
  expect(openMessage(randomBytes(KEY_BYTES), message)).toBeNull();
  expect(openMessage(key, { ...address, body: 'not base64!' })).toBeNull();
});

test.each([
  { text: 7 },
  { text: 'a'.repeat(MESSAGE_MAX + 1) },
  { text: '', call: { sessionId: '../users', token: '0'.repeat(32) } },
])('content that no app of ours would send is unreadable (%#)', content => {
  const body = sealMessage(key, address, content);
  expect(openMessage(key, { ...address, body })).toBeNull();
});

test.each(['a', '"', '油', '\uD800'])(
  'the longest message of %j fits the rules',
  letter => {
    expect(sealed(letter.repeat(MESSAGE_MAX)).body.length).toBeLessThanOrEqual(
      BODY_MAX,
    );
  },
);

test('pasted text keeps its lines, tabs and joined emoji, and loses what hides or reverses', () => {
  expect(tidyMessage('\uFEFF Part\t24\r\nNext\u0000 👩‍🔧 \u202Efdp.exe\n')).toBe(
    'Part\t24\nNext 👩‍🔧 fdp.exe',
  );
});

test('a stored key opens only with the secret, and only for its conversation', () => {
  const stored = newStoredKey('secret', 'talk');
  expect(unwrapKey('secret', 'talk', stored)).toHaveLength(KEY_BYTES);
  expect(() => unwrapKey('another', 'talk', stored)).toThrow('CHAT_SECRET');
  expect(() => unwrapKey('secret', 'other', stored)).toThrow('CHAT_SECRET');
});

test('a missing or short secret is named', () => {
  expect(() => readChatSecret({})).toThrow('CHAT_SECRET is missing');
  expect(() => readChatSecret({ CHAT_SECRET: 'short' })).toThrow('at least 32');
});
