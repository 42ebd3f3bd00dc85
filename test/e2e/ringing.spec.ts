import type { Page } from '@playwright/test';
import { presencePath } from '../../core/ringing/model';
import { button, field, openTab } from '../support/browser/app';
import {
  expectFramesToAdvance,
  expectPicture,
  giveGuestName,
  joinFromLobby,
  leaveCall,
} from '../support/browser/call';
import { expect, test } from '../support/browser/fixtures';
import { startCall, stored } from '../support/calls';
import { nextMessage } from '../support/outbox';
import { newEmail, signedIn } from '../support/people';
import { ageRing, ringRef } from '../support/ringing';

/** Notes the page's ringtones, vibrations and notifications, and puts it behind another window. */
const inBackground = (page: Page) =>
  page.addInitScript(`
    window.alerts = { tones: [], buzzes: [], notices: [] };
    document.hasFocus = () => false;
    navigator.vibrate = pattern => alerts.buzzes.push(pattern.length);
    const start = AudioBufferSourceNode.prototype.start;
    AudioBufferSourceNode.prototype.start = function () {
      alerts.tones.push(this);
      start.call(this);
    };
    window.Notification = class extends Notification {
      constructor(...details) {
        super(...details);
        alerts.notices.push(this);
      }
      close() {
        alerts.notices.splice(alerts.notices.indexOf(this), 1);
        super.close();
      }
    };
  `);

const alertsOf = (page: Page) =>
  page.evaluate(() => ({
    sounding: window.alerts.tones.some(
      ({ context, buffer }) =>
        context.state === 'running' &&
        buffer.getChannelData(0).some(sample => sample > 0.2),
    ),
    vibrating: window.alerts.buzzes.at(-1) > 0,
    notices: window.alerts.notices.map(notice => notice.title),
  }));

async function inviteFromLobby(page: Page) {
  await button(page, 'New call').click();
  await button(page, 'Invite').click();
  return new URL(page.url()).pathname.split('/').pop();
}

test('field: ringing is declined, then accepted, and a second call waits', async ({
  open,
  team,
}) => {
  const [worker, expert] = await Promise.all([
    open({ as: team.worker }),
    open({
      as: team.expert,
      on: 'pc',
      permissions: ['camera', 'microphone', 'notifications'],
      prepare: inBackground,
    }),
  ]);
  // A page vibrates only once it has been touched.
  await button(expert, /^Signed in as/).click();
  await inviteFromLobby(worker);
  await expect(worker.getByText('Remote expert · Online')).toBeVisible();
  await expect(worker.getByText('Admin · Offline')).toBeVisible();
  await field(worker, 'Search colleagues').fill('EZE');
  await expect(button(worker, 'Ring Anna Dahl')).toBeHidden();

  await button(worker, 'Ring Rafael Eze').click();
  await expect(worker.getByText('Ringing…')).toBeVisible();
  await expect(
    expert.getByRole('heading', { name: 'Farah Wilson' }),
  ).toBeVisible();
  await expect
    .poll(() => alertsOf(expert))
    .toEqual({
      sounding: true,
      vibrating: true,
      notices: ['Farah Wilson is calling'],
    });
  // Someone who was typing answers nothing.
  await expert.keyboard.type(' \n');
  await button(expert, 'Decline').click();
  await expect(worker.getByText('Declined', { exact: true })).toBeVisible();
  await expect
    .poll(() => alertsOf(expert))
    .toEqual({ sounding: false, vibrating: false, notices: [] });

  await button(worker, 'Ring Rafael Eze').click();
  await button(expert, 'Accept').click();
  await expect(worker.getByText('Accepted')).toBeVisible();
  await button(worker, 'Close').click();
  await Promise.all([joinFromLobby(worker), joinFromLobby(expert)]);
  await expectPicture(expert);

  const anna = await signedIn(team.admin);
  const { sessionId } = await startCall(anna, { title: 'Crusher belt' });
  await anna.ask('ringing', 'ring', { sessionId, uid: team.expert.id });
  await expect(expert.getByText('Anna Dahl is calling')).toBeVisible();
  await expectFramesToAdvance(expert);
  expect((await alertsOf(expert)).sounding).toBe(false);
  await button(expert, 'Leave and answer').click();
  await expect(
    expert.getByRole('heading', { name: 'Crusher belt' }),
  ).toBeVisible();
  await expect(worker.getByText('You are the only one here')).toBeVisible();
});

