import {
  FieldValue,
  type DocumentSnapshot,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  addCounts,
  MEASURES,
  slotOf,
  type Counts,
  type RollUp,
} from '../../core/analytics/model';
import type { QuerySpec } from '../../core/query';
import { db, pagesOf } from '../shared/firestore';
import type { Activity } from './activity';

export const lastActiveRef = (orgId: string, uid: string) =>
  db().doc(`organisations/${orgId}/lastActive/${uid}`);

/** What has not been counted yet. A file that is deleted later stays counted. */
const beyond = (tally: Partial<Counts>, counts: Partial<Counts>) =>
  Object.fromEntries(
    MEASURES.map(name => [
      name,
      Math.max(0, (counts[name] ?? 0) - (tally[name] ?? 0)),
    ]),
  );

const mapValues = <From, To>(
  record: Record<string, From>,
  change: (value: From) => To,
) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, change(value)]),
  );

async function noteMembers(transaction: Transaction, activities: Activity[]) {
  const latest = new Map<string, Timestamp>(
    [...activities]
      .sort((a, b) => a.at.toMillis() - b.at.toMillis())
      .flatMap(({ orgId, memberIds, at }) =>
        memberIds.map(uid => [lastActiveRef(orgId, uid).path, at] as const),
      ),
  );
  if (latest.size === 0) {
    return;
  }
  const known = await transaction.getAll(
    ...[...latest.keys()].map(path => db().doc(path)),
  );
  [...latest.values()].forEach((at, index) => {
    if ((known[index].get('at')?.toMillis() ?? 0) < at.toMillis()) {
      transaction.set(known[index].ref, { at });
    }
  });
}

function addToDays(transaction: Transaction, activities: Activity[]) {
  const rollUps: Record<string, RollUp> = {};
  for (const { orgId, at, counts } of activities) {
    if (Object.values(counts).some(Boolean)) {
      const { day, hour } = slotOf(at.toMillis());
      const path = `organisations/${orgId}/days/${day}`;
      rollUps[path] ??= { day, hours: {} };
      addCounts((rollUps[path].hours[hour] ??= {}), counts);
    }
  }
  for (const [path, { day, hours }] of Object.entries(rollUps)) {
    const added = mapValues(hours, counts =>
      mapValues(counts, count => FieldValue.increment(count)),
    );
    transaction.set(db().doc(path), { day, hours: added }, { merge: true });
  }
}

/**
 * Adds the documents that say `counted: false` to the roll-ups. Each keeps a `tally` of what
 * it has added, written in the same transaction, so a repeated or parallel run adds nothing.
 */
export async function rollUp(
  uncounted: QuerySpec,
  activityOf: (stored: DocumentSnapshot) => Activity,
) {
  for await (const page of pagesOf(uncounted)) {
    await db().runTransaction(async transaction => {
      const current = await transaction.getAll(...page.map(({ ref }) => ref));
      const activities = current
        .filter(stored => stored.get('counted') === false)
        .map(stored => {
          const activity = activityOf(stored);
          const tally: Partial<Counts> = stored.get('tally') ?? {};
          const counts = beyond(tally, activity.counts);
          addCounts(tally, counts);
          return { ...activity, counts, tally, ref: stored.ref };
        });
      await noteMembers(transaction, activities);
      addToDays(transaction, activities);
      activities.forEach(({ ref, tally }) =>
        transaction.update(ref, { counted: true, tally }),
      );
    });
  }
}
