import * as z from 'zod';
import { tidyLine } from '../fields';
import { MAX_TAGS, TAG_MAX } from './limits';

/** " Pump", "PUMP" and "#pump" are one tag. */
export const tidyTag = (text: string) =>
  tidyLine(text.normalize('NFKC').toLowerCase()).replace(/^[#\s]+/, '');

export const tagField = z
  .string()
  .overwrite(tidyTag)
  .min(1, 'Type a tag')
  .refine(
    tag => [...tag].length <= TAG_MAX,
    `A tag has at most ${TAG_MAX} characters`,
  );

export const tagsField = z
  .array(tagField)
  .overwrite(tags => [...new Set(tags)])
  .max(MAX_TAGS, `A file has at most ${MAX_TAGS} tags`);

/** The tags in a typed or pasted line, such as "pump, seal" or "#pump #seal". */
export const splitTags = (line: string) =>
  line
    .split(/[,;\n，、،]|\s#(?!\d)/)
    .map(tidyTag)
    .filter(Boolean);

/** What a search compares: a tag without its accents, so that "valv" finds "válvula". */
export const searchKey = (text: string) =>
  tidyTag(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/ς/g, 'σ')
    .normalize('NFC');

export const prefixesOf = (tags: string[]) => [
  ...new Set(
    tags.flatMap(tag =>
      [...searchKey(tag)].map((_, last, letters) =>
        letters.slice(0, last + 1).join(''),
      ),
    ),
  ),
];

/** The tags of these items that start with what was typed, the most used first. */
export function suggestTags(items: { tags: string[] }[], typed: string) {
  const prefix = searchKey(typed);
  const uses = new Map<string, number>();
  for (const tag of items.flatMap(item => item.tags)) {
    uses.set(tag, (uses.get(tag) ?? 0) + 1);
  }
  return [...uses]
    .filter(([tag]) => searchKey(tag).startsWith(prefix))
    .sort(([, a], [, b]) => b - a)
    .map(([tag]) => tag);
}
