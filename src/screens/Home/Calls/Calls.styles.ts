import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  heading: { marginTop: 8 },
  actions: { gap: 12 },
  actionsAcross: { flexDirection: 'row', alignItems: 'flex-start', gap: 16 },
  third: { flex: 1, gap: 6 },
});
