import NativeCallAudio from '../../native/NativeCallAudio';
import { createAndroidAudio } from './androidAudio';
import { createIosAudio } from './iosAudio';
import type { AudioSession, Emit } from './types';

export const createAudioSession = (emit: Emit): AudioSession =>
  NativeCallAudio ? createIosAudio(NativeCallAudio, emit) : createAndroidAudio(emit);
