import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DeletionRequest } from '../../../../core/deletion/model';
import { queries } from '../../../../core/deletion/queries';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { Chip } from '../../../components/Chip/Chip';
import { ListPage } from '../../../components/Page/ListPage';
import { useMember } from '../../../hooks/useAccount';
import { usePagedList } from '../../../hooks/usePagedList';
import { LeaverSheet } from './components/LeaverSheet';
import { RequestRow } from './components/RequestRow';
import { styles } from './Deletion.styles';

const STATES = [
  {
    state: 'open',
    label: 'Open',
    title: 'No open requests',
    line: 'Members ask from their Profile. You can open one for someone who has left.',
  },
  {
    state: 'done',
    label: 'Done',
    title: 'None done yet',
    line: 'Completed deletions are listed here, without names.',
  },
] as const;

export function DeletionSection({ header }: { header: ReactElement }) {
  const { orgId } = useMember();
  const [shown, setShown] = useState<(typeof STATES)[number]>(STATES[0]);
  const [opening, setOpening] = useState(false);
  const requests = usePagedList<DeletionRequest>(
    useMemo(() => queries.requests(orgId, shown.state), [orgId, shown]),
  );

  return (
    <>
      <ListPage
        header={header}
        list={requests}
        renderRow={request => <RequestRow request={request} />}
        empty={{
          icon: ShieldCheck,
          tone: 'green',
          title: shown.title,
          line: shown.line,
        }}
      >
        <NoNetworkBanner consequence="Deleting needs a connection." />
        <View style={styles.controls}>
          <View role="radiogroup" aria-label="Requests" style={styles.states}>
            {STATES.map(choice => (
              <Chip
                key={choice.state}
                label={choice.label}
                selected={choice === shown}
                onPress={() => setShown(choice)}
              />
            ))}
          </View>
          <Button
            kind="soft"
            icon={Plus}
            label="For a leaver"
            onPress={() => {
              setShown(STATES[0]);
              setOpening(true);
            }}
          />
        </View>
      </ListPage>
      {opening && <LeaverSheet onClose={() => setOpening(false)} />}
    </>
  );
}
