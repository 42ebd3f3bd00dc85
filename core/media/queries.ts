import type { Filter, Queries } from '../query';
import { audiencesOf, orgAudience, type MediaKind } from './model';

const ifGiven = (...filter: Filter) => (filter[2] ? [filter] : []);

export const queries = {
  gallery: (orgId: string, uid: string, kind?: MediaKind, prefix?: string) => ({
    path: 'media',
    where: [
      ['audience', 'in', audiencesOf({ id: uid, orgId })],
      ...ifGiven('kind', '==', kind),
      ...ifGiven('tagPrefixes', 'array-contains', prefix),
    ],
    orderBy: ['createdAt', 'desc'],
  }),
  ofSession: (orgId: string, sessionId: string) => ({
    path: 'media',
    where: [
      ['audience', '==', orgAudience(orgId)],
      ['sessionId', '==', sessionId],
    ],
    orderBy: ['createdAt', 'asc'],
  }),
  actionLog: (sessionId: string) => ({
    path: `sessions/${sessionId}/events`,
    orderBy: ['at', 'asc'],
  }),
  ownedBy: (uid: string) => ({
    path: 'media',
    where: [['ownerId', '==', uid]],
  }),
  uploadsBy: (uid: string) => ({
    path: 'uploads',
    where: [['ownerId', '==', uid]],
  }),
  lapsedUploads: (now: Date) => ({
    path: 'uploads',
    where: [['expiresAt', '<', now]],
    orderBy: ['expiresAt', 'asc'],
  }),
} satisfies Queries;
