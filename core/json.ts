import type * as z from 'zod';

/** Reads JSON from another device. Anything malformed gives null. */
export function parseJson<T>(schema: z.ZodType<T>, text: string): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
