import { saveOwnName } from '../../services/account/access';
import { endSignIn } from '../../services/account/session';
import { useMember } from '../useAccount';

/** The signed-in member, and what they can do to their own account. */
export function useProfile() {
  const member = useMember();
  return {
    member,
    rename: (name: string) => saveOwnName(member, name),
    signOut: endSignIn,
  };
}
