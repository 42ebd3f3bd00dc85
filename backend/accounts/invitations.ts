import { Timestamp } from 'firebase-admin/firestore';
import type { Invitee } from '../../core/accounts/api';
import type { Invitation } from '../../core/accounts/model';
import { findableBy, type Findable } from '../../core/accounts/search';
import { composeMail } from '../delivery/mail';
import type { Member } from '../shared/caller';
import { db, hashedId } from '../shared/firestore';
import { invitationLetter } from './letters';
import { drawLink, linkAddress, linkRef } from './links';
import { organisationName } from './users';

export interface StoredInvitation extends Invitation<Timestamp>, Findable {
  linkId: string;
  /** The admin who sent it. The operator's have none. */
  inviterId?: string;
}

export const invitationById = (id: string) => db().doc(`invitations/${id}`);

/** An organisation has at most one invitation for an address. */
export const invitationRef = (orgId: string, email: string) =>
  invitationById(hashedId(`${orgId}:${email}`));

/** Stores an invitation in place of any earlier one, and gives its link and the mail to send. */
export async function issueInvitation(
  appUrl: string,
  orgId: string,
  invitee: Invitee,
  inviter?: Member,
) {
  const { email, name, role } = invitee;
  const ref = invitationRef(orgId, email);
  const { token, linkId, link } = drawLink('join', ref.id);
  const invitation: StoredInvitation = {
    ...invitee,
    ...findableBy(name, email),
    orgId,
    linkId,
    ...(inviter && { inviterId: inviter.id }),
    invitedAt: Timestamp.now(),
    expiresAt: link.expiresAt,
  };
  await db().runTransaction(async transaction => {
    const earlier = await transaction.get(ref);
    if (earlier.exists) {
      transaction.delete(linkRef(earlier.get('linkId')));
    }
    transaction.set(ref, invitation).create(linkRef(linkId), link);
  });
  const address = linkAddress(appUrl, token);
  const orgName = await organisationName(orgId);
  return {
    address,
    mail: composeMail(
      email,
      invitationLetter(address, orgName, role, inviter?.displayName),
    ),
  };
}

export const withdrawInvitation = (orgId: string, email: string) =>
  db().runTransaction(async transaction => {
    const stored = await transaction.get(invitationRef(orgId, email));
    if (stored.exists) {
      transaction.delete(stored.ref).delete(linkRef(stored.get('linkId')));
    }
  });
