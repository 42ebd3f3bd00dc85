// `npm run organisation`: the operator's command, against their own project.
import { initializeApp } from 'firebase-admin/app';
import * as z from 'zod';
import { runOperatorCommand } from '../backend/accounts/operator';
import { smtpSender } from '../backend/delivery/smtp';
import { readSettings, tlsAddress } from '../core/settings';
import { operatorSettings } from './operatorSettings';

void runOperatorCommand(() => {
  const source = operatorSettings();
  const settings = readSettings(
    { APP_URL: tlsAddress, FIREBASE_PROJECT_ID: z.string() },
    source,
  );
  const mail = smtpSender(source);
  initializeApp({ projectId: settings.FIREBASE_PROJECT_ID });
  return { appUrl: settings.APP_URL, mail };
});
