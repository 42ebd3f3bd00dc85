import * as z from 'zod';
import { digitsIn } from '../calls/invite';
import { tidyLine } from '../fields';
import { ONLINE_MS } from './limits';

/** A `dismissed` ring was missed, and its member has since seen that. */
export type RingState =
  'ringing' | 'accepted' | 'declined' | 'missed' | 'dismissed';

/** organisations/{orgId}/rings/{sessionId}_{toId}, written only by the server. */
export interface Ring<Time = number> {
  orgId: string;
  sessionId: string;
  fromId: string;
  toId: string;
  /** Both of them, so that one query gives a member's rings in both directions. */
  partyIds: string[];
  state: RingState;
  /** Whether the call's link has gone to their mailbox. */
  mailed: boolean;
  rungAt: Time;
  purgeAt: Time;
}

/** organisations/{orgId}/presence/{uid}, renewed while that member's app can ring. */
export interface Presence<Time = number> {
  seenAt: Time;
}

export const ringPath = (orgId: string, sessionId: string, toId: string) =>
  `organisations/${orgId}/rings/${sessionId}_${toId}`;

export const presencePath = (member: { orgId: string; id: string }) =>
  `organisations/${member.orgId}/presence/${member.id}`;

export const isOnline = (seenAt: number | undefined, now: number) =>
  seenAt !== undefined && now - seenAt < ONLINE_MS;

/** `+44 (0)20 7946-0000` and `0044 20 7946 0000` both give `+442079460000`. */
function international(typed: string) {
  const text = tidyLine(typed.normalize('NFKC')).replace(/^tel:|\(0\)/gi, '');
  const digits = digitsIn(text);
  if (/\p{L}/u.test(text)) {
    return text;
  }
  return text.includes('+') ? `+${digits}` : digits.replace(/^00/, '+');
}

export const phoneField = z
  .string()
  .max(64, { error: 'That phone number is too long', abort: true })
  .overwrite(international)
  .regex(
    /^\+[1-9]\d{6,14}$/,
    'Enter the number with its country code, like +44 7700 900123',
  );
