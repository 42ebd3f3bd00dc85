/** Breaks a mark's text into lines without a renderer, so that screens, snapshots and recordings agree. */

const LINE_EMS = 15;

/** A letter with its accents, or an emoji with its modifiers. */
const CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

// Widths in ems, rounded up from Inter SemiBold and the usual fallback fonts.
const WIDTHS: [RegExp, number][] = [
  [/^[ ijlI.,:;'!|]/, 0.28],
  [/^[frt1()[\]{}/\\-]/, 0.41],
  [/^[mwMW@%—…ЖШЩЮжшщю]/, 0.96],
  [/^[a-z]/, 0.6],
  [/^[A-Z\u0391-\u03A9\u0400-\u042F]/, 0.72],
  // Arabic and Hebrew letters are narrow.
  [/^[\u0590-\u06FF]/, 0.58],
  // Indic and South-East Asian clusters.
  [/^[\u0900-\u109F]/, 0.9],
  [/^[\u2600-\u27BF\uD83C-\uD83E]/, 1.3],
  // Hangul, kana, ideographs and symbols fill the square.
  [/^[\u1100-\u11FF\u2190-\uFFFF]/, 1.02],
];
const OTHER_WIDTH = 0.66;

const clusters = (text: string): string[] => text.match(CLUSTER) ?? [];

const emsOf = (text: string) =>
  clusters(text).reduce(
    (sum, cluster) =>
      sum + (WIDTHS.find(([kind]) => kind.test(cluster))?.[1] ?? OTHER_WIDTH),
    0,
  );

export interface TextLayout {
  lines: string[];
  /** The width of the longest line. */
  ems: number;
}

/** Breaks at spaces, and inside a word only if it is longer than a line. */
export function layOutText(text: string): TextLayout {
  const pieces = text
    .split(/( )/)
    .flatMap(word => (emsOf(word) > LINE_EMS ? clusters(word) : [word]));
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    const width = emsOf(piece);
    if (used + width > LINE_EMS && piece !== ' ') {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += width;
  }
  const trimmed = lines.map(line => line.trim());
  return { lines: trimmed, ems: Math.max(...trimmed.map(emsOf)) };
}
