import { button, field, openTab, signIn } from '../support/browser/app';
import {
  enterCode,
  expectFramesToAdvance,
  expectPicture,
  expectSound,
  giveGuestName,
  joinAsGuest,
  joinFromLobby,
  leaveCall,
  startCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { startCall as startWithoutMedia, stored } from '../support/calls';
import { signedIn, stranger } from '../support/people';

test('sign-in explains each failure inline, and lasts until sign-out', async ({
  open,
  team,
}) => {
  const page = await open();
  await signIn(page, 'farah', '');
  await expect(page.getByRole('alert')).toHaveText([
    /like name@company.com/,
    'Enter your password',
  ]);
  await signIn(page, team.worker.email, 'wrong password');
  await expect(page.getByRole('alert')).toHaveText(
    'The email address or password is wrong.',
  );
  await signIn(page, (await stranger()).claims.email);
  await expect(page.getByRole('alert')).toContainText('not an active member');

  await signIn(page, ` ${team.worker.email.toUpperCase()} `);
  await expect(button(page, 'New call')).toBeVisible();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByText(team.worker.email)).toBeVisible();
  await button(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(field(page, 'Password')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Password')).toBeVisible();
});

test('acceptance 1: a new call has a 9-digit code, and is in the history afterwards', async ({
  open,
  team,
}) => {
  const worker = await open({ as: team.worker });
  await expect(worker.getByText('No calls yet — start one')).toBeVisible();
  const { code, sessionId } = await startCall(worker);
  expect(code).toMatch(/^\d{3} \d{3} \d{3}$/);
  expect((await stored(`sessions/${sessionId}`)).state).toBe('live');
  await button(worker, 'Invite someone').click();
  await button(worker, 'Copy code').click();
  await expect
    .poll(() => worker.evaluate(() => navigator.clipboard.readText()))
    .toBe(code);
  await button(worker, 'Close').click();

  await worker.goBack();
  await button(worker, 'Stay').click();
  await leaveCall(worker);
  await expect(worker.getByText('Line 2 gearbox')).toBeVisible();
  await expect(
    worker.getByText(/^(Today|Yesterday) \d\d:\d\d · /),
  ).toBeVisible();
});

test('acceptance 2: a guest joins by code, sees and hears, and reaches nothing else', async ({
  open,
  team,
}) => {
  const [worker, guest] = await Promise.all([
    open({ as: team.worker }),
    open({ on: 'pc' }),
  ]);
  const { code } = await startCall(worker);
  await joinAsGuest(guest, ` ${code.replaceAll(' ', ' – ')} `);
  await expect(worker.getByTestId('tile')).toHaveAccessibleName(
    /^Vera Gomez, guest/,
  );
  await Promise.all(
    [worker, guest].flatMap(page => [
      expectFramesToAdvance(page),
      expectSound(page),
    ]),
  );
  await button(guest, 'Mute').click();
  await expect(worker.getByTestId('tile')).toHaveAccessibleName(/muted/);
  expect(
    await guest.evaluate(
      () => window.connections[0].getSenders()[0].track.enabled,
    ),
  ).toBe(false);
  await expect(button(guest, /^(Invite|Snapshot|Record|Manuals)$/)).toHaveCount(
    0,
  );

  for (const path of ['/gallery', '/manuals']) {
    await guest.goto(path);
    await expect(guest.getByTestId('preview')).toBeVisible();
    await expect(guest.getByRole('tab')).toHaveCount(0);
  }
  await joinFromLobby(guest);
  await leaveCall(worker, 'End for all');
  await expect(guest.getByText('This call has ended.')).toBeVisible();
});

test('acceptance 3: an ended call’s code and link are not valid', async ({
  open,
  team,
}) => {
  const host = await signedIn(team.worker);
  const { sessionId, code, token } = await startWithoutMedia(host);
  await host.ask('calls', 'end', { sessionId });
  for (const page of await Promise.all([open(), open({ as: team.expert })])) {
    await enterCode(page, code);
    await expect(page.getByRole('alert')).toHaveText('Code not valid');
    await page.goto(`/join/${token}`);
    await expect(page.getByText('Code not valid')).toBeVisible();
  }
});

test('a link leads to the Lobby: opened or pasted, as a guest or through sign-in', async ({
  open,
  team,
}) => {
  const { token } = await startWithoutMedia(await signedIn(team.worker), {
    title: 'Crusher belt',
  });
  const [guest, member] = await Promise.all([
    open(),
    open({ path: `/join/${token}` }),
  ]);
  const lobby = page => page.getByRole('heading', { name: 'Crusher belt' });

  await field(guest, 'Join with code').fill(
    `Join my call: ${guest.url()}join/${token}.`,
  );
  await giveGuestName(guest);
  await expect(lobby(guest)).toBeVisible();
  await guest.goto(`/join/${token}`);
  await expect(lobby(guest)).toBeVisible();

  await button(member, 'I have an account').click();
  await signIn(member, team.expert.email);
  await expect(lobby(member)).toBeVisible();
});

test('acceptance 10: with the camera refused, the Lobby explains and an audio-only join works', async ({
  open,
  team,
}) => {
  const [worker, expert] = await Promise.all([
    open({ as: team.worker, scene: null, permissions: ['microphone'] }),
    open({ as: team.expert, on: 'pc', scene: null }),
  ]);
  await enterCode(worker, (await startCall(expert)).code);
  await expect(
    worker.getByText('Overshoulder may not use your camera'),
  ).toBeVisible();
  await button(worker, 'Settings').click();
  await expect(worker.getByText('Open the site settings')).toBeVisible();
  await button(worker, 'Join with audio only').click();
  await expectPicture(worker);
  await Promise.all([
    expectSound(expert),
    expectSound(worker),
    expectFramesToAdvance(worker),
  ]);
});

test('a busy or missing camera is named, and can be tried again', async ({
  open,
  team,
}) => {
  const prepare = page =>
    page.addInitScript(() => {
      const failures = ['NotReadableError', 'NotFoundError'];
      const real = navigator.mediaDevices.getUserMedia.bind(
        navigator.mediaDevices,
      );
      navigator.mediaDevices.getUserMedia = wanted =>
        wanted.video && failures.length
          ? Promise.reject(new DOMException('', failures.shift()))
          : real(wanted);
    });
  const worker = await open({ as: team.worker, scene: null, prepare });
  await button(worker, 'New call').click();
  for (const explanation of ['in use by another app', 'No camera was found']) {
    await expect(worker.getByText(explanation)).toBeVisible();
    await expect(button(worker, 'Join with audio only')).toBeEnabled();
    await button(worker, 'Try again').click();
  }
  await expect(worker.getByTestId('preview').locator('video')).toBeVisible();
});
