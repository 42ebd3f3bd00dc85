import { StyleSheet } from 'react-native';
import { RADIUS, ROW, SPACE, type Palette } from '../../../constants/theme';

export const itemStyles = (palette: Palette) =>
  StyleSheet.create({
    body: { flex: 1 },
    across: { flexDirection: 'row', paddingBottom: 10 },
    frame: {
      flex: 1,
      overflow: 'hidden',
      marginHorizontal: 10,
      borderRadius: RADIUS.card,
    },
    // In the corners, where they cover neither the subject nor a message.
    previous: { position: 'absolute', bottom: 10, left: 10 },
    next: { position: 'absolute', bottom: 10, right: 10 },
    below: { flexGrow: 0, maxHeight: '40%' },
    beside: { flexGrow: 0, width: 360 },
    panel: {
      width: 320,
      marginRight: 10,
      paddingTop: 8,
      borderRadius: RADIUS.card,
      backgroundColor: palette.surface,
    },
    details: { gap: 8, paddingHorizontal: SPACE.gutter, paddingVertical: 12 },
    actions: { ...ROW, gap: 8 },
    stacked: { gap: 8, marginBottom: 4 },
    grow: { flex: 1, paddingHorizontal: 10 },
  });
