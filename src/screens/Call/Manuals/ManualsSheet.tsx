import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../../components/Button/Button';
import { ManualRow } from '../../../components/ManualList/ManualRow';
import {
  ManualSearch,
  noManuals,
} from '../../../components/ManualList/ManualSearch';
import { ManualViewer } from '../../../components/ManualViewer/ManualViewer';
import { Sheet } from '../../../components/Sheet/Sheet';
import { SheetList } from '../../../components/SheetList/SheetList';
import { useManual } from '../../../hooks/manuals/useManual';
import { useManualList } from '../../../hooks/manuals/useManualList';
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

export function ManualsSheet({ manualId, onChoose, onClose }: Props) {
  const found = useManual(manualId);
  return (
    <Sheet tall title={found.items[0]?.title ?? 'Manuals'} onClose={onClose}>
      {manualId ? (
        // A sheet is a native window of its own, which the app's gesture root does not reach.
        <GestureHandlerRootView>
          <Button
            kind="link"
            icon={ArrowLeft}
            label="All manuals"
            onPress={() => onChoose()}
            style={styles.back}
          />
          <ManualViewer inSheet found={found} />
        </GestureHandlerRootView>
      ) : (
        <Chooser onChoose={onChoose} />
      )}
    </Sheet>
  );
}
