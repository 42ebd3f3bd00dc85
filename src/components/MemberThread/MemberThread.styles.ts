import { StyleSheet } from 'react-native';
import { CENTER, FILL, RADIUS } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { width: 280, maxWidth: '80%', padding: 12, borderRadius: RADIUS.card },
  picture: {
    width: 240,
    maxWidth: '80%',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  cover: { ...FILL, ...CENTER },
});
