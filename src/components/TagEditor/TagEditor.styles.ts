import { StyleSheet } from 'react-native';
import { RADIUS, ROW, TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  tags: { ...ROW, flexWrap: 'wrap', columnGap: 8 },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TARGET,
    minWidth: TARGET,
    borderRadius: RADIUS.round,
  },
  chip: {
    ...ROW,
    gap: 5,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.round,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1 },
});
