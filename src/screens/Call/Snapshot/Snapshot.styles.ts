import { StyleSheet } from 'react-native';
import { FILL, RADIUS, ROW, type Palette } from '../../../constants/theme';

export const snapshotStyles = (palette: Palette) =>
  StyleSheet.create({
    flash: {
      ...FILL,
      backgroundColor: palette.onOverlay,
      pointerEvents: 'none',
    },
    // Above the shutter, and clear of the middle of the picture.
    corner: { position: 'absolute', right: 10, bottom: 86 },
    raised: { bottom: 140 },
    saved: {
      ...ROW,
      gap: 10,
      padding: 6,
      paddingRight: 14,
      borderRadius: RADIUS.control,
      backgroundColor: palette.overlay,
    },
    preview: { height: 44, maxWidth: 80, overflow: 'hidden', borderRadius: 8 },
  });
