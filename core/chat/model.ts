import * as z from 'zod';
import { tokenField } from '../calls/invite';
import type { Session } from '../calls/model';
import { idField, lineField, type WithId } from '../fields';
import { MEDIA_KINDS } from '../media/model';
import { GROUP_NAME_MAX, MESSAGE_MAX } from './limits';

/** conversations/{id}/messages/{id}. A tombstone has no sender, body or file. */
export interface Message<Time = number> {
  conversationId: string;
  senderId: string | null;
  /** The sealed `Content`. */
  body: string;
  mediaId: string | null;
  sentAt: Time;
}

export type MessageStatus = 'sending' | 'sent' | 'failed';

/** conversations/{id}, written only by the server. */
export interface Conversation<Time = number> {
  orgId: string;
  kind: 'direct' | 'group' | 'call';
  /** A group's name. */
  title: string;
  /** A call's chat has no members of its own: its session says who may read it. */
  sessionId: string | null;
  memberIds: string[];
  last: WithId<Message<Time>> | null;
  updatedAt: Time;
  /** When messages last became tombstones. Copies made before then are stale. */
  erasedAt: Time | null;
}

/** readMarks/{uid} */
export interface ReadMarks {
  /** By conversation: the time of the newest message read, in milliseconds. */
  upTo: Record<string, number | undefined>;
  /** The entry that was written last, which lets the rules check it. */
  latest: string;
}

export const NOT_IN_CONVERSATION = 'You are not in this conversation.';

const CALL_PREFIX = 'call-';

export const callChatId = (sessionId: string) => CALL_PREFIX + sessionId;

export const sessionOfChat = (conversationId: string) =>
  conversationId.startsWith(CALL_PREFIX)
    ? conversationId.slice(CALL_PREFIX.length)
    : null;

/** Whether a member of a call's organisation may still read its chat afterwards. */
export const tookPart = (
  session: Pick<Session, 'attendeeIds' | 'barredIds'>,
  uid: string,
) => session.attendeeIds.includes(uid) && !session.barredIds.includes(uid);

export const groupForm = z.object({
  title: lineField(GROUP_NAME_MAX).min(1, 'Give the group a name'),
});

// Control characters but for tab and line feed, and the overrides that make a link read backwards.
const HIDDEN = /(?![\t\n])[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

export const tidyMessage = (text: string) =>
  text
    .replace(/\r\n|[\v\f\r\u0085\u2028\u2029]/g, '\n')
    .replace(HIDDEN, '')
    .trim();

/** What a message says. All of it is encrypted. */
export const contentSchema = z.object({
  text: z
    .string()
    .overwrite(tidyMessage)
    .refine(text => text.length <= MESSAGE_MAX),
  file: z
    .object({
      kind: z.enum(MEDIA_KINDS),
      /** Set for a recording, which may be shared before its file exists. */
      sessionId: idField.optional(),
    })
    .optional(),
  /** An invitation to a call. */
  call: z.object({ sessionId: idField, token: tokenField }).optional(),
});
export type Content = z.infer<typeof contentSchema>;
