import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../../dev/addresses';
import { loopbackCertificate } from './certificate';

const PASSWORD = 'p@ss:/word';

/** A mail server, what it has been told, and the operator's settings for it. */
export async function startSmtp(options = {}) {
  const identity = loopbackCertificate();
  const seen = { logins: [], mails: [] };
  const smtp = new SMTPServer({
    ...identity,
    ...options,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, { secure }, done) {
      seen.logins.push({ username, secure });
      done(password === PASSWORD ? null : new Error('Wrong password'), {
        user: username,
      });
    },
    async onData(stream, { envelope }, done) {
      seen.mails.push({
        to: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      done();
    },
  });
  // A client that distrusts the certificate hangs up during the handshake.
  smtp.on('error', () => {});
  await once(smtp.listen(0, LOOPBACK), 'listening');
  const settings = {
    SMTP_URL: `${options.secure ? 'smtps' : 'smtp'}://${LOOPBACK}:${smtp.server.address().port}`,
    SMTP_USER: 'overshoulder',
    SMTP_PASSWORD: PASSWORD,
    SMTP_CA: identity.cert,
    MAIL_FROM: 'calls@plant.test',
  };
  return { seen, settings, stop: () => smtp.close() };
}
