/** A call in progress as the server keeps it, the moves of one seat, and each person's view. */
import {
  isJoined,
  isRung,
  type CallOutcome,
  type CallRecord,
  type CallState,
  type Seat,
  type SeatState,
} from '@bulkhead/protocol/calls';
import { MAX_CALL_GUESTS, RING_TIMEOUT_MS, SEAT_LEASE_MS } from '@bulkhead/protocol/limits/calls';
import { type ReachFacts, reaches } from '@bulkhead/protocol/reach';

export interface Participant {
  userId: string;
  deviceId: string;
}

export interface LiveSeat extends Seat {
  /** When the ring or the lease runs out. */
  dueAt: number;
  /** Of earlier stays. Null until they have been in the call with someone. */
  talkedMs: number | null;
  /** Someone added from outside the chat is not told which chat it is. */
  inChat: boolean;
  isStarter: boolean;
  /** Everyone who has had a seat at the same time while within their reach. */
  metIds: string[];
}

export interface LiveCall {
  id: string;
  chatId: string | null;
  /** Rises with every change that is announced. */
  version: number;
  conference: boolean;
  startedAt: number;
  answeredAt: number | null;
  /** When the latest lease runs out. Talk time stops there, however late the end is noticed. */
  aliveUntil: number;
  /** In order of first invitation. */
  seats: LiveSeat[];
}

export const seatOf = (call: LiveCall, userId: string): LiveSeat | undefined =>
  call.seats.find((seat) => seat.userId === userId);

/** Between two joined devices, or a joined one and any device of someone who is being rung. */
export function maySignal(call: LiveCall, from: Participant, to: Participant): boolean {
  const ends = [from, to].map(({ userId, deviceId }) => {
    const seat = seatOf(call, userId);
    return { joined: seat?.deviceId === deviceId, rung: seat !== undefined && isRung(seat) };
  });
  return ends.some(({ joined }) => joined) && ends.every(({ joined, rung }) => joined || rung);
}

export function addSeat(call: LiveCall, userId: string, inChat: boolean): LiveSeat {
  const seat: LiveSeat = {
    userId,
    state: 'invited',
    deviceId: null,
    invitedBy: null,
    stay: call.version,
    joinedAt: null,
    dueAt: 0,
    talkedMs: null,
    inChat,
    isStarter: call.seats.length === 0,
    metIds: [],
  };
  call.seats.push(seat);
  call.conference ||= call.seats.length > 2;
  return seat;
}

export function ring(call: LiveCall, seat: LiveSeat, inviterId: string, now: number): void {
  seat.state = 'invited';
  seat.invitedBy = inviterId;
  seat.stay = call.version;
  seat.dueAt = now + RING_TIMEOUT_MS;
}

export function extendLease(call: LiveCall, seat: LiveSeat, now: number): void {
  seat.dueAt = now + SEAT_LEASE_MS;
  call.aliveUntil = seat.dueAt;
}

export function join(call: LiveCall, seat: LiveSeat, deviceId: string, now: number): void {
  if (!isRung(seat)) seat.stay = call.version;
  if (call.seats.some(isJoined)) call.answeredAt ??= now;
  seat.state = 'joined';
  seat.deviceId = deviceId;
  seat.joinedAt = now;
  extendLease(call, seat, now);
}

function talkTime(call: LiveCall, seat: LiveSeat, now: number): number | null {
  if (seat.joinedAt === null || call.answeredAt === null) return seat.talkedMs;
  const stayMs = Math.min(now, call.aliveUntil) - Math.max(seat.joinedAt, call.answeredAt);
  return (seat.talkedMs ?? 0) + Math.max(0, stayMs);
}

export function vacate(call: LiveCall, seat: LiveSeat, state: SeatState, now: number): void {
  seat.talkedMs = talkTime(call, seat, now);
  seat.state = state;
  seat.deviceId = null;
  seat.joinedAt = null;
}

/** Every seat reaches those who are present, but two who are not may have a wall between them. */
const seatsSeenBy = (call: LiveCall, viewer: LiveSeat, facts: ReachFacts): LiveSeat[] =>
  call.seats.filter((seat) => seat === viewer || reaches(facts, viewer.userId, seat.userId));

export function introduceSeats(call: LiveCall, facts: ReachFacts): void {
  for (const seat of call.seats) {
    const userIds = seatsSeenBy(call, seat, facts).map(({ userId }) => userId);
    const met = new Set([...seat.metIds, ...userIds]);
    met.delete(seat.userId);
    seat.metIds = [...met].slice(0, MAX_CALL_GUESTS);
  }
}

function outcomeWithoutTalk(call: LiveCall, seat: LiveSeat): CallOutcome {
  if (!seat.isStarter) return seat.state === 'declined' ? 'declined' : 'missed';
  const answers = call.seats.filter((other) => other !== seat).map(({ state }) => state);
  if (answers.some((state) => !['unanswered', 'declined', 'busy'].includes(state))) {
    return 'cancelled';
  }
  const outcomes = ['unanswered', 'declined', 'busy'] as const;
  return outcomes.find((outcome) => answers.includes(outcome)) ?? 'cancelled';
}

function recordOf(call: LiveCall, seat: LiveSeat, now: number): CallRecord {
  const talkedMs = talkTime(call, seat, now);
  return {
    callId: call.id,
    version: call.version,
    chatId: seat.inChat ? call.chatId : null,
    mode: call.conference ? 'conference' : 'one_to_one',
    direction: seat.isStarter ? 'outgoing' : 'incoming',
    outcome: talkedMs === null ? outcomeWithoutTalk(call, seat) : 'completed',
    peerIds: seat.metIds,
    startedAt: call.startedAt,
    durationMs: talkedMs ?? 0,
  };
}

/** Once the call has ended or they have lost their seat, a person sees no seat but their own. */
export function stateFor(
  call: LiveCall,
  viewer: LiveSeat,
  facts: ReachFacts,
  now: number,
): CallState {
  const open = call.seats.includes(viewer) && call.seats.some(isJoined);
  const seats = open ? seatsSeenBy(call, viewer, facts) : [viewer];
  return {
    callId: call.id,
    version: call.version,
    open,
    answeredAt: call.answeredAt,
    seats: seats.map(({ userId, state, deviceId, invitedBy, stay, joinedAt }) => ({
      userId,
      state,
      deviceId,
      invitedBy: seats.some((seat) => seat.userId === invitedBy) ? invitedBy : null,
      stay,
      joinedAt,
    })),
    record: recordOf(call, viewer, now),
  };
}
