import * as z from 'zod';
import { lineField, tidyLine } from '../fields';

export const ROLES = ['worker', 'expert', 'admin'] as const;
export type Role = (typeof ROLES)[number];
export const ROLE_NAMES: Record<Role, string> = {
  worker: 'Frontline worker',
  expert: 'Remote expert',
  admin: 'Admin',
};

export const NAME_MAX = 60;

/** organisations/{id} */
export interface Organisation<Time = number> {
  name: string;
  createdAt: Time;
}

/** users/{uid} */
export interface User<Time = number> {
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  active: boolean;
  createdAt: Time;
}

/** The claims of a guest's token, which is good for one call. */
export interface GuestClaims {
  sessionId: string;
  guestName: string;
  inviteVersion: number;
}

export const nameField = lineField(NAME_MAX).min(1, 'Enter your name');

export const emailField = z
  .string()
  .overwrite(text => tidyLine(text).toLowerCase())
  .min(1, 'Enter your email address')
  .max(254, 'That email address is too long')
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an email address like name@company.com',
    }),
  );

export const signInForm = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password'),
});
