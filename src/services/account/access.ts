import { runTransaction } from 'firebase/firestore';
import type { AccountsApi } from '../../../core/accounts/api';
import { findableBy } from '../../../core/accounts/search';
import { openAfterSignIn, wantedPath } from '../destination';
import { db, docAt } from '../documents';
import { serverDomain } from '../server';
import { currentUid, endSignIn, signInWithToken } from './session';

export const askAccounts = serverDomain<AccountsApi>('accounts');

/** Signs in with what a mailed link was redeemed for, in place of whoever is signed in. */
export async function signInByLink(customToken: string) {
  if (currentUid()) {
    await endSignIn();
  }
  // A browser's address is still that of the link, which is now used.
  openAfterSignIn(wantedPath() ?? '/');
  await signInWithToken(customToken);
}

/** A transaction fails at once when offline, where a plain write would wait. */
export const saveOwnName = (
  { id, email }: { id: string; email: string },
  displayName: string,
) =>
  runTransaction(
    db(),
    async transaction => {
      transaction.update(docAt(`users/${id}`), {
        displayName,
        ...findableBy(displayName, email),
      });
    },
    { maxAttempts: 1 },
  );
