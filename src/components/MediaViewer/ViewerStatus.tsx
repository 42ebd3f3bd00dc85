import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import {
  EmptyState,
  failure,
  type EmptyStateProps,
} from '../EmptyState/EmptyState';
import { Loading } from '../Loading/Loading';
import { viewerStyles } from './MediaViewer.styles';

/** A card in the middle of a viewer. */
export function ViewerCard(card: EmptyStateProps) {
  const styles = useStyles(viewerStyles);
  return (
    <View style={styles.middle}>
      <View style={styles.narrow}>
        <EmptyState {...card} />
      </View>
    </View>
  );
}

/** Lies over a viewer while its file loads, or says why it did not. */
export function ViewerStatus({
  error,
  retry,
}: {
  error?: string;
  retry(): void;
}) {
  const styles = useStyles(viewerStyles);
  return error ? (
    <ViewerCard {...failure('This file did not open', error, retry)} />
  ) : (
    <View style={styles.spinner}>
      <Loading />
    </View>
  );
}
