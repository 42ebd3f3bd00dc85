import { StyleSheet } from 'react-native';
import {
  CENTER,
  COLUMN,
  FILL,
  RADIUS,
  SPACE,
  type Palette,
} from '../../../constants/theme';

export const galleryStyles = (palette: Palette) =>
  StyleSheet.create({
    lead: { ...COLUMN, gap: SPACE.row, paddingTop: SPACE.row },
    dropArea: {
      ...FILL,
      padding: SPACE.gutter,
      backgroundColor: palette.overlay,
      pointerEvents: 'none',
    },
    dropFrame: {
      ...CENTER,
      flex: 1,
      gap: 12,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: palette.primaryRing,
      borderRadius: RADIUS.sheet,
    },
  });
