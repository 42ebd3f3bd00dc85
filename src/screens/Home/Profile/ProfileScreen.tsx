import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { nameField } from '../../../../core/accounts/model';
import { CallAlertsRow } from '../../../components/CallAlertsRow/CallAlertsRow';
import { HeroAvatar } from '../../../components/HeroHeader/HeroAvatar';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { RenameSheet } from '../../../components/RenameSheet/RenameSheet';
import { useProfile } from '../../../hooks/accounts/useProfile';
import type { MemberNavigation } from '../../../types/navigation';
import { Details } from './components/Details';
import { OwnDeletion } from './components/OwnDeletion';
import { SignOutRow } from './components/SignOutRow';

export default function ProfileScreen() {
  const navigation = useNavigation<MemberNavigation>();
  const { member, rename, signOut } = useProfile();
  const [renaming, setRenaming] = useState(false);
  return (
    <ScrollPage
      header={
        <HeroHeader
          eyebrow="Your account"
          title="Profile"
          trailing={<HeroAvatar name={member.displayName} />}
          card={<Details member={member} onRename={() => setRenaming(true)} />}
        />
      }
    >
      {member.role === 'admin' && (
        <ListRow
          leading={<IconTile icon={ShieldCheck} tone="purple" />}
          title="Admin dashboard"
          detail="Members, analytics, deletion"
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <CallAlertsRow />
      <SignOutRow onSignOut={signOut} />
      <OwnDeletion />
      {renaming && (
        <RenameSheet
          title="Edit your name"
          note="Colleagues and guests see this name. Past calls keep the old one."
          name={member.displayName}
          rule={nameField}
          input={{
            label: 'Name',
            autoCapitalize: 'words',
            autoComplete: 'name',
          }}
          onSave={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </ScrollPage>
  );
}
