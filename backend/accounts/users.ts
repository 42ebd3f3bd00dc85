import { getAuth, type UserRecord } from 'firebase-admin/auth';
import type {
  DocumentSnapshot,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import type { User } from '../../core/accounts/model';
import { queries } from '../../core/accounts/queries';
import type { Member } from '../shared/caller';
import { buildQuery, db } from '../shared/firestore';

export const userRef = (uid: string) => db().doc(`users/${uid}`);
export const organisationRef = (orgId: string) =>
  db().doc(`organisations/${orgId}`);

/** Active or not. */
export const userIn = (snapshot?: DocumentSnapshot): Member | null =>
  snapshot?.exists
    ? { ...(snapshot.data() as User<Timestamp>), id: snapshot.id }
    : null;

export const readUser = async (uid: string) => userIn(await userRef(uid).get());

export async function userAt(email: string, transaction?: Transaction) {
  const query = buildQuery(queries.usersAt(email)).limit(1);
  return userIn((await (transaction?.get(query) ?? query.get())).docs[0]);
}

export const organisationName = async (orgId: string): Promise<string> =>
  (await organisationRef(orgId).get()).get('name');

/** Safe to repeat. Firebase's bulk deletion allows only one request a second. */
export const removeSignIn = (uid: string) =>
  getAuth()
    .deleteUser(uid)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') {
        throw error;
      }
    });

/** Through the public API key anyone can register an address, or move their own sign-in to it. */
async function releaseAddress({ uid }: UserRecord) {
  const email = (await readUser(uid))?.email;
  await (email ? getAuth().updateUser(uid, { email }) : removeSignIn(uid));
}

/** Makes Firebase Authentication agree with a user document. Safe to repeat. */
export async function syncSignIn(user: Member, password?: string) {
  const { id: uid, email, orgId, role, active } = user;
  const auth = getAuth();
  const { users } = await auth.getUsers([{ uid }, { email }]);
  await Promise.all(users.filter(each => each.uid !== uid).map(releaseAddress));

  const details = {
    email,
    emailVerified: true,
    disabled: !active,
    ...(password && { password }),
  };
  await (users.some(each => each.uid === uid)
    ? auth.updateUser(uid, details)
    : auth.createUser({ uid, ...details }));
  await auth.setCustomUserClaims(uid, { orgId, role });
}
