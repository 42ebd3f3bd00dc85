import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import type { Session } from '../../../../../core/calls/model';
import { SheetList } from '../../../../components/SheetList/SheetList';
import { SearchField } from '../../../../components/TextField/SearchField';
import { NOBODY_FOUND } from '../../../../constants/people';
import { usePeopleSearch } from '../../../../hooks/accounts/usePeopleSearch';
import { useMember } from '../../../../hooks/useAccount';
import { useDocument } from '../../../../hooks/useDocument';
import { ColleagueRow } from './ColleagueRow';

const NO_COLLEAGUES = {
  icon: Users,
  title: 'No colleagues yet',
  line: 'An admin can invite them. Until then, share the link.',
};

/** The members who can be rung, below `children`. */
export function Colleagues({
  sessionId,
  children,
}: {
  sessionId: string;
  children: ReactNode;
}) {
  const me = useMember();
  const { value: session, error } = useDocument<Session>(
    `sessions/${sessionId}`,
  );
  const [search, setSearch] = useState('');
  const found = usePeopleSearch(search);
  const items = session ? found.items.filter(({ id }) => id !== me.id) : [];

  return (
    <SheetList
      list={{
        ...found,
        items,
        loading: found.loading || !session,
        error: found.error ?? error,
      }}
      renderRow={member => <ColleagueRow member={member} session={session!} />}
      empty={search ? NOBODY_FOUND : NO_COLLEAGUES}
      header={
        <>
          {/* A search needs the room that the keyboard leaves. */}
          {!search && children}
          <SearchField
            label="Search colleagues"
            value={search}
            onChangeText={setSearch}
          />
        </>
      }
    />
  );
}
