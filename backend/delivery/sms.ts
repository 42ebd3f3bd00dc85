import * as z from 'zod';
import { readSettings, tlsAddress } from '../../core/settings';

export interface Sms {
  /** In international form, such as +447700900123. */
  to: string;
  text: string;
}

/** Resolves once a gateway has taken the message. */
export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

const TIMEOUT_MS = 10_000;

/** Posts each message as JSON to a gateway that answers 2xx when it has taken it. */
export const gatewaySender = (url: string, token: string): SmsSender => ({
  async send(sms) {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify(sms),
      // A redirect could lead off TLS.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw new Error(`The gateway answered ${response.status}.`);
    }
  },
});

/** The operator's gateway, or null if they have set none. */
export function smsSender(source: Record<string, unknown>) {
  if (!source.SMS_URL) {
    return null;
  }
  const settings = readSettings(
    { SMS_URL: tlsAddress, SMS_TOKEN: z.string() },
    source,
  );
  // As it was given: a gateway may need its closing slash.
  return gatewaySender(String(source.SMS_URL), settings.SMS_TOKEN);
}
