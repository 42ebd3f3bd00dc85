import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { AccountsApi } from '../../core/accounts/api';
import type { Invitation, User } from '../../core/accounts/model';
import { findableBy } from '../../core/accounts/search';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { notNow } from '../shared/errors';
import { hashedId } from '../shared/firestore';
import { invitationById, type StoredInvitation } from './invitations';
import { deadLink, linkIn, linkRef, redeemLink, voidLinksOf } from './links';
import { organisationName, syncSignIn, userAt, userIn, userRef } from './users';

async function activeUser(uid: string, transaction: Transaction) {
  const user = userIn(await transaction.get(userRef(uid)));
  if (!user?.active) {
    throw deadLink('unknown');
  }
  return user;
}

/** An admin on their way out could otherwise invite themselves back in. */
async function requireInviter(
  { inviterId, role }: StoredInvitation,
  transaction: Transaction,
) {
  const inviter =
    inviterId && userIn(await transaction.get(userRef(inviterId)));
  if (
    inviter &&
    (!inviter.active || (role === 'admin' && inviter.role !== 'admin'))
  ) {
    throw notNow(
      'The person who invited you is no longer an admin. Ask for a new invitation.',
    );
  }
}

/** The token carries no claims, since those would outlive a change of role. */
async function admit(user: Member, password?: string) {
  await syncSignIn(user, password);
  return { customToken: await getAuth().createCustomToken(user.id) };
}

/** What the holder of a mailed link can do with it. */
export const linkHandlers = {
  async previewLink({ token }) {
    const link = linkIn(await linkRef(hashedId(token)).get());
    if (link.state !== 'open') {
      return link;
    }
    const { purpose, subjectId } = link;
    const ref = (purpose === 'join' ? invitationById : userRef)(subjectId);
    const subject = (await ref.get()).data() as Invitation | User | undefined;
    if (!subject) {
      return { state: 'unknown', purpose };
    }
    return {
      state: 'open',
      purpose,
      email: subject.email,
      name: 'name' in subject ? subject.name : subject.displayName,
      role: subject.role,
      orgName: await organisationName(subject.orgId),
    };
  },

  signIn: async ({ token }) =>
    admit(await redeemLink(token, 'signIn', activeUser)),

  // Firebase ends a user's other sign-ins when their password changes.
  async reset({ token, password }) {
    const user = await redeemLink(token, 'reset', activeUser);
    await voidLinksOf(user.id);
    return admit(user, password);
  },

  // If this stops after the transaction, "Forgot password" completes the account.
  async join({ token, name, password }) {
    const member = await redeemLink(token, 'join', async (id, transaction) => {
      const stored = await transaction.get(invitationById(id));
      if (!stored.exists) {
        throw deadLink('unknown');
      }
      const invitation = stored.data() as StoredInvitation;
      const { orgId, email, role } = invitation;
      await requireInviter(invitation, transaction);
      if (await userAt(email, transaction)) {
        throw notNow(
          'This address has an account in another organisation. Ask for an invitation to a different address.',
        );
      }
      const uid = randomUUID();
      const user = {
        orgId,
        email,
        role,
        displayName: name,
        active: true,
        createdAt: Timestamp.now(),
        ...findableBy(name, email),
      };
      transaction.create(userRef(uid), user).delete(stored.ref);
      return { ...user, id: uid };
    });
    return admit(member, password);
  },
} satisfies Partial<Handlers<AccountsApi>>;
