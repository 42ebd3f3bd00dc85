import { StyleSheet } from 'react-native';
import { FILL, RADIUS, ROW, type Palette } from '../../../constants/theme';

export const measureStyles = (palette: Palette) =>
  StyleSheet.create({
    taps: { ...FILL },
    panel: {
      position: 'absolute',
      bottom: 8,
      alignSelf: 'center',
      width: '96%',
      maxWidth: 560,
      gap: 8,
      padding: 8,
      borderRadius: RADIUS.card,
      backgroundColor: palette.overlay,
    },
    oneRow: { ...ROW, flexWrap: 'wrap' },
    row: { ...ROW, gap: 8 },
    length: { flex: 1, paddingLeft: 10 },
    stretch: { flex: 1 },
  });
