import fc from 'fast-check';
import { composeMail } from '../../backend/delivery/mail';
import { smsSender } from '../../backend/delivery/sms';
import { smtpSender } from '../../backend/delivery/smtp';
import { guestHandlers } from '../../backend/ringing/guests';
import { guestLetter } from '../../backend/ringing/letters';
import { phoneField } from '../../core/ringing/model';

test('users’ text adds no markup to a mail', () => {
  const mailWith = (words: string) =>
    composeMail(
      'vera@vendor.test',
      guestLetter(
        {
          appUrl: 'https://calls.plant.test',
          invite: { code: '123456789', token: 'ab' },
          callerName: words,
          title: words,
        },
        words,
      ),
    );
  const markup = (words: string) =>
    mailWith(words).html.replace(/[^<>"']/g, '');
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), words => {
      expect(markup(words)).toBe(markup('Farah'));
      expect(mailWith(words).text).toContain(words);
    }),
    { seed: 4 },
  );
});

test('missing and unsafe settings are named', () => {
  expect(() =>
    smtpSender({ SMTP_URL: 'mail.plant.test:587', MAIL_FROM: 'Calls' }),
  ).toThrow(
    /SMTP_URL must be .*SMTP_USER is missing; SMTP_PASSWORD is missing; MAIL_FROM must be/,
  );
  expect(() => smsSender({ SMS_URL: 'http://sms.plant.test' })).toThrow(
    'SMS_URL must be an https:// address; SMS_TOKEN is missing',
  );
});

test('without a gateway’s address, texts are neither offered nor sent', async () => {
  const ports = { sms: () => smsSender({ SMS_URL: '', SMS_TOKEN: 'unused' }) };
  const caller = { member: async () => ({}) };
  expect(await guestHandlers.channels({}, caller, ports)).toEqual({
    sms: false,
  });
  await expect(guestHandlers.textGuest({}, caller, ports)).rejects.toThrow(
    'not set up',
  );
});

test.each([
  '+447700900123',
  '+44 (0)7700 900-123',
  '0044 7700.900.123',
  '(+44) 7700 900123',
  'tel:+44-7700-900123',
  '\u202A+44\u00A07700\u2011900123\u202C',
  '＋４４７７００９００１２３',
  '+٤٤٧٧٠٠٩٠٠١٢٣',
])('%s is one number', typed => {
  expect(phoneField.parse(typed)).toBe('+447700900123');
});

test.each([
  '',
  '07700 900123',
  '+44 7700 900123 ext 4',
  '+0123456789',
  '+44',
  '+4477009001234567',
])('"%s" is refused', typed => {
  expect(() => phoneField.parse(typed)).toThrow('country code');
});
