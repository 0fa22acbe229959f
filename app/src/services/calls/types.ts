import type { AudioRoute, DeviceEvent, DevicePhase } from '@bulkhead/client/calls/media/index';
import type { RtcPlatform } from '@bulkhead/client/calls/media/rtc';

export type WebRtc = Omit<RtcPlatform, 'onNetworkChange'>;

export type Emit = (event: DeviceEvent) => void;

export type CallSound = 'ringtone' | 'ringback';

export interface AudioSession {
  /** Starts and ends the system's call mode: audio focus, routing and the proximity sensor. */
  setInCall(inCall: boolean): void;
  /** Repeats a sound until the next call. Null is silence. */
  play(sound: CallSound | null): void;
  selectRoute(route: AudioRoute): void;
}

export type ShowNotification = (phase: DevicePhase) => void;
