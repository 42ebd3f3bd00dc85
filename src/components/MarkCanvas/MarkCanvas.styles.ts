import { StyleSheet } from 'react-native';
import {
  CENTER,
  FILL,
  RADIUS,
  ROW,
  TARGET,
  type Palette,
} from '../../constants/theme';

export const canvasStyles = (palette: Palette) =>
  StyleSheet.create({
    area: { flex: 1 },
    canvas: { flex: 1, overflow: 'hidden', backgroundColor: palette.matte },
    card: { borderRadius: RADIUS.card },
    picture: { position: 'absolute', pointerEvents: 'none' },
    marks: { ...FILL, pointerEvents: 'none' },
    touches: { ...FILL },
    resetZoom: { position: 'absolute', left: 10, top: 48 },

    options: {
      ...ROW,
      position: 'absolute',
      bottom: 14,
      paddingHorizontal: 6,
      paddingVertical: 4,
      borderRadius: RADIUS.round,
      backgroundColor: palette.overlay,
    },
    atLeft: { left: 10 },
    centred: { alignSelf: 'center' },
    swatches: { ...ROW },
    option: {
      ...CENTER,
      width: TARGET,
      height: TARGET,
      borderRadius: RADIUS.round,
    },
    chosen: { borderWidth: 2.5, borderColor: palette.onOverlay },
    swatch: { width: 32, height: 32, borderRadius: RADIUS.round },
    widthSample: {
      width: 30,
      borderRadius: RADIUS.round,
      backgroundColor: palette.onOverlay,
    },

    textEntry: {
      position: 'absolute',
      top: 8,
      alignSelf: 'center',
      width: '96%',
      maxWidth: 480,
      padding: 8,
      paddingBottom: 0,
      borderRadius: RADIUS.card,
      backgroundColor: palette.background,
      boxShadow: `0 8px 24px ${palette.shadow}`,
    },
    textFoot: { ...ROW, minHeight: 28, paddingHorizontal: 6 },
    pin: { ...ROW, gap: 8, minHeight: TARGET },
    counter: { marginLeft: 'auto' },
  });
