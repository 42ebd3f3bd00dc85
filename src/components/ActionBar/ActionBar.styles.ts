import { StyleSheet } from 'react-native';
import { COLUMN, ROW, SPACE, type Palette } from '../../constants/theme';

export const actionBarStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.surface,
    },
    content: { ...COLUMN, gap: 8, paddingVertical: SPACE.row },
    buttons: { ...ROW, gap: SPACE.row },
  });
