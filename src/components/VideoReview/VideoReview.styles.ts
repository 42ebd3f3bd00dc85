import { StyleSheet } from 'react-native';
import { RADIUS, ROW, TARGET, type Palette } from '../../constants/theme';

const KNOB = 16;
const TICK = 4;

export const reviewStyles = (palette: Palette) =>
  StyleSheet.create({
    review: { flex: 1, backgroundColor: palette.background },
    grow: { flex: 1 },
    across: { flexDirection: 'row' },
    controls: {
      paddingHorizontal: 10,
      paddingVertical: 4,
    },
    line: { ...ROW, gap: 6 },
    draw: { paddingHorizontal: 12 },
    time: { fontVariant: ['tabular-nums'] },

    scrubber: {
      flex: 1,
      height: TARGET,
      marginHorizontal: KNOB / 2,
      justifyContent: 'center',
      cursor: 'pointer',
    },
    track: {
      height: 4,
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: palette.border,
      pointerEvents: 'none',
    },
    played: {
      height: 4,
      borderRadius: RADIUS.round,
      backgroundColor: palette.link,
    },
    tick: {
      position: 'absolute',
      width: TICK,
      height: 14,
      marginLeft: -TICK / 2,
      borderRadius: RADIUS.round,
    },
    knob: {
      position: 'absolute',
      width: KNOB,
      height: KNOB,
      marginLeft: -KNOB / 2,
      borderRadius: RADIUS.round,
      backgroundColor: palette.text,
    },

    points: { flexGrow: 0 },
    pointsContent: { gap: 8 },
    pointTarget: { minHeight: TARGET, justifyContent: 'center' },
    point: {
      ...ROW,
      gap: 6,
      maxWidth: 240,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.chip,
    },
    pointLabel: { flexShrink: 1 },
  });
