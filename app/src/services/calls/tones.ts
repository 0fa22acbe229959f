/** Ringtone and ringback for platforms that lend an app none, as one cycle of a WAV file. */
import type { CallSound } from './types';

const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
/** Fading each note in and out keeps it from clicking. */
const FADE_SECONDS = 0.02;
const PEAK = 8000;

interface Cycle {
  seconds: number;
  notes: { at: number; seconds: number; hertz: number }[];
}

const CYCLES: Record<CallSound, Cycle> = {
  // The cadence that most of the world's telephone networks use (ITU-T E.180).
  ringback: { seconds: 5, notes: [{ at: 0, seconds: 1, hertz: 425 }] },
  ringtone: {
    seconds: 3,
    notes: [659, 831, 988, 831, 659, 831, 988].map((hertz, index) => ({
      at: index * 0.2,
      seconds: 0.18,
      hertz,
    })),
  },
};

export function toneFile(sound: CallSound): Uint8Array<ArrayBuffer> {
  const { seconds, notes } = CYCLES[sound];
  const dataBytes = 2 * seconds * SAMPLE_RATE;
  const file = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(file.buffer);
  const label = (offset: number, text: string): void =>
    file.set(
      [...text].map((letter) => letter.charCodeAt(0)),
      offset,
    );

  label(0, 'RIFF');
  view.setUint32(4, file.length - 8, true);
  label(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Length of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Mono
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, 2 * SAMPLE_RATE, true); // Bytes a second
  view.setUint16(32, 2, true); // Bytes a sample
  view.setUint16(34, 16, true); // Bits a sample
  label(36, 'data');
  view.setUint32(40, dataBytes, true);

  for (const note of notes) {
    const first = Math.round(note.at * SAMPLE_RATE);
    for (let sample = 0; sample < note.seconds * SAMPLE_RATE; sample++) {
      const time = sample / SAMPLE_RATE;
      const fade = Math.min(1, time / FADE_SECONDS, (note.seconds - time) / FADE_SECONDS);
      const value = PEAK * fade * Math.sin(2 * Math.PI * note.hertz * time);
      view.setInt16(HEADER_BYTES + 2 * (first + sample), value, true);
    }
  }
  return file;
}
