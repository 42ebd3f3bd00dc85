import { randomBytes } from 'node:crypto';
import {
  Timestamp,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { DEAD_LINKS, type DeadLink } from '../../core/accounts/api';
import { LINK_LIFETIMES } from '../../core/accounts/limits';
import type { LinkPurpose } from '../../core/accounts/model';
import { queries } from '../../core/accounts/queries';
import { notNow } from '../shared/errors';
import { db, hashedId, pagesOf } from '../shared/firestore';

/** A dead link is kept this long, so that it can be explained. */
const KEPT_MS = 30 * 24 * 60 * 60_000;

/** accountLinks/{hash of the token} */
interface AccountLink {
  purpose: LinkPurpose;
  /** The invitation that it accepts, or else the user that it signs in. */
  subjectId: string;
  used: boolean;
  expiresAt: Timestamp;
  purgeAt: Timestamp;
}

export const linkRef = (linkId: string) => db().doc(`accountLinks/${linkId}`);

export const linkAddress = (appUrl: string, token: string) =>
  `${appUrl}/account/${token}`;

export const deadLink = (state: DeadLink) => notNow(`${DEAD_LINKS[state]}.`);

/** A new link. Store `link` under `linkId`; the token goes only into the mail. */
export function drawLink(purpose: LinkPurpose, subjectId: string) {
  const token = randomBytes(24).toString('hex');
  const expiry = Date.now() + LINK_LIFETIMES[purpose].ms;
  const link: AccountLink = {
    purpose,
    subjectId,
    used: false,
    expiresAt: Timestamp.fromMillis(expiry),
    purgeAt: Timestamp.fromMillis(expiry + KEPT_MS),
  };
  return { token, linkId: hashedId(token), link };
}

export function linkIn(snapshot: DocumentSnapshot) {
  const link = snapshot.data() as AccountLink | undefined;
  if (!link) {
    return { state: 'unknown', purpose: null } as const;
  }
  const { purpose, subjectId, used, expiresAt } = link;
  if (used || expiresAt.toMillis() <= Date.now()) {
    return { state: used ? 'used' : 'expired', purpose } as const;
  }
  return { state: 'open', purpose, subjectId } as const;
}

/** Uses a link up, in one transaction with `work`. A link that `work` refuses stays open. */
export const redeemLink = <T>(
  token: string,
  purpose: LinkPurpose,
  work: (subjectId: string, transaction: Transaction) => Promise<T>,
) =>
  db().runTransaction(async transaction => {
    const ref = linkRef(hashedId(token));
    const link = linkIn(await transaction.get(ref));
    if (link.state !== 'open') {
      throw deadLink(link.state);
    }
    if (link.purpose !== purpose) {
      throw deadLink('unknown');
    }
    const result = await work(link.subjectId, transaction);
    transaction.update(ref, { used: true });
    return result;
  });

/** Ends the sign-in and password links that a user has not used. */
export async function voidLinksOf(uid: string) {
  for await (const links of pagesOf(queries.linksOf(uid))) {
    await Promise.all(
      links.filter(link => !link.get('used')).map(link => link.ref.delete()),
    );
  }
}
