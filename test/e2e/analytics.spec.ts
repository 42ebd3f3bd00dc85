import { addPastCall } from '../../dev/sample/pastCalls';
import { runSweep } from '../../dev/stack/sweep';
import { expect, test } from '../support/browser/fixtures';

test('the dashboard adds up each period’s calls and charts them', async ({
  open,
  team,
}) => {
  const { worker, expert } = team;
  await addPastCall({
    title: '',
    hoursAgo: 1,
    minutes: 10,
    members: [worker],
    guestName: 'Vera',
  });
  await addPastCall({
    title: '',
    hoursAgo: 24 * 20,
    minutes: 30,
    members: [worker, expert],
  });
  await runSweep();
  const admin = await open({ as: team.admin, path: '/admin/analytics' });
  async function expectFigures(...labels: string[]) {
    for (const label of labels) {
      await expect(admin.getByLabel(label, { exact: true })).toBeVisible();
    }
  }

  await expectFigures(
    'Calls: 2',
    'Minutes: 40',
    'Average length: 20 min',
    'Active members: 2',
    'Guests: 1',
  );
  await expect(
    admin.getByLabel('Minutes by day. The most was 30,'),
  ).toBeVisible();
  await admin.getByRole('radio', { name: '7 days' }).click();
  await expectFigures('Calls: 1', 'Minutes: 10', 'Active members: 1');
});
