import { formatCode, inviteLink, type Invite } from '../../core/calls/invite';
import type { Letter } from '../delivery/mail';

/** Who asks someone into which call. */
export interface Summons {
  appUrl: string;
  invite: Invite;
  callerName: string;
  title: string;
}

const theCall = (title: string) => (title ? `the call “${title}”` : 'a call');

/** A member's link goes through their sign-in, so that they do not join as a guest. */
export const memberLetter = (
  { appUrl, invite, callerName, title }: Summons,
  sessionId: string,
): Letter => ({
  subject: `${callerName} is calling you`,
  heading: `${callerName} is calling you`,
  message: `${callerName} rang you for ${theCall(title)} and could not reach you in the app.`,
  button: { label: 'Join the call', link: `${appUrl}/call/${sessionId}` },
  code: formatCode(invite.code),
  footnote: 'The link and the code work until the call ends.',
});

export const guestLetter = (
  { appUrl, invite, callerName, title }: Summons,
  orgName: string,
): Letter => ({
  subject: `${callerName} invites you to a video call`,
  heading: `Join ${callerName} now`,
  message: `${callerName} of ${orgName} invites you to ${theCall(title)}. It opens in your browser, on a phone or a PC, and you need no account.`,
  button: { label: 'Join the call', link: inviteLink(appUrl, invite.token) },
  code: formatCode(invite.code),
  footnote:
    'The link and the code work until the call ends. If you did not expect them, ignore this mail.',
});

export const guestText = ({ appUrl, invite, callerName }: Summons) =>
  `${callerName} invites you to a video call: ${inviteLink(appUrl, invite.token)}\nCode: ${formatCode(invite.code)}`;
