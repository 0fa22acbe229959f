import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type Routes = { available: string[]; selected: string };

export interface Spec extends TurboModule {
  /** Holds a voice-chat audio session, with the proximity sensor on while at the ear. */
  setInCall(inCall: boolean): void;
  selectRoute(route: string): void;
  /** Repeats a base64 WAV file until it is called again. Null is silence. */
  loop(wav: string | null): void;
  readonly onRoutes: CodegenTypes.EventEmitter<Routes>;
  readonly onInterruption: CodegenTypes.EventEmitter<boolean>;
}

/** iOS only, where react-native-incall-manager reports neither routes nor interruptions. */
export default TurboModuleRegistry.get<Spec>('CallAudio');
