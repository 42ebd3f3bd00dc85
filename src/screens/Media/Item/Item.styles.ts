import { StyleSheet } from 'react-native';
import {
  RADIUS,
  ROW,
  SPACE,
  TARGET,
  type Palette,
} from '../../../constants/theme';

const STEP = {
  position: 'absolute',
  top: '50%',
  marginTop: -TARGET / 2,
} as const;

export const itemStyles = (palette: Palette) =>
  StyleSheet.create({
    body: { flex: 1 },
    across: { flexDirection: 'row', paddingBottom: 10 },
    frame: {
      flex: 1,
      overflow: 'hidden',
      marginHorizontal: 10,
      borderRadius: RADIUS.card,
    },
    previous: { ...STEP, left: 8 },
    next: { ...STEP, right: 8 },
    below: { flexGrow: 0, maxHeight: '40%' },
    beside: { flexGrow: 0, width: 320 },
    panel: {
      marginRight: 10,
      paddingTop: 8,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    details: { gap: 8, paddingHorizontal: SPACE.gutter, paddingVertical: 12 },
    actions: { ...ROW, gap: 8 },
    stacked: { gap: 8, marginBottom: 4 },
    grow: { flex: 1, paddingHorizontal: 10 },
  });
