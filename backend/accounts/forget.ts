import { FieldValue } from 'firebase-admin/firestore';
import { DELETED_USER } from '../../core/accounts/model';
import { forgetRinging } from '../ringing/rings';
import { invitationRef } from './invitations';
import { voidLinksOf } from './links';
import { readUser, removeSignIn, userRef } from './users';

/** Removes a user's sign-in, name and address, and leaves a document that reads "Deleted user". Safe to repeat. */
export async function forgetAccount(uid: string) {
  const user = await readUser(uid);
  if (!user) {
    return;
  }
  await removeSignIn(uid);
  await Promise.all([
    forgetRinging(user),
    voidLinksOf(uid),
    invitationRef(user.orgId, user.email).delete(),
  ]);
  await userRef(uid).update({
    displayName: DELETED_USER,
    email: '',
    active: false,
    // Without these, no list of members holds the document.
    sortName: FieldValue.delete(),
    searchKeys: FieldValue.delete(),
  });
}
