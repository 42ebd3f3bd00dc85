import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { ManualRow } from '../../../components/ManualList/ManualRow';
import {
  ManualSearch,
  noManuals,
} from '../../../components/ManualList/ManualSearch';
import { ManualViewer } from '../../../components/ManualViewer/ManualViewer';
import { SheetList } from '../../../components/SheetList/SheetList';
import { useManual } from '../../../hooks/manuals/useManual';
import { useManualList } from '../../../hooks/manuals/useManualList';
import { CallPanel } from '../CallPanel/CallPanel';
import { styles } from './Manuals.styles';

function Chooser({ onChoose }: { onChoose(id: string): void }) {
  const [typed, setTyped] = useState('');
  const list = useManualList(typed);
  return (
    <SheetList
      list={list}
      header={<ManualSearch value={typed} onChangeText={setTyped} />}
      renderRow={manual => (
        <ManualRow bare manual={manual} onPress={() => onChoose(manual.id)} />
      )}
      empty={noManuals(typed)}
    />
  );
}

interface Props {
  manualId?: string;
  onChoose(id?: string): void;
  onClose(): void;
}

export function ManualsPanel({ manualId, onChoose, onClose }: Props) {
  const found = useManual(manualId);
  return (
    <CallPanel
      visiting
      title={found.items[0]?.title ?? 'Manuals'}
      onClose={onClose}
    >
      {manualId ? (
        <>
          <Button
            kind="link"
            icon={ArrowLeft}
            label="All manuals"
            onPress={() => onChoose()}
            style={styles.back}
          />
          <ManualViewer inSheet found={found} />
        </>
      ) : (
        <Chooser onChoose={onChoose} />
      )}
    </CallPanel>
  );
}
