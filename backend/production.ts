import * as z from 'zod';
import { readSettings, tlsAddress } from '../core/settings';
import { readRelaySettings } from './calls/relay';
import { readChatSecret } from './chat/wrapping';
import { smsSender } from './delivery/sms';
import { smtpSender } from './delivery/smtp';
import type { BlobStore } from './media/blobs';
import { createS3Store, readStoreSettings } from './media/s3';
import type { Ports } from './ports';
import { STANDARD_PLAN } from './recording/settings';

type Source = Record<string, unknown>;

/** The settings that Cloud Functions keeps as secrets. */
export const SECRETS = [
  'CHAT_SECRET',
  'S3_SECRET_KEY',
  'SMS_TOKEN',
  'SMTP_PASSWORD',
  'TURN_SECRET',
];

export const readGeneralSettings = (source: Source) =>
  readSettings(
    {
      APP_URL: tlsAddress,
      SERVICE_ACCOUNT_ID: z.email("must be a service account's address"),
    },
    source,
  );

/** The operator's own servers, by the addresses in their settings. */
export function productionPorts(source: Source): Ports {
  let blobs: BlobStore | undefined;
  return {
    appUrl: () => readGeneralSettings(source).APP_URL,
    blobs: () => (blobs ??= createS3Store(readStoreSettings(source))),
    chatSecret: () => readChatSecret(source),
    recorder: () => ({ plan: STANDARD_PLAN }),
    relay: () => readRelaySettings(source),
    mail: () => smtpSender(source),
    sms: () => smsSender(source),
  };
}
