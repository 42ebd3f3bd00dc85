import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start', marginVertical: -6 },
});
