import { StyleSheet } from 'react-native';
import { RADIUS, type Palette } from '../../constants/theme';

export const cardStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: 16,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
      boxShadow: `0 8px 24px ${palette.shadow}`,
    },
  });
