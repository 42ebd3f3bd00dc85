import { StyleSheet } from 'react-native';
import { COLUMN } from '../../constants/theme';

export const styles = StyleSheet.create({
  header: { ...COLUMN, gap: 8, paddingTop: 4 },
});
