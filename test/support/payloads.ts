import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import type { Client } from './people';

const CORE = path.join(__dirname, '../../core');
const CLEAN = [
  'INVALID_ARGUMENT',
  'NOT_FOUND',
  'PERMISSION_DENIED',
  'FAILED_PRECONDITION',
  'RESOURCE_EXHAUSTED',
  'ABORTED',
];

/** Each callable function is named after the folder that declares its actions. */
export const DOMAINS = readdirSync(CORE).filter(domain =>
  existsSync(path.join(CORE, domain, 'api.ts')),
);

const nested = (depth: number) => (depth ? { deeper: nested(depth - 1) } : {});
export const OVERSIZED = [
  'a'.repeat(300_000),
  Array(50_000).fill('a'),
  nested(300),
];
const ODD = [
  '',
  'nothing-here',
  '../users/admin',
  '__proto__',
  '\0',
  -1,
  1e308,
  true,
  [],
  {},
];

function payloadsFor(schema, seed: number) {
  const names = Object.keys(schema.shape ?? schema.options?.[0].shape ?? {});
  const each = value => Object.fromEntries(names.map(name => [name, value]));
  const mixed = fc.record(
    each(fc.oneof(fc.constantFrom(...ODD), fc.jsonValue())),
  );
  return [
    null,
    each('nothing-here'),
    ...OVERSIZED.map(each),
    ...fc.sample(mixed, { seed, numRuns: 3 }),
  ];
}

/** Sends every action malformed and oversized input. Gives the count, and those that were not refused cleanly. */
export async function sendBadPayloads(
  client: Client,
  domain: string,
  seed: number,
) {
  const api = require(path.join(CORE, domain, 'api.ts'))[`${domain}Api`];
  const unclean: string[] = [];
  let sent = 0;
  for (const [action, { input }] of Object.entries(api)) {
    for (const payload of payloadsFor(input, seed)) {
      const status = await client.ask(domain, action, payload).then(
        () => 'OK',
        error => error.status,
      );
      sent += 1;
      if (
        status === 'OK'
          ? !input.safeParse(payload).success
          : !CLEAN.includes(status)
      ) {
        unclean.push(
          `${action} answered ${status} to ${JSON.stringify(payload).slice(0, 120)}`,
        );
      }
    }
  }
  return { sent, unclean };
}
