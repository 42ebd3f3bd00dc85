import { StyleSheet } from 'react-native';
import { RADIUS, ROW } from '../../constants/theme';

export const styles = StyleSheet.create({
  banner: {
    ...ROW,
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
