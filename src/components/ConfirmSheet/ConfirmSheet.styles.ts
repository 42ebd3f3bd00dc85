import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  answers: { gap: 12, marginTop: 8 },
  across: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  answer: { minWidth: 120 },
});
