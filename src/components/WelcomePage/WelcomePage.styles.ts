import { StyleSheet } from 'react-native';
import {
  CENTER,
  RADIUS,
  ROW,
  SPACE,
  type Palette,
} from '../../constants/theme';

export const welcomeStyles = (palette: Palette) =>
  StyleSheet.create({
    split: {
      flex: 1,
      flexDirection: 'row',
      backgroundColor: palette.background,
    },
    brand: {
      ...CENTER,
      flex: 1,
      gap: SPACE.section,
      borderTopRightRadius: RADIUS.hero,
      borderBottomRightRadius: RADIUS.hero,
      backgroundColor: palette.primary,
    },
    name: { ...ROW, gap: 14 },
    promise: { maxWidth: 400 },
    side: { flex: 1 },
    centred: { ...CENTER, flexGrow: 1, padding: SPACE.section },
    forms: { width: '100%', maxWidth: 420, gap: SPACE.gutter },
    form: { gap: 16 },
  });
