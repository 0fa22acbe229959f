/** Tells the other end whether we are muted or on hold, and keeps a link without audio talking. */
import { LINK_HEARTBEAT_MS } from '@bulkhead/protocol/limits/media';
import { parseMessage, presence, type Presence } from './linkMessages.ts';
import type { RtcChannel, RtcConnection } from './rtc.ts';

/** The channel never retransmits, since its back-off would outlast an outage. News is repeated. */
const REPEATS = 3;
const REMINDER_WHILE_SENDING_MS = 5 * LINK_HEARTBEAT_MS;

export type OwnPresence = Omit<Presence, 'sequence'>;

export class PresenceChannel {
  readonly #channel: RtcChannel;
  #own: Presence = { sequence: 0, sending: false, muted: false, held: false };
  #peer: Presence = this.#own;
  #repeats = 0;
  #sentAt = 0;

  constructor(connection: RtcConnection, onMessage: () => void) {
    this.#channel = connection.createDataChannel('presence', {
      negotiated: true,
      id: 0,
      ordered: false,
      maxRetransmits: 0,
    });
    this.#channel.addEventListener('open', () => this.repeat());
    this.#channel.addEventListener('message', ({ data }) => {
      const news = parseMessage(presence, data);
      if (news && news.sequence > this.#peer.sequence) this.#peer = news;
      onMessage();
    });
  }

  get peer(): OwnPresence {
    return this.#peer;
  }

  set({ sending, muted, held }: OwnPresence): void {
    const own = this.#own;
    if (own.sending === sending && own.muted === muted && own.held === held) return;
    this.#own = { sequence: own.sequence + 1, sending, muted, held };
    this.repeat();
  }

  repeat(): void {
    this.#repeats = REPEATS;
    this.#send();
  }

  tick(): void {
    const interval = this.#own.sending ? REMINDER_WHILE_SENDING_MS : LINK_HEARTBEAT_MS;
    if (this.#repeats > 0 || performance.now() - this.#sentAt >= interval) this.#send();
  }

  #send(): void {
    if (this.#channel.readyState !== 'open') return;
    this.#repeats -= 1;
    this.#sentAt = performance.now();
    this.#channel.send(JSON.stringify(this.#own));
  }
}
