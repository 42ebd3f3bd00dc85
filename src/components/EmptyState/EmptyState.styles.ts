import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 8, padding: 24, borderRadius: 22 },
  action: { marginTop: 8, minWidth: 180 },
});
