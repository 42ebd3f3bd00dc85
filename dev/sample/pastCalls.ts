import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import {
  newEvent,
  newSession,
  sessionPart,
  sessionRef,
} from '../../backend/calls/sessions';
import type {
  EventType,
  Participant,
  SessionEvent,
} from '../../core/calls/model';
import { admin } from '../stack/admin';
import type { SampleMember } from './people';

interface PastCall {
  title: string;
  hoursAgo: number;
  minutes: number;
  /** The first is the host, on a phone. */
  members: SampleMember[];
  guestName?: string;
}

/** An ended call, with ways to add to its log and to date files in it. */
export async function addPastCall({
  title,
  hoursAgo,
  minutes,
  members,
  guestName,
}: PastCall) {
  const batch = admin().db.batch();
  const sessionId = randomUUID();
  const start = Date.now() - hoursAgo * 3_600_000;
  const at = (minute: number) => Timestamp.fromMillis(start + minute * 60_000);
  const event = (
    minute: number,
    type: EventType,
    actorId: string,
    payload?: SessionEvent['payload'],
  ) => ({
    ...newEvent(sessionId, type, actorId, payload),
    at: at(minute),
  });
  const people = [
    ...members,
    ...(guestName ? [{ id: randomUUID(), displayName: guestName }] : []),
  ];

  batch.set(sessionRef(sessionId), {
    ...newSession(sessionId, 'call', members[0]),
    title,
    state: 'ended',
    startedAt: at(0),
    endedAt: at(minutes),
    joinCount: people.length,
    attendeeIds: people.map(({ id }) => id),
    memberIds: members.map(({ id }) => id),
    cleanedUp: true,
  });
  people.forEach(({ id, displayName: name }, index) => {
    const isGuest = index >= members.length;
    const platform = index === 0 ? 'android' : 'pc';
    const left = minutes - index / 10;
    const participant: Participant<Timestamp> = {
      sessionId,
      userId: isGuest ? null : id,
      guestName: isGuest ? name : null,
      name,
      isGuest,
      platform,
      joinedAt: at(index),
      leftAt: at(left),
      status: { micOn: true, cameraOn: true, camera: 'back', paused: false },
    };
    batch.set(sessionPart(sessionId, 'participants', id), participant);
    batch.set(
      sessionPart(sessionId, 'events'),
      event(index, 'join', id, { platform }),
    );
    batch.set(
      sessionPart(sessionId, 'events'),
      event(left, 'leave', id, { reason: 'left' }),
    );
  });
  await batch.commit();

  return {
    sessionId,
    log: (...what: Parameters<typeof event>) =>
      sessionPart(sessionId, 'events').set(event(...what)),
    during: (minute: number) => ({ sessionId, createdAt: at(minute) }),
  };
}
