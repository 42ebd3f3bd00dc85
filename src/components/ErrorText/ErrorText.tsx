import { AppText } from '../AppText/AppText';

/** An inline error, read out when it appears. Shows nothing without a message. */
export function ErrorText({ message }: { message?: string }) {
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
