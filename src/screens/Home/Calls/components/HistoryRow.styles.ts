import { StyleSheet } from 'react-native';
import { ROW } from '../../../../constants/theme';

export const styles = StyleSheet.create({
  counts: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '40%',
    columnGap: 10,
    rowGap: 4,
  },
  count: { ...ROW, gap: 4 },
});
