import type * as z from 'zod';

/**
 * Each domain is one Cloud Function with several actions, so that one warm
 * instance serves a whole flow. The app and the server share its declaration.
 */
export interface Action<Schema extends z.ZodType = z.ZodType, Reply = unknown> {
  readonly input: Schema;
  /** Carries the type only. */
  readonly reply?: { value: Reply };
}
export type Api = Record<string, Action>;

export type Sent<A extends Action> = z.input<A['input']>;
export type Received<A extends Action> = z.output<A['input']>;
export type ReplyOf<A extends Action> = NonNullable<A['reply']>['value'];

/** Declares an action: `takes(schema).gives<Reply>()`. */
export const takes = <Schema extends z.ZodType>(input: Schema) => ({
  gives: <Reply = void>(): Action<Schema, Reply> => ({ input }),
});
