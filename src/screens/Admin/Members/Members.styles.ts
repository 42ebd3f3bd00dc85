import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  list: { height: 96, textAlignVertical: 'top' },
});
