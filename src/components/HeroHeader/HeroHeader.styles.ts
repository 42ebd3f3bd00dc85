import { StyleSheet } from 'react-native';
import { COLUMN, RADIUS, ROW, type Palette } from '../../constants/theme';

const OVERLAP = 16;

export const heroStyles = (palette: Palette) =>
  StyleSheet.create({
    hero: {
      borderBottomLeftRadius: RADIUS.hero,
      borderBottomRightRadius: RADIUS.hero,
      backgroundColor: palette.primary,
    },
    content: { ...COLUMN, gap: 14, paddingVertical: 24 },
    low: { gap: 8, paddingVertical: 10 },
    aboveCard: { marginBottom: OVERLAP },
    line: { ...ROW, gap: 12 },
    words: { flex: 1 },
    eyebrow: { ...ROW, gap: 6 },
    overlap: { ...COLUMN, marginTop: -OVERLAP },
    avatar: {
      borderWidth: 2,
      borderColor: palette.primaryRing,
      backgroundColor: palette.primaryDeep,
    },
  });
