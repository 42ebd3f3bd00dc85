import { StyleSheet } from 'react-native';
import {
  CENTER,
  COLUMN,
  RADIUS,
  ROW,
  SPACE,
  TARGET,
  type Palette,
} from '../../constants/theme';

const DISC = 36;
export const OUTLINE_ROW = 60;

export const viewerStyles = (palette: Palette) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: {
      ...COLUMN,
      gap: 12,
      paddingTop: 12,
      paddingBottom: SPACE.gutter,
    },
    line: { ...ROW, justifyContent: 'space-between', gap: 12 },
    instruction: { fontSize: 18, lineHeight: 27 },
    media: {
      borderRadius: RADIUS.row,
      overflow: 'hidden',
    },
    enlarge: { position: 'absolute', top: 8, right: 8 },
    strip: { flexGrow: 0, marginHorizontal: (DISC - TARGET) / 2 },
    panes: { ...COLUMN, flexDirection: 'row', paddingHorizontal: 0 },
    outline: {
      flexGrow: 0,
      flexShrink: 0,
      width: 264,
      marginLeft: SPACE.gutter,
      marginVertical: SPACE.gutter,
    },
    besideOutline: { paddingTop: SPACE.section },
    entry: {
      ...ROW,
      gap: 12,
      minHeight: OUTLINE_ROW,
      paddingHorizontal: 12,
      borderRadius: RADIUS.control,
    },
    currentEntry: { backgroundColor: palette.tones.blue.fill },
    stop: {
      ...CENTER,
      width: TARGET,
      height: TARGET,
      borderRadius: RADIUS.round,
    },
    disc: {
      ...CENTER,
      width: DISC,
      height: DISC,
      borderRadius: RADIUS.round,
      borderWidth: 1.5,
      borderColor: palette.border,
    },
    doneDisc: { borderWidth: 0, backgroundColor: palette.tones.green.fill },
    currentDisc: { borderWidth: 0, backgroundColor: palette.primary },
  });
