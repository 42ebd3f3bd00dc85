import type { Queries } from '../query';

export const queries = {
  recent: (orgId: string, uid: string) => ({
    path: `organisations/${orgId}/rings`,
    where: [['partyIds', 'array-contains', uid]],
    orderBy: ['rungAt', 'desc'],
  }),
  missed: (orgId: string, uid: string) => ({
    path: `organisations/${orgId}/rings`,
    where: [
      ['toId', '==', uid],
      ['state', '==', 'missed'],
    ],
    orderBy: ['rungAt', 'desc'],
  }),
  overdue: (before: Date) => ({
    path: 'rings',
    group: true,
    where: [
      ['state', '==', 'ringing'],
      ['rungAt', '<', before],
    ],
    orderBy: ['rungAt', 'asc'],
  }),
} satisfies Queries;
