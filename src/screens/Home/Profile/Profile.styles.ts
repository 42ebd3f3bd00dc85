import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';

export const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    columnGap: SPACE.section,
  },
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
