import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** ARKit. `Surfaces` in src/types/surfaces.ts and core/measure/model.ts say what it all means. */
export interface Spec extends TurboModule {
  isSupported(): boolean;
  start(trackId: string): Promise<void>;
  stop(): void;
  observe(): Promise<{
    tracking: 'steady' | 'starting' | 'tooFast' | 'featureless' | 'interrupted';
    surfaceAhead: boolean;
    rotation: number;
    pins: { position: number[]; x: number; y: number; depth: number }[];
  }>;
  pin(x: number, y: number): Promise<boolean>;
  clearPins(): void;
}

export default TurboModuleRegistry.get<Spec>('SurfacesIOS');
