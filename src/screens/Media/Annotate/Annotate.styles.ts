import { StyleSheet } from 'react-native';
import { RADIUS, TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
  body: { flex: 1 },
  across: { flexDirection: 'row', paddingBottom: 8 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: 10,
    borderRadius: RADIUS.card,
  },
  save: { minHeight: TARGET },
});
