import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or renews the foreground service, which runs until the task `OngoingCall` ends. */
  start(): Promise<void>;
}

export default TurboModuleRegistry.get<Spec>('CallServiceAndroid');
