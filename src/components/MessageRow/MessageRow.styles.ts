import { StyleSheet } from 'react-native';
import {
  CENTER,
  RADIUS,
  ROW,
  TARGET,
  type Palette,
} from '../../constants/theme';

const TAIL = 4;

export const messageStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { gap: 3, paddingTop: 3, alignItems: 'flex-start' },
    ownRow: { alignItems: 'flex-end' },
    firstOfRun: { paddingTop: 10 },
    day: { alignSelf: 'center', paddingVertical: 8 },
    name: { maxWidth: '80%', paddingHorizontal: 4 },
    line: { ...ROW, alignSelf: 'stretch' },
    ownLine: { flexDirection: 'row-reverse' },
    holder: { maxWidth: '80%' },
    bubble: {
      paddingHorizontal: 13,
      paddingVertical: 10,
      borderRadius: RADIUS.card,
    },
    theirs: { borderBottomLeftRadius: TAIL },
    onGround: {
      backgroundColor: palette.surface,
      boxShadow: `0 1px 4px ${palette.shadow}`,
    },
    onSurface: {
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.background,
    },
    own: { borderBottomRightRadius: TAIL, backgroundColor: palette.primary },
    link: { textDecorationLine: 'underline' },
    note: { ...ROW, gap: 8 },
    shrink: { flexShrink: 1 },
    copy: { marginVertical: -4 },
    status: { ...ROW, gap: 4, paddingHorizontal: 4 },
    action: {
      ...CENTER,
      minWidth: TARGET,
      minHeight: TARGET,
      paddingHorizontal: 8,
      borderRadius: RADIUS.chip,
    },
  });
