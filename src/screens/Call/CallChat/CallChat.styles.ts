import { StyleSheet } from 'react-native';
import { RADIUS, type Palette } from '../../../constants/theme';

export const callChatStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    heading: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 6 },
  });
