import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type User as AuthUser,
} from 'firebase/auth';
import type {
  GuestClaims,
  Organisation,
  User,
} from '../../../core/accounts/model';
import type { Unsubscribe, WithId } from '../../../core/fields';
import type { Account, Member } from '../../types/account';
import { describeError, errorCode } from '../../utils/errors';
import { readCopy, saveCopy } from '../copies';
import { watchDocument } from '../documents';
import { environment } from '../environment';

const NOT_A_MEMBER =
  'This account is not an active member of an organisation. Ask your admin.';

type Claims = Partial<GuestClaims & Pick<User, 'orgId'>>;

const auth = () => environment().firebase.auth;

export const signInWithPassword = (email: string, password: string) =>
  signInWithEmailAndPassword(auth(), email, password);

export const signInWithToken = (customToken: string) =>
  signInWithCustomToken(auth(), customToken);

export const endSignIn = () => signOut(auth());

export const currentUid = () => auth().currentUser?.uid ?? '';

/** The user document and the organisation are asked for together, which spares a sign-in one round trip. */
function watchMember(
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  onChange: (account: Account) => void,
  onRefused: (reason: string) => void,
): Unsubscribe {
  let user: WithId<User> | null = null;
  let orgName: string | undefined;
  function tell() {
    if (user?.active && orgName !== undefined) {
      onChange({ status: 'member', member: { ...user, orgName } });
    }
  }
  const onError = (error: unknown) =>
    onRefused(
      errorCode(error) === 'permission-denied'
        ? NOT_A_MEMBER
        : describeError(error),
    );
  const stops = [
    watchDocument<User>(
      `users/${id}`,
      stored => {
        user = stored;
        return user?.active ? tell() : onRefused(NOT_A_MEMBER);
      },
      onError,
    ),
    watchDocument<Organisation>(
      `organisations/${orgId}`,
      organisation => {
        orgName = organisation?.name ?? '';
        tell();
      },
      onError,
    ),
  ];
  return () => stops.forEach(stop => stop());
}

/** Tells who is using the app. Someone who is neither a guest nor an active member is signed out. */
export function watchAccount(
  onChange: (account: Account) => void,
): Unsubscribe {
  let stopMember: Unsubscribe | undefined;
  let reason: string | undefined;

  function publish(account: Account) {
    saveCopy('account', account);
    onChange(account);
  }

  function refuse(why: string) {
    reason = why;
    void endSignIn();
  }

  async function identify(user: AuthUser) {
    // With the copy, the app opens at once, and offline too.
    const known = await readCopy<Account>('account');
    const claims: Claims = known
      ? {}
      : ((await user.getIdTokenResult()).claims as Claims);
    if (auth().currentUser?.uid !== user.uid) {
      return;
    }
    if (claims.sessionId) {
      publish({
        status: 'guest',
        guest: {
          id: user.uid,
          name: claims.guestName ?? '',
          sessionId: claims.sessionId,
        },
      });
      return;
    }
    if (known) {
      onChange(known);
    }
    const orgId =
      known?.status === 'member' ? known.member.orgId : claims.orgId;
    if (orgId) {
      stopMember = watchMember({ id: user.uid, orgId }, publish, refuse);
    } else if (!known) {
      refuse(NOT_A_MEMBER);
    }
  }

  const stopAuth = onAuthStateChanged(auth(), user => {
    stopMember?.();
    // Another tab can change the user with no sign-out between.
    if (user && stopMember) {
      onChange({ status: 'signedOut' });
    }
    stopMember = undefined;
    if (user) {
      identify(user).catch(error => refuse(describeError(error)));
    } else {
      onChange({ status: 'signedOut', reason });
    }
    reason = undefined;
  });
  return () => {
    stopAuth();
    stopMember?.();
  };
}
