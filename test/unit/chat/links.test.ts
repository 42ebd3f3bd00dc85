import fc from 'fast-check';
import { findLinks } from '../../../core/chat/links';

const urlsIn = (text: string) =>
  findLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://parts.test/a?b=1#c.', 'https://parts.test/a?b=1#c'],
  ['(at http://plc-7:8080/status), then', 'http://plc-7:8080/status'],
  ['https://wiki.test/Seal_(part)!', 'https://wiki.test/Seal_(part)'],
  ['"www.parts.test"', 'https://www.parts.test'],
  ['Https://parts.test', 'https://parts.test'],
  ['请看https://parts.test/油泵。谢谢', 'https://parts.test/油泵'],
])('finds the link in %s', (text, url) => {
  expect(urlsIn(text)).toEqual([url]);
});

test.each([
  ['javascript', 'alert(1)'].join(':'),
  'data:text/html,<b>hi</b>',
  'file:///etc/passwd',
  'overshoulder://join/abc',
  'https://plant.test@evil.test/',
  'https://plant.test:80@evil.test/',
  'https://plаnt.test with a Cyrillic letter',
  'https://plant.test\\.evil.test',
  'https://...',
  'www...',
])('leaves %s as text', text => {
  expect(findLinks(text)).toEqual([{ text }]);
});

test('no text is lost, and a link leads to the web host that it shows', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'www.', 'a.test', ...'@:/\\(). \n'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const spans = findLinks(pieces.join(''));
      expect(spans.map(({ text }) => text).join('')).toBe(pieces.join(''));
      for (const { text, url } of spans.filter(span =>
        URL.canParse(span.url),
      )) {
        const { protocol, username, hostname } = new URL(url);
        expect(protocol + username).toMatch(/^https?:$/);
        expect(
          /^[\d.]+$/.test(hostname) || text.toLowerCase().includes(hostname),
        ).toBe(true);
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});
