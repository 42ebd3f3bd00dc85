import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../../components/AppText/AppText';
import { usePalette, useStyles } from '../../../../hooks/usePalette';
import { useSelect } from '../../../../hooks/useStore';
import { stageStyles } from './Stage.styles';

/** Touches pass through it, so drawing goes on. */
export function Reconnecting() {
  const palette = usePalette();
  const styles = useStyles(stageStyles);
  if (!useSelect(state => state.call.reconnecting)) {
    return null;
  }
  return (
    <View style={styles.veil}>
      <View role="alert" style={styles.reconnecting}>
        <ActivityIndicator aria-hidden color={palette.link} />
        <View style={styles.shrink}>
          <AppText variant="section">Reconnecting</AppText>
          <AppText variant="meta">
            Marks that you draw now are sent when you are back.
          </AppText>
        </View>
      </View>
    </View>
  );
}
