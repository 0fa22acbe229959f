import { DAY_MS, type Rate, SECOND_MS } from './units.ts';

/** Everyone sends audio to everyone, so a speaker's uplink grows with each further person. */
export const MAX_CALL_PEOPLE = 12;
/** People invited over the life of one call, including those who have gone. */
export const MAX_CALL_GUESTS = 48;
/** Links that one device keeps ready for devices that are still ringing. */
export const MAX_WAITING_LINKS = 16;
/** A padded session description behind a handshake header. */
export const MAX_SEALED_SIGNAL_BYTES = 20 * 1024;
/** Each repair of a pairwise session spends a prekey, and any garbage frame asks for one. */
export const MAX_SESSION_REPAIRS_PER_CALL = 2;
/** New links made for one device in one stay. Each takes a connection and a relay address. */
export const MAX_LINK_RESTARTS_PER_STAY = 8;

/** Invitations that one member may send, so that nobody can keep colleagues' phones ringing. */
export const CALL_INVITE_RATE: Rate = {
  name: 'call.invite',
  count: 240,
  perMs: 300 * SECOND_MS,
};

export const RING_TIMEOUT_MS = 60 * SECOND_MS;
/** How long a call may go without any working link before it is given up. */
export const RECONNECT_TIMEOUT_MS = 25 * SECOND_MS;
/** A link that has been down this long is shown as failed, although it keeps trying. */
export const LINK_FAILED_AFTER_MS = 10 * SECOND_MS;
/** How long dialling or answering waits for the server. */
export const CALL_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** The server ends a ring. A device that has not heard so ends it this much later. */
export const RING_GRACE_MS = 3 * SECOND_MS;
/** The pause before a request or a knock that got no answer is repeated. */
export const CALL_RETRY_MS = 2 * SECOND_MS;
/** How long a device remembers a finished call, since its end can overtake its invitation. */
export const FINISHED_CALL_MEMORY_MS = 90 * SECOND_MS;

export const CALL_SYNC_INTERVAL_MS = 10 * SECOND_MS;
/** A device that has not synced for this long has crashed or lost its network, and is unseated. */
export const SEAT_LEASE_MS = 45 * SECOND_MS;

export const CALL_HISTORY_LENGTH = 500;
export const CALL_HISTORY_LIFETIME_MS = 90 * DAY_MS;
