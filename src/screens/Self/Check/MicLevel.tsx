import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { View } from 'react-native';
import { useMicLevel } from '../../../hooks/selfCheck/useChecks';
import { usePalette, useStyles } from '../../../hooks/usePalette';
import type { LocalMedia } from '../../../services/call/localMedia';
import { checkStyles } from './Check.styles';

const BARS = 8;

export function MicLevel({ media }: { media: LocalMedia }) {
  const styles = useStyles(checkStyles);
  const { onOverlay } = usePalette();
  const level = useMicLevel(media, BARS);
  const lit = level ?? 0;
  const Icon = level === null ? MicOff : Mic;
  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-live="off"
      aria-valuemin={0}
      aria-valuemax={BARS}
      aria-valuenow={lit}
      style={styles.meter}
    >
      <Icon size={14} color={onOverlay} />
      {Array.from({ length: BARS }, (_, bar) => (
        <View key={bar} style={[styles.bar, bar < lit && styles.lit]} />
      ))}
    </View>
  );
}
