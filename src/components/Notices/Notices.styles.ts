import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, type Palette } from '../../constants/theme';

export const noticeStyles = (palette: Palette) =>
  StyleSheet.create({
    area: {
      maxWidth: 480,
      paddingHorizontal: SPACE.gutter,
      pointerEvents: 'none',
    },
    notice: {
      paddingHorizontal: 18,
      paddingVertical: 12,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.matte,
    },
    failed: { borderColor: palette.danger, backgroundColor: palette.danger },
  });
