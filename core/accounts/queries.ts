import type { Filter, Queries } from '../query';

const matching = (key?: string): Filter[] =>
  key ? [['searchKeys', 'array-contains', key]] : [];

export const queries = {
  members: (orgId: string, active: boolean, key?: string) => ({
    path: 'users',
    where: [['orgId', '==', orgId], ['active', '==', active], ...matching(key)],
    orderBy: ['sortName', 'asc'],
  }),
  invitations: (orgId: string, key?: string) => ({
    path: 'invitations',
    where: [['orgId', '==', orgId], ...matching(key)],
    orderBy: ['sortName', 'asc'],
  }),
  admins: (orgId: string) => ({
    path: 'users',
    where: [
      ['orgId', '==', orgId],
      ['role', '==', 'admin'],
      ['active', '==', true],
    ],
  }),
  usersAt: (email: string) => ({
    path: 'users',
    where: [['email', '==', email]],
  }),
  linksOf: (uid: string) => ({
    path: 'accountLinks',
    where: [['subjectId', '==', uid]],
  }),
  liveCallsOf: (uid: string) => ({
    path: 'sessions',
    where: [
      ['state', '==', 'live'],
      ['attendeeIds', 'array-contains', uid],
    ],
  }),
  openCallsHostedBy: (uid: string) => ({
    path: 'sessions',
    where: [
      ['state', 'in', ['waiting', 'live']],
      ['hostId', '==', uid],
    ],
  }),
} satisfies Queries;
