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

/** The organisation's members by name, oneself among them, narrowed by a search. */
export function usePeopleSearch(text: string, active = true) {
  const { orgId } = useMember();
  const key = useSearchKey(text);
  return usePagedList<User>(
    useMemo(() => queries.members(orgId, active, key), [orgId, active, key]),
  );
}

export function useInvitationSearch(text: string) {
  const { orgId } = useMember();
  const key = useSearchKey(text);
  return usePagedList<Invitation>(
    useMemo(() => queries.invitations(orgId, key), [orgId, key]),
  );
}
