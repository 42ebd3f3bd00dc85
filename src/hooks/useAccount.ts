import { createContext, useContext } from 'react';
import type { Member } from '../types/account';
import { useSelect } from './useStore';

export const useAccount = () => useSelect(state => state.account);

export function useOwnName() {
  const account = useAccount();
  if (account.status === 'guest') {
    return account.guest.name;
  }
  return account.status === 'member' ? account.member.displayName : '';
}

export const MemberContext = createContext<Member | null>(null);

/** The signed-in member, on the screens that only members reach. */
export function useMember() {
  const member = useContext(MemberContext);
  if (!member) {
    throw new Error('Only members reach this screen.');
  }
  return member;
}
