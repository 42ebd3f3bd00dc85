import { StyleSheet } from 'react-native';
import { COLUMN, RADIUS, ROW, SPACE } from '../../../constants/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  steps: { ...COLUMN, gap: 14, paddingVertical: SPACE.gutter },
  line: { ...ROW, gap: 8 },
  choices: { ...ROW, flexWrap: 'wrap', gap: 8 },
  choice: { flexGrow: 1 },
  text: { minHeight: 96, textAlignVertical: 'top' },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.control },
});
