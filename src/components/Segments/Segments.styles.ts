import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, TARGET, type Palette } from '../../constants/theme';

export const segmentStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: RADIUS.dialog,
      backgroundColor: palette.background,
    },
    heroTrack: { backgroundColor: palette.primaryDeep },
    segment: {
      ...CENTER,
      flexGrow: 1,
      flexShrink: 1,
      minHeight: TARGET,
      paddingHorizontal: 8,
      borderRadius: RADIUS.control,
    },
    chosen: { backgroundColor: palette.tones.grey.fill },
    heroChosen: { backgroundColor: palette.onPrimary },
  });
