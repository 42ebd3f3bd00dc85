import * as z from 'zod';
import { readSettings } from '../../core/settings';
import type { MailSender } from './mail';

/** Well inside the time that the app waits for a function. */
const STEP_TIMEOUT_MS = 10_000;

const SMTP_SETTINGS = {
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtps:// or smtp:// address',
    })
    .transform(address => new URL(address)),
  SMTP_USER: z.string(),
  SMTP_PASSWORD: z.string(),
  SMTP_CA: z
    .string()
    .includes('BEGIN CERTIFICATE', 'must be a certificate in PEM form')
    .optional(),
  MAIL_FROM: z.email('must be a bare address, like calls@company.com'),
};

/** Sends through the operator's mail server: `smtps://` is TLS from the start, and `smtp://` must offer STARTTLS. */
export function smtpSender(source: Record<string, unknown>): MailSender {
  const settings = readSettings(SMTP_SETTINGS, source);
  const { protocol, hostname, port } = settings.SMTP_URL;
  const secure = protocol === 'smtps:';
  return {
    async send({ to, ...content }) {
      const { createTransport } = await import('nodemailer');
      await createTransport({
        host: hostname,
        port: Number(port) || (secure ? 465 : 587),
        secure,
        requireTLS: true,
        tls: { ca: settings.SMTP_CA },
        auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
        dnsTimeout: STEP_TIMEOUT_MS,
        connectionTimeout: STEP_TIMEOUT_MS,
        greetingTimeout: STEP_TIMEOUT_MS,
        socketTimeout: STEP_TIMEOUT_MS,
      }).sendMail({
        ...content,
        from: { name: 'Overshoulder', address: settings.MAIL_FROM },
        // As an object, an address is never read as a list.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
