import { StyleSheet } from 'react-native';
import { CENTER, FILL, RADIUS, type Palette } from '../../constants/theme';

export const memberThreadStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      width: 280,
      maxWidth: '80%',
      padding: 12,
      borderRadius: RADIUS.card,
    },
    picture: { width: 240, maxWidth: '80%', borderRadius: RADIUS.card },
    cover: { ...FILL, ...CENTER, borderRadius: RADIUS.card },
    play: {
      ...CENTER,
      width: 56,
      height: 56,
      borderRadius: RADIUS.round,
      backgroundColor: palette.overlay,
    },
    length: { position: 'absolute', left: 10, bottom: 10 },
    uploads: { maxHeight: 180 },
    sources: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingVertical: 4,
    },
    source: { flex: 1, maxWidth: 120 },
  });
