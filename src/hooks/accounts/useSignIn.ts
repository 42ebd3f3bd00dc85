import { useState } from 'react';
import * as z from 'zod';
import { emailField, signInForm } from '../../../core/accounts/model';
import { askAccounts } from '../../services/account/access';
import { signInWithPassword } from '../../services/account/session';
import { useAccount } from '../useAccount';
import { useForm } from '../useForm';

const requestForm = z.object({ email: emailField });

/** The password form. Its error also says why the last sign-in was ended. */
export function useSignInForm() {
  const account = useAccount();
  const form = useForm(
    signInForm,
    { email: '', password: '' },
    ({ email, password }) => signInWithPassword(email, password),
  );
  const reason = account.status === 'signedOut' ? account.reason : undefined;
  return { ...form, error: form.error ?? reason };
}

/** Asks for a magic link, or for a link that resets the password. */
export function useLinkRequest(purpose: 'signIn' | 'reset', typedEmail = '') {
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(
    requestForm,
    { email: typedEmail },
    async ({ email }) => {
      await askAccounts('requestLink', { email, purpose });
      setSentTo(email);
    },
  );
  return { form, sentTo, askAgain: () => setSentTo(undefined) };
}
