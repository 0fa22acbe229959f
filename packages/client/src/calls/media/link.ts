/** One DTLS-SRTP connection to one device: its verification, its audio and its repair. */
import {
  LINK_QUICK_REGATHERS,
  LINK_REGATHER_MS,
  LINK_RETRY_MS,
  MAX_LINK_RETRY_MS,
} from '@bulkhead/protocol/limits/media';
import type { LinkState, LinkStatus } from './callMedia.ts';
import type { AudioProfile } from './description.ts';
import { inTurn } from './inTurn.ts';
import { linkSignal, parseMessage } from './linkMessages.ts';
import { LinkMonitor } from './linkMonitor.ts';
import { readStats } from './linkReading.ts';
import { Negotiation } from './negotiation.ts';
import { PresenceChannel } from './presenceChannel.ts';
import type {
  RtcConfiguration,
  RtcConnection,
  RtcPlatform,
  RtcTrack,
  RtcTransceiver,
} from './rtc.ts';

export interface LinkOptions {
  rtc: RtcPlatform;
  deviceId: string;
  leads: boolean;
  configuration(): RtcConfiguration;
  send(signal: string): void;
  onChange(): void;
  onMicrophoneFailed(): void;
}

export interface Voice {
  profile: AudioProfile;
  microphone: RtcTrack | null;
  muted: boolean;
  held: boolean;
}

export class Link {
  readonly #options: LinkOptions;
  readonly #connection: RtcConnection;
  readonly #presence: PresenceChannel;
  readonly #negotiation: Negotiation;
  readonly #monitor = new LinkMonitor();
  readonly #read = inTurn(() => this.#takeReading());
  readonly #route = inTurn(() => this.#routeAudio());
  #voice: Voice | null = null;
  #transceiver: RtcTransceiver | null = null;
  #stopPlaying: (() => void) | undefined;
  #verified = false;
  #mismatched = false;
  #closed = false;
  #triedAt = performance.now();
  #retryMs = LINK_RETRY_MS;
  #regathers = 0;

