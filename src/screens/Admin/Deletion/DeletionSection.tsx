import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DeletionRequest } from '../../../../core/deletion/model';
import { NoNetworkBanner } from '../../../components/Banner/Banner';
import { Button } from '../../../components/Button/Button';
import { Chips } from '../../../components/Chips/Chips';
import { ListPage } from '../../../components/Page/ListPage';
import { useDeletionRequests } from '../../../hooks/deletion/useDeletionRequests';
import { LeaverSheet } from './components/LeaverSheet';
import { RequestRow } from './components/RequestRow';
import { styles } from './Deletion.styles';

const STATES = [
  { id: 'open', label: 'Open' },
  { id: 'done', label: 'Done' },
] as const;

const NONE = {
  open: {
    title: 'No open requests',
    line: 'Members ask from their Profile. You can open one for someone who has left.',
  },
  done: {
    title: 'None done yet',
    line: 'Completed deletions are listed here, without names.',
  },
};

export function DeletionSection({ header }: { header: ReactElement }) {
  const [state, setState] = useState<DeletionRequest['state']>('open');
  const [opening, setOpening] = useState(false);
  const { requests, openFor } = useDeletionRequests(state);

  return (
    <>
      <ListPage
        header={header}
        list={requests}
        renderRow={request => <RequestRow request={request} />}
        empty={{ icon: ShieldCheck, tone: 'green', ...NONE[state] }}
      >
        <NoNetworkBanner consequence="Deleting needs a connection." />
        <View style={styles.controls}>
          <Chips
            label="Requests"
            choices={STATES}
            chosenId={state}
            onChoose={setState}
          />
          <Button
            kind="soft"
            icon={Plus}
            label="For a leaver"
            onPress={() => {
              setState('open');
              setOpening(true);
            }}
          />
        </View>
      </ListPage>
      {opening && (
        <LeaverSheet onPick={openFor} onClose={() => setOpening(false)} />
      )}
    </>
  );
}
