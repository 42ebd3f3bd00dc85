import { StyleSheet } from 'react-native';
import { ROW } from '../../../constants/theme';

export const styles = StyleSheet.create({
  controls: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
  outcomes: { gap: 6 },
  outcome: { flexDirection: 'row', gap: 10 },
  bullet: { paddingTop: 2 },
  words: { flex: 1 },
});
