// `npm run check:setup -- [ADDRESS]` tries the operator's store, mail server and relay as the product uses them.
import { productionPorts } from '../../backend/production';
import { APP_SETTINGS, readSettings } from '../../core/settings';
import { operatorSettings } from '../operatorSettings';
import { checkRelay } from './relay';
import { checkStore } from './store';

const settings = operatorSettings();
const ports = productionPorts(settings);

const CHECKS: Record<string, () => Promise<string>> = {
  async Settings() {
    readSettings(APP_SETTINGS, settings);
    ports.chatSecret();
    return `the app is at ${ports.appUrl()}, and texts are ${ports.sms() ? 'on' : 'off'}`;
  },
  Store: () => checkStore(ports.blobs(), ports.appUrl()),
  async Mail() {
    const sender = ports.mail();
    const to = process.argv[2] ?? settings.MAIL_FROM;
    const text = 'Overshoulder can send mail.';
    await sender.send({ to, subject: 'Overshoulder test', text, html: text });
    return `the server took a test mail for ${to}`;
  },
  Relay: () => checkRelay(ports.relay()),
};

const explain = (error: unknown): string =>
  error instanceof Error
    ? [error.message, ...(error.cause ? [explain(error.cause)] : [])].join(': ')
    : String(error);

async function main() {
  let failed = false;
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      console.log(`ok      ${name}: ${await check()}.`);
    } catch (error) {
      console.log(`FAILED  ${name}: ${explain(error)}`);
      failed = true;
    }
  }
  // A relay that never answered would keep its socket open.
  process.exit(failed ? 1 : 0);
}

void main();
