import { StyleSheet } from 'react-native';
import type { Palette } from '../../../constants/theme';

export const chatStyles = (palette: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    fill: { flex: 1 },
    hidden: { display: 'none' },
    listPane: {
      width: 400,
      borderRightWidth: 1,
      borderRightColor: palette.divider,
    },
    facts: {
      alignSelf: 'flex-start',
      alignItems: 'flex-end',
      gap: 4,
      paddingTop: 3,
    },
  });
