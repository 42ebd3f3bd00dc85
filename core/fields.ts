import * as z from 'zod';

export type WithId<T> = T & { id: string };
export type Unsubscribe = () => void;

/** Safe as one segment of a document path or a storage key, and as an object's key. */
export const idField = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,63}$/, 'That id is not valid')
  .refine(id => !(id in {}), 'That id is not valid');

// Control characters, and the invisible ones that pasting brings along or that reverse text.
const INVISIBLE = /[\p{Cc}\u200B\uFEFF\u202A-\u202E\u2066-\u2069]/gu;

export const tidyLine = (text: string) =>
  text
    .replace(/[\t-\r]/g, ' ')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');

/** One line of a user's text, tidied as it is read. */
export const lineField = (max: number) =>
  z.string().overwrite(tidyLine).max(max, `Use at most ${max} characters`);

/** The first thing wrong with a failed parse, in words for the user. */
export const firstProblem = (error: z.ZodError) => error.issues[0].message;
