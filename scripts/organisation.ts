// `npm run organisation`: the operator's command, against their own project.
import { existsSync } from 'node:fs';
import { initializeApp } from 'firebase-admin/app';
import * as z from 'zod';
import { runOperatorCommand } from '../backend/accounts/operator';
import { smtpSender } from '../backend/delivery/smtp';
import { readSettings, tlsAddress } from '../core/settings';

void runOperatorCommand(() => {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const settings = readSettings(
    { APP_URL: tlsAddress, FIREBASE_PROJECT_ID: z.string() },
    process.env,
  );
  const mail = smtpSender(process.env);
  initializeApp({ projectId: settings.FIREBASE_PROJECT_ID });
  return { appUrl: settings.APP_URL, mail };
});
