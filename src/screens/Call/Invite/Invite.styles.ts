import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TARGET, type Palette } from '../../../constants/theme';

export const inviteStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { gap: 12, padding: SPACE.gutter, paddingTop: 4 },
    codeCard: {
      alignItems: 'center',
      padding: SPACE.row,
      borderRadius: RADIUS.row,
      backgroundColor: palette.background,
    },
    code: { fontSize: 34, lineHeight: 44, letterSpacing: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.row },
    button: { flexGrow: 1 },
    ring: { minWidth: 96, minHeight: TARGET, paddingHorizontal: 12 },
    dot: {
      position: 'absolute',
      right: -2,
      bottom: -2,
      width: 16,
      height: 16,
      borderWidth: 3,
      borderRadius: RADIUS.round,
      borderColor: palette.surface,
      backgroundColor: palette.success,
    },
  });
