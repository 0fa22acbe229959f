/** Turns WebRTC's statistics into the few facts that a link acts on and shows. */
import type { LinkQuality } from './callMedia.ts';
import type { RtcStats } from './rtc.ts';

/** About -40 dBFS: above a quiet room after noise suppression, below quiet speech. */
const SPEAKING_LEVEL = 0.01;
const QUALITY_LIMITS = [
  { quality: 'good', loss: 0.03, roundTripMs: 400 },
  { quality: 'fair', loss: 0.12, roundTripMs: 800 },
] as const;

export interface LinkReading {
  handshakeFailed: boolean;
  /** Of the certificate that the other end proved it holds. Null until the handshake is done. */
  liveFingerprint: string | null;
  bytesReceived: number;
  packetsReceived: number;
  packetsLost: number;
  audioEnergy: number;
  audioSeconds: number;
  roundTripMs: number;
}

type Entry = Partial<Record<string, unknown>>;

export function readStats(stats: RtcStats): LinkReading {
  const entries: Entry[] = [];
  stats.forEach((entry) => entries.push(entry as Entry));
  const find = (field: 'id' | 'type', value: unknown): Entry =>
    entries.find((entry) => entry[field] === value) ?? {};
  const transport = find('type', 'transport');
  const audio = find('type', 'inbound-rtp');
  const { fingerprint } = find('id', transport.remoteCertificateId);
  return {
    handshakeFailed: transport.dtlsState === 'failed',
    liveFingerprint:
      transport.dtlsState === 'connected' && typeof fingerprint === 'string'
        ? fingerprint.toUpperCase()
        : null,
    bytesReceived: Number(transport.bytesReceived ?? 0),
    packetsReceived: Number(audio.packetsReceived ?? 0),
    packetsLost: Number(audio.packetsLost ?? 0),
    audioEnergy: Number(audio.totalAudioEnergy ?? 0),
    audioSeconds: Number(audio.totalSamplesDuration ?? 0),
    roundTripMs:
      Number(find('id', transport.selectedCandidatePairId).currentRoundTripTime ?? 0) * 1000,
  };
}

/** Measured on what we play, since a sender that announced its speech would show it to the relay. */
export function spokeBetween(earlier: LinkReading, later: LinkReading): boolean {
  const seconds = later.audioSeconds - earlier.audioSeconds;
  const energy = later.audioEnergy - earlier.audioEnergy;
  return seconds > 0 && Math.sqrt(energy / seconds) >= SPEAKING_LEVEL;
}

export function qualityBetween(earlier: LinkReading, later: LinkReading): LinkQuality {
  const lost = Math.max(0, later.packetsLost - earlier.packetsLost);
  const loss = lost / Math.max(1, lost + later.packetsReceived - earlier.packetsReceived);
  const met = QUALITY_LIMITS.find(
    (limit) => loss <= limit.loss && later.roundTripMs <= limit.roundTripMs,
  );
  return met?.quality ?? 'poor';
}
