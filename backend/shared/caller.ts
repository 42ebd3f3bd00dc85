import type { Timestamp } from 'firebase-admin/firestore';
import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { GuestClaims, User } from '../../core/accounts/model';
import type { WithId } from '../../core/fields';
import { networkOf } from './address';
import { forbidden } from './errors';
import { db } from './firestore';

export type Member = WithId<User<Timestamp>>;

/** Who is calling. Being signed in grants nothing, since anyone can register. */
export interface Caller {
  /** Their network, as a key for rate limits. */
  readonly network: string;
  readonly guest: GuestClaims | null;
  /** Refuses a caller who is signed out. */
  uid(): string;
  /** An active member of any organisation, or null. The user document decides, not the token. */
  findMember(): Promise<Member | null>;
  member(): Promise<Member>;
  admin(): Promise<Member>;
}

export function callerOf({ auth, rawRequest }: CallableRequest): Caller {
  let lookUp: Promise<Member | null> | undefined;

  function uid() {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'Sign in first.');
    }
    return auth.uid;
  }

  async function readMember() {
    if (!auth?.token.orgId || !auth.token.role) {
      return null;
    }
    const user = (await db().doc(`users/${auth.uid}`).get()).data() as
      User<Timestamp> | undefined;
    return user?.active && user.orgId === auth.token.orgId
      ? { ...user, id: auth.uid }
      : null;
  }

  const findMember = () => (lookUp ??= readMember());

  async function member() {
    uid();
    const found = await findMember();
    if (!found) {
      throw forbidden('Only members of the organisation can do this.');
    }
    return found;
  }

  async function admin() {
    const found = await member();
    if (found.role !== 'admin') {
      throw forbidden('Only an admin can do this.');
    }
    return found;
  }

  const claims = auth?.token;
  return {
    network: networkOf(
      rawRequest.get('x-forwarded-for') ??
        rawRequest.socket.remoteAddress ??
        '',
    ),
    guest: claims?.sessionId
      ? {
          sessionId: claims.sessionId,
          guestName: claims.guestName,
          inviteVersion: claims.inviteVersion,
        }
      : null,
    uid,
    findMember,
    member,
    admin,
  };
}
