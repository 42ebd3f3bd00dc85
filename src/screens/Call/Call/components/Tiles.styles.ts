import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, type Palette } from '../../../../constants/theme';
import { SIDE_WIDTH } from '../Call.styles';

const GAP = 12;

export const tileStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    floating: {
      position: 'absolute',
      top: 8,
      right: 8,
      bottom: 80,
      left: 8,
      flexWrap: 'wrap-reverse',
      alignContent: 'flex-start',
      gap: 6,
      pointerEvents: 'box-none',
    },
    tile: {
      ...CENTER,
      overflow: 'hidden',
      paddingBottom: 14,
      borderWidth: 2,
      borderColor: palette.surface,
      borderRadius: RADIUS.control,
      backgroundColor: palette.surface,
    },
    large: { width: (SIDE_WIDTH - GAP) / 2, height: 116 },
    small: { width: 80, height: 96 },
    crowded: { width: 68, height: 68 },
    speaking: { borderColor: palette.success },
    note: {
      position: 'absolute',
      top: 0,
      left: 0,
      overflow: 'hidden',
      paddingHorizontal: 6,
      borderBottomRightRadius: 8,
      fontSize: 10,
      color: palette.tones.amber.ink,
      backgroundColor: palette.tones.amber.fill,
    },
    caption: {
      ...CENTER,
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      flexDirection: 'row',
      gap: 4,
      paddingHorizontal: 4,
      paddingVertical: 2,
      backgroundColor: palette.overlay,
    },
    name: { flexShrink: 1, fontSize: 11 },
  });
