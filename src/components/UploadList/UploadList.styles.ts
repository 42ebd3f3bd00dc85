import { StyleSheet } from 'react-native';
import { RADIUS, ROW, type Palette } from '../../constants/theme';

export const uploadListStyles = (palette: Palette) =>
  StyleSheet.create({
    list: {
      gap: 16,
      padding: 12,
      borderWidth: 1,
      borderColor: palette.divider,
      borderRadius: RADIUS.row,
      backgroundColor: palette.surface,
    },
    row: { ...ROW, gap: 10 },
    words: { flex: 1, gap: 3 },
  });
