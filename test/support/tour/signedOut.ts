import type { Guide } from '.';
import { button, field } from '../browser/app';
import { giveGuestName, joinFromLobby, leaveCall } from '../browser/call';
import { createCall } from '../calls';
import { signedIn } from '../people';
import { nextMessage } from '../outbox';

export async function signedOut({ open, team, stop }: Guide) {
  const page = await open({ scene: null, permissions: ['microphone'] });
  await stop(page, 'sign-in', 'Invited as a guest?');
  await button(page, 'Sign in').click();
  await stop(page, 'sign-in-errors', 'Enter your password');

  await field(page, 'Email').fill(team.worker.email);
  await button(page, 'Email me a link').click();
  await stop(page, 'magic-link', 'Send link');
  const { path } = await nextMessage(team.worker.email, () =>
    button(page, 'Send link').click(),
  );
  await stop(page, 'magic-link-sent', 'Check your mail');
  await page.goto(path);
  await stop(page, 'magic-link-opened', 'Continue as');

  await page.goto(`/join/${'0'.repeat(32)}`);
  await stop(page, 'code-not-valid', 'Code not valid');
  await page.goto(
    `/join/${(await createCall(await signedIn(team.expert))).token}`,
  );
  await stop(page, 'guest-name', 'Join as a guest');
  await giveGuestName(page);
  await stop(page, 'lobby-camera-refused', 'may not use your camera');
  await joinFromLobby(page);
  await stop(page, 'call-audio-only', 'Your camera is off');
  await leaveCall(page);
  await stop(page, 'guest-left', 'You left the call.');
}
