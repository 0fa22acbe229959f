import { Refusal } from '@bulkhead/protocol/errors';
import type { Envelope } from '@bulkhead/protocol/frames';
import { MAX_STAGED_BYTES } from '@bulkhead/protocol/limits/messages';
import type { Caller } from '../http/access.ts';
import type { Feed } from '../mailbox/feed.ts';
import type { Link } from './link.ts';
import type { EndCode } from './live.ts';

export type SessionMode = 'full' | 'wake';

/** What holding an envelope costs beyond its ciphertext. */
const ENVELOPE_OVERHEAD_BYTES = 512;

/** One device's connection, from its `hello` on. */
export class Session {
  readonly caller: Caller;
  readonly mode: SessionMode;
  readonly link: Link;
  feed: Feed | undefined;
  #staged: Map<string, { envelopes: Envelope[]; bytes: number }> | undefined;
  #stagedBytes = 0;

  constructor(caller: Caller, mode: SessionMode, link: Link) {
    this.caller = caller;
    this.mode = mode;
    this.link = link;
  }

  /** Copies the ciphertexts, since each is a view that would keep its whole socket message alive. */
  stage(messageId: string, envelopes: readonly Envelope[]): void {
    const bytes = envelopes.reduce(
      (sum, [, ciphertext]) => sum + ciphertext.length + ENVELOPE_OVERHEAD_BYTES,
      ENVELOPE_OVERHEAD_BYTES,
    );
    if (this.#stagedBytes + bytes > MAX_STAGED_BYTES) {
      throw new Refusal('too_large', 'Too many message parts are waiting on this connection.');
    }
    this.#staged ??= new Map();
    const parts = this.#staged.get(messageId) ?? { envelopes: [], bytes: 0 };
    for (const [deviceId, ciphertext] of envelopes) {
      parts.envelopes.push([deviceId, new Uint8Array(ciphertext)]);
    }
    parts.bytes += bytes;
    this.#stagedBytes += bytes;
    this.#staged.set(messageId, parts);
  }

  /** The parts that waited for this message, followed by its last envelopes. */
  withStaged(messageId: string, last: Envelope[]): Envelope[] {
    const parts = this.#staged?.get(messageId);
    if (!parts) return last;
    this.#staged?.delete(messageId);
    this.#stagedBytes -= parts.bytes;
    return parts.envelopes.concat(last);
  }

  end(code: EndCode): void {
    this.link.send({ event: 'session.ended', code });
    this.link.close('refused');
  }
}
