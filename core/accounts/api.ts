import * as z from 'zod';
import { takes } from '../api';
import { idField, lineField } from '../fields';
import { INVITEES_PER_REQUEST } from './limits';
import {
  emailField,
  NAME_MAX,
  nameField,
  passwordField,
  roleField,
  type LinkPurpose,
  type Role,
} from './model';

export type DeadLink = 'used' | 'expired' | 'unknown';

/** What a mailed link would do, for the person who holds it. */
export type LinkPreview =
  { state: DeadLink; purpose: LinkPurpose | null } | OpenLink;

export interface OpenLink {
  state: 'open';
  purpose: LinkPurpose;
  email: string;
  name: string;
  role: Role;
  orgName: string;
}

export const DEAD_LINKS: Record<DeadLink, string> = {
  used: 'This link has been used',
  expired: 'This link has expired',
  unknown: 'This link is not valid',
};

const inviteeField = z.object({
  email: emailField,
  name: lineField(NAME_MAX),
  role: roleField,
});
export type Invitee = z.infer<typeof inviteeField>;

export type InviteOutcome =
  'invited' | 'member' | 'deactivated' | 'tooOften' | 'notMailed';

const withLink = z.object({ token: z.string().max(200, DEAD_LINKS.unknown) });
type SignInPass = { customToken: string };

export const accountsApi = {
  /** Answers the same whether or not the address is registered. */
  requestLink: takes(
    z.object({ email: emailField, purpose: z.enum(['signIn', 'reset']) }),
  ).gives(),
  previewLink: takes(withLink).gives<LinkPreview>(),
  signIn: takes(withLink).gives<SignInPass>(),
  reset: takes(
    withLink.extend({ password: passwordField }),
  ).gives<SignInPass>(),
  join: takes(
    withLink.extend({ name: nameField, password: passwordField }),
  ).gives<SignInPass>(),

  /** Inviting an address again replaces its invitation and its link. */
  invite: takes(
    z.object({
      invitees: z.array(inviteeField).min(1).max(INVITEES_PER_REQUEST),
    }),
  ).gives<InviteOutcome[]>(),
  withdraw: takes(z.object({ email: emailField })).gives(),
  changeMember: takes(
    z.object({
      uid: idField,
      role: roleField.optional(),
      active: z.boolean().optional(),
    }),
  ).gives(),
};
export type AccountsApi = typeof accountsApi;
