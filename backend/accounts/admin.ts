import { HttpsError } from 'firebase-functions/https';
import type {
  AccountsApi,
  Invitee,
  InviteOutcome,
} from '../../core/accounts/api';
import type { Ports } from '../ports';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { logFailure } from '../shared/errors';
import { hourly, limitRate } from '../shared/rateLimit';
import { issueInvitation, withdrawInvitation } from './invitations';
import { changeMember } from './members';
import { userAt } from './users';

const REQUESTS_PER_ORGANISATION = 100;
const INVITATIONS_PER_ADDRESS = 3;
/** Mail servers allow a sender only a few connections. */
const MAILS_AT_ONCE = 3;
const TOO_MANY = 'Too many invitations. Try again in an hour.';

async function inviteOne(
  invitee: Invitee,
  admin: Member,
  ports: Ports,
): Promise<InviteOutcome> {
  const { orgId } = admin;
  // A member of another organisation is invited like anyone, or the answer would give them away.
  const user = await userAt(invitee.email);
  if (user?.orgId === orgId) {
    return user.active ? 'member' : 'deactivated';
  }
  try {
    await limitRate(
      [hourly(`invited:${orgId}:${invitee.email}`, INVITATIONS_PER_ADDRESS)],
      TOO_MANY,
    );
    const { mail } = await issueInvitation(
      ports.appUrl(),
      orgId,
      invitee,
      admin,
    );
    await ports.mail().send(mail);
    return 'invited';
  } catch (error) {
    if (error instanceof HttpsError && error.code === 'resource-exhausted') {
      return 'tooOften';
    }
    logFailure('An invitation was not mailed', { orgId })(error);
    return 'notMailed';
  }
}

/** What an admin does with the members of their own organisation. */
export const adminHandlers = {
  async invite({ invitees }, caller, ports) {
    const admin = await caller.admin();
    await limitRate(
      [hourly(`invitations:${admin.orgId}`, REQUESTS_PER_ORGANISATION)],
      TOO_MANY,
    );
    const outcomes: InviteOutcome[] = [];
    while (outcomes.length < invitees.length) {
      const next = invitees.slice(
        outcomes.length,
        outcomes.length + MAILS_AT_ONCE,
      );
      outcomes.push(
        ...(await Promise.all(next.map(one => inviteOne(one, admin, ports)))),
      );
    }
    return outcomes;
  },

  withdraw: async ({ email }, caller) =>
    withdrawInvitation((await caller.admin()).orgId, email),

  changeMember: async ({ uid, ...changes }, caller) =>
    changeMember((await caller.admin()).orgId, uid, changes),
} satisfies Partial<Handlers<AccountsApi>>;
