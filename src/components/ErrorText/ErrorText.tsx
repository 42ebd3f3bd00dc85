import { useEffect } from 'react';
import { readOut } from '../../services/notices';
import { AppText } from '../AppText/AppText';

/** An inline error, read out when it appears. Shows nothing without a message. */
export function ErrorText({ message }: { message?: string }) {
  useEffect(() => {
    if (message) {
      readOut(message);
    }
  }, [message]);
  return message ? (
    <AppText
      role="alert"
      aria-live="assertive"
      variant="label"
      color="dangerText"
    >
      {message}
    </AppText>
  ) : null;
}
