import { StyleSheet } from 'react-native';
import { RADIUS, ROW } from '../../constants/theme';

export const styles = StyleSheet.create({
  pill: {
    ...ROW,
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
