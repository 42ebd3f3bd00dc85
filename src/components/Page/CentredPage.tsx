import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { pageStyles } from './Page.styles';

/** One thing in the middle of the screen: a spinner, or a card that explains. */
export function CentredPage({ children }: { children: ReactNode }) {
  const styles = useStyles(pageStyles);
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.centred}>
      <View style={styles.narrow}>{children}</View>
    </ScrollView>
  );
}
