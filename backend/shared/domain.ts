import { onCall, type CallableOptions } from 'firebase-functions/https';
import * as z from 'zod';
import type { Api, Received, ReplyOf } from '../../core/api';
import { firstProblem } from '../../core/fields';
import type { Ports } from '../ports';
import { callerOf, type Caller } from './caller';
import { invalid } from './errors';

export interface Domain {
  /** Cloud Functions by name. */
  functions: Record<string, unknown>;
  /** Housekeeping, run every minute. */
  sweep?(): Promise<void>;
}

export type Handlers<A extends Api> = {
  [Name in keyof A]: (
    input: Received<A[Name]>,
    caller: Caller,
    ports: Ports,
  ) => Promise<ReplyOf<A[Name]>>;
};

function parse<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw invalid(firstProblem(result.error));
  }
  return result.data;
}

/** One callable function that validates `{action, input}` and runs that action's handler. */
export function serve<A extends Api>(
  api: A,
  handlers: Handlers<A>,
  ports: Ports,
  options: CallableOptions = {},
) {
  const envelope = z.object({
    action: z.enum(Object.keys(api), 'That action is not known'),
    input: z.unknown(),
  });
  return onCall(options, request => {
    const { action, input } = parse(envelope, request.data);
    return handlers[action](
      parse(api[action].input, input) as Received<A[string]>,
      callerOf(request),
      ports,
    );
  });
}
