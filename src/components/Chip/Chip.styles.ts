import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, TARGET, type Palette } from '../../constants/theme';

export const chipStyles = (palette: Palette) =>
  StyleSheet.create({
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
