import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { Timestamp } from 'firebase-admin/firestore';
import type * as z from 'zod';
import { emailField, NAME_MAX } from '../../core/accounts/model';
import { firstProblem, idField, lineField } from '../../core/fields';
import type { MailSender } from '../delivery/mail';
import { pagesOf } from '../shared/firestore';
import { issueInvitation } from './invitations';
import { changeMember } from './members';
import { organisationRef, userAt } from './users';

const USAGE = `Commands:
  create --name NAME --admin EMAIL   Create an organisation and invite its first admin
  restore --id ID --admin EMAIL      Make a member an active admin, or invite a new one
  list                               Show each organisation's id and name`;

const TEXT = { type: 'string' } as const;

interface Setup {
  appUrl: string;
  mail: MailSender;
}

async function memberAt(email: string, orgId: string) {
  const user = await userAt(email);
  if (user && user.orgId !== orgId) {
    throw new Error(`${email} belongs to the organisation ${user.orgId}.`);
  }
  return user;
}

async function inviteAdmin(orgId: string, email: string, setup: Setup) {
  const { address, mail } = await issueInvitation(setup.appUrl, orgId, {
    email,
    name: '',
    role: 'admin',
  });
  await setup.mail.send(mail).catch(error => {
    throw new Error(
      `The mail was not sent (${error}). Give ${email} this link yourself: ${address}`,
    );
  });
  console.log(`Mailed an invitation to ${email}.`);
}

async function run(args: string[], open: () => Setup) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { name: TEXT, id: TEXT, admin: TEXT },
  });
  function option(name: keyof typeof values, field: z.ZodType<string>) {
    const given = field.safeParse(values[name] ?? '');
    if (!given.success) {
      throw new Error(`--${name}: ${firstProblem(given.error)}.`);
    }
    return given.data;
  }

  switch (positionals.join(' ')) {
    case 'create': {
      const name = option('name', lineField(NAME_MAX).min(1, 'Give a name'));
      const email = option('admin', emailField);
      const setup = open();
      const orgId = randomUUID();
      await memberAt(email, orgId);
      await organisationRef(orgId).create({ name, createdAt: Timestamp.now() });
      console.log(`Created ${name} with the id ${orgId}.`);
      return inviteAdmin(orgId, email, setup);
    }
    case 'restore': {
      const orgId = option('id', idField);
      const email = option('admin', emailField);
      const setup = open();
      if (!(await organisationRef(orgId).get()).exists) {
        throw new Error(`No organisation has the id ${orgId}.`);
      }
      const member = await memberAt(email, orgId);
      if (!member) {
        return inviteAdmin(orgId, email, setup);
      }
      await changeMember(orgId, member.id, { role: 'admin', active: true });
      return console.log(`${email} is an active admin.`);
    }
    case 'list':
      open();
      for await (const page of pagesOf({ path: 'organisations' })) {
        page.forEach(each => console.log(`${each.id}  ${each.get('name')}`));
      }
      return;
    default:
      throw new Error(USAGE);
  }
}

/** The operator's command. `open` connects to the project, once the arguments are known to be good. */
export const runOperatorCommand = (open: () => Setup) =>
  run(process.argv.slice(2), open).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
