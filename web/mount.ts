import { AppRegistry } from 'react-native';
import { createApp } from '../App';
import { name } from '../app.json';
import type { Environment } from '../src/types/environment';
import { limitIdleWaits } from './idleWork';
import './page.css';
import { showTooltipsIn } from './tooltips';

/** Starts the app in the page, or says there why it cannot. */
export function mountApp(createEnvironment: () => Environment) {
  const rootTag = document.getElementById('root')!;
  try {
    limitIdleWaits();
    const App = createApp(createEnvironment());
    AppRegistry.registerComponent(name, () => App);
    AppRegistry.runApplication(name, { rootTag });
    showTooltipsIn(document.body);
  } catch (error) {
    rootTag.textContent = String(error);
    throw error;
  }
}
