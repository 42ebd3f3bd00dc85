import { Timestamp } from 'firebase-admin/firestore';
import { tooMany } from './errors';
import { db, hashedId } from './firestore';

export interface Allowance {
  /** What is counted and for whom, such as `codes:203.0.113.7`. */
  key: string;
  limit: number;
  windowMs: number;
}

export const hourly = (key: string, limit: number): Allowance => ({
  key,
  limit,
  windowMs: 60 * 60_000,
});

/**
 * Runs `attempt` unless an allowance is used up, and counts it if it gives null.
 * One transaction holds the counters, so parallel attempts cannot slip past.
 */
export function limitFailures<T>(
  allowances: Allowance[],
  refusal: string,
  attempt: () => Promise<T | null>,
) {
  return db().runTransaction(async transaction => {
    const now = Date.now();
    const stored = await transaction.getAll(
      ...allowances.map(({ key }) => db().doc(`rateCounters/${hashedId(key)}`)),
    );
    const counters = stored.map((counter, index) =>
      counter.exists && counter.get('expiresAt').toMillis() > now
        ? (counter.data() as { count: number; expiresAt: Timestamp })
        : {
            count: 0,
            expiresAt: Timestamp.fromMillis(now + allowances[index].windowMs),
          },
    );
    if (counters.some(({ count }, index) => count >= allowances[index].limit)) {
      throw tooMany(refusal);
    }
    const result = await attempt();
    if (result === null) {
      counters.forEach((counter, index) =>
        transaction.set(stored[index].ref, {
          ...counter,
          count: counter.count + 1,
        }),
      );
    }
    return result;
  });
}

/** Counts one use, or refuses it if an allowance is used up. */
export async function limitRate(allowances: Allowance[], refusal: string) {
  await limitFailures(allowances, refusal, async () => null);
}
