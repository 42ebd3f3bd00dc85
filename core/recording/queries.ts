import type { Queries } from '../query';

export const queries = {
  eventsSince: (sessionId: string, since: Date) => ({
    path: `sessions/${sessionId}/events`,
    where: [['at', '>=', since]],
    orderBy: ['at', 'asc'],
  }),
  notes: (sessionId: string) => ({
    path: `sessions/${sessionId}/annotations`,
    where: [['type', '==', 'text']],
  }),
  marksOnVideo: (mediaId: string) => ({
    path: `media/${mediaId}/marks`,
    orderBy: ['createdAt', 'asc'],
  }),
  videoMarksBy: (uid: string) => ({
    path: 'marks',
    group: true,
    where: [['authorId', '==', uid]],
  }),
  timelinesQuoting: (uid: string) => ({
    path: 'timeline',
    group: true,
    where: [['authorIds', 'array-contains', uid]],
  }),
  unfinishedOf: (uid: string) => ({
    path: 'recordings',
    where: [['ownerId', '==', uid]],
  }),
} satisfies Queries;
