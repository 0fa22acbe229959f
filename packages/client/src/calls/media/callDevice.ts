/** The part of a call that belongs to the operating system: sounds, routes and its notification. */
export interface CallDevice {
  /** Brings sounds, notification, audio session and lock-screen access in line with `phase`. */
  present(phase: DevicePhase): void;
  selectRoute(route: AudioRoute): void;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: DeviceEvent) => void): () => void;
  /** A timer that also fires in the background, where JavaScript's freeze. Returns its cancel. */
  startTimer(delayMs: number, onElapsed: () => void): () => void;
}

export type DevicePhase =
  | { kind: 'idle' }
  /** `callerName` goes to the system's notification: null unless policy allows previews. */
  | { kind: 'incoming'; callId: string; callerName: string | null }
  /** `ringback` once a device of theirs has confirmed that it rings. */
  | { kind: 'outgoing'; callId: string; ringback: boolean }
  | { kind: 'active'; callId: string };

export type AudioRoute = 'earpiece' | 'speaker' | 'wired' | 'bluetooth';

export type DeviceEvent =
  /** Pressed on the system's notification. */
  | { kind: 'action'; callId: string; action: 'accept' | 'decline' | 'end' }
  /** A carrier call or another app took the audio, or gave it back. */
  | { kind: 'interruption'; interrupted: boolean }
  /** Sent when a call starts and on every change. A browser has only `speaker`. */
  | { kind: 'routes'; available: AudioRoute[]; selected: AudioRoute };
