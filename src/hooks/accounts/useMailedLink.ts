import { useCallback } from 'react';
import type { AccountsApi } from '../../../core/accounts/api';
import type { LinkPurpose } from '../../../core/accounts/model';
import type { Sent } from '../../../core/api';
import { askAccounts, signInByLink } from '../../services/account/access';
import { notifyError } from '../../services/notices';
import { useAccount } from '../useAccount';
import { useLoaded } from '../useLoaded';

/** What a mailed link would do, and the way to use it up. `leave` closes its screen. */
export function useMailedLink(token: string, leave: () => void) {
  const { status } = useAccount();
  const { value: link, ...lookUp } = useLoaded(
    useCallback(() => askAccounts('previewLink', { token }), [token]),
  );

  async function redeem<Purpose extends LinkPurpose>(
    purpose: Purpose,
    input: Sent<AccountsApi[Purpose]>,
  ) {
    const { customToken } = await askAccounts<LinkPurpose>(purpose, input);
    if (status === 'signedOut') {
      await signInByLink(customToken);
    } else {
      // The screen goes with their sign-in, so it cannot show a failure.
      leave();
      await signInByLink(customToken).catch(notifyError);
    }
  }

  return { ...lookUp, link, redeem };
}

export type Redeem = ReturnType<typeof useMailedLink>['redeem'];
