import type { Invite } from '../../core/calls/invite';
import type { RingingApi } from '../../core/ringing/api';
import { organisationName } from '../accounts/users';
import { inviteRef } from '../calls/invites';
import { readSession } from '../calls/sessions';
import { composeMail } from '../delivery/mail';
import type { Ports } from '../ports';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { logFailure, notNow } from '../shared/errors';
import { hourly, limitRate } from '../shared/rateLimit';
import { checkInviter } from './inviter';
import { guestLetter, guestText, type Summons } from './letters';

const PER_RECIPIENT = 5;
const PER_MEMBER = 20;
const PER_ORGANISATION = 200;

async function summon(
  to: string,
  sessionId: string,
  member: Member,
  ports: Ports,
): Promise<Summons> {
  const session = await readSession(sessionId);
  checkInviter(session, member);
  if (session.locked) {
    throw notNow('The host has locked this call.');
  }
  await limitRate(
    [
      hourly(`guest-to:${member.orgId}:${to}`, PER_RECIPIENT),
      hourly(`guests-by:${member.id}`, PER_MEMBER),
      hourly(`guests-of:${member.orgId}`, PER_ORGANISATION),
    ],
    'Too many invitations were sent in the last hour. Share the link yourself.',
  );
  return {
    appUrl: ports.appUrl(),
    invite: (await inviteRef(sessionId).get()).data() as Invite,
    callerName: member.displayName,
    title: session.title,
  };
}

function notSent(error: unknown): never {
  logFailure('A guest’s invitation was not sent')(error);
  throw notNow(
    'That could not be sent. Check it and try again, or share the link yourself.',
  );
}

/** Sending a call's code and link to someone without an account. */
export const guestHandlers = {
  async channels(_, caller, ports) {
    await caller.member();
    return { sms: ports.sms() !== null };
  },

  async mailGuest({ sessionId, email }, caller, ports) {
    const member = await caller.member();
    const letter = guestLetter(
      await summon(email, sessionId, member, ports),
      await organisationName(member.orgId),
    );
    await ports.mail().send(composeMail(email, letter)).catch(notSent);
  },

  async textGuest({ sessionId, phone }, caller, ports) {
    const member = await caller.member();
    const gateway = ports.sms();
    if (!gateway) {
      throw notNow('Text messages are not set up. Send an email instead.');
    }
    const text = guestText(await summon(phone, sessionId, member, ports));
    await gateway.send({ to: phone, text }).catch(notSent);
  },
} satisfies Partial<Handlers<RingingApi>>;
