import { MINUTE_MS } from './units.ts';

/** Credentials open new allocations for this long. An open allocation outlives them. */
export const RELAY_ACCESS_LIFETIME_MS = 10 * MINUTE_MS;

/** One per link, network and restart: those of a lost network linger until they go idle. */
export const MAX_ALLOCATIONS_PER_PERSON = 256;
export const MAX_RELAY_ALLOCATIONS = 20_000;
/** Addresses that have been challenged and not yet answered. The oldest makes room. */
export const MAX_RELAY_STRANGERS = 2048;
/** Longer than a call rings, since an allocation is silent until the other end appears. */
export const RELAY_IDLE_MS = 90_000;
export const MAX_RELAYED_PACKET_BYTES = 1500;
/** Several times the two-person profile, and too little to be of use as a tunnel. */
export const MAX_RELAYED_BYTES_PER_SECOND = 64_000;

export const MAX_LINK_SIGNAL_LENGTH = 8192;
export const MAX_LINK_CANDIDATES = 24;
/** Hours of restarts at the fastest pace would not reach it. */
export const MAX_LINK_GENERATION = 100_000;

/** A link that is not up by then restarts. The pause doubles, so that a slow device catches up. */
export const LINK_RETRY_MS = 4000;
export const MAX_LINK_RETRY_MS = 16_000;
/** The pause after finding no network at all. */
export const LINK_REGATHER_MS = 300;
/** WebRTC can take two seconds to see a new network. Only after these tries does the pause double. */
export const LINK_QUICK_REGATHERS = 5;

/** A device that sends no audio says so this often, so that silence means a broken path. */
export const LINK_HEARTBEAT_MS = 1000;
export const AUDIO_SILENCE_MS = 700;
export const HEARTBEAT_SILENCE_MS = 2.5 * LINK_HEARTBEAT_MS;
/** When only some links fall silent the fault is at their far end, which gets to restart first. */
export const FAR_END_GRACE_MS = 3000;
