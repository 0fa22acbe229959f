/**
 * What the call state machine needs from a platform: a mesh of audio links, and the device that
 * rings and plays them. Who may be linked, and how signals travel, is the caller's business.
 */
import type { RelayAccess } from '@bulkhead/protocol/relay';
import type { CallDevice } from './callDevice.ts';

export interface CallMedia {
  /** Asks if it must, and leaves the microphone closed. False means denied. */
  requestMicrophone(): Promise<boolean>;
  /** One mesh per call. It opens nothing until the first `connect`. */
  createMesh(options: MeshOptions): Mesh;
  readonly device: CallDevice;
}

export interface MeshOptions {
  selfDeviceId: string;
  relay: RelayAccess;
  /**
   * Carry this to `deviceId` inside the pairwise session: it holds our certificate's fingerprint.
   * Signals may be lost, repeated or reordered, so nothing needs to queue or retry them.
   */
  onSignal(deviceId: string, signal: string): void;
  /** Every link's status, whenever one changes. */
  onLinks(links: LinkStatus[]): void;
  /** Every link fell silent at once, so this device's network probably changed: probe the socket. */
  onNetworkLost(): void;
  /** The microphone would not open, was unplugged, or would not detach. End the call. */
  onMicrophoneFailed(): void;
}

export interface Mesh {
  /**
   * Starts a link that carries no audio, so it is safe while ringing. Both ends call it, in any
   * order. A link lasts for one stay in the call: `disconnect` first when the device rejoins.
   */
  connect(deviceId: string): void;
  /** Ignores a malformed signal, and one from a device that has no link. */
  receive(deviceId: string, signal: string): void;
  /**
   * Both people have accepted: opens the microphone, and sends and plays on this link. Each end
   * calls it as soon as it knows, and it costs no round trip. Two or more links with audio switch
   * the mesh to the conference profile.
   */
  startAudio(deviceId: string): void;
  disconnect(deviceId: string): void;
  setMuted(muted: boolean): void;
  /** On hold nothing is sent or played, and the others see it. */
  setHeld(held: boolean): void;
  /**
   * Takes renewed credentials and hurries the links that are down. Call it whenever the
   * socket comes back, and before the credentials expire.
   */
  resume(relay: RelayAccess): void;
  /** Closes every link and the microphone. No callback fires afterwards. */
  close(): void;
}

/**
 * A link retries for as long as it exists, so giving up is the caller's decision. Only `mismatch`
 * is final: the live certificate was not the signalled one, and the link has closed itself.
 */
export type LinkState = 'connecting' | 'connected' | 'reconnecting' | 'mismatch';

export type LinkQuality = 'good' | 'fair' | 'poor';

export interface LinkStatus {
  deviceId: string;
  state: LinkState;
  /** The live certificate matches the fingerprint that came through the pairwise session. */
  verified: boolean;
  quality: LinkQuality;
  speaking: boolean;
  muted: boolean;
  held: boolean;
}
