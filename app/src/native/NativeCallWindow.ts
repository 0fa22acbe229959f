import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setShownOverLockScreen(shown: boolean): void;
  /** Asks for the phone's own unlock if it is locked. False if the person backs out. */
  unlock(): Promise<boolean>;
  /** Resolves after the delay, also while JavaScript's timers are frozen. */
  delay(milliseconds: number): Promise<void>;
  /** The app was swiped away, or Android is rebuilding its activity. JavaScript runs on. */
  readonly onActivityDestroyed: CodegenTypes.EventEmitter<void>;
}

/** Android only: no iOS app draws over the lock screen, and its timers run as long as it does. */
export default TurboModuleRegistry.get<Spec>('CallWindow');
