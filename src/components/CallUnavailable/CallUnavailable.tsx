import PhoneOff from 'lucide-react-native/icons/phone-off';
import { CODE_NOT_VALID } from '../../../core/calls/invite';
import { LoadingPage } from '../Page/LoadingPage';
import { MessagePage } from '../Page/MessagePage';

interface Props {
  lookUp: { error?: string; retry(): void };
  onBack(): void;
}

/** Shown while a call is looked up, and when it turns out that it cannot be entered. */
export function CallUnavailable({ lookUp: { error, retry }, onBack }: Props) {
  if (!error) {
    return <LoadingPage />;
  }
  const explanation =
    error === CODE_NOT_VALID
      ? {
          title: error,
          line: 'The call has ended or its invite has changed. Ask for a new one.',
        }
      : {
          title: 'You cannot join right now',
          line: error,
          action: { label: 'Try again', onPress: retry },
        };
  return (
    <MessagePage
      icon={PhoneOff}
      tone="red"
      {...explanation}
      exit={{ label: 'Go back', onPress: onBack }}
    />
  );
}
