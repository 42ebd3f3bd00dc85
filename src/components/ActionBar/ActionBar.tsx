import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/usePalette';
import { ErrorText } from '../ErrorText/ErrorText';
import { actionBarStyles } from './ActionBar.styles';

interface Props {
  error?: string;
  /** A sheet already clears the home indicator. */
  inSheet?: boolean;
  children: ReactNode;
}

/** A screen's main buttons, within the thumb's reach however long the screen is. */
export function ActionBar({ error, inSheet, children }: Props) {
  const styles = useStyles(actionBarStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, !inSheet && { paddingBottom: bottom }]}>
      <View style={styles.content}>
        <ErrorText message={error} />
        <View style={styles.buttons}>{children}</View>
      </View>
    </View>
  );
}
