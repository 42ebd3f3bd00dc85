import { StyleSheet } from 'react-native';
import { RADIUS, ROW, TARGET, type Palette } from '../../constants/theme';

export const listRowStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { ...ROW, gap: 12, minHeight: TARGET, borderRadius: RADIUS.control },
    card: {
      padding: 16,
      borderRadius: RADIUS.row,
      backgroundColor: palette.surface,
      boxShadow: `0 2px 8px ${palette.shadow}`,
    },
    // Gives the hover and the focus ring room, without moving the row.
    target: { margin: -4, padding: 4, borderRadius: RADIUS.dialog },
    current: { boxShadow: `0 0 0 2px ${palette.link}` },
    striped: { borderLeftWidth: 4 },
    words: { flex: 1, gap: 2 },
  });
