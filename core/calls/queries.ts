import type { Queries } from '../query';

export const queries = {
  history: (orgId: string, uid: string) => ({
    path: 'sessions',
    where: [
      ['orgId', '==', orgId],
      ['memberIds', 'array-contains', uid],
    ],
    orderBy: ['startedAt', 'desc'],
  }),
  participants: (sessionId: string) => ({
    path: `sessions/${sessionId}/participants`,
    orderBy: ['joinedAt', 'asc'],
  }),
  presentParticipants: (sessionId: string) => ({
    path: `sessions/${sessionId}/participants`,
    where: [['leftAt', '==', null]],
  }),
  signalsTo: (sessionId: string, uid: string, joinId: string) => ({
    path: `sessions/${sessionId}/signals`,
    where: [
      ['toUid', '==', uid],
      ['to', '==', joinId],
    ],
  }),
  standingMarks: (sessionId: string, madeBefore: Date) => ({
    path: `sessions/${sessionId}/annotations`,
    where: [
      ['deleted', '==', false],
      ['createdAt', '<', madeBefore],
    ],
    orderBy: ['createdAt', 'desc'],
  }),
  marksChangedSince: (sessionId: string, since: Date) => ({
    path: `sessions/${sessionId}/annotations`,
    where: [['changedAt', '>=', since]],
    orderBy: ['changedAt', 'asc'],
  }),
  frozenMarks: (sessionId: string) => ({
    path: `sessions/${sessionId}/annotations`,
    where: [
      ['layer', '==', 'frozen'],
      ['deleted', '==', false],
    ],
  }),
  newestKeyframes: (sessionId: string) => ({
    path: `sessions/${sessionId}/keyframes`,
    orderBy: ['createdAt', 'desc'],
  }),
  live: () => ({ path: 'sessions', where: [['state', '==', 'live']] }),
  unusedSince: (before: Date) => ({
    path: 'sessions',
    where: [
      ['state', '==', 'waiting'],
      ['startedAt', '<', before],
    ],
    orderBy: ['startedAt', 'asc'],
  }),
  awaitingCleanUp: () => ({
    path: 'sessions',
    where: [
      ['state', '==', 'ended'],
      ['cleanedUp', '==', false],
    ],
  }),
} satisfies Queries;
