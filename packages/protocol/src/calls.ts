/**
 * What a device and the server say about calls. The server decides who is ringing, who answered
 * and who is present, and sends each person the whole state after every change, so that a lost or
 * repeated frame does no harm. What devices say to each other is in callSignals.ts.
 */
import { z } from 'zod';
import { chatId } from './chatId.ts';
import { nothing, socketRequest } from './frames.ts';
import { CALL_HISTORY_LENGTH, MAX_CALL_GUESTS, MAX_SEALED_SIGNAL_BYTES } from './limits/calls.ts';
import { relayAccess } from './relay.ts';
import { binary, id, instant } from './values.ts';

/** `invited` becomes `ringing` once one of the person's devices confirms that it rings. */
const seatState = z.enum([
  'invited',
  'ringing',
  'joined',
  'left',
  'declined',
  'busy',
  'unanswered',
  'cancelled',
  'removed',
]);
export type SeatState = z.output<typeof seatState>;

/** One person's place in a call. They keep it after leaving, which lets them come back. */
const seat = z.object({
  userId: id,
  state: seatState,
  /** The one device that has joined. */
  deviceId: id.nullable(),
  invitedBy: id.nullable(),
  /** Changes each time they are rung or come back, and stays the same when they answer a ring. */
  stay: z.int().nonnegative(),
  joinedAt: instant.nullable(),
});
export type Seat = z.output<typeof seat>;

export const isRung = ({ state }: Seat): boolean => state === 'invited' || state === 'ringing';
export const isJoined = ({ state }: Seat): boolean => state === 'joined';
export const isPresent = (place: Seat): boolean => isRung(place) || isJoined(place);

const guestIds = z.array(id).max(MAX_CALL_GUESTS);

/** A line in one person's history. The last three outcomes belong to outgoing calls. */
export const callRecord = z.object({
  callId: id,
  /** That of the call. A record replaces one with a lower version. */
  version: z.int(),
  chatId: chatId.nullable(),
  mode: z.enum(['one_to_one', 'conference']),
  direction: z.enum(['outgoing', 'incoming']),
  outcome: z.enum(['completed', 'missed', 'declined', 'busy', 'unanswered', 'cancelled']),
  /** Everyone else who was invited. */
  peerIds: guestIds,
  startedAt: instant,
  durationMs: z.int().nonnegative(),
});
export type CallRecord = z.output<typeof callRecord>;
export type CallOutcome = CallRecord['outcome'];

/** A call as one person may see it. */
export const callState = z.object({
  callId: id,
  version: z.int(),
  /** False once it has ended, or this person may no longer join it. */
  open: z.boolean(),
  answeredAt: instant.nullable(),
  seats: z.array(seat).max(MAX_CALL_GUESTS),
  /** What their history would say if the call ended now. */
  record: callRecord,
});
export type CallState = z.output<typeof callState>;

/** A reply also holds the asking device's credentials, while its person is present. */
export const callAdmission = z.object({ call: callState, relay: relayAccess.nullable() });
export type CallAdmission = z.output<typeof callAdmission>;

/**
 * Starts a call and rings `userIds`; sending it again does no harm. If one of them is already in a
 * call in that chat to which I was invited, I join it instead, and the reply has that call's id.
 */
export const inviteToCall = socketRequest({
  event: 'call.invite',
  fields: z.object({ callId: id, chatId: chatId.nullable(), userIds: guestIds.min(1) }),
  result: callAdmission,
});

/** For anyone who has joined. It also rings again someone who declined or left. */
export const addToCall = socketRequest({
  event: 'call.add',
  fields: z.object({ callId: id, userIds: guestIds.min(1) }),
  result: nothing,
});

export const confirmRinging = socketRequest({
  event: 'call.ringing',
  fields: z.object({ callId: id }),
  result: nothing,
});

/** Answers a ring, joins late or comes back. The first of a person's devices wins. */
export const acceptCall = socketRequest({
  event: 'call.accept',
  fields: z.object({ callId: id }),
  result: callAdmission,
});

/** Does nothing unless that stay is still being rung. */
export const declineCall = socketRequest({
  event: 'call.decline',
  fields: z.object({ callId: id, stay: z.int() }),
  result: nothing,
});

/** Does nothing unless this device has joined. The call ends when nobody is left to talk. */
export const endCall = socketRequest({
  event: 'call.end',
  fields: z.object({ callId: id }),
  result: nothing,
});

/** Lists my open calls. It also shows that this device is still in `callId`. */
export const syncCalls = socketRequest({
  event: 'call.sync',
  fields: z.object({ callId: id.nullable() }),
  result: z.array(callAdmission),
});

const sealedSignal = z.object({
  callId: id,
  userId: id,
  deviceId: id,
  ciphertext: binary(1, MAX_SEALED_SIGNAL_BYTES),
});

/** Passed at once to the device named, or lost. One of the two devices must have joined. */
export const sendCallSignal = socketRequest({
  event: 'call.signal',
  fields: sealedSignal,
  result: nothing,
});

/** Records saved from `since` on. Always empty in metadata mode none. */
export const readCallHistory = socketRequest({
  event: 'call.history',
  fields: z.object({ since: instant }),
  result: z.object({ records: z.array(callRecord).max(CALL_HISTORY_LENGTH), until: instant }),
});

/** Erases the server's copy of my history. */
export const eraseCallHistory = socketRequest({
  event: 'call.forget',
  fields: z.object({}),
  result: nothing,
});

export const callEvent = z.discriminatedUnion('event', [
  z.object({ event: z.literal('call.state'), call: callState }),
  /** Here `userId` and `deviceId` name the sender. */
  sealedSignal.extend({ event: z.literal('call.signal') }),
]);
