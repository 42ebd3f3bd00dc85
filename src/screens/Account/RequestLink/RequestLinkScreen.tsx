import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import * as z from 'zod';
import { LINK_LIFETIMES } from '../../../../core/accounts/limits';
import { emailField } from '../../../../core/accounts/model';
import { AppText } from '../../../components/AppText/AppText';
import { Banner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { EMAIL_INPUT } from '../../../components/TextField/emailInput';
import { TextField } from '../../../components/TextField/TextField';
import { WelcomePage } from '../../../components/WelcomePage/WelcomePage';
import { useForm } from '../../../hooks/useForm';
import { askAccounts } from '../../../services/account/access';
import type { SignedOutScreenProps } from '../../../types/navigation';

const requestForm = z.object({ email: emailField });

const WORDS = {
  signIn: {
    title: 'Sign in with a link',
    promise: 'We will mail you a link that signs you in without a password.',
  },
  reset: {
    title: 'Forgot your password?',
    promise: 'We will mail you a link to choose a new one.',
  },
};

/** Asks for a magic link, or for a link that resets the password. */
export default function RequestLinkScreen({
  navigation,
  route,
}: SignedOutScreenProps<'MagicLink' | 'ForgotPassword'>) {
  const purpose = route.name === 'MagicLink' ? 'signIn' : 'reset';
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm(
    requestForm,
    { email: route.params?.email ?? '' },
    async ({ email }) => {
      await askAccounts('requestLink', { email, purpose });
      setSentTo(email);
    },
  );

  return (
    <WelcomePage
      title={sentTo ? 'Check your mail' : WORDS[purpose].title}
      below={
        <Button
          kind="link"
          label="Back to sign in"
          onPress={navigation.goBack}
        />
      }
    >
      {sentTo ? (
        <>
          <Banner
            icon={MailCheck}
            tone="green"
            text={`If ${sentTo} belongs to a member, a link is on its way.`}
          />
          <AppText color="secondary">
            It works once, for {LINK_LIFETIMES[purpose].words}. If nothing
            arrives, look in your junk folder or ask your admin.
          </AppText>
          <Button
            kind="soft"
            label="Send another link"
            onPress={() => setSentTo(undefined)}
          />
        </>
      ) : (
        <>
          <AppText color="secondary">{WORDS[purpose].promise}</AppText>
          <TextField
            {...EMAIL_INPUT}
            label="Your email"
            autoFocus
            returnKeyType="send"
            onSubmitEditing={form.submit}
            {...form.field('email')}
          />
          <ErrorText message={form.error} />
          <Button label="Send link" busy={form.busy} onPress={form.submit} />
        </>
      )}
    </WelcomePage>
  );
}
