import type { AccountsApi } from '../../../core/accounts/api';
import { findableBy } from '../../../core/accounts/search';
import { openAfterSignIn, wantedPath } from '../destination';
import { docAt, writeNow } from '../documents';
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

export const saveOwnName = (
  { id, email }: { id: string; email: string },
  displayName: string,
) =>
  writeNow(transaction =>
    transaction.update(docAt(`users/${id}`), {
      displayName,
      ...findableBy(displayName, email),
    }),
  );
