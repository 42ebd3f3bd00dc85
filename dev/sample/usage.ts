import { lastActiveRef } from '../../backend/analytics/rollUp';
import { slotOf, type Counts, type RollUp } from '../../core/analytics/model';
import { admin } from '../stack/admin';
import type { SampleTeam } from './people';

const DAY_MS = 86_400_000;
const DAYS = 90;

/** Roll-ups for a plant whose use grows, and that rests at weekends. The sweep adds the sample calls. */
export async function seedUsage({ orgId, ...members }: SampleTeam) {
  const { db } = admin();
  const batch = db.batch();
  for (let ago = 1; ago < DAYS; ago++) {
    const date = new Date(Date.now() - ago * DAY_MS);
    const busy = date.getUTCDay() % 6 === 0 ? 0.15 : 1;
    const share = (part: number, seed: number) =>
      Math.round(
        part * busy * (9 - ago / 18) * (1 + 0.4 * Math.sin(ago * ago * seed)),
      );
    const calls = share(1, 1);
    const counts: Counts = {
      calls,
      callMs: Math.round(calls * (14 + 5 * Math.sin(ago * 2)) * 60_000),
      guests: share(0.3, 2),
      snapshots: share(2.2, 3),
      recordings: share(0.25, 4),
      completions: share(0.7, 5),
    };
    const { day } = slotOf(date.getTime());
    const rollUp: RollUp = { day, hours: { 11: counts } };
    batch.set(db.doc(`organisations/${orgId}/days/${day}`), rollUp);
  }
  for (const { id } of Object.values(members)) {
    batch.set(lastActiveRef(orgId, id), { at: new Date(Date.now() - DAY_MS) });
  }
  await batch.commit();
}
