import { StyleSheet } from 'react-native';
import { RADIUS, ROW, type Palette } from '../../../constants/theme';

export const panelStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    visiting: { flex: 2 },
    header: { ...ROW, gap: 8, paddingLeft: 16, paddingRight: 6, paddingTop: 6 },
    title: { flex: 1, paddingVertical: 7 },
  });
