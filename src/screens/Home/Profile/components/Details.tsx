import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Factory from 'lucide-react-native/icons/factory';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { ROLE_NAMES } from '../../../../../core/accounts/model';
import { IconButton } from '../../../../components/Button/IconButton';
import { IconTile } from '../../../../components/IconTile/IconTile';
import { ListRow } from '../../../../components/ListRow/ListRow';
import type { Member } from '../../../../types/account';
import { styles } from '../Profile.styles';

interface Props {
  member: Member;
  onRename(): void;
}

/** Who the member is, in two columns where there is room. */
export function Details({ member, onRename }: Props) {
  const details = [
    ['Name', member.displayName, User, 'blue'],
    ['Email', member.email, Mail, 'purple'],
    ['Organisation', member.orgName, Factory, 'amber'],
    ['Role', ROLE_NAMES[member.role], BadgeCheck, 'green'],
  ] as const;
  return (
    <View style={styles.details}>
      {details.map(([name, value, icon, tone]) => (
        <View key={name} style={styles.detail}>
          <ListRow
            bare
            leading={<IconTile icon={icon} tone={tone} />}
            title={value}
            detail={name}
            trailing={
              name === 'Name' && (
                <IconButton
                  kind="neutral"
                  icon={Pencil}
                  label="Edit name"
                  onPress={onRename}
                />
              )
            }
          />
        </View>
      ))}
    </View>
  );
}
