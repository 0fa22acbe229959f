/**
 * Call media without WebRTC, for tests and for Node. Links come up through real signalling, and
 * audio loops through memory to whoever a real mesh would let hear it.
 */
import { LINK_RETRY_MS } from '@bulkhead/protocol/limits/media';
import { z } from 'zod';
import type { CallDevice, DeviceEvent, DevicePhase, AudioRoute } from './callDevice.ts';
import type { CallMedia, LinkStatus, Mesh, MeshOptions } from './callMedia.ts';
import { parseMessage } from './linkMessages.ts';
import { startTimer } from './startTimer.ts';

const hello = z.object({ certificate: z.string(), heard: z.boolean() });

interface End {
  mesh: LoopbackMesh;
  deviceId: string;
  certificate: string;
  peerCertificate: string | null;
  audio: boolean;
  mismatch: boolean;
  wasUp: boolean;
  cancelRetry(): void;
}

/** Every open end in this process, by certificate: the stand-in's network. */
const ends = new Map<string, End>();
let certificatesMade = 0;

function farEnd(end: End): End | null {
  const far = ends.get(end.peerCertificate ?? '');
  const mutual = ends.has(end.certificate) && far?.peerCertificate === end.certificate;
  return mutual && end.mesh.media.online && far.mesh.media.online ? far : null;
}

const reportAll = (): void =>
  new Set([...ends.values()].map((end) => end.mesh)).forEach((mesh) => mesh.report());

class LoopbackMesh implements Mesh {
  readonly media: LoopbackMedia;
  readonly links = new Map<string, End>();
  readonly #options: MeshOptions;
  microphoneOpen = false;
  muted = false;
  held = false;
  #reported = '[]';

  constructor(media: LoopbackMedia, options: MeshOptions) {
    this.media = media;
    this.#options = options;
  }

  connect(deviceId: string): void {
    if (this.links.has(deviceId) || !this.media.meshes.has(this)) return;
    certificatesMade += 1;
    const end: End = {
      mesh: this,
      deviceId,
      certificate: `certificate-${certificatesMade}`,
      peerCertificate: null,
      audio: false,
      mismatch: false,
      wasUp: false,
      cancelRetry: () => undefined,
    };
    this.links.set(deviceId, end);
    ends.set(end.certificate, end);
    this.#announce(end);
    this.report();
  }

  receive(deviceId: string, signal: string): void {
    const end = this.links.get(deviceId);
    const message = parseMessage(hello, signal);
    if (!end || !message || end.mismatch) return;
    end.peerCertificate ??= message.certificate;
    end.mismatch = end.peerCertificate !== message.certificate;
    if (end.mismatch) ends.delete(end.certificate);
    else if (!message.heard) this.#announce(end);
    this.report();
    reportAll();
  }

  startAudio(deviceId: string): void {
    const end = this.links.get(deviceId);
    if (!end) return;
    end.audio = true;
    this.microphoneOpen = true;
    reportAll();
  }

  disconnect(deviceId: string): void {
    const end = this.links.get(deviceId);
    if (!end) return;
    end.cancelRetry();
    ends.delete(end.certificate);
    this.links.delete(deviceId);
    this.report();
    reportAll();
  }

  setMuted(muted: boolean): void {
    this.muted = muted;
    reportAll();
  }

  setHeld(held: boolean): void {
    this.held = held;
    reportAll();
  }

  resume(): void {
    for (const end of this.links.values()) if (!farEnd(end)) this.#announce(end);
  }

  close(): void {
    this.media.meshes.delete(this);
    for (const deviceId of [...this.links.keys()]) this.disconnect(deviceId);
  }

  report(): void {
    const statuses = [...this.links.values()].map((end): LinkStatus => {
      const far = farEnd(end);
      end.wasUp ||= far !== null;
      const down = end.wasUp ? 'reconnecting' : 'connecting';
      return {
        deviceId: end.deviceId,
        state: end.mismatch ? 'mismatch' : far ? 'connected' : down,
        verified: end.wasUp && !end.mismatch,
        quality: 'good',
        speaking: false,
        muted: far !== null && far.audio && far.mesh.muted,
        held: far !== null && far.audio && far.mesh.held,
      };
    });
    const summary = JSON.stringify(statuses);
    if (summary === this.#reported || !this.media.meshes.has(this)) return;
    this.#reported = summary;
    this.#options.onLinks(statuses);
  }

  #announce(end: End): void {
    if (end.mismatch) return;
    end.cancelRetry();
    const { certificate, peerCertificate, deviceId } = end;
    end.cancelRetry = this.media.device.startTimer(LINK_RETRY_MS, () => {
      if (!end.wasUp) this.#announce(end);
    });
    this.#options.onSignal(
      deviceId,
      JSON.stringify({ certificate, heard: peerCertificate !== null }),
    );
  }
}

export class LoopbackMedia implements CallMedia {
  readonly device: CallDevice;
  /** The meshes that are still open. */
  readonly meshes = new Set<LoopbackMesh>();
  /** Everything that this device has played, in order. */
  readonly played: { from: string; sound: string }[] = [];
  readonly #listeners = new Set<(event: DeviceEvent) => void>();
  microphoneAllowed = true;
  online = true;
  phase: DevicePhase = { kind: 'idle' };

  constructor(timer: CallDevice['startTimer']) {
    const available: AudioRoute[] = ['earpiece', 'speaker'];
    this.device = {
      present: (phase) => void (this.phase = phase),
      selectRoute: (selected) => this.emit({ kind: 'routes', available, selected }),
      subscribe: (listener) => {
        this.#listeners.add(listener);
        return () => void this.#listeners.delete(listener);
      },
      startTimer: timer,
    };
  }

  get microphoneOpen(): boolean {
    return [...this.meshes].some((mesh) => mesh.microphoneOpen);
  }

  requestMicrophone(): Promise<boolean> {
    return Promise.resolve(this.microphoneAllowed);
  }

  createMesh(options: MeshOptions): Mesh {
    const mesh = new LoopbackMesh(this, options);
    this.meshes.add(mesh);
    return mesh;
  }

  /** Says `sound` into the microphone. It lands in `played` on every device that can hear. */
  speak(sound: string): void {
    const live = [...this.meshes].filter((mesh) => !mesh.muted && !mesh.held);
    for (const end of live.flatMap((mesh) => [...mesh.links.values()])) {
      const far = farEnd(end);
      if (end.audio && far?.audio && !far.mesh.held) {
        far.mesh.media.played.push({ from: far.deviceId, sound });
      }
    }
  }

  /** Acts as the operating system: a notification's button, a carrier call, a headset. */
  emit(event: DeviceEvent): void {
    for (const listener of [...this.#listeners]) listener(event);
  }

  /** Cuts or restores this device's audio path, leaving signalling alone. */
  setOnline(online: boolean): void {
    this.online = online;
    reportAll();
  }
}

/** Pass `timer` to run on a test's own clock. */
export const createLoopbackMedia = (timer: CallDevice['startTimer'] = startTimer): LoopbackMedia =>
  new LoopbackMedia(timer);
