import { StyleSheet } from 'react-native';
import {
  CENTER,
  FILL,
  RADIUS,
  ROW,
  TARGET,
  type Palette,
} from '../../../../constants/theme';

const DOT = 22;
const POINTER_WIDTH = 160;

export const stageStyles = (palette: Palette) =>
  StyleSheet.create({
    stage: { flex: 1, marginHorizontal: 10 },
    inset: { marginVertical: 8, marginRight: 0 },
    frozenBorder: {
      ...FILL,
      borderWidth: 4,
      borderColor: palette.danger,
      borderRadius: RADIUS.card,
      pointerEvents: 'none',
    },
    badges: {
      position: 'absolute',
      top: 10,
      left: 10,
      right: 96,
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 6,
      pointerEvents: 'none',
    },
    noPicture: {
      ...FILL,
      ...CENTER,
      gap: 16,
      padding: 24,
      backgroundColor: palette.matte,
    },

    veil: {
      ...FILL,
      alignItems: 'center',
      // The middle stays free for drawing, and the bottom for the colours and the shutter.
      justifyContent: 'flex-end',
      padding: 12,
      paddingBottom: 84,
      backgroundColor: palette.shadow,
      pointerEvents: 'none',
    },
    reconnecting: {
      ...ROW,
      gap: 14,
      maxWidth: '100%',
      paddingHorizontal: 16,
      paddingVertical: 12,
      borderRadius: RADIUS.card,
      backgroundColor: palette.overlay,
    },

    shrink: { flexShrink: 1 },
    pointer: {
      position: 'absolute',
      alignItems: 'center',
      gap: 4,
      width: POINTER_WIDTH,
      marginLeft: -POINTER_WIDTH / 2,
      marginTop: -DOT / 2,
      pointerEvents: 'none',
    },
    pointerDot: {
      width: DOT,
      height: DOT,
      borderWidth: 3,
      borderColor: palette.onOverlay,
      borderRadius: RADIUS.round,
      boxShadow: `0 0 0 2px ${palette.scrim}`,
    },
    pointerName: {
      overflow: 'hidden',
      paddingHorizontal: 8,
      paddingVertical: 2,
      borderRadius: 8,
    },

    edge: { ...FILL, ...CENTER, padding: 8, pointerEvents: 'none' },
    left: { alignItems: 'flex-start' },
    right: { alignItems: 'flex-end' },
    up: { justifyContent: 'flex-start', paddingTop: 46 },
    down: { justifyContent: 'flex-end', paddingBottom: 76 },
    hint: {
      ...ROW,
      gap: 8,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: RADIUS.round,
      backgroundColor: palette.overlay,
    },
    lostNotice: {
      position: 'absolute',
      left: 10,
      bottom: 18,
      minHeight: TARGET,
      paddingHorizontal: 16,
    },
  });
