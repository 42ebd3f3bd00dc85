import { useMemo } from 'react';
import type { Invitation, User } from '../../../core/accounts/model';
import { queries } from '../../../core/accounts/queries';
import { searchKey } from '../../../core/accounts/search';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';
import { useSettled } from '../useSettled';

export type Standing = 'active' | 'deactivated' | 'invited';

/** The organisation's people of one standing, by name, narrowed by a search. */
export function useDirectory<Person = User | Invitation>(
  text: string,
  standing: Standing,
) {
  const { orgId } = useMember();
  const key = useSettled(searchKey(text));
  return usePagedList<Person>(
    useMemo(
      () =>
        standing === 'invited'
          ? queries.invitations(orgId, key)
          : queries.members(orgId, standing === 'active', key),
      [orgId, standing, key],
    ),
  );
}

/** Members, oneself among them. */
export const usePeopleSearch = (text: string, active = true) =>
  useDirectory<User>(text, active ? 'active' : 'deactivated');
