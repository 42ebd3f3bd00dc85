import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../core/accounts/model';
import { queries } from '../../core/accounts/queries';
import { changeSession } from '../calls/change';
import { expel } from '../calls/host';
import type { Member } from '../shared/caller';
import { missing, notNow } from '../shared/errors';
import { buildQuery, db, pagesOf } from '../shared/firestore';
import { voidLinksOf } from './links';
import { syncSignIn, userIn, userRef } from './users';

export const LAST_ADMIN =
  'An organisation needs an admin. Make someone else an admin first.';

const isAdmin = ({ role, active }: Member) => active && role === 'admin';

/** Refuses if the organisation would have no admin without this member. It only reads. */
export async function keepAnAdmin(transaction: Transaction, member: Member) {
  if (isAdmin(member)) {
    const admins = await transaction.get(
      buildQuery(queries.admins(member.orgId)).limit(2),
    );
    if (admins.docs.every(({ id }) => id === member.id)) {
      throw notNow(LAST_ADMIN);
    }
  }
}

/** Takes someone out of every call, and changes the codes and links that they know. */
export async function dropFromCalls(uid: string) {
  const ids = new Set<string>();
  for (const query of [queries.liveCallsOf, queries.openCallsHostedBy]) {
    for await (const calls of pagesOf(query(uid))) {
      calls.forEach(({ id }) => ids.add(id));
    }
  }
  for (const id of ids) {
    await changeSession(id, change => expel(change, uid));
  }
}

/** Changes a member's role or standing, with effect at once. Safe to repeat. */
export async function changeMember(
  orgId: string,
  uid: string,
  changes: Partial<Pick<User, 'role' | 'active'>>,
) {
  const member = await db().runTransaction(async transaction => {
    const before = userIn(await transaction.get(userRef(uid)));
    if (!before?.email || before.deleted || before.orgId !== orgId) {
      throw missing('That person is not a member of your organisation.');
    }
    const { role = before.role, active = before.active } = changes;
    const after = { ...before, role, active };
    if (!isAdmin(after)) {
      await keepAnAdmin(transaction, before);
    }
    transaction.update(userRef(uid), { role, active });
    return after;
  });
  if (!member.active) {
    await Promise.all([dropFromCalls(uid), voidLinksOf(uid)]);
  }
  await syncSignIn(member);
  if (!member.active) {
    await getAuth().revokeRefreshTokens(uid);
  }
}
