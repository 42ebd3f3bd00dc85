import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** See `dismissStrayModal` in src/types/device.ts. */
  dismissStray(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('ModalsIOS');
