import { StyleSheet } from 'react-native';
import { ROW } from '../../../constants/theme';

export const styles = StyleSheet.create({
  chips: { ...ROW, flexWrap: 'wrap', columnGap: 8 },
  list: { height: 96, textAlignVertical: 'top' },
});
