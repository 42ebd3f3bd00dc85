import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { usePalette, useStyles } from '../../../hooks/usePalette';
import { useWatched } from '../../../hooks/useWatched';
import type { LocalMedia } from '../../../services/call/localMedia';
import { watchLevel } from '../../../services/selfCheck/checks';
import { checkStyles } from './Check.styles';

const BARS = 8;

export function MicLevel({ media }: { media: LocalMedia }) {
  const styles = useStyles(checkStyles);
  const { onOverlay } = usePalette();
  const { microphone, muted } = useWatched(media.state);
  const live = muted ? null : microphone;
  const [heard, setHeard] = useState(0);
  useEffect(
    () =>
      live
        ? watchLevel(live, level => setHeard(Math.round(level * BARS)))
        : undefined,
    [live],
  );

  const lit = live ? heard : 0;
  const Icon = live ? Mic : MicOff;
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
