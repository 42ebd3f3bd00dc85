import { StyleSheet } from 'react-native';
import {
  CENTER,
  RADIUS,
  ROW,
  TARGET,
  type Palette,
} from '../../constants/theme';

export const chipStyles = (palette: Palette) =>
  StyleSheet.create({
    chips: { ...ROW, flexWrap: 'wrap', columnGap: 8 },
    target: {
      ...CENTER,
      minHeight: TARGET,
      minWidth: TARGET,
      borderRadius: RADIUS.chip,
    },
    chip: {
      paddingVertical: 8,
      paddingHorizontal: 16,
      borderRadius: RADIUS.chip,
      borderWidth: 1.5,
      borderColor: palette.border,
    },
    selected: {
      backgroundColor: palette.primary,
      borderColor: palette.primary,
    },
  });
