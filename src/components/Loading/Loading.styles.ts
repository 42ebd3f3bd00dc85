import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';

export const styles = StyleSheet.create({
  spinner: { padding: SPACE.section },
});
