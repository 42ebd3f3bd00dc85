import fc from 'fast-check';
import * as z from 'zod';
import { networkOf } from '../../../backend/shared/address';
import {
  formatCode,
  inviteMessage,
  readInviteKey,
} from '../../../core/calls/invite';
import { tidyLine } from '../../../core/fields';
import { readSettings, tlsAddress } from '../../../core/settings';
import { initials, lengthOfTime, stopwatch } from '../../../src/utils/format';

const code = '482913607';
const token = '0123456789abcdef0123456789abcdef';

test.each([
  ['482 913 607', { code }],
  [' 482-913-607\n', { code }],
  ['482 – 913 – 607', { code }],
  ['\u202A482\u00A0913\u00A0607\u202C', { code }],
  ['48 29 13 60 7', { code }],
  ['４８２９１３６０７', { code }],
  ['٤٨٢٩١٣٦٠٧', { code }],
  ['Line 2 at 14:30, code 482.913.607!', { code }],
  [inviteMessage('https://assist.example.com', { code, token }), { token }],
  [`overshoulder://join/${token.toUpperCase()}`, { token }],
  [
    `https://filter.example/?url=${encodeURIComponent(`https://a.example/join/${token}`)}&id=7`,
    { token },
  ],
  ['482 913 60', null],
  ['4829136071', null],
  ['', null],
])('reads %j', (text, key) => {
  expect(readInviteKey(text)).toEqual(key);
});

test('every formatted code reads back', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9]{9}$/), digits => {
      expect(formatCode(digits)).toMatch(/^\d{3} \d{3} \d{3}$/);
      expect(readInviteKey(formatCode(digits))).toEqual({ code: digits });
    }),
    { seed: 1 },
  );
});

test('tidying keeps every script and joined emoji, and drops what is invisible', () => {
  expect(tidyLine('\uFEFF Zoe\u0308\r\n\u202E李  👩‍🔧 ')).toBe('Zoë 李 👩‍🔧');
});

test.each([
  ['203.0.113.7', '203.0.113.7'],
  ['1.1.1.1, 2.2.2.2,203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:0DB8:0:1:aaaa:bbbb:cccc:dddd', '2001:db8:0:1'],
  ['2001:db8::1:0:0:0:9', '2001:db8:0:1'],
])('%s is on the network %s', (header, network) => {
  expect(networkOf(header)).toBe(network);
});

test('settings name what is missing, and refuse an address without TLS', () => {
  const shape = { APP_URL: tlsAddress, KEY: z.string() };
  expect(() =>
    readSettings(shape, { APP_URL: 'http://a.example', KEY: '' }),
  ).toThrow('APP_URL must be an https:// address; KEY is missing');
  expect(
    readSettings(shape, { APP_URL: 'https://a.example/', KEY: 'k', OTHER: 1 }),
  ).toEqual({ APP_URL: 'https://a.example', KEY: 'k' });
});

test('times and initials read as people write them', () => {
  expect([40_000, 59_600, 23 * 60_000, 65 * 60_000].map(lengthOfTime)).toEqual([
    '40 s',
    '1 min',
    '23 min',
    '1 h 5 min',
  ]);
  expect([-5, 252_000, 3_852_000].map(stopwatch)).toEqual([
    '00:00',
    '04:12',
    '1:04:12',
  ]);
  expect(
    ['Farah van der Wilson', '李明', '(ext.) émile', '🔧'].map(initials),
  ).toEqual(['FW', '李', 'EÉ', '?']);
});
