import { View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { Sheet } from '../../../../components/Sheet/Sheet';
import { useStyles } from '../../../../hooks/usePalette';
import type { Control } from '../../../../types/control';
import { callStyles } from '../Call.styles';

export function ShortcutsSheet({
  controls,
  onClose,
}: {
  controls: Control[];
  onClose(): void;
}) {
  const styles = useStyles(callStyles);
  return (
    <Sheet title="Keyboard shortcuts" onClose={onClose}>
      {controls.map(
        ({ id, label, shortcut }) =>
          !!shortcut && (
            <View key={id} style={styles.line}>
              <AppText style={styles.words}>{label}</AppText>
              <AppText variant="label" centered style={styles.key}>
                {shortcut.toUpperCase().replace('MOD+', 'Ctrl or ⌘ + ')}
              </AppText>
            </View>
          ),
      )}
    </Sheet>
  );
}
