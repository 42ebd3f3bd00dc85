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
} satisfies Queries;
