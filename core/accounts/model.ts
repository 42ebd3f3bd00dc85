import * as z from 'zod';
import { lineField, tidyLine } from '../fields';
import { PASSWORD_MAX, PASSWORD_MIN, type LINK_LIFETIMES } from './limits';

export const ROLES = ['worker', 'expert', 'admin'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_NAMES: Record<Role, string> = {
  worker: 'Frontline worker',
  expert: 'Remote expert',
  admin: 'Admin',
};

export const NAME_MAX = 60;
export const DELETED_USER = 'Deleted user';

/** organisations/{id} */
export interface Organisation<Time = number> {
  name: string;
  createdAt: Time;
}

/** users/{uid}, stored with the fields of `Findable`. A deleted user has neither those nor an address. */
export interface User<Time = number> {
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
  /** Set from the moment that the deletion of their data begins. */
  deleted?: boolean;
  createdAt: Time;
}

/** invitations/{id}: someone whom an admin has asked to join. */
export interface Invitation<Time = number> {
  orgId: string;
  email: string;
  /** A suggestion, which may be empty. */
  name: string;
  role: Role;
  invitedAt: Time;
  expiresAt: Time;
}

/** What a mailed link does: accept an invitation, sign in, or set a new password. */
export type LinkPurpose = keyof typeof LINK_LIFETIMES;

/** The claims of a guest's token, which is good for one call. */
export interface GuestClaims {
  sessionId: string;
  guestName: string;
  inviteVersion: number;
}

export const nameField = lineField(NAME_MAX).min(1, 'Enter your name');

export const roleField = z.enum(ROLES, 'That role is not known');

// Letters of any script, but nothing that a mail header gives a meaning to.
const ADDRESS =
  /^[^\s@"(),:;<>[\\\]]{1,64}@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export const emailField = z
  .string()
  .overwrite(text => tidyLine(text).toLowerCase())
  .min(1, 'Enter an email address')
  .max(254, 'That email address is too long')
  .pipe(
    z.email({
      pattern: ADDRESS,
      error: 'Enter an email address like name@company.com',
    }),
  );

export const passwordField = z
  .string()
  .min(PASSWORD_MIN, `Use at least ${PASSWORD_MIN} characters`)
  .max(PASSWORD_MAX, `Use at most ${PASSWORD_MAX} characters`);

export const signInForm = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password'),
});
