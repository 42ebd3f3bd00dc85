import { useRef } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { clamp } from '../../../core/marks/space';
import type { TimelinePoint } from '../../../core/recording/timeline';
import type { Playback } from '../../hooks/recording/usePlayback';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { device } from '../../services/environment';
import { stopwatch } from '../../utils/format';
import { AppText } from '../AppText/AppText';
import { POINT_LOOKS } from './PointList';
import { reviewStyles } from './VideoReview.styles';

const claimDrags = (view: View | null) =>
  view ? device().claimDrags?.(view) : undefined;

/** The position, the timeline with its ticks, and the length. Put it in a row. */
export function Scrubber({
  playback,
  points,
}: {
  playback: Playback;
  points: TimelinePoint[];
}) {
  const styles = useStyles(reviewStyles);
  const { tones } = usePalette();
  const { positionMs, durationMs, seek, skip } = playback;
  const place = useRef({ left: 0, width: 1 }).current;
  const along = (atMs: number) =>
    `${100 * clamp(atMs / durationMs, 0, 1)}%` as const;
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    seek(((nativeEvent.pageX - place.left) / place.width) * durationMs);

  return (
    <>
      <AppText variant="tag" style={styles.time}>
        {stopwatch(positionMs)}
      </AppText>
      <View
        ref={claimDrags}
        accessible
        role="slider"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / 1000)}
        aria-valuenow={Math.floor(positionMs / 1000)}
        aria-valuetext={stopwatch(positionMs)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          skip(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.scrubber}
        onLayout={({ nativeEvent }) => (place.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={event => {
          place.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
          follow(event);
        }}
        onResponderMove={follow}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: along(positionMs) }]} />
          {points.map(({ kind, atMs }, index) => (
            <View
              key={index}
              testID="tick"
              style={[
                styles.tick,
                {
                  left: along(atMs),
                  backgroundColor: tones[POINT_LOOKS[kind].tone].ink,
                },
              ]}
            />
          ))}
          <View style={[styles.knob, { left: along(positionMs) }]} />
        </View>
      </View>
      <AppText variant="tag" color="secondary" style={styles.time}>
        {stopwatch(durationMs)}
      </AppText>
    </>
  );
}
