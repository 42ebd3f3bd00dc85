import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from '@playwright/test';
import { invitationLetter } from '../../backend/accounts/letters';
import { composeMail } from '../../backend/delivery/mail';
import { gatewaySender } from '../../backend/delivery/sms';
import { smtpSender } from '../../backend/delivery/smtp';
import { LOOPBACK } from '../../dev/addresses';
import { startSmtp } from '../support/smtp';

const LINK = 'https://calls.plant.test/account/0123abcd';
const mail = composeMail(
  'farah@plant.test',
  invitationLetter(LINK, 'Østre Mølle\r\nBcc: other@plant.test', 'worker'),
);

const stops: (() => unknown)[] = [];
test.afterEach(() => stops.splice(0).forEach(stop => stop()));

async function mailServer(options = {}) {
  const server = await startSmtp(options);
  stops.push(server.stop);
  return server;
}

for (const secure of [true, false]) {
  test(`mail: arrives over ${secure ? 'TLS' : 'STARTTLS'}, as text and HTML, for one recipient`, async () => {
    const { seen, settings } = await mailServer({ secure });
    await smtpSender(settings).send(mail);

    expect(seen.logins).toEqual([{ username: 'overshoulder', secure: true }]);
    expect(seen.mails.map(({ to }) => to)).toEqual([['farah@plant.test']]);
    const source = seen.mails[0].source.replaceAll('=\r\n', '');
    const [headers] = source.split('\r\n\r\n');
    expect(headers).toContain('From: Overshoulder <calls@plant.test>');
    expect(headers).toMatch(/^Subject: .*=\?UTF-8\?/m);
    expect(headers).not.toMatch(/^Bcc:/m);
    expect(source).toMatch(/text\/plain[^]*text\/html/);
    expect(source).toContain(`Accept the invitation:\r\n${LINK}`);
  });
}

test('mail: no password goes to a server without TLS, or with an unknown certificate', async () => {
  const plain = await mailServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  });
  await expect(smtpSender(plain.settings).send(mail)).rejects.toThrow(
    'STARTTLS',
  );
  const unknown = await mailServer();
  await expect(
    smtpSender({ ...unknown.settings, SMTP_CA: '' }).send(mail),
  ).rejects.toThrow('certificate');
  expect([...plain.seen.logins, ...unknown.seen.logins]).toEqual([]);
});

test('mail: a refusal by the server is a failure', async () => {
  const { seen, settings } = await mailServer();
  await expect(
    smtpSender({ ...settings, SMTP_PASSWORD: 'old' }).send(mail),
  ).rejects.toThrow('Wrong password');
  expect(seen.mails).toEqual([]);
});

test('sms: a text is posted with the token, and a refusal or a redirect is a failure', async () => {
  const posts = [];
  const gateway = createServer(async (request, response) => {
    posts.push([request.headers.authorization, await json(request)]);
    response
      .writeHead(Number(request.url.slice(1)), { location: '/202' })
      .end();
  });
  stops.push(() => gateway.close());
  await once(gateway.listen(0, LOOPBACK), 'listening');
  const sms = { to: '+447700900123', text: 'Zoë invites you' };
  const sendFor = (status: number) =>
    gatewaySender(
      `http://${LOOPBACK}:${gateway.address().port}/${status}`,
      'secret',
    ).send(sms);

  await sendFor(202);
  await expect(sendFor(402)).rejects.toThrow('402');
  await expect(sendFor(307)).rejects.toThrow('fetch failed');
  expect(posts).toEqual(Array(3).fill(['Bearer secret', sms]));
});
