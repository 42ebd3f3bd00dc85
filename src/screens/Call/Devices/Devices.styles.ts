import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  problems: { gap: 6 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
