import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { CrashGuard } from './src/components/CrashGuard/CrashGuard';
import { Notices } from './src/components/Notices/Notices';
import { darkPalette, lightPalette } from './src/constants/theme';
import { PaletteContext } from './src/hooks/usePalette';
import { RootNavigator } from './src/navigation/RootNavigator';
import { createStore } from './src/redux/store';
import { adoptEnvironment } from './src/services/environment';
import { limitTransactionRequests } from './src/services/requestLimit';
import type { Environment } from './src/types/environment';

/** The app's root component, around what an entry point hands in. */
export function createApp(environment: Environment) {
  limitTransactionRequests();
  adoptEnvironment(environment);

  return function App() {
    const [store] = useState(createStore);
    const dark = useColorScheme() === 'dark';
    return (
      <Provider store={store}>
        <PaletteContext value={dark ? darkPalette : lightPalette}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
            <CrashGuard>
              <RootNavigator />
            </CrashGuard>
            <Notices />
          </SafeAreaProvider>
        </PaletteContext>
      </Provider>
    );
  };
}
