import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { sessionTitle } from '../../../../core/calls/model';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { HeroHeader } from '../../../components/HeroHeader/HeroHeader';
import { Loading } from '../../../components/Loading/Loading';
import { ScrollPage } from '../../../components/Page/ScrollPage';
import { useSessionDetail } from '../../../hooks/media/useSessionDetail';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/usePalette';
import type { MemberScreenProps } from '../../../types/navigation';
import { ActionLog } from './components/ActionLog';
import { Attendees } from './components/Attendees';
import { ChatExcerpt } from './components/ChatExcerpt';
import { SessionFacts } from './components/SessionFacts';
import { SessionFiles } from './components/SessionFiles';
import { sessionStyles } from './Session.styles';

export default function SessionScreen({
  navigation,
  route,
}: MemberScreenProps<'Session'>) {
  const styles = useStyles(sessionStyles);
  const { session, error, people, files, log } = useSessionDetail(
    route.params.sessionId,
  );
  const { across } = useLayout();
  const column = [styles.sections, across && styles.column];

  return (
    <ScrollPage
      header={
        <HeroHeader
          eyebrow="Call history"
          title={session ? sessionTitle(session) : 'Call'}
          onBack={navigation.goBack}
          card={session && <SessionFacts session={session} />}
        />
      }
    >
      <NoNetworkBanner consequence="This is what this device has kept." />
      {!!error && (
        <EmptyState
          icon={Lock}
          tone="grey"
          title="Not available"
          line={error}
        />
      )}
      {!error && !session && <Loading />}
      {session && (
        <View style={[styles.sections, across && styles.columns]}>
          <View style={column}>
            <SessionFiles session={session} files={files} />
            <Attendees session={session} people={people} />
          </View>
          <View style={column}>
            <ChatExcerpt session={session} participants={people.items} />
            <ActionLog log={log} people={people.items} />
          </View>
        </View>
      )}
    </ScrollPage>
  );
}
