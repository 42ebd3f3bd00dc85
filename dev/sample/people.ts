import { randomUUID } from 'node:crypto';
import type { Organisation, User } from '../../core/accounts/model';
import { findableBy } from '../../core/accounts/search';
import { PASSWORD } from '../logins';
import { admin } from '../stack/admin';

export async function addOrganisation(name: string, id: string = randomUUID()) {
  const organisation: Organisation<Date> = { name, createdAt: new Date() };
  await admin().db.doc(`organisations/${id}`).set(organisation);
  return id;
}

export async function addMember(
  orgId: string,
  person: Pick<User, 'email' | 'displayName' | 'role'>,
) {
  const { auth, db } = admin();
  const { uid } = await auth.createUser({
    uid: randomUUID(),
    email: person.email,
    emailVerified: true,
    password: PASSWORD,
  });
  const user: User<Date> = {
    ...person,
    orgId,
    active: true,
    createdAt: new Date(),
  };
  await Promise.all([
    auth.setCustomUserClaims(uid, { orgId, role: person.role }),
    db
      .doc(`users/${uid}`)
      .set({ ...user, ...findableBy(user.displayName, user.email) }),
  ]);
  return { ...user, id: uid };
}
export type SampleMember = Awaited<ReturnType<typeof addMember>>;

/** An organisation with one member in each role. */
export type SampleTeam = { orgId: string } & Record<User['role'], SampleMember>;
