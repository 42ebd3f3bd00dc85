import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { flex: 1 },
  rows: { gap: SPACE.row, padding: SPACE.gutter, paddingTop: 4 },
  header: { gap: 12 },
  footer: { gap: 8, paddingHorizontal: SPACE.gutter, paddingVertical: 12 },
});
