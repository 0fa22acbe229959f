import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * `blockCapture` sets FLAG_SECURE on Android. iOS cannot block, so there it covers the app
   * while the screen is recorded or mirrored. `hideInSwitcher` blanks the app's switcher card.
   */
  configure(blockCapture: boolean, hideInSwitcher: boolean): void;
  /** iOS took a screenshot. Android never reports one, because it blocks them. */
  readonly onScreenshot: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CaptureProtection');
