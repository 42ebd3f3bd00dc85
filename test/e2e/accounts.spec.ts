import type { Page } from '@playwright/test';
import { button, field, openTab } from '../support/browser/app';
import {
  expectFramesToAdvance,
  joinByCode,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { operate } from '../support/operator';
import { nextMessage } from '../support/outbox';
import { newEmail, signedIn } from '../support/people';

const NEW_PASSWORD = 'gearbox oil at noon';

const words = (page: Page, text: string) =>
  page.getByText(text, { exact: true });

async function createAccount(page: Page) {
  await field(page, 'Choose a password').fill(NEW_PASSWORD);
  await button(page, 'Create account').click();
  await expect(button(page, 'New call')).toBeVisible();
}

async function openMembers(page: Page) {
  await openTab(page, 'Profile');
  await button(page, /^Admin dashboard/).click();
}

test('organisation: from the operator’s command, by invitation and magic link, to a first call', async ({
  open,
}) => {
  const [annaEmail, farahEmail] = [newEmail('anna'), newEmail('farah')];
  const first = await nextMessage(annaEmail, () =>
    operate('create', '--name', 'Harbour Mill', '--admin', annaEmail),
  );
  const anna = await open({ on: 'pc', path: first.path });
  await expect(words(anna, 'Admin at Harbour Mill')).toBeVisible();
  await field(anna, 'Your name').fill('Anna Dahl');
  await createAccount(anna);

  await openMembers(anna);
  await button(anna, 'Invite').click();
  await field(anna, 'Email addresses').fill(
    `Wilson, Farah <${farahEmail}>; Anna <${annaEmail}>\nRafael from the workshop`,
  );
  const invitation = await nextMessage(farahEmail, () =>
    button(anna, 'Send 2 invitations').click(),
  );
  for (const result of [
    'Invitation sent',
    'Already a member',
    'No email address in this line',
  ]) {
    await expect(words(anna, result)).toBeVisible();
  }
  await button(anna, 'Done').click();
  await button(anna, 'Back').click();
  await openTab(anna, 'Calls');

  const desk = await open({ path: invitation.path });
  await expect(field(desk, 'Your name')).toHaveValue('Farah Wilson');
  await createAccount(desk);
  await desk.close();

  const phone = await open({ path: invitation.path });
  await expect(words(phone, 'This link has been used')).toBeVisible();
  await button(phone, 'Continue to Overshoulder').click();
  await field(phone, 'Email').fill(farahEmail);
  await button(phone, 'Email me a link').click();
  const magic = await nextMessage(farahEmail, () =>
    button(phone, 'Send link').click(),
  );
  await expect(words(phone, 'Check your mail')).toBeVisible();
  await phone.goto(magic.path);
  await button(phone, 'Continue as Farah Wilson').click();

  const { code } = await startCall(phone);
  await joinByCode(anna, code);
  await expectFramesToAdvance(anna);
});

test('organisation: a new role and a deactivation take effect at once, even in a call', async ({
  open,
  team,
  call,
}) => {
  const anna = await open({ as: team.admin });
  await openMembers(anna);
  await expect(button(anna, /^Rafael Eze/)).toBeVisible();
  await field(anna, 'Search members').fill('raf');
  await expect(button(anna, /^Farah Wilson/)).toBeHidden();
  await button(anna, /^Rafael Eze/).click();
  await button(anna, 'Deactivate').click();
  await button(anna, 'Deactivate now').click();
  await expect(call.expert.getByText(/not an active member/)).toBeVisible();
  await expect(words(call.worker, 'You are the only one here')).toBeVisible();
  await call.worker.close();

  await anna.getByRole('radio', { name: 'Deactivated' }).click();
  await button(anna, /^Rafael Eze/).click();
  await anna.getByRole('radio', { name: 'Admin' }).click();
  await button(anna, 'Reactivate').click();
  await expect(button(anna, 'Close')).toBeHidden();

  const rafael = await signedIn(team.expert);
  await rafael.ask('accounts', 'changeMember', {
    uid: team.admin.id,
    role: 'worker',
  });
  await expect(words(anna, 'Only admins can open this')).toBeVisible();
});

test('organisation: a forgotten password is replaced on a shared device, and a name is changed', async ({
  open,
  team,
}) => {
  const { email } = team.admin;
  const phone = await open();
  await button(phone, 'Forgot password?').click();
  await field(phone, 'Your email').fill(email);
  const { path } = await nextMessage(email, () =>
    button(phone, 'Send link').click(),
  );

  const shared = await open({ as: team.worker, path });
  await expect(shared.getByText(/signs Farah Wilson out/)).toBeVisible();
  await field(shared, 'New password').fill('short');
  await button(shared, 'Save and sign in').click();
  await expect(words(shared, 'Use at least 10 characters')).toBeVisible();
  await field(shared, 'New password').fill(NEW_PASSWORD);
  await button(shared, 'Save and sign in').click();

  await button(shared, 'Signed in as Anna Dahl').click();
  await button(shared, 'Edit name').click();
  await field(shared, 'Name').fill('  Anna   Østby ');
  await button(shared, 'Save').click();
  await expect(words(shared, 'Anna Østby')).toBeVisible();
  await openMembers(shared);
  await field(shared, 'Search members').fill('ostby');
  await expect(button(shared, /^Farah Wilson/)).toBeHidden();
  await expect(button(shared, /^Anna Østby/)).toBeVisible();
  expect((await signedIn(team.admin, NEW_PASSWORD)).uid).toBe(team.admin.id);
});
