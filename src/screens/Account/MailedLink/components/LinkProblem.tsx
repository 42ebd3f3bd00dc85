import Unlink from 'lucide-react-native/icons/unlink';
import {
  DEAD_LINKS,
  type LinkPreview,
  type OpenLink,
} from '../../../../../core/accounts/api';
import { LINK_LIFETIMES } from '../../../../../core/accounts/limits';
import { MessagePage } from '../../../../components/Page/MessagePage';

type Dead = Exclude<LinkPreview, OpenLink>;

function advice({ state, purpose }: Dead) {
  if (state === 'unknown' || !purpose) {
    return 'It was withdrawn, replaced or cut short. Open the link in the newest mail, or ask for another.';
  }
  const rule = `It works once, for ${LINK_LIFETIMES[purpose].words}.`;
  if (purpose !== 'join') {
    return `${rule} Ask for a new one on the sign-in screen.`;
  }
  return state === 'used'
    ? 'The account is already set up. Sign in with its email address and password.'
    : `${rule} Ask your admin to send the invitation again.`;
}

interface Props {
  /** Missing if the link could not be checked. */
  link?: Dead;
  error?: string;
  retry(): void;
  onBack(): void;
}

export function LinkProblem({ link, error, retry, onBack }: Props) {
  return (
    <MessagePage
      icon={Unlink}
      tone="amber"
      title={link ? DEAD_LINKS[link.state] : 'The link could not be checked'}
      line={link ? advice(link) : error}
      action={link ? undefined : { label: 'Try again', onPress: retry }}
      exit={{ label: 'Continue to Overshoulder', onPress: onBack }}
    />
  );
}
