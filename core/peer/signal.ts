import * as z from 'zod';

/** Offers are numbered by `round`. A new `epoch` means a new connection, and the same one an ICE restart. */
const signalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('offer'),
    round: z.int(),
    epoch: z.int(),
    sdp: z.string(),
  }),
  z.object({ kind: z.literal('answer'), round: z.int(), sdp: z.string() }),
  z.object({
    kind: z.literal('candidate'),
    round: z.int(),
    candidate: z.object({
      candidate: z.string(),
      sdpMid: z.string().nullable(),
      sdpMLineIndex: z.int().nullable(),
    }),
  }),
]);

export const signalsSchema = z.array(signalSchema);
export type Signal = z.infer<typeof signalSchema>;

/** sessions/{id}/signals/{id}, from one join id to another. The body is a JSON list of signals. */
export interface SignalDocument {
  from: string;
  to: string;
  toUid: string;
  body: string;
}
