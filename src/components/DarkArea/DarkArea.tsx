import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { darkPalette } from '../../constants/theme';
import { PaletteContext } from '../../hooks/usePalette';
import { styles } from './DarkArea.styles';

/** A whole screen that is dark whatever the system's theme, so that the picture stands out. */
export function DarkArea({ children }: { children: ReactNode }) {
  return (
    <PaletteContext value={darkPalette}>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.area}>{children}</SafeAreaView>
    </PaletteContext>
  );
}
