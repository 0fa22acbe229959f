import { toneFile } from './tones';
import type { AudioSession, Emit } from './types';

/** A browser plays through whatever output the system has chosen. */
export function createAudioSession(emit: Emit): AudioSession {
  let context: AudioContext | null = null;

  async function loop(file: ArrayBuffer, output: AudioContext): Promise<void> {
    const buffer = await output.decodeAudioData(file);
    if (context !== output) return;
    const source = new AudioBufferSourceNode(output, { buffer, loop: true });
    source.connect(output.destination);
    source.start();
  }

  return {
    setInCall(inCall) {
      if (inCall) emit({ kind: 'routes', available: ['speaker'], selected: 'speaker' });
    },
    play(sound) {
      void context?.close();
      context = sound && new AudioContext();
      if (sound && context) void loop(toneFile(sound).buffer, context);
    },
    selectRoute: () => undefined,
  };
}
