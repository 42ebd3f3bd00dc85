import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, type Palette } from '../../constants/theme';

export const countStyles = (palette: Palette) =>
  StyleSheet.create({
    badge: {
      ...CENTER,
      minWidth: 20,
      height: 20,
      paddingHorizontal: 5,
      borderRadius: RADIUS.round,
      backgroundColor: palette.danger,
    },
  });
