import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  section: { gap: SPACE.row, marginTop: SPACE.section - SPACE.row },
  card: { paddingTop: 6 },
});
