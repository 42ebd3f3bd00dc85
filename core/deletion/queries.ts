import type { Queries } from '../query';
import type { DeletionRequest } from './model';

export const queries = {
  requests: (orgId: string, state: DeletionRequest['state']) => ({
    path: 'deletionRequests',
    where: [
      ['orgId', '==', orgId],
      ['state', '==', state],
    ],
    orderBy: ['createdAt', 'desc'],
  }),
  stalled: (before: Date) => ({
    path: 'deletionRequests',
    where: [
      ['state', '==', 'open'],
      ['startedAt', '<', before],
    ],
    orderBy: ['startedAt', 'asc'],
  }),
  callsOf: (uid: string) => ({
    path: 'sessions',
    where: [['attendeeIds', 'array-contains', uid]],
  }),
  textMarksBy: (uid: string) => ({
    path: 'annotations',
    group: true,
    where: [
      ['authorId', '==', uid],
      ['type', '==', 'text'],
    ],
  }),
  takenBy: (uid: string, origin: 'snapshot' | 'recording') => ({
    path: 'media',
    where: [
      ['ownerId', '==', uid],
      ['origin', '==', origin],
    ],
  }),
  manualsWithFilesOf: (uid: string) => ({
    path: 'manuals',
    where: [['contributorIds', 'array-contains', uid]],
  }),
  deletedSince: (orgId: string, since: Date) => ({
    path: 'users',
    where: [
      ['orgId', '==', orgId],
      ['deletedAt', '>', since],
    ],
    orderBy: ['deletedAt', 'asc'],
  }),
} satisfies Queries;
