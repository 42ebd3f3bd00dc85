import { StyleSheet } from 'react-native';
import { FILL, RADIUS, ROW, SPACE, type Palette } from '../../constants/theme';

export const sheetStyles = (palette: Palette) =>
  StyleSheet.create({
    area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    wideArea: { justifyContent: 'center' },
    scrim: { ...FILL, backgroundColor: palette.scrim },
    panel: {
      width: '100%',
      maxWidth: 560,
      maxHeight: '94%',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: palette.surface,
      overflow: 'hidden',
    },
    dialog: {
      maxWidth: 480,
      maxHeight: '88%',
      paddingTop: 8,
      borderWidth: 1,
      borderColor: palette.divider,
      borderRadius: RADIUS.dialog,
      borderTopLeftRadius: RADIUS.dialog,
      borderTopRightRadius: RADIUS.dialog,
    },
    tall: { height: 620 },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 5,
      marginTop: 10,
      borderRadius: RADIUS.round,
      backgroundColor: palette.border,
    },
    header: {
      ...ROW,
      gap: 12,
      paddingHorizontal: SPACE.gutter,
      paddingVertical: 8,
    },
    title: { flex: 1 },
    content: { gap: 12, padding: SPACE.gutter, paddingTop: 4 },
  });
