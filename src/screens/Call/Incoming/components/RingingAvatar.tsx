import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { useLoaded } from '../../../../hooks/useLoaded';
import { useStyles } from '../../../../hooks/usePalette';
import { RING_CYCLE_MS } from '../../../../utils/ringPattern';
import { incomingStyles } from '../Incoming.styles';

const prefersStillness = () => AccessibilityInfo.isReduceMotionEnabled();

/** The caller's initials, with a wave spreading from them. */
export function RingingAvatar({ name, size }: { name: string; size: number }) {
  const styles = useStyles(incomingStyles);
  const [progress] = useState(() => new Animated.Value(0));
  const moving = useLoaded(prefersStillness).value === false;

  useEffect(() => {
    const wave = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: RING_CYCLE_MS,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    if (moving) {
      wave.start();
    }
    return () => wave.stop();
  }, [progress, moving]);

  const between = (...outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View style={styles.portrait}>
      <Animated.View
        style={[
          styles.wave,
          { opacity: between(0.5, 0), transform: [{ scale: between(1, 1.5) }] },
        ]}
      />
      <Avatar name={name} size={size} />
    </View>
  );
}
