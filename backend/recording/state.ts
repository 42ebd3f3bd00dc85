/** A recording's server-side state, and what follows from it. Times are in milliseconds. */
import { randomUUID } from 'node:crypto';
import type { RecordingStatus } from '../../core/recording/model';
import type { Span } from './segment';
import type { Plan } from './settings';

/** Covers a cold start, and several missed renewals. */
export const LEASE_MS = 60_000;
export const RENEW_EVERY_MS = 15_000;

export interface Lease {
  token: string;
  until: number;
}

export type StoredSpan = Span & { key: string };

/** recordings/{id}, closed to every client. It is deleted once it has an outcome. */
export interface Recording {
  sessionId: string;
  orgId: string;
  ownerId: string;
  tags: string[];
  plan: Plan;
  startedAt: number | null;
  endsAt: number | null;
  stopped: boolean;
  outcome: 'ready' | 'failed' | 'discarded' | null;

  /** The legs that may still store segments, oldest first. One has a join id once it runs. */
  legs: (Lease & { joinId: string | null })[];
  /** A leg died, and none has taken over yet. */
  recorderDown: boolean;
  missingIds: string[];
  /** Segments that are stored and not yet finished. */
  waiting: StoredSpan[];

  finisher: Lease | null;
  partCount: number;
  /** Where the finished parts end. */
  doneUntil: number | null;
  /** What the last part hands to the next. */
  carryKey: string | null;
  /** When it was asked for, or last gained a part. */
  progressAt: number;
  /** When its last chance began, if that is later. */
  stalledAt?: number;
}

export const newLease = (): Lease => ({
  token: randomUUID(),
  until: Date.now() + LEASE_MS,
});

export const newLeg = () => ({ ...newLease(), joinId: null });

export const newRecording = (
  given: Pick<Recording, 'sessionId' | 'orgId' | 'ownerId' | 'plan'>,
): Recording => ({
  ...given,
  tags: [],
  startedAt: null,
  endsAt: null,
  stopped: false,
  outcome: null,
  legs: [],
  recorderDown: false,
  missingIds: [],
  waiting: [],
  finisher: null,
  partCount: 0,
  doneUntil: null,
  carryKey: null,
  progressAt: Date.now(),
});

export type Step =
  /** Without a key, nothing was captured of the span. */
  { kind: 'render'; span: Span; key?: string } | { kind: 'publish' | 'clear' };

/** What the finisher can do now. */
export function nextStep(recording: Recording): Step | null {
  const { legs, outcome, stopped, plan } = recording;
  if (outcome) {
    return legs.length === 0 ? { kind: 'clear' } : null;
  }
  const from = recording.doneUntil ?? recording.startedAt ?? 0;
  const end = recording.endsAt ?? Infinity;
  const [next] = recording.waiting
    .filter(span => Math.min(span.to, end) > Math.max(span.from, from))
    .sort((a, b) => a.from - b.from);
  if (!next) {
    return stopped && legs.length === 0 ? { kind: 'publish' } : null;
  }
  if (next.from <= from) {
    const span = { from, to: Math.min(next.to, end) };
    return { kind: 'render', span, key: next.key };
  }
  // During a hand-over, the older leg may yet fill the hole. After a stop, it may be the last to close.
  const span = { from, to: Math.min(next.from, from + plan.segmentMs) };
  return legs.length > (stopped ? 0 : 1) ? null : { kind: 'render', span };
}

function stateOf(recording: Recording): RecordingStatus['state'] {
  if (recording.outcome === 'failed') {
    return 'failed';
  }
  if (recording.stopped) {
    return 'processing';
  }
  if (recording.startedAt === null) {
    return 'starting';
  }
  return recording.recorderDown || recording.missingIds.length > 0
    ? 'interrupted'
    : 'on';
}

/** Brings a session's list in line with one of its recordings. */
export function listedWith(
  listed: RecordingStatus[],
  id: string,
  recording: Recording,
): RecordingStatus[] {
  const { ownerId, startedAt, endsAt, missingIds, outcome } = recording;
  const byId = new Map(listed.map(status => [status.id, status]));
  if (outcome === 'ready' || outcome === 'discarded') {
    byId.delete(id);
  } else if (!outcome || byId.has(id)) {
    const state = stateOf(recording);
    byId.set(id, { id, ownerId, state, startedAt, endsAt, missingIds });
  }
  return [...byId.values()];
}
