import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { useSaving } from '../../hooks/media/useFile';
import { useStyles } from '../../hooks/usePalette';
import { IconButton } from '../Button/IconButton';
import { TransferBar } from '../TransferBar/TransferBar';
import { viewerStyles } from './MediaViewer.styles';

export function SaveButton({ item }: { item: Item }) {
  const styles = useStyles(viewerStyles);
  const { saving, save } = useSaving(item);
  const fraction = saving?.fraction;
  return (
    <>
      {fraction !== undefined && (
        <View style={styles.saving}>
          <TransferBar
            label={`Downloading ${item.name}`}
            fraction={fraction}
            sizeBytes={item.sizeBytes}
          />
        </View>
      )}
      <IconButton
        {...(saving && fraction !== undefined
          ? { icon: X, label: 'Cancel the download', onPress: saving.cancel }
          : {
              icon: Download,
              label: 'Save to this device',
              disabled: !!saving,
              onPress: save,
            })}
      />
    </>
  );
}
