import { StyleSheet } from 'react-native';
import { CENTER, RADIUS } from '../../constants/theme';

export const styles = StyleSheet.create({
  disc: { ...CENTER, borderRadius: RADIUS.round },
});
