import { LINK_LIFETIMES } from '../../core/accounts/limits';
import {
  ROLE_NAMES,
  type LinkPurpose,
  type Role,
} from '../../core/accounts/model';
import type { Letter } from '../delivery/mail';

const lifetime = (purpose: LinkPurpose) =>
  `The link works once, for ${LINK_LIFETIMES[purpose].words}.`;

export const invitationLetter = (
  link: string,
  orgName: string,
  role: Role,
  inviterName?: string,
): Letter => ({
  subject: `Join ${orgName} on Overshoulder`,
  heading: `Join ${orgName}`,
  message: `${inviterName ? `${inviterName} invites you` : 'You are invited'} to Overshoulder, where a worker shows a machine and an expert marks the very part, live. Your role will be ${ROLE_NAMES[role]}. Choose a name and a password to begin.`,
  button: { label: 'Accept the invitation', link },
  footnote: `${lifetime('join')} If you did not expect it, ignore this mail: no account is made.`,
});

export const ACCESS_LETTERS = {
  signIn: (link: string, orgName: string): Letter => ({
    subject: 'Your Overshoulder sign-in link',
    heading: `Sign in to ${orgName}`,
    message:
      'Open this link on the device where you want to use Overshoulder. You need no password.',
    button: { label: 'Sign in', link },
    footnote: `${lifetime('signIn')} Do not forward it. If you did not ask for it, ignore this mail.`,
  }),
  reset: (link: string, orgName: string): Letter => ({
    subject: 'Choose a new Overshoulder password',
    heading: 'Choose a new password',
    message: `Someone asked to reset the password of your account at ${orgName}.`,
    button: { label: 'Choose a password', link },
    footnote: `${lifetime('reset')} If you did not ask for it, ignore this mail: your password stays as it is.`,
  }),
};
