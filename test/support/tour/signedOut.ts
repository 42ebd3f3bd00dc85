import { CUT, field } from '../browser/app';
import { enterCode } from '../browser/call';
import { nextMessage } from '../outbox';
import { anonymous, newEmail, signedIn } from '../people';
import { tap, visit, type Guide } from './guide';

export async function signedOut({ open, team, stop }: Guide) {
  const invitee = {
    email: newEmail('new'),
    name: 'Ines Moreau',
    role: 'worker',
  };
  const [page, invitation, reset] = await Promise.all([
    open(),
    nextMessage(invitee.email, async () =>
      (await signedIn(team.admin)).ask('accounts', 'invite', {
        invitees: [invitee],
      }),
    ),
    nextMessage(team.expert.email, () =>
      anonymous().ask('accounts', 'requestLink', {
        email: team.expert.email,
        purpose: 'reset',
      }),
    ),
  ]);
  await stop(page, 'sign-in', 'Invited as a guest?');
  await enterCode(page, '482');
  await tap(page, 'Sign in');
  await stop(page, 'sign-in-errors', ['Enter your password', 'Code not valid']);
  await page.setNetwork(CUT);
  await tap(page, 'Forgot password?');
  await stop(page, 'forgot-password-offline', ['Send link', 'You are offline']);
  await page.setNetwork();
  await tap(page, 'Back to sign in');

  await field(page, 'Email').fill(team.worker.email);
  await tap(page, 'Email me a link');
  await stop(page, 'magic-link', 'Send link');
  const magic = await nextMessage(team.worker.email, () =>
    tap(page, 'Send link'),
  );
  await stop(page, 'magic-link-sent', 'Check your mail');
  for (const [name, address, sign] of [
    ['link-not-valid', '/account/0', 'This link is not valid'],
    ['set-up-account', invitation.path, 'Create account'],
    ['new-password', reset.path, 'Save and sign in'],
    ['magic-link-opened', magic.path, 'Continue as'],
  ]) {
    await visit(page, address);
    await stop(page, name, sign);
  }

  // This screen comes only with an error, which is therefore the one that may be logged.
  await page.route(/MemberStack/, route => route.abort());
  await tap(page, /^Continue as/);
  await stop(page, 'screen-failed', 'This screen did not open');
  const others = page.problems.filter(text => !/MemberStack/.test(text));
  page.problems.splice(0, Infinity, ...others);
}
