import type { AudioRoute } from '@bulkhead/client/calls/media/index';
import { Vibration } from 'react-native';
import { fromByteArray } from 'react-native-quick-base64';
import type { Spec } from '../../native/NativeCallAudio';
import { toneFile } from './tones';
import type { AudioSession, Emit } from './types';

/** On iOS these are the pauses between buzzes of a fixed length. */
const VIBRATION_MS = [0, 1500];

export function createIosAudio(native: Spec, emit: Emit): AudioSession {
  native.onInterruption((interrupted) => emit({ kind: 'interruption', interrupted }));
  native.onRoutes(({ available, selected }) =>
    emit({
      kind: 'routes',
      available: available as AudioRoute[],
      selected: selected as AudioRoute,
    }),
  );
  return {
    setInCall: (inCall) => native.setInCall(inCall),
    play(sound) {
      native.loop(sound && fromByteArray(toneFile(sound)));
      if (sound === 'ringtone') Vibration.vibrate(VIBRATION_MS, true);
      else Vibration.cancel();
    },
    selectRoute: (route) => native.selectRoute(route),
  };
}
