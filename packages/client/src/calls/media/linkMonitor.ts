/**
 * Watches what arrives on a link. WebRTC takes five seconds or more to call a path broken, while
 * constant-rate audio and heartbeats let us tell within one.
 */
import {
  AUDIO_SILENCE_MS,
  HEARTBEAT_SILENCE_MS,
  LINK_HEARTBEAT_MS,
} from '@bulkhead/protocol/limits/media';
import type { LinkQuality } from './callMedia.ts';
import { qualityBetween, spokeBetween, type LinkReading } from './linkReading.ts';

/** Long enough that one lost packet does not change the verdict. */
const QUALITY_WINDOW_MS = 3000;

export class LinkMonitor {
  quality: LinkQuality = 'good';
  speaking = false;
  /** When the path was found dead. Null while anything arrives. */
  silentSince: number | null = null;
  #last: LinkReading | null = null;
  #window: { reading: LinkReading; from: number } | null = null;
  #heardAt = performance.now();

  /** Statistics are costly, so a link that carries only heartbeats is read seldom. */
  needsReading(expectsAudio: boolean): boolean {
    const now = performance.now();
    const late = now - this.#heardAt > 2 * LINK_HEARTBEAT_MS;
    return expectsAudio || late || now - (this.#window?.from ?? 0) >= QUALITY_WINDOW_MS;
  }

  heard(): void {
    this.#heardAt = performance.now();
    this.silentSince = null;
  }

  /** `askedAt` is when the reading was requested: a slow reply must not count as silence. */
  record(reading: LinkReading, askedAt: number, expectsAudio: boolean): void {
    const last = this.#last;
    this.#last = reading;
    this.speaking = last !== null && spokeBetween(last, reading);

    const allowed = expectsAudio ? AUDIO_SILENCE_MS : HEARTBEAT_SILENCE_MS;
    // The count falls when WebRTC forgets an old path, which is no sign of life.
    if (!last || reading.bytesReceived > last.bytesReceived) this.heard();
    else if (askedAt - this.#heardAt >= allowed) this.silentSince ??= askedAt;

    if (this.#window && askedAt - this.#window.from < QUALITY_WINDOW_MS) return;
    if (this.#window) this.quality = qualityBetween(this.#window.reading, reading);
    this.#window = { reading, from: askedAt };
  }
}
