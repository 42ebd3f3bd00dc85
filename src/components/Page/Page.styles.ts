import { StyleSheet } from 'react-native';
import {
  CENTER,
  COLUMN,
  ROW,
  SPACE,
  type Palette,
} from '../../constants/theme';

export const pageStyles = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.background },
    // Keeps the status bar readable once the header has scrolled away.
    statusBar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      backgroundColor: palette.primary,
    },
    column: { ...COLUMN, gap: SPACE.row, paddingVertical: SPACE.gutter },
    lead: {
      ...COLUMN,
      gap: SPACE.row,
      paddingTop: SPACE.gutter,
      paddingBottom: SPACE.row,
    },
    row: { ...COLUMN, paddingBottom: SPACE.row },
    foot: { ...COLUMN, paddingBottom: SPACE.section },
    centred: { ...CENTER, flexGrow: 1, padding: SPACE.gutter },
    brand: { ...ROW, alignSelf: 'center', gap: 10, marginBottom: 8 },
    narrow: { width: '100%', maxWidth: 420, gap: 12 },
  });
