import { randomBytes, randomInt } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import {
  CODE_NOT_VALID,
  type Invite,
  type InviteKey,
} from '../../core/calls/invite';
import { missing } from '../shared/errors';
import { db, hashedId } from '../shared/firestore';
import { limitFailures } from '../shared/rateLimit';
import { sessionIn, sessionPart, sessionRef } from './sessions';

const GUESS_WINDOW_MS = 10 * 60_000;
const GUESSES_PER_NETWORK = 20;
/** For all networks together, in each tenth of the codes, which spreads the writes. */
const GUESSES_PER_TENTH = 200;
const TOO_MANY_GUESSES =
  'Too many wrong codes. Use the invite link, or try again in 10 minutes.';

export const inviteRef = (sessionId: string) =>
  sessionPart(sessionId, 'private', 'invite');
const codeRef = (code: string) => db().doc(`codes/${code}`);
const linkRef = (token: string) => db().doc(`links/${hashedId(token)}`);

export async function readInvite(transaction: Transaction, sessionId: string) {
  return (await transaction.get(inviteRef(sessionId))).data() as
    Invite | undefined;
}

/** Picks a free code. It only reads, as a transaction must before it writes. */
export async function drawInvite(transaction: Transaction): Promise<Invite> {
  const code = String(randomInt(1e9)).padStart(9, '0');
  const taken = (await transaction.get(codeRef(code))).exists;
  return taken
    ? drawInvite(transaction)
    : { code, token: randomBytes(16).toString('hex') };
}

export function issueInvite(
  transaction: Transaction,
  sessionId: string,
  invite: Invite,
) {
  transaction.set(inviteRef(sessionId), invite);
  transaction.create(codeRef(invite.code), { sessionId });
  transaction.create(linkRef(invite.token), { sessionId });
}

export function retireInvite(transaction: Transaction, invite: Invite) {
  transaction.delete(codeRef(invite.code));
  transaction.delete(linkRef(invite.token));
}

async function follow(lookUp: DocumentReference) {
  const sessionId: string | undefined = (await lookUp.get()).get('sessionId');
  if (!sessionId) {
    return null;
  }
  const [stored, invite] = await db().getAll(
    sessionRef(sessionId),
    inviteRef(sessionId),
  );
  const session = sessionIn(stored);
  return session.state === 'ended'
    ? null
    : { sessionId, session, invite: invite.data() as Invite };
}

/** The waiting or live session that a code or link opens. Links cannot be guessed, so they have no limit. */
export async function openInvite(key: InviteKey, network: string) {
  const found =
    'token' in key
      ? await follow(linkRef(key.token))
      : await limitFailures(
          [
            {
              key: `codes:${network}`,
              limit: GUESSES_PER_NETWORK,
              windowMs: GUESS_WINDOW_MS,
            },
            {
              key: `codes-starting:${key.code[0]}`,
              limit: GUESSES_PER_TENTH,
              windowMs: GUESS_WINDOW_MS,
            },
          ],
          TOO_MANY_GUESSES,
          () => follow(codeRef(key.code)),
        );
  // The invite may have changed between the two reads.
  if (
    !found ||
    ('token' in key
      ? key.token !== found.invite.token
      : key.code !== found.invite.code)
  ) {
    throw missing(CODE_NOT_VALID);
  }
  return found;
}
