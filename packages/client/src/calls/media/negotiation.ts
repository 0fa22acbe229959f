/**
 * Brings one connection's descriptions in line with the signals. Both ends offer at once and treat
 * the other's signal as the answer; ICE settles the clash of roles itself (RFC 8445, 7.3.1.1).
 * So there is no glare, and both ends ask the relay for an address at the same time.
 */
import { MAX_LINK_CANDIDATES } from '@bulkhead/protocol/limits/media';
import { DATA_MID, describePeer, readEndpoint, type AudioProfile } from './description.ts';
import { inTurn } from './inTurn.ts';
import { relayCandidate, type Endpoint, type LinkSignal } from './linkMessages.ts';
import type { RtcConfiguration, RtcConnection, RtcTransceiver } from './rtc.ts';

/** The first address goes out at once. Those of other networks and transports share a signal. */
const CANDIDATE_BATCH_MS = 150;

export interface NegotiationOptions {
  connection: RtcConnection;
  configuration(): RtcConfiguration;
  /** True at exactly one end, which starts the DTLS handshake. */
  leads: boolean;
  send(signal: LinkSignal): void;
  onAudio(transceiver: RtcTransceiver): void;
}

/** One try at finding a path: our half, and how much of theirs WebRTC has been given. */
interface Round {
  generation: number;
  own: Endpoint;
  candidates: string[];
  gathered: boolean;
  answered: boolean;
  added: Set<string>;
}

export class Negotiation {
  readonly #options: NegotiationOptions;
  readonly #advance = inTurn(() => this.#step());
  #generation = 0;
  #round: Round | null = null;
  #peer: LinkSignal | null = null;
  #wantedAudio: AudioProfile | null = null;
  #audio: AudioProfile | null = null;
  #version = 0;
  #batch: ReturnType<typeof setTimeout> | undefined;
  #failed = false;
  #closed = false;

  constructor(options: NegotiationOptions) {
    this.#options = options;
    options.connection.addEventListener('icecandidate', ({ candidate }) =>
      this.#gather(candidate?.candidate ?? null),
    );
    this.#advance();
  }

  get generation(): number {
    return this.#generation;
  }

  get peerFingerprint(): string | null {
    return this.#peer?.fingerprint ?? null;
  }

  /** The other end has joined the current round. */
  get heard(): boolean {
    return this.#peer?.generation === this.#generation;
  }

  get hasAddress(): boolean {
    return this.#round?.generation === this.#generation && this.#round.candidates.length > 0;
  }

  /** The current round has ended without reaching the relay. */
  get foundNoNetwork(): boolean {
    return this.#round?.generation === this.#generation && this.#round.gathered && !this.hasAddress;
  }

  /** WebRTC refused the last step. */
  get failed(): boolean {
    return this.#failed;
  }

  restart(): void {
    this.#generation += 1;
    this.#advance();
  }

  receive(signal: LinkSignal): void {
    if (signal.generation < this.#generation) return this.announce();
    const known = this.#peer?.generation === signal.generation ? this.#peer.candidates.length : -1;
    if (signal.candidates.length > known) this.#peer = signal;
    this.#generation = signal.generation;
    if (!signal.heard) this.announce();
    this.#advance();
  }

  setAudio(profile: AudioProfile): void {
    this.#wantedAudio = profile;
    this.#advance();
  }

  announce(): void {
    if (this.#closed || !this.#round || !this.hasAddress) return;
    const { generation, own, candidates } = this.#round;
    this.#options.send({ ...own, generation, candidates, heard: this.heard });
  }

  close(): void {
    this.#closed = true;
    clearTimeout(this.#batch);
  }

  #gather(candidate: string | null): void {
    const round = this.#round;
    if (!round || this.#closed) return;
    if (candidate === null) {
      round.gathered = true;
      return;
    }
    const ufrag = / ufrag (\S+)/.exec(candidate)?.[1] ?? round.own.ufrag;
    const usable = ufrag === round.own.ufrag && relayCandidate.safeParse(candidate).success;
    if (!usable || round.candidates.length === MAX_LINK_CANDIDATES) return;
    clearTimeout(this.#batch);
    if (round.candidates.push(candidate) === 1) this.announce();
    else this.#batch = setTimeout(() => this.announce(), CANDIDATE_BATCH_MS);
  }

  async #step(): Promise<void> {
    if (this.#closed) return;
    try {
      const round =
        this.#round?.generation === this.#generation ? this.#round : await this.#offer();
      const peer = this.#peer;
      if (peer?.generation !== round.generation) return;
      if (!round.answered) await this.#describePeer('answer', peer, this.#audio);
      round.answered = true;
      await this.#addCandidates(round, peer);
      const wanted = this.#wantedAudio;
      if (wanted && wanted !== this.#audio) await this.#negotiateAudio(peer, wanted);
      this.#failed = false;
    } catch {
      this.#failed = true;
    }
  }

  async #offer(): Promise<Round> {
    const { connection, configuration } = this.#options;
    const generation = this.#generation;
    const iceRestart = this.#round !== null;
    if (iceRestart) connection.setConfiguration(configuration());
    const { sdp = '' } = await connection.createOffer({ iceRestart });
    const round: Round = {
      generation,
      own: readEndpoint(sdp),
      candidates: [],
      gathered: false,
      answered: false,
      added: new Set(),
    };
    this.#round = round;
    await connection.setLocalDescription({ type: 'offer', sdp });
    return round;
  }

  async #addCandidates(round: Round, peer: LinkSignal): Promise<void> {
    for (const candidate of peer.candidates.filter((each) => !round.added.has(each))) {
      round.added.add(candidate);
      await this.#options.connection.addIceCandidate({
        candidate,
        sdpMid: DATA_MID,
        sdpMLineIndex: 0,
      });
    }
  }

  /** We answer here, because an answer keeps to the codec and the headers that were offered. */
  async #negotiateAudio(peer: Endpoint, profile: AudioProfile): Promise<void> {
    const { connection, onAudio } = this.#options;
    await this.#describePeer('offer', peer, profile);
    const [transceiver] = connection.getTransceivers();
    if (!transceiver) throw new Error('The audio section made no transceiver');
    transceiver.direction = 'sendrecv';
    const { sdp = '' } = await connection.createAnswer();
    await connection.setLocalDescription({ type: 'answer', sdp });
    const first = this.#audio === null;
    this.#audio = profile;
    if (first && !this.#closed) onAudio(transceiver);
  }

  #describePeer(
    type: 'offer' | 'answer',
    peer: Endpoint,
    audio: AudioProfile | null,
  ): Promise<void> {
    const setup = this.#options.leads ? 'passive' : 'active';
    this.#version += 1;
    const sdp = describePeer({ peer, setup, audio, version: this.#version });
    return this.#options.connection.setRemoteDescription({ type, sdp });
  }
}
