import { StyleSheet } from 'react-native';
import {
  CENTER,
  COLUMN,
  FILL,
  ROW,
  SPACE,
  type Palette,
} from '../../constants/theme';

export const viewerStyles = (palette: Palette) =>
  StyleSheet.create({
    viewer: { flex: 1, overflow: 'hidden', backgroundColor: palette.matte },
    middle: {
      ...FILL,
      ...CENTER,
      padding: SPACE.gutter,
      pointerEvents: 'box-none',
    },
    spinner: { ...FILL, ...CENTER, pointerEvents: 'none' },
    narrow: { width: '100%', maxWidth: 380 },
    paper: { backgroundColor: palette.surface },
    text: { ...COLUMN, paddingVertical: SPACE.gutter },
    header: { ...ROW, gap: 8, padding: 10 },
    words: { flex: 1, marginLeft: 2 },
    saving: { width: 104, gap: 4 },
  });
