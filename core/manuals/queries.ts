import type { Filter, Queries } from '../query';

export const queries = {
  list(orgId: string, withDrafts?: boolean, word?: string) {
    const where: Filter[] = [['orgId', '==', orgId]];
    if (!withDrafts) {
      where.push(['published', '==', true]);
    }
    if (word) {
      where.push(['searchKeys', 'array-contains', word]);
    }
    return { path: 'manuals', where, orderBy: ['updatedAt', 'desc'] };
  },
  copiesOf: (manualId: string) => ({
    path: 'media',
    where: [['shares', 'array-contains', `manuals/${manualId}`]],
  }),
  progressOf: (uid: string) => ({
    path: `users/${uid}/progress`,
    orderBy: ['updatedAt', 'desc'],
  }),
  progressIn: (manualId: string) => ({
    path: 'progress',
    group: true,
    where: [['manualId', '==', manualId]],
  }),
} satisfies Queries;
