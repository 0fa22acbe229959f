/** The WebRTC mesh: one link per remote device, all fed by one microphone. */
import { FAR_END_GRACE_MS } from '@bulkhead/protocol/limits/media';
import type { RelayAccess } from '@bulkhead/protocol/relay';
import type { Mesh, MeshOptions } from './callMedia.ts';
import { Link } from './link.ts';
import type { RtcConfiguration, RtcPlatform, RtcTrack } from './rtc.ts';

/** Each tick reads every speaking link's statistics, so a larger mesh ticks more slowly. */
const MIN_TICK_MS = 200;
const TICK_MS_PER_LINK = 50;

export class RtcMesh implements Mesh {
  readonly #rtc: RtcPlatform;
  readonly #options: MeshOptions;
  readonly #links = new Map<string, Link>();
  readonly #withAudio = new Set<Link>();
  readonly #stopWatchingNetwork: () => void;
  #relay: RelayAccess;
  #microphone: RtcTrack | null = null;
  #microphoneAsked = false;
  #muted = false;
  #held = false;
  #closed = false;
  #reported = '[]';
  #timer: ReturnType<typeof setTimeout> | undefined;

  constructor(rtc: RtcPlatform, options: MeshOptions) {
    this.#rtc = rtc;
    this.#options = options;
    this.#relay = options.relay;
    this.#stopWatchingNetwork = rtc.onNetworkChange(() => this.#changeNetwork());
    this.#tick();
  }

  connect(deviceId: string): void {
    if (this.#closed || this.#links.has(deviceId)) return;
    const link = new Link({
      rtc: this.#rtc,
      deviceId,
      leads: this.#options.selfDeviceId < deviceId,
      configuration: () => this.#configuration(),
      send: (signal) => this.#options.onSignal(deviceId, signal),
      onChange: () => this.#report(),
      onMicrophoneFailed: () => this.#failMicrophone(),
    });
    this.#links.set(deviceId, link);
    this.#report();
  }

  receive(deviceId: string, signal: string): void {
    this.#links.get(deviceId)?.receive(signal);
  }

  startAudio(deviceId: string): void {
    const link = this.#links.get(deviceId);
    if (!link) return;
    this.#withAudio.add(link);
    if (!this.#microphoneAsked) void this.#openMicrophone();
    this.#shareVoice();
  }

  disconnect(deviceId: string): void {
    const link = this.#links.get(deviceId);
    if (!link) return;
    link.close();
    this.#links.delete(deviceId);
    this.#withAudio.delete(link);
    this.#shareVoice();
    this.#report();
  }

  setMuted(muted: boolean): void {
    this.#muted = muted;
    this.#shareVoice();
  }

  setHeld(held: boolean): void {
    this.#held = held;
    this.#shareVoice();
  }

  resume(relay: RelayAccess): void {
    this.#relay = relay;
    for (const link of this.#links.values()) link.resume();
  }

  close(): void {
    this.#closed = true;
    clearTimeout(this.#timer);
    this.#stopWatchingNetwork();
    this.#microphone?.stop();
    this.#microphone = null;
    for (const link of this.#links.values()) link.close();
    this.#links.clear();
    this.#withAudio.clear();
  }

  /** A fresh object each time: react-native-webrtc rewrites the one that it is given. */
  #configuration(): RtcConfiguration {
    const { urls, username, credential } = this.#relay;
    return {
      iceServers: [{ urls: [...urls], username, credential }],
      iceTransportPolicy: 'relay',
      bundlePolicy: 'max-bundle',
      rtcpMuxPolicy: 'require',
    };
  }

  async #openMicrophone(): Promise<void> {
    this.#microphoneAsked = true;
    const track = await this.#rtc.openMicrophone().catch(() => null);
    if (!track) return this.#failMicrophone();
    if (this.#closed) return track.stop();
    track.addEventListener('ended', () => this.#failMicrophone());
    this.#microphone = track;
    this.#shareVoice();
  }

  #failMicrophone(): void {
    if (!this.#closed) this.#options.onMicrophoneFailed();
  }

  #shareVoice(): void {
    const [microphone, muted, held] = [this.#microphone, this.#muted, this.#held];
    // Detaching takes a moment on each link, and this takes none.
    if (microphone) microphone.enabled = !muted && !held;
    const profile = this.#withAudio.size > 1 ? 'conference' : 'pair';
    for (const link of this.#withAudio) link.setVoice({ profile, microphone, muted, held });
  }

  #tick(): void {
    const delay = Math.max(MIN_TICK_MS, TICK_MS_PER_LINK * this.#links.size);
    this.#timer = setTimeout(() => this.#tick(), delay);
    for (const link of this.#links.values()) link.tick();
    this.#report();
  }

  #changeNetwork(): void {
    for (const link of this.#links.values()) link.restart();
    this.#options.onNetworkLost();
  }

  #repair(): void {
    const links = [...this.#links.values()];
    const untreated = links.filter((link) => link.untreatedSince !== null);
    if (untreated.length === 0) return;
    if (links.every((link) => link.state !== 'connected')) return this.#changeNetwork();
    const overdue = performance.now() - FAR_END_GRACE_MS;
    for (const link of untreated) if ((link.untreatedSince ?? Infinity) <= overdue) link.restart();
  }

  #report(): void {
    if (!this.#closed) this.#repair();
    const statuses = [...this.#links.values()].map((link) => link.status);
    const summary = JSON.stringify(statuses);
    if (this.#closed || summary === this.#reported) return;
    this.#reported = summary;
    this.#options.onLinks(statuses);
  }
}
