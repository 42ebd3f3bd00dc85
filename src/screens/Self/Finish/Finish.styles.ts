import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.row },
  action: { flexGrow: 1, flexBasis: 240 },
  discard: { marginTop: SPACE.section - SPACE.row },
});
