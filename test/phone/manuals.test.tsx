import { requestPath } from '../../core/deletion/model';
import { seedUsage } from '../../dev/sample/usage';
import { stored, storedIn } from '../support/calls';
import { newTeam } from '../support/people';
import { until } from '../support/until';
import {
  expectText,
  fill,
  fireEvent,
  openApp,
  openTab,
  press,
  screen,
} from './harness/app';

test('an admin writes a manual and follows it', async () => {
  const { admin } = await newTeam();
  await openApp(admin);
  await openTab('Manuals');
  await press('Create first manual');
  await fill('Title', 'Bleed the pump');
  await fill('What to do in step 1', 'Stop it.');
  await press('Publish');
  await press(/Bleed the pump/);
  await expectText('Stop it.');
  await press('Mark done');
  await expectText('All steps done');
  const progress = await until(
    async () => (await storedIn(`users/${admin.id}/progress`))[0],
  );
  expect(progress.finishes).toBe(1);
});

test('an admin asks for deletion, reads the charts and reviews the request', async () => {
  const team = await newTeam();
  await seedUsage(team);
  await openApp(team.admin);
  await openTab('Profile');
  await press('Request data deletion');
  await press('Send request');
  await expectText('Data deletion requested');
  expect(await stored(requestPath(team.admin.id))).toMatchObject({
    state: 'open',
  });

  await press(/^Admin dashboard/);
  await openTab('Analytics');
  const [plot] = await screen.findAllByTestId('plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 320 } } });
  await screen.findByLabelText(/^Calls by day\. The most was \d+/);

  await openTab('Deletion requests');
  await press(/Review/);
  await expectText('Their sign-in, name and address');
});
