import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Milliseconds since boot. Unlike `performance.now()`, it counts while the phone sleeps. */
  now(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SteadyClock');
