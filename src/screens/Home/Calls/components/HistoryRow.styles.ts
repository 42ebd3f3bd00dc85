import { StyleSheet } from 'react-native';
import { ROW } from '../../../../constants/theme';

export const styles = StyleSheet.create({
  counts: { ...ROW, gap: 10 },
  count: { ...ROW, gap: 4 },
});
