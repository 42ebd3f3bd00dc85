import { StyleSheet } from 'react-native';
import { RADIUS, type Palette } from '../../../constants/theme';

export const inviteStyles = (palette: Palette) =>
  StyleSheet.create({
    codeCard: {
      alignItems: 'center',
      gap: 4,
      padding: 16,
      borderRadius: RADIUS.row,
      backgroundColor: palette.background,
    },
    code: { fontSize: 34, lineHeight: 44, letterSpacing: 1 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1 },
  });