  constructor(options: LinkOptions) {
    this.#options = options;
    this.#connection = options.rtc.createConnection(options.configuration());
    this.#connection.addEventListener('connectionstatechange', this.#read);
    this.#presence = new PresenceChannel(this.#connection, () => {
      if (this.#closed) return;
      this.#monitor.heard();
      if (!this.#verified) this.#read();
      options.onChange();
    });
    this.#negotiation = new Negotiation({
      connection: this.#connection,
      configuration: options.configuration,
      leads: options.leads,
      send: (signal) => options.send(JSON.stringify(signal)),
      onAudio: (transceiver) => {
        this.#transceiver = transceiver;
        this.#route();
      },
    });
  }

  get state(): LinkState {
    if (this.#mismatched) return 'mismatch';
    if (!this.#verified) return 'connecting';
    return this.#monitor.silentSince !== null || this.#negotiation.failed
      ? 'reconnecting'
      : 'connected';
  }

  get status(): LinkStatus {
    const { state } = this;
    const { sending, muted, held } = this.#presence.peer;
    const connected = state === 'connected';
    return {
      deviceId: this.#options.deviceId,
      state,
      verified: this.#verified && !this.#mismatched,
      quality: state === 'reconnecting' ? 'poor' : this.#monitor.quality,
      speaking: connected && sending && this.#monitor.speaking,
      muted,
      held,
    };
  }

  /** When the path fell silent, if no restart has been tried since. */
  get untreatedSince(): number | null {
    const { silentSince } = this.#monitor;
    return silentSince !== null && silentSince > this.#triedAt ? silentSince : null;
  }

  receive(text: string): void {
    const signal = parseMessage(linkSignal, text);
    if (!signal || this.#closed) return;
    const { peerFingerprint, generation, heard } = this.#negotiation;
    if (peerFingerprint !== null && peerFingerprint !== signal.fingerprint) return this.#mismatch();
    if (signal.generation > generation || (signal.generation === generation && !heard)) {
      this.#triedAt = performance.now();
    }
    this.#negotiation.receive(signal);
  }

  setVoice(voice: Voice): void {
    this.#voice = voice;
    this.#negotiation.setAudio(voice.profile);
    this.#route();
  }

  restart(): void {
    this.#triedAt = performance.now();
    this.#negotiation.restart();
  }

  /** Signals and credentials work again, so whatever was waiting for either need wait no longer. */
  resume(): void {
    const { hasAddress, heard } = this.#negotiation;
    if (hasAddress && !heard) this.#negotiation.announce();
    if (!hasAddress && this.state === 'reconnecting') this.restart();
  }

  tick(): void {
    if (this.#closed) return;
    this.#presence.tick();
    if (!this.#verified || this.#monitor.needsReading(this.#presence.peer.sending)) this.#read();
    this.#retry();
  }

  close(): void {
    this.#closed = true;
    this.#negotiation.close();
    this.#stopPlaying?.();
    this.#connection.close();
  }

  #retry(): void {
    const negotiation = this.#negotiation;
    const up = this.state === 'connected';
    if (up && negotiation.heard) {
      this.#retryMs = LINK_RETRY_MS;
      this.#regathers = 0;
      return;
    }
    const waited = performance.now() - this.#triedAt;
    // The end of an abandoned round can look like the end of this one. Without the doubling, a
    // device that is slow to reach the relay would abandon every round in turn.
    const doublings = Math.max(0, this.#regathers - LINK_QUICK_REGATHERS);
    const pause = Math.min(LINK_REGATHER_MS * 2 ** doublings, MAX_LINK_RETRY_MS);
    if (this.state === 'reconnecting' && negotiation.foundNoNetwork && waited >= pause) {
      this.#regathers += 1;
      return this.restart();
    }
    if (waited < this.#retryMs || this.untreatedSince !== null) return;
    // Only a signal is missing, and a restart would take another address from the relay.
    if (negotiation.hasAddress && (up || negotiation.peerFingerprint === null)) {
      this.#triedAt = performance.now();
      return negotiation.announce();
    }
    this.#retryMs = Math.min(2 * this.#retryMs, MAX_LINK_RETRY_MS);
    this.restart();
  }

  async #takeReading(): Promise<void> {
    // WebRTC caches its certificate statistics, and asking too early caches their absence.
    const shookHands = ['connected', 'failed'].includes(this.#connection.connectionState);
    if (this.#closed || !(this.#verified || shookHands)) return;
    const askedAt = performance.now();
    const expectsAudio = this.#presence.peer.sending;
    // Reading fails only when the connection closes meanwhile.
    const stats = await this.#connection.getStats().catch(() => null);
    if (!stats || this.#closed) return;

    const reading = readStats(stats);
    const live = reading.liveFingerprint;
    const foreign = live !== null && live !== this.#negotiation.peerFingerprint;
    if (foreign || reading.handshakeFailed) return this.#mismatch();
    if (live !== null && !this.#verified) {
      this.#verified = true;
      this.#route();
    }
    if (!this.#verified) return;

    const wasSilent = this.#monitor.silentSince !== null;
    this.#monitor.record(reading, askedAt, expectsAudio && this.#presence.peer.sending);
    if (wasSilent && this.#monitor.silentSince === null) this.#presence.repeat();
    this.#options.onChange();
  }

  /** Nothing is sent to, or played from, a link whose certificate has not been checked. */
  async #routeAudio(): Promise<void> {
    if (!this.#voice || !this.#transceiver || !this.#verified || this.#closed) return;
    const { microphone, muted, held } = this.#voice;
    const { sender, receiver } = this.#transceiver;
    if (receiver.track) {
      receiver.track.enabled = !held;
      this.#stopPlaying ??= this.#options.rtc.play(receiver.track);
    }
    const track = muted || held ? null : microphone;
    // react-native-webrtc swallows a failure here, so the result is what gets checked.
    if (sender.track !== track) await sender.replaceTrack(track).catch(() => undefined);
    if (this.#closed) return;
    if (sender.track === track) this.#presence.set({ sending: track !== null, muted, held });
    else this.#options.onMicrophoneFailed();
  }

  #mismatch(): void {
    this.#mismatched = true;
    this.close();
    this.#options.onChange();
  }
}
