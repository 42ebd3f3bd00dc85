import { StyleSheet } from 'react-native';
import { RADIUS, ROW, SPACE, type Palette } from '../../../constants/theme';

export const checkStyles = (palette: Palette) =>
  StyleSheet.create({
    checks: { gap: SPACE.row },
    meter: {
      ...ROW,
      gap: 3,
      paddingHorizontal: 10,
      paddingVertical: 5,
      borderRadius: RADIUS.round,
      backgroundColor: palette.overlay,
    },
    bar: {
      width: 4,
      height: 12,
      borderRadius: 2,
      backgroundColor: palette.border,
    },
    lit: { backgroundColor: palette.success },
  });
