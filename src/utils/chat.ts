import { DELETED_USER } from '../../core/accounts/model';
import type { Participant } from '../../core/calls/model';
import type { Content } from '../../core/chat/model';
import type { Entry, Names } from '../types/chat';
import { clockTime, dayName } from './format';
import { KIND_NAMES } from './media';

/** Messages of one sender that are closer than this share a name and a time. */
const RUN_GAP_MS = 5 * 60_000;

export const senderName = (senderId: string | null, names: Names) =>
  senderId === null ? DELETED_USER : (names[senderId] ?? '');

/** The names in a call's chat. A guest chooses theirs, so it is marked. */
export const namesOf = (
  participants: [uid: string, Participant | undefined][],
): Names =>
  Object.fromEntries(
    participants.map(([uid, person]) => [
      uid,
      person?.isGuest ? `${person.name} (guest)` : person?.name,
    ]),
  );

/** A message in one line, for a list or a notice. */
export function summarise({
  senderId,
  content,
}: {
  senderId: string | null;
  content: Content | null;
}) {
  if (!content) {
    return senderId === null
      ? 'This message was deleted'
      : 'This message cannot be read';
  }
  const subject = content.file
    ? KIND_NAMES[content.file.kind]
    : content.call && 'Video call';
  const line = content.text.replace(/\s+/g, ' ').replace(/^(.{120}).+/u, '$1…');
  return line || (subject ?? '');
}

export const sameDay = (a: number, b: number) =>
  new Date(a).setHours(0, 0, 0, 0) === new Date(b).setHours(0, 0, 0, 0);

export const timeOrDay = (time: number) =>
  sameDay(time, Date.now()) ? clockTime(time) : dayName(time);

export const inOneRun = (older?: Entry, newer?: Entry) =>
  !!older &&
  !!newer &&
  newer.status !== 'failed' &&
  older.senderId === newer.senderId &&
  newer.sentAt - older.sentAt < RUN_GAP_MS &&
  sameDay(older.sentAt, newer.sentAt);
