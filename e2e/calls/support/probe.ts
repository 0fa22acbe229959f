/**
 * Gives a page a voice and ears. Its microphone carries a tone of its own, and whatever the app
 * plays from a call is analysed, so tests judge by sound and never by connection state.
 */
import type { Page } from '@playwright/test';

export const TONES = Array.from({ length: 13 }, (_, index) => 430 + 140 * index);

export const MEDIA_ARGUMENTS = [
  '--allow-loopback-in-peer-connection',
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
];

export interface Probe {
  /** Microphone tracks ever handed to the app, and those that it has not stopped. */
  microphones(): { opened: number; live: number };
  openConnections(): RTCPeerConnection[];
  /** Audio elements that still hold a stream. */
  speakers(): number;
  /** What the microphone picks up. */
  say(sound: 'tone' | 'noise' | 'silence'): void;
  /** Plays `notes` in place of the page's own tone, one after another. */
  recite(notes: number[], noteMs: number): void;
  /** The notes heard from now until `last`, or until `ms` has passed. */
  transcribe(last: number, ms: number): Promise<number[]>;
  /** The tones audible at this moment. */
  hearing(): number[];
  /** Resolves with the wall-clock time at which `tone` becomes audible. */
  firstHeard(tone: number): Promise<number>;
  /** The share of the period in which `tone` was audible, and its longest absence. */
  listen(tone: number, ms: number): Promise<{ share: number; longestGapMs: number }>;
}

declare global {
  var probe: Probe;
}

/** Runs inside the page, before the app. */
function install({ tone, tones }: { tone: number; tones: number[] }): void {
  const AUDIBLE_DB = -45;
  const SAMPLE_MS = 5;
  const pause = () => new Promise((resolve) => setTimeout(resolve, SAMPLE_MS));

  function createStudio() {
    const context = new AudioContext({ sampleRate: 48_000 });
    const ears = new AnalyserNode(context, { fftSize: 2048, smoothingTimeConstant: 0 });
    const hum = new OscillatorNode(context, { frequency: tone });
    const buffer = context.createBuffer(1, 48_000, 48_000);
    buffer.copyToChannel(
      Float32Array.from({ length: 48_000 }, () => Math.random() * 2 - 1),
      0,
    );
    const hiss = new AudioBufferSourceNode(context, { buffer, loop: true });
    const voice = new GainNode(context, { gain: 0.25 });
    hum.connect(voice);
    // A microphone in a silent room still delivers samples, which a node with no input does not.
    const room = new ConstantSourceNode(context, { offset: 0 });
    room.connect(voice);
    room.start();
    hum.start();
    hiss.start();
    return { context, ears, hum, hiss, voice };
  }
  let built: ReturnType<typeof createStudio> | undefined;
  const studio = () => (built ??= createStudio());

  const microphones: MediaStreamTrack[] = [];
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    // The browser still decides on permission, and takes its time to open the device.
    (await getUserMedia(constraints)).getTracks().forEach((track) => track.stop());
    const { context, voice } = studio();
    const output = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
    voice.connect(output);
    const track = output.stream.getAudioTracks()[0]!;
    track.stop = () => {
      if (track.readyState === 'live') voice.disconnect(output);
      MediaStreamTrack.prototype.stop.call(track);
    };
    microphones.push(track);
    return output.stream;
  };

  const connections = new Set<RTCPeerConnection>();
  globalThis.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      connections.add(this);
    }
    override close() {
      connections.delete(this);
      super.close();
    }
  };

  const playing = new Map<HTMLMediaElement, AudioNode>();
  const srcObject = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'srcObject')!;
  Object.defineProperty(HTMLMediaElement.prototype, 'srcObject', {
    ...srcObject,
    set(this: HTMLMediaElement, stream: MediaStream | null) {
      srcObject.set!.call(this, stream);
      playing.get(this)?.disconnect();
      playing.delete(this);
      if (!stream) return;
      const source = studio().context.createMediaStreamSource(stream);
      playing.set(this, source);
      const hear = () => playing.get(this) === source && source.connect(studio().ears);
      this.addEventListener('playing', hear, { once: true });
    },
  });

  function hearing(): number[] {
    const { ears, context } = studio();
    const levels = new Float32Array(ears.frequencyBinCount);
    ears.getFloatFrequencyData(levels);
    const binOf = (hertz: number) => Math.round((hertz * ears.fftSize) / context.sampleRate);
    return tones.filter((each) => levels[binOf(each)]! > AUDIBLE_DB);
  }

  globalThis.probe = {
    microphones: () => ({
      opened: microphones.length,
      live: microphones.filter((track) => track.readyState === 'live').length,
    }),
    openConnections: () => [...connections],
    speakers: () => playing.size,
    say(sound) {
      const { hum, hiss, voice } = studio();
      hum.disconnect();
      hiss.disconnect();
      if (sound !== 'silence') (sound === 'tone' ? hum : hiss).connect(voice);
    },
    recite(notes, noteMs) {
      const { hum, context } = studio();
      [...notes, tone].forEach((note, index) =>
        hum.frequency.setValueAtTime(note, context.currentTime + (index * noteMs) / 1000),
      );
    },
    async transcribe(last, ms) {
      const notes: number[] = [];
      for (const end = performance.now() + ms; notes.at(-1) !== last && performance.now() < end;) {
        const [note, ...others] = hearing();
        if (note && others.length === 0 && note !== notes.at(-1)) notes.push(note);
        await pause();
      }
      return notes;
    },
    hearing,
    async firstHeard(wanted) {
      for (const deadline = Date.now() + 60_000; !hearing().includes(wanted); await pause()) {
        if (Date.now() > deadline) throw new Error(`The ${wanted} Hz tone never came`);
      }
      return Date.now();
    },
    async listen(wanted, ms) {
      const start = performance.now();
      let [samples, heard, heardAt, longestGapMs] = [0, 0, start, 0];
      for (; performance.now() - start < ms; samples++) {
        if (hearing().includes(wanted)) [heard, heardAt] = [heard + 1, performance.now()];
        else longestGapMs = Math.max(longestGapMs, performance.now() - heardAt);
        await pause();
      }
      return { share: heard / samples, longestGapMs };
    },
  };
}

export const installProbe = (page: Pick<Page, 'addInitScript'>, tone: number) =>
  page.addInitScript(install, { tone, tones: TONES });
