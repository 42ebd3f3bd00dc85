import type { Queries } from '../query';

export const queries = {
  rollUpsFrom: (orgId: string, day: string) => ({
    path: `organisations/${orgId}/days`,
    where: [['day', '>=', day]],
    orderBy: ['day', 'asc'],
  }),
  activeSince: (orgId: string, since: Date) => ({
    path: `organisations/${orgId}/lastActive`,
    where: [['at', '>=', since]],
  }),
  uncountedSessions: () => ({
    path: 'sessions',
    where: [
      ['state', '==', 'ended'],
      ['counted', '==', false],
    ],
  }),
  uncountedProgress: () => ({
    path: 'progress',
    group: true,
    where: [['counted', '==', false]],
  }),
} satisfies Queries;
