import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/usePalette';
import { pageStyles } from './Page.styles';

/** The ground of a screen with a hero header: clear of the notch and the keyboard. */
export function Page({ children }: { children: ReactNode }) {
  const styles = useStyles(pageStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}
    >
      {children}
      <View style={[styles.statusBar, { height: top }]} />
    </KeyboardAvoidingView>
  );
}
