import { StyleSheet } from 'react-native';
import { CENTER, RADIUS, ROW, type Palette } from '../../../constants/theme';

export const lobbyStyles = (palette: Palette) =>
  StyleSheet.create({
    lobby: { flex: 1 },
    header: { ...ROW, gap: 12, padding: 12 },
    words: { flex: 1 },
    body: { flex: 1, gap: 12, paddingHorizontal: 12, paddingBottom: 16 },
    beside: { flexDirection: 'row', gap: 16 },
    roomy: {
      alignSelf: 'center',
      gap: 40,
      width: '100%',
      maxWidth: 1240,
      maxHeight: 500,
      marginVertical: 'auto',
      paddingHorizontal: 32,
      paddingBottom: 48,
    },
    preview: {
      flex: 1,
      minHeight: 170,
      overflow: 'hidden',
      borderRadius: RADIUS.card,
      backgroundColor: palette.matte,
    },
    placeholder: {
      ...CENTER,
      flex: 1,
      gap: 8,
      paddingHorizontal: 16,
      paddingTop: 8,
    },
    toggles: {
      flexDirection: 'row',
      justifyContent: 'center',
      gap: 12,
      padding: 12,
    },
    panel: { flexShrink: 1, gap: 12 },
    sidePanel: { width: 320, justifyContent: 'center' },
    details: { flexGrow: 0 },
    detailsContent: { gap: 8, padding: 1 },
  });
