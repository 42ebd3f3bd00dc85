import { StyleSheet } from 'react-native';
import { CENTER, FILL, RADIUS, type Palette } from '../../constants/theme';

export const mediaTileStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: { borderRadius: RADIUS.control },
    thumbnail: {
      ...CENTER,
      gap: 6,
      overflow: 'hidden',
      borderRadius: RADIUS.control,
      backgroundColor: palette.tones.grey.fill,
    },
    document: {
      padding: 8,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
    whole: { ...FILL },
    length: { position: 'absolute', left: 6, bottom: 6 },
    lock: {
      position: 'absolute',
      top: 6,
      right: 6,
      padding: 6,
      borderRadius: RADIUS.round,
      backgroundColor: palette.overlay,
    },
  });
