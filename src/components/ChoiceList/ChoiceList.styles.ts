import { StyleSheet } from 'react-native';
import { RADIUS, ROW, TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  choice: { ...ROW, gap: 12, minHeight: TARGET, borderRadius: RADIUS.chip },
  label: { flex: 1 },
});
