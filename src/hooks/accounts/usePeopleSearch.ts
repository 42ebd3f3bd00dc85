import { useEffect, useMemo, useState } from 'react';
import type { Invitation, User } from '../../../core/accounts/model';
import { queries } from '../../../core/accounts/queries';
import { searchKey } from '../../../core/accounts/search';
import { useMember } from '../useAccount';
import { usePagedList } from '../usePagedList';

const TYPING_PAUSE_MS = 200;

/** The key for what is being typed, once the typing pauses. */
function useSearchKey(text: string) {
  const [key, setKey] = useState(() => searchKey(text));
  useEffect(() => {
    const timer = setTimeout(() => setKey(searchKey(text)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return key;
}

export type Standing = 'active' | 'deactivated' | 'invited';

/** The organisation's people of one standing, by name, narrowed by a search. */
export function useDirectory<Person = User | Invitation>(
  text: string,
  standing: Standing,
) {
  const { orgId } = useMember();
  const key = useSearchKey(text);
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
