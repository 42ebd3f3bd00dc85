import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { styles } from './Loading.styles';

export function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={usePalette().link}
      style={styles.spinner}
    />
  );
}
