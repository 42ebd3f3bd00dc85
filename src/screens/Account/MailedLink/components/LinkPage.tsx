import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import type { OpenLink } from '../../../../../core/accounts/api';
import { ROLE_NAMES } from '../../../../../core/accounts/model';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Banner } from '../../../../components/Banner/Banner';
import { Button } from '../../../../components/Button/Button';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { WelcomePage } from '../../../../components/WelcomePage/WelcomePage';
import { useAccount } from '../../../../hooks/useAccount';

const TITLES = {
  join: 'Set up your account',
  signIn: 'Welcome back',
  reset: 'Choose a new password',
};

/** Says whose link this is, above its form. */
export function LinkPage({
  link: { purpose, name, email, role, orgName },
  children,
}: {
  link: OpenLink;
  children: ReactNode;
}) {
  const navigation = useNavigation();
  const account = useAccount();
  const signedIn =
    (account.status === 'member' && account.member.displayName) ||
    (account.status === 'guest' && account.guest.name);
  return (
    <WelcomePage
      title={TITLES[purpose]}
      below={<Button kind="link" label="Not now" onPress={navigation.goBack} />}
    >
      {!!signedIn && (
        <Banner
          icon={LogOut}
          text={`This first signs ${signedIn} out on this device.`}
        />
      )}
      <ListRow
        bare
        leading={<Avatar name={name || email.charAt(0)} />}
        title={email}
        detail={`${ROLE_NAMES[role]} at ${orgName}`}
      />
      {children}
    </WelcomePage>
  );
}
