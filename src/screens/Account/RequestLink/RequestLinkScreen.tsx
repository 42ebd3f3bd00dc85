import MailCheck from 'lucide-react-native/icons/mail-check';
import { LINK_LIFETIMES } from '../../../../core/accounts/limits';
import { AppText } from '../../../components/AppText/AppText';
import { Banner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { EMAIL_INPUT } from '../../../components/TextField/emailInput';
import { TextField } from '../../../components/TextField/TextField';
import { WelcomePage } from '../../../components/WelcomePage/WelcomePage';
import { useLinkRequest } from '../../../hooks/accounts/useSignIn';
import type { SignedOutScreenProps } from '../../../types/navigation';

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

export default function RequestLinkScreen({
  navigation,
  route,
}: SignedOutScreenProps<'MagicLink' | 'ForgotPassword'>) {
  const purpose = route.name === 'MagicLink' ? 'signIn' : 'reset';
  const { form, sentTo, askAgain } = useLinkRequest(
    purpose,
    route.params?.email,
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
          <Button kind="soft" label="Send another link" onPress={askAgain} />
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
