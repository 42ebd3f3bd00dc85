import { StyleSheet } from 'react-native';
import { darkPalette } from '../../constants/theme';

export const styles = StyleSheet.create({
  area: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: darkPalette.background,
  },
});
