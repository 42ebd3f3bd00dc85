import { StyleSheet } from 'react-native';
import { TARGET } from '../../../constants/theme';

export const styles = StyleSheet.create({
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -6 },
  otherWay: { flexGrow: 1, minHeight: TARGET, paddingHorizontal: 4 },
});
