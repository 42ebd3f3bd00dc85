import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/usePalette';
import { Page } from './Page';
import { pageStyles } from './Page.styles';

/** A header and a column of content, scrolling together. */
export function ScrollPage({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles(pageStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        {header}
        <View style={styles.column}>{children}</View>
      </ScrollView>
    </Page>
  );
}
