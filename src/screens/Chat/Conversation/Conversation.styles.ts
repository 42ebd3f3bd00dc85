import { StyleSheet } from 'react-native';
import { RADIUS, ROW, type Palette } from '../../../constants/theme';

export const conversationStyles = (palette: Palette) =>
  StyleSheet.create({
    edges: { flex: 1, overflow: 'hidden', backgroundColor: palette.surface },
    page: { flex: 1, backgroundColor: palette.background },
    header: {
      ...ROW,
      zIndex: 1,
      gap: 8,
      paddingHorizontal: 16,
      paddingVertical: 12,
      borderBottomLeftRadius: RADIUS.sheet,
      borderBottomRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
      boxShadow: `0 4px 16px ${palette.shadow}`,
    },
    lowHeader: { paddingVertical: 4 },
    back: { marginHorizontal: -8 },
    words: { flex: 1, paddingLeft: 4 },
  });
