import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Factory from 'lucide-react-native/icons/factory';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import { ROLE_NAMES } from '../../../../core/accounts/model';
import { HeroAvatar } from '../../../components/HeroHeader/HeroAvatar';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { useMember } from '../../../hooks/useAccount';
import { SignOutButton } from './components/SignOutButton';

export default function ProfileScreen() {
  const member = useMember();
  const details = (
    <>
      <ListRow
        bare
        leading={<IconTile icon={User} />}
        title={member.displayName}
        detail="Name"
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
      <SignOutButton />
    </ScrollPage>
  );
}
