import { analyticsDomain } from '../../../backend/analytics';
import { periodStart, summarise } from '../../../core/analytics/summary';
import { addFile } from '../../../dev/sample/items';
import { addPastCall } from '../../../dev/sample/pastCalls';
import { admin } from '../../../dev/stack/admin';
import { storedIn } from '../../support/calls';
import { newTeam } from '../../support/people';

const { sweep } = analyticsDomain();

test('a repeated or parallel roll-up counts nothing twice, and a late snapshot once', async () => {
  const { orgId, worker, expert } = await newTeam();
  const { db } = admin();
  const past = { title: '', hoursAgo: 30, minutes: 10, members: [worker] };
  const call = await addPastCall({ ...past, guestName: 'Vera' });
  const solo = await addPastCall(past);
  await db.doc(`sessions/${solo.sessionId}`).update({ kind: 'self' });
  const progress = db.doc(`users/${expert.id}/progress/pump`);
  await progress.set({
    orgId,
    finishes: 1,
    counted: false,
    updatedAt: new Date(),
  });
  const totals = async () =>
    summarise(
      await storedIn(`organisations/${orgId}/days`),
      periodStart(7, Date.now()),
      8,
    ).total;
  const once = {
    calls: 1,
    callMs: 600_000,
    guests: 1,
    snapshots: 0,
    recordings: 0,
    completions: 1,
  };

  await Promise.all([sweep(), sweep()]);
  expect(await totals()).toEqual(once);

  await addFile(worker, Buffer.from('late'), {
    name: 'Late.jpg',
    origin: 'snapshot',
    ...call.during(1),
  });
  await progress.update({ counted: false });
  await sweep();
  await sweep();
  expect(await totals()).toEqual({ ...once, snapshots: 1 });
  const active = await storedIn(`organisations/${orgId}/lastActive`);
  expect(active.map(({ id }) => id)).toEqual([worker.id, expert.id].sort());
});
