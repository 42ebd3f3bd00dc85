import fc from 'fast-check';
import { accountsApi } from '../../../core/accounts/api';
import { isInvitee, readInviteList } from '../../../core/accounts/inviteList';

const farah = {
  email: 'farah@plant.test',
  name: 'Farah Wilson',
  role: 'worker',
};
const sean = {
  email: "sean.o'neil@plant.test",
  name: "Seán O'Neil",
  role: 'worker',
};
const [F, S] = [farah.email, sean.email];

test.each([
  ['a mail’s To line', `To: Farah Wilson <${F}>, "Seán O'Neil" <${S}>`],
  ['surnames first, unquoted', `Wilson, Farah <${F}>; O'Neil, Seán <${S}>;`],
  [
    'surnames first, quoted',
    `"Wilson, Farah" <${F}>,\r\n 'Seán O'Neil' <${S}>`,
  ],
  [
    'a forwarded header',
    `Farah Wilson <${F}<mailto:${F}>>; Seán O'Neil <${S}<mailto:${S}>>`,
  ],
  [
    'cells with a heading',
    `Name\tE-mail\tTeam\r\nFarah Wilson\t${F}\tLine 2\r\nSeán O'Neil\t${S}\t\r\n\t\t\r\n`,
  ],
  ['first and last names', `Farah\tWilson\t${F}\n12\tSeán\tO'Neil\t${S}`],
  [
    'a CSV file',
    `\uFEFF"Email address","Name"\n"${F}","Farah Wilson"\n"${S}","Seán O'Neil"`,
  ],
  ['surnames first in one cell', `Wilson, Farah\t${F}\n"O'Neil, Seán",${S}`],
  [
    'semicolons and odd spaces',
    `Farah\u00A0Wilson; ${F.toUpperCase()}\u200B\rSea\u0301n O'Neil (${S})`,
  ],
])('reads %s', (_, text) => {
  expect(readInviteList(text, 'worker')).toEqual([farah, sean]);
});

test('reads bare addresses, however they are parted', () => {
  expect(readInviteList(`${F}, ${S} a@b.test;c@d.test.`, 'expert')).toEqual(
    [F, S, 'a@b.test', 'c@d.test'].map(email => ({
      email,
      name: '',
      role: 'expert',
    })),
  );
});

test('a line may name its role, but only the chosen role makes an admin', () => {
  const text = `Farah Wilson\t${F}\tRemote Expert\n${S}\tAdmin`;
  expect(readInviteList(text, 'worker')).toEqual([
    { ...farah, role: 'expert' },
    { text: S, problem: 'To invite an admin, choose the role Admin' },
  ]);
  expect(readInviteList(text, 'admin')).toMatchObject([
    { role: 'expert' },
    { role: 'admin' },
  ]);
});

test.each([
  ['Rafael from the workshop', 'No email address'],
  ['rafael@plant', 'like name@company.com'],
  ['rafael@plant..test', 'like name@company.com'],
  [`Rafael\trafael@plant.test\tboss@plant.test`, 'one address on each line'],
  [`FARAH <${F}>`, 'Already in this list'],
])('explains %s, and keeps the other lines', (line, problem) => {
  expect(readInviteList(`${F}\n${line}\n${S}`, 'worker')).toMatchObject([
    { email: F },
    { problem: expect.stringContaining(problem) },
    { email: S },
  ]);
});

test('whatever is pasted, the server accepts each invitee, and none is an admin', () => {
  const piece = fc.oneof(
    fc.constantFrom(F, S, 'admin', ...'@<>,;"\t\n '),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      for (const invitee of readInviteList(pieces.join(''), 'worker').filter(
        isInvitee,
      )) {
        const request = { invitees: [invitee] };
        expect(accountsApi.invite.input.parse(request)).toEqual(request);
        expect(invitee.role).not.toBe('admin');
      }
    }),
    { seed: 8, numRuns: 300 },
  );
});
