import { askRinging } from '../../services/ringing/rings';
import { useLoaded } from '../useLoaded';

const loadChannels = () => askRinging('channels', {});

/** The ways to send a guest a call's code and link. `text` is there only if the operator has a gateway. */
export function useGuestInvites(sessionId: string) {
  const { value: channels, error } = useLoaded(loadChannels);
  return {
    mail: (email: string) => askRinging('mailGuest', { sessionId, email }),
    text: channels?.sms
      ? (phone: string) => askRinging('textGuest', { sessionId, phone })
      : undefined,
    error,
  };
}
