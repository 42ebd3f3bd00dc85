import * as z from 'zod';

export const tlsAddress = z
  .url({ protocol: /^https$/, error: 'must be an https:// address' })
  .transform(address => address.replace(/\/$/, ''));

/** What the PC client and the phone app are built with. */
export const APP_SETTINGS = {
  APP_URL: tlsAddress,
  FIREBASE_PROJECT_ID: z.string(),
  FIREBASE_API_KEY: z.string(),
};

/** Reads an operator's settings, or throws an error that names each missing or wrong one. */
export function readSettings<Shape extends z.ZodRawShape>(
  shape: Shape,
  source: Record<string, unknown>,
) {
  const given = Object.fromEntries(
    Object.keys(shape).map(name => [name, source[name] || undefined]),
  );
  const result = z.object(shape).safeParse(given);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] === undefined
      ? `${name} is missing`
      : `${name} ${message}`;
  });
  throw new Error(`Check the settings: ${problems.join('; ')}.`);
}
