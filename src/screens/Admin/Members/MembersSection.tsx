import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import type { Invitation, User } from '../../../../core/accounts/model';
import type { WithId } from '../../../../core/fields';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { Chips } from '../../../components/Chips/Chips';
import { ListPage } from '../../../components/Page/ListPage';
import { SearchField } from '../../../components/TextField/SearchField';
import { NOBODY_FOUND } from '../../../constants/people';
import {
  useDirectory,
  type Standing,
} from '../../../hooks/accounts/usePeopleSearch';
import { InvitationSheet } from './components/InvitationSheet';
import { InviteMembersSheet } from './components/InviteMembersSheet';
import { MemberSheet } from './components/MemberSheet';
import { PersonRow } from './components/PersonRow';

const STANDINGS = [
  { id: 'active', label: 'Active' },
  { id: 'invited', label: 'Invited' },
  { id: 'deactivated', label: 'Deactivated' },
] as const;

const NOBODY = {
  active: { icon: Users, title: 'No members yet' },
  invited: {
    icon: MailPlus,
    title: 'No open invitations',
    line: 'People you invite are listed here until they join.',
  },
  deactivated: {
    icon: UserX,
    title: 'Nobody is deactivated',
    line: 'Open an active member to take their access away.',
  },
};

export function MembersSection({ header }: { header: ReactElement }) {
  const [standing, setStanding] = useState<Standing>('active');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<WithId<User | Invitation>>();
  const [inviting, setInviting] = useState(false);
  // Kept here, so that closing the sheet loses nothing that was typed.
  const [draft, setDraft] = useState('');
  const list = useDirectory(search, standing);
  const person = list.items.find(({ id }) => id === opened?.id) ?? opened;
  const close = () => setOpened(undefined);

  return (
    <>
      <ListPage
        header={header}
        list={list}
        renderRow={each => (
          <PersonRow person={each} onPress={() => setOpened(each)} />
        )}
        empty={search ? NOBODY_FOUND : NOBODY[standing]}
      >
        <NoNetworkBanner consequence="Changes need a connection." />
        <SearchField
          label="Search members"
          placeholder="Search"
          value={search}
          onChangeText={setSearch}
          action={
            <Button
              icon={UserPlus}
              label="Invite"
              onPress={() => setInviting(true)}
            />
          }
        />
        <Chips
          label="Show"
          choices={STANDINGS}
          chosenId={standing}
          onChoose={setStanding}
        />
      </ListPage>
      {person &&
        ('displayName' in person ? (
          <MemberSheet member={person} onClose={close} />
        ) : (
          <InvitationSheet invitation={person} onClose={close} />
        ))}
      {inviting && (
        <InviteMembersSheet
          text={draft}
          onChangeText={setDraft}
          onClose={() => setInviting(false)}
        />
      )}
    </>
  );
}
