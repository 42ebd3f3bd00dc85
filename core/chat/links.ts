export interface Span {
  text: string;
  /** Where it leads, if it is a link. */
  url?: string;
}

// CJK punctuation ends an address, since those scripts put no space after it.
const CANDIDATE =
  /\b(?:https?:\/\/|www\.)[^\s<>"\u3000-\u303F\uFF01-\uFF1F]+/gi;
// A host in plain letters with no `user@` before it, so that it is what it looks like.
const HONEST = /^https?:\/\/[a-z\d][a-z\d.-]*(?::\d+)?(?:[/?#]|$)/i;
const PUNCTUATION = ".,;:!?'*…’”»";
const BRACKETS = ['()', '[]', '{}'];

/** Drops the sentence's own punctuation, but keeps a bracket that the address opened. */
function trimEnd(candidate: string) {
  const count = (character: string) => candidate.split(character).length;
  const unopened = new Map(
    BRACKETS.map(([open, close]) => [close, count(close) - count(open)]),
  );
  let end = candidate.length;
  for (; ; end--) {
    const last = candidate[end - 1];
    const spare = unopened.get(last) ?? 0;
    if (spare > 0) {
      unopened.set(last, spare - 1);
    } else if (!PUNCTUATION.includes(last)) {
      return candidate.slice(0, end);
    }
  }
}

/** Splits text into words and web links. Joined again, the spans are the text. */
export function findLinks(text: string): Span[] {
  const spans: Span[] = [];
  let done = 0;
  for (const { 0: candidate, index } of text.matchAll(CANDIDATE)) {
    const address = trimEnd(candidate);
    // Android opens only a lower-case scheme.
    const url = address
      .replace(/^www\./i, 'https://$&')
      .replace(/^https?/i, scheme => scheme.toLowerCase());
    if (HONEST.test(url)) {
      spans.push({ text: text.slice(done, index) }, { text: address, url });
      done = index + address.length;
    }
  }
  return [...spans, { text: text.slice(done) }].filter(span => span.text);
}
