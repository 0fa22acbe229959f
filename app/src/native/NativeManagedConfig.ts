import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** A value from Android's application restrictions or iOS's managed defaults. */
  getString(key: string): string | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ManagedConfig');