test('field: ringing that nobody answers is mailed, listed as missed and called back', async ({
  open,
  team,
}) => {
  // Its clock is ten minutes fast.
  const expert = await open({
    as: team.expert,
    prepare: page =>
      page.addInitScript(
        'const now = Date.now; Date.now = () => now() + 600000;',
      ),
  });
  const farah = await signedIn(team.worker);
  const call = await startCall(farah, { title: 'Line 2 gearbox' });
  const ring = { sessionId: call.sessionId, uid: team.expert.id };
  await farah.ask('ringing', 'ring', ring);
  await expect(button(expert, 'Accept')).toBeVisible();
  await farah.ask('ringing', 'hangUp', ring);
  await expect(button(expert, 'Accept')).toBeHidden();
  await expect(expert.getByText('Missed call from Farah Wilson')).toBeVisible();
  await expect(button(expert, 'Join now')).toBeVisible();
  await farah.ask('calls', 'leave', call);
  await expect(expert.getByText('Missed', { exact: true })).toBeVisible();

  const worker = await open({ as: team.worker });
  await expect.poll(() => stored(presencePath(team.worker))).toBeDefined();
  await button(expert, 'Call back').click();
  await expect(button(worker, 'Accept')).toBeVisible();
  await button(expert, 'Invite').click();
  await expect(expert.getByText('Ringing…')).toBeVisible();
  const sessionId = new URL(expert.url()).pathname.split('/').pop();
  const mail = await nextMessage(team.worker.email, () =>
    ageRing(team.worker, sessionId),
  );
  expect(mail.subject).toBe('Rafael Eze is calling you');
  await expect(expert.getByText('No answer · Link mailed')).toBeVisible();
  await expect(worker.getByText('Missed call from Rafael Eze')).toBeVisible();

  await worker.goto(mail.path);
  await joinFromLobby(worker);
  await expect(expert.getByText('In the call', { exact: true })).toBeVisible();
  await expect
    .poll(async () =>
      (await ringRef(team.worker, sessionId).get()).get('state'),
    )
    .toBe('accepted');
});

test('field: a guest is sent the link by mail and by text', async ({
  open,
  team,
}) => {
  const worker = await open({ as: team.worker });
  await inviteFromLobby(worker);
  await openTab(worker, 'Send to a guest');

  const email = newEmail('vendor');
  await field(worker, 'Guest’s email').fill(` ${email.toUpperCase()}`);
  const mail = await nextMessage(email, () =>
    button(worker, 'Send email').click(),
  );
  await expect(worker.getByText(`Sent to ${email}`)).toBeVisible();
  expect(mail.text).toContain(
    await worker.getByTestId('invite-code').innerText(),
  );

  await field(worker, 'Guest’s mobile number').fill('07700 900123');
  await button(worker, 'Send text message').click();
  await expect(worker.getByText(/with its country code/)).toBeVisible();
  await field(worker, 'Guest’s mobile number').fill('+44 (0)7700 900-123');
  const text = await nextMessage('+447700900123', () =>
    button(worker, 'Send text message').click(),
  );
  expect(text.path).toBe(mail.path);

  // As the server answers where the operator has no gateway.
  await worker.route('**/ringing', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { result: { sms: false } },
    }),
  );
  await openTab(worker, 'Ring a colleague');
  await Promise.all([
    worker.waitForResponse('**/ringing'),
    openTab(worker, 'Send to a guest'),
  ]);

  const guest = await open({ path: text.path });
  await giveGuestName(guest);
  await expect(guest.getByTestId('preview')).toBeVisible();
  await expect(field(worker, 'Guest’s email')).toBeVisible();
  await expect(field(worker, 'Guest’s mobile number')).toBeHidden();
});

test('a call that interrupts an unsaved edit ends back in that edit', async ({
  open,
  team,
}) => {
  const caller = await signedIn(team.worker);
  const [admin, { sessionId }] = await Promise.all([
    open({ as: team.admin, path: '/manuals', scene: '180x320@2' }),
    startCall(caller),
  ]);
  await button(admin, 'Create first manual').click();
  await field(admin, 'Title').fill('Bleed the feed pump');
  await caller.ask('ringing', 'ring', { sessionId, uid: team.admin.id });
  await button(admin, 'Accept').click();
  await joinFromLobby(admin);
  await leaveCall(admin);
  await expect(field(admin, 'Title')).toBeVisible();
  await expect(field(admin, 'Title')).toHaveValue('Bleed the feed pump');
});
