import type { Invitation, Role, User } from '../../../core/accounts/model';
import type { WithId } from '../../../core/fields';
import { askAccounts } from '../../services/account/access';
import { notify } from '../../services/notices';
import { Problem } from '../../utils/errors';
import { useTask } from '../useTask';
import { INVITE_OUTCOMES } from './useInviteList';

/** What an admin can do to a member. `onDone` runs after each change. */
export function useMemberActions(
  { id: uid, displayName: name }: WithId<User>,
  onDone: () => void,
) {
  async function change(
    changes: Partial<Pick<User, 'role' | 'active'>>,
    news: string,
  ) {
    await askAccounts('changeMember', { uid, ...changes });
    onDone();
    notify(news);
  }

  return {
    changeRole: (role: Role) => change({ role }, 'Role changed'),
    deactivate: () => change({ active: false }, `${name} is deactivated`),
    reactivate: (role: Role) =>
      change({ role, active: true }, `${name} can sign in again`),
  };
}

/** What an admin can do to an open invitation. */
export function useInvitationActions({ email, name }: Invitation) {
  const resend = useTask(async (role: Role) => {
    const [outcome] = await askAccounts('invite', {
      invitees: [{ email, name, role }],
    });
    if (outcome !== 'invited') {
      throw new Problem(`${INVITE_OUTCOMES[outcome]}.`);
    }
    notify('Invitation sent again');
  });
  return { resend, withdraw: () => askAccounts('withdraw', { email }) };
}
