import { getCountFromServer } from 'firebase/firestore';
import { queries } from '../../../core/analytics/queries';
import { buildQuery } from '../documents';

export async function countActiveMembers(orgId: string, since: number) {
  const active = buildQuery(queries.activeSince(orgId, new Date(since)));
  return (await getCountFromServer(active)).data().count;
}
