/**
 * Session descriptions (RFC 8829) never cross the network: each end writes the other's from its
 * ICE credentials and fingerprint. WebRTC takes its sending rules from the remote description, so
 * no peer can switch on variable bit rate or the audio-level header in our stream, and adding
 * audio or changing its profile needs no exchange at all.
 */
import { endpoint, type Endpoint } from './linkMessages.ts';

export const DATA_MID = '0';
const AUDIO_MID = '1';
const OPUS = 111;

/** Longer packets in a conference, where headers would otherwise be most of the uplink. */
export const AUDIO_PROFILES = {
  pair: { bitsPerSecond: 32_000, packetMs: 20 },
  conference: { bitsPerSecond: 16_000, packetMs: 60 },
} as const;

export type AudioProfile = keyof typeof AUDIO_PROFILES;

export function readEndpoint(sdp: string): Endpoint {
  const attribute = (prefix: string): string | undefined =>
    new RegExp(`^a=${prefix}(\\S+)`, 'm').exec(sdp)?.[1];
  return endpoint.parse({
    ufrag: attribute('ice-ufrag:'),
    password: attribute('ice-pwd:'),
    fingerprint: attribute('fingerprint:sha-256 '),
  });
}

export interface PeerDescription {
  peer: Endpoint;
  /** The peer's part in the DTLS handshake. */
  setup: 'active' | 'passive';
  audio: AudioProfile | null;
  version: number;
}

export function describePeer({ peer, setup, audio, version }: PeerDescription): string {
  const transport = (mid: string): string[] => [
    'c=IN IP4 0.0.0.0',
    `a=mid:${mid}`,
    `a=ice-ufrag:${peer.ufrag}`,
    `a=ice-pwd:${peer.password}`,
    'a=ice-options:trickle',
    `a=fingerprint:sha-256 ${peer.fingerprint}`,
    `a=setup:${setup}`,
  ];
  const audioSection = (profile: AudioProfile): string[] => {
    const { bitsPerSecond, packetMs } = AUDIO_PROFILES[profile];
    return [
      `m=audio 9 UDP/TLS/RTP/SAVPF ${OPUS}`,
      ...transport(AUDIO_MID),
      'a=sendrecv',
      'a=rtcp-mux',
      `a=rtpmap:${OPUS} opus/48000/2`,
      `a=fmtp:${OPUS} cbr=1;usedtx=0;useinbandfec=1;maxaveragebitrate=${bitsPerSecond}`,
      `a=ptime:${packetMs}`,
    ];
  };
  return [
    'v=0',
    `o=- 1 ${version} IN IP4 0.0.0.0`,
    's=-',
    't=0 0',
    `a=group:BUNDLE ${audio ? `${DATA_MID} ${AUDIO_MID}` : DATA_MID}`,
    'm=application 9 UDP/DTLS/SCTP webrtc-datachannel',
    ...transport(DATA_MID),
    'a=sctp-port:5000',
    'a=max-message-size:1024',
    ...(audio ? audioSection(audio) : []),
    '',
  ].join('\r\n');
}
