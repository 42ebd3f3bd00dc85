/** A deployed function has no fonts to rely on, so they come as packages. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { GlobalFonts } from '@napi-rs/canvas';

const INTER =
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
const EMOJI =
  require.resolve('@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf');

/** Each lists its font's files by the characters that they hold. */
const FALLBACK_INDEXES = [
  require.resolve('@fontsource-variable/noto-sans-arabic/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-hebrew/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-devanagari/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-bengali/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-tamil/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-telugu/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-thai/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-sc/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-tc/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-jp/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-kr/unicode.json'),
  require.resolve('@fontsource-variable/noto-sans-symbols/unicode.json'),
];

const FALLBACKS = FALLBACK_INDEXES.flatMap(index => {
  const folder = path.dirname(index);
  const subsets: Record<string, string> = JSON.parse(
    readFileSync(index, 'utf8'),
  );
  return Object.entries(subsets).map(([subset, ranges]) => {
    const name = `${path.basename(folder)}-${subset.replace(/[[\]]/g, '')}`;
    const members = ranges
      .replace(/U\+/g, '')
      .replace(/[0-9a-f]+/gi, '\\u{$&}')
      .replace(/,/g, '');
    return {
      file: path.join(folder, 'files', `${name}-wght-normal.woff2`),
      holds: new RegExp(`[${members}]`, 'u'),
    };
  });
});

const loaded = new Set<string>();

function familyOf(file: string) {
  const family = path.parse(file).name;
  if (!loaded.has(family) && !GlobalFonts.registerFromPath(file, family)) {
    throw new Error(`The font ${family} could not be loaded.`);
  }
  loaded.add(family);
  return `"${family}"`;
}

/** The list of font families that draws this text. Only those that it needs are loaded. */
export function fontsFor(text: string) {
  const unusual = text.replace(/[ -~]/g, '');
  const needed = FALLBACKS.filter(({ holds }) => holds.test(unusual));
  return [INTER, ...needed.map(({ file }) => file), EMOJI]
    .map(familyOf)
    .join(', ');
}
