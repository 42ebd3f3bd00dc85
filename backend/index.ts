// The production entry point of the Cloud Functions.
import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import * as z from 'zod';
import { readSettings, tlsAddress } from '../core/settings';
import { readRelaySettings } from './calls/relay';
import { readChatSecret } from './chat/wrapping';
import { smsSender } from './delivery/sms';
import { smtpSender } from './delivery/smtp';
import type { BlobStore } from './media/blobs';
import { createS3Store, readStoreSettings } from './media/s3';
import { mountDomains } from './mount';
import { STANDARD_PLAN } from './recording/settings';

const general = () =>
  readSettings(
    {
      APP_URL: tlsAddress,
      SERVICE_ACCOUNT_ID: z.email("must be a service account's address"),
    },
    process.env,
  );

setGlobalOptions({
  secrets: [
    'TURN_SECRET',
    'S3_SECRET_KEY',
    'SMTP_PASSWORD',
    'SMS_TOKEN',
    'CHAT_SECRET',
  ],
});

onInit(() => {
  initializeApp({ serviceAccountId: general().SERVICE_ACCOUNT_ID });
});

let blobs: BlobStore | undefined;

export default mountDomains({
  appUrl: () => general().APP_URL,
  blobs: () => (blobs ??= createS3Store(readStoreSettings(process.env))),
  chatSecret: () => readChatSecret(process.env),
  recorder: () => ({ plan: STANDARD_PLAN }),
  relay: () => readRelaySettings(process.env),
  mail: () => smtpSender(process.env),
  sms: () => smsSender(process.env),
}).functions;
