import { LoadingPage } from '../../../components/Page/LoadingPage';
import { useMailedLink } from '../../../hooks/accounts/useMailedLink';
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
  const { link, error, retry, redeem } = useMailedLink(
    token,
    navigation.goBack,
  );

  if (!link && !error) {
    return <LoadingPage />;
  }
  if (link?.state !== 'open') {
    return (
      <LinkProblem
        link={link}
        error={error}
        retry={retry}
        onBack={navigation.goBack}
      />
    );
  }
  const Form = FORMS[link.purpose];
  return <Form link={link} token={token} redeem={redeem} />;
}
