import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Runs or stops the foreground service that keeps JavaScript alive, across reboots too.
   * Android lets it start only while the app is on screen.
   */
  setEnabled(enabled: boolean): void;
  /** Keeps the processor running long enough to fetch and decrypt what caused a wake-up. */
  stayAwake(milliseconds: number): void;
}

/** Android only: iOS lets no app keep a connection while it is suspended. */
export default TurboModuleRegistry.get<Spec>('BackgroundConnection');
