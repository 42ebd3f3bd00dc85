import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Factory from 'lucide-react-native/icons/factory';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { ROLE_NAMES } from '../../../../core/accounts/model';
import { IconButton } from '../../../components/Button/IconButton';
import { CallAlertsRow } from '../../../components/CallAlertsRow/CallAlertsRow';
import { HeroAvatar } from '../../../components/HeroHeader/HeroAvatar';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import { OwnDeletion } from '../../../components/OwnDeletion/OwnDeletion';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { useMember } from '../../../hooks/useAccount';
import type { MemberNavigation } from '../../../types/navigation';
import { NameSheet } from './components/NameSheet';
import { SignOutButton } from './components/SignOutButton';

export default function ProfileScreen() {
  const navigation = useNavigation<MemberNavigation>();
  const member = useMember();
  const [renaming, setRenaming] = useState(false);
  const details = (
    <>
      <ListRow
        bare
        leading={<IconTile icon={User} />}
        title={member.displayName}
        detail="Name"
        trailing={
          <IconButton
            kind="neutral"
            icon={Pencil}
            label="Edit name"
            onPress={() => setRenaming(true)}
          />
        }
      />
      <ListRow
        bare
        leading={<IconTile icon={Mail} tone="purple" />}
        title={member.email}
        detail="Email"
      />
      <ListRow
        bare
        leading={<IconTile icon={Factory} tone="amber" />}
        title={member.orgName}
        detail="Organisation"
      />
      <ListRow
        bare
        leading={<IconTile icon={BadgeCheck} tone="green" />}
        title={ROLE_NAMES[member.role]}
        detail="Role"
      />
    </>
  );
  return (
    <ScrollPage
      header={
        <HeroHeader
          eyebrow="Your account"
          title="Profile"
          trailing={<HeroAvatar name={member.displayName} />}
          card={details}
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
      <OwnDeletion />
      <SignOutButton />
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </ScrollPage>
  );
}
