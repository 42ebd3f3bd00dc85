import { useCallback } from 'react';
import { LoadingPage } from '../../../components/Page/LoadingPage';
import { useAccount } from '../../../hooks/useAccount';
import { useLoaded } from '../../../hooks/useLoaded';
import { askAccounts, signInByLink } from '../../../services/account/access';
import { notifyError } from '../../../services/notices';
import type { MailedLinkScreenProps } from '../../../types/navigation';
import { JoinForm, ResetForm, SignInForm } from './components/LinkForms';
import { LinkProblem } from './components/LinkProblem';

const FORMS = { join: JoinForm, signIn: SignInForm, reset: ResetForm };

/** Where a mailed link leads. Only a press uses it up, so a mail filter that opens it does no harm. */
export default function MailedLinkScreen({
  navigation,
  route,
}: MailedLinkScreenProps) {
  const { token } = route.params;
  const { status } = useAccount();
  const preview = useLoaded(
    useCallback(() => askAccounts('previewLink', { token }), [token]),
  );
  const link = preview.value;

  async function enter({ customToken }: { customToken: string }) {
    if (status === 'signedOut') {
      await signInByLink(customToken);
    } else {
      // This screen goes with their sign-in, so it cannot show a failure.
      navigation.goBack();
      await signInByLink(customToken).catch(notifyError);
    }
  }

  if (!link && !preview.error) {
    return <LoadingPage />;
  }
  if (link?.state !== 'open') {
    return <LinkProblem {...preview} link={link} onBack={navigation.goBack} />;
  }
  const Form = FORMS[link.purpose];
  return <Form link={link} token={token} onRedeemed={enter} />;
}
