import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { AppText } from '../../../components/AppText/AppText';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { CallAlertsRow } from '../../../components/CallAlertsRow/CallAlertsRow';
import { HeroAvatar } from '../../../components/HeroHeader/HeroAvatar';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { ListPage } from '../../../components/Page/ListPage';
import { Tappable } from '../../../components/Tappable/Tappable';
import { useHistory } from '../../../hooks/call/useHistory';
import { useMember } from '../../../hooks/useAccount';
import type { MemberNavigation } from '../../../types/navigation';
import { MissedCalls } from '../../Call/Incoming/MissedCalls';
import { styles } from './Calls.styles';
import { HistoryRow } from './components/HistoryRow';
import { StartActions } from './components/StartActions';

export default function CallsScreen() {
  const navigation = useNavigation<MemberNavigation>();
  const member = useMember();
  const history = useHistory();

  return (
    <ListPage
      header={
        <HeroHeader
          eyebrow={member.orgName}
          title="Calls"
          trailing={
            <Tappable
              aria-label={`Signed in as ${member.displayName}`}
              onPress={() => navigation.navigate('Home', { screen: 'Profile' })}
            >
              <HeroAvatar name={member.displayName} />
            </Tappable>
          }
          card={<StartActions />}
        />
      }
      list={history}
      renderRow={session => <HistoryRow session={session} />}
      empty={{
        icon: Video,
        title: 'No calls yet — start one',
        line: 'Point your camera at the problem, and invite someone who knows it.',
      }}
    >
      <NoNetworkBanner consequence="Calls need a connection." />
      <MissedCalls />
      <CallAlertsRow untilAnswered />
      <AppText role="heading" variant="section" style={styles.heading}>
        Recent calls
      </AppText>
    </ListPage>
  );
}
