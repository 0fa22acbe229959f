/** What the two ends of a link tell each other. Every field is checked before it nears WebRTC. */
import {
  MAX_LINK_CANDIDATES,
  MAX_LINK_GENERATION,
  MAX_LINK_SIGNAL_LENGTH,
} from '@bulkhead/protocol/limits/media';
import { z } from 'zod';

const iceToken = z.string().regex(/^[A-Za-z0-9+/]{4,256}$/);

export const relayCandidate = z
  .string()
  .max(280)
  .regex(/^candidate:[a-z\d+/]{1,32} 1 udp \d+ [\da-f.:]+ \d+ typ relay( [ -~]*)?$/i);

export const endpoint = z.object({
  ufrag: iceToken,
  password: iceToken,
  /** SHA-256 of the DTLS certificate, which is made for this link alone. */
  fingerprint: z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/),
});

/** Travels in the pairwise session. Each one says everything so far, so any may be lost. */
export const linkSignal = endpoint.extend({
  /** Counts ICE restarts. The lower end follows the higher, so crossed restarts merge. */
  generation: z.int().min(0).max(MAX_LINK_GENERATION),
  candidates: z.array(relayCandidate).max(MAX_LINK_CANDIDATES),
  /** The sender has the recipient's signal of this generation, and needs no reply. */
  heard: z.boolean(),
});

/** Travels on the link's own data channel, which may drop and reorder. */
export const presence = z.object({
  sequence: z.int(),
  sending: z.boolean(),
  muted: z.boolean(),
  held: z.boolean(),
});

export type Endpoint = z.infer<typeof endpoint>;
export type LinkSignal = z.infer<typeof linkSignal>;
export type Presence = z.infer<typeof presence>;

export function parseMessage<Message>(schema: z.ZodType<Message>, text: unknown): Message | null {
  if (typeof text !== 'string' || text.length > MAX_LINK_SIGNAL_LENGTH) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
