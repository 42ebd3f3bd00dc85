import 'react-native-get-random-values';
import Settings from 'lucide-react-native/icons/settings-2';
import { AppRegistry, Platform } from 'react-native';
import { createApp } from '../../../App';
import { name } from '../../../app.json';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { CentredPage } from '../../components/Page/CentredPage';
import type { Environment } from '../../types/environment';
import { AudioSessionKeeper } from './AudioSessionKeeper';

/** The app, or a screen that says why it cannot start. */
export function createRoot(createEnvironment: () => Environment) {
  try {
    const App = createApp(createEnvironment());
    return () => (
      <>
        <App />
        {Platform.OS === 'ios' && <AudioSessionKeeper />}
      </>
    );
  } catch (error) {
    return () => (
      <CentredPage>
        <EmptyState
          icon={Settings}
          tone="red"
          title="Overshoulder cannot start"
          line={(error as Error).message}
        />
      </CentredPage>
    );
  }
}

export function startApp(createEnvironment: () => Environment) {
  const Root = createRoot(createEnvironment);
  AppRegistry.registerComponent(name, () => Root);
}
