import { stored } from '../support/calls';
import { nextMessage } from '../support/outbox';
import { newEmail, newTeam } from '../support/people';
import { until } from '../support/until';
import {
  environment,
  expectText,
  fill,
  find,
  openApp,
  openTab,
  press,
} from './harness/app';
import { phone } from './native/system';

test('an admin signs in by link, manages members, and an invitation is accepted', async () => {
  const { admin, expert } = await newTeam();
  await openApp();
  await press('Email me a link');
  await fill('Your email', admin.email);
  const magic = await nextMessage(admin.email, () => press('Send link'));
  phone.openLink(environment.appUrl + magic.path);
  await press('Continue as Anna Dahl');

  await openTab('Profile');
  await press('Edit name');
  await fill('Name', 'Anna Berg');
  await press('Save');
  await press(/^Admin dashboard/);
  await expectText('Anna Berg (you)');
  await press(/^Rafael Eze/);
  await press('Worker', 'radio');
  await press('Save role');
  await until(
    async () => (await stored(`users/${expert.id}`)).role === 'worker',
  );

  const email = newEmail('omar');
  await press('Invite');
  await fill('Email addresses', `Omar Said <${email}>`);
  await press('Send invitation');
  await press('Done');
  await press('Invited', 'radio');
  await press(/^Omar Said/);
  const invitation = await nextMessage(email, () => press('Resend'));
  await press('Close');

  phone.openLink(environment.appUrl + invitation.path);
  await fill('Choose a password', 'gearbox oil at noon');
  await press('Create account');
  await find('Signed in as Omar Said');
});
