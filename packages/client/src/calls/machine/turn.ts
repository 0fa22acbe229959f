/** The working copy of the state while one event is handled, and the moves that all rules share. */
import { isJoined, isRung, type CallState, type Seat } from '@bulkhead/protocol/calls';
import {
  CALL_REQUEST_TIMEOUT_MS,
  RING_GRACE_MS,
  RING_TIMEOUT_MS,
} from '@bulkhead/protocol/limits/calls';
import type {
  Context,
  Effect,
  EndReason,
  KnownCall,
  MachineState,
  RequestEffect,
  Session,
  Stage,
} from './state.ts';

/** `session` and `known` are copies that rules may assign to. What they hold is never changed. */
export interface Turn extends MachineState, Context {
  known: Record<string, KnownCall>;
  effects: Effect[];
}

export const seatOf = (call: CallState | undefined, userId: string): Seat | undefined =>
  call?.seats.find((seat) => seat.userId === userId);

/** The server's latest word on the session's call. */
export const currentCall = ({ session, known }: MachineState): CallState | undefined =>
  session ? known[session.callId]?.call : undefined;

export const hasAccepted = ({ stage }: Session): boolean =>
  stage !== 'summoned' && stage !== 'ringing';

export const talkingSince = (call: CallState, seat: Seat): number | null =>
  call.answeredAt === null || seat.joinedAt === null
    ? null
    : Math.max(call.answeredAt, seat.joinedAt);

export function request(turn: Turn, effect: RequestEffect): void {
  turn.effects.push({ type: 'request', request: effect });
}

export function awaitServer(turn: Turn, session: Session): void {
  session.deadline = { waitingFor: 'server', at: turn.now + CALL_REQUEST_TIMEOUT_MS };
}

export function awaitAnswer(turn: Turn, session: Session): void {
  session.deadline = { waitingFor: 'answer', at: turn.now + RING_TIMEOUT_MS + RING_GRACE_MS };
}

export function beginSession(turn: Turn, callId: string, stage: Stage): Session {
  turn.session = {
    callId,
    challenge: turn.newId(),
    stage,
    stay: null,
    dialled: null,
    invitation: null,
    identities: [],
    relay: null,
    knockers: [],
    knocks: 0,
    knockAt: turn.now,
    requestAt: turn.now,
    deadline: null,
    links: [],
    downSince: {},
    hasConnected: false,
    muted: false,
    held: false,
  };
  return turn.session;
}

/** Ends the session. Upkeep then tells the server, for as long as it believes otherwise. */
export function endSession(turn: Turn, reason: EndReason): void {
  const { session } = turn;
  if (!session) return;
  turn.session = null;
  if (hasAccepted(session)) turn.effects.push({ type: 'ended', reason });
  const known = turn.known[session.callId];
  if (!known && session.stage === 'dialling')
    request(turn, { type: 'end', callId: session.callId });
  const seat = seatOf(known?.call, turn.me.userId);
  if (!known || !seat) return;

  const declined = reason === 'hung_up' && isRung(seat);
  const dismissed = isRung(seat) ? { stay: session.stay ?? seat.stay, declined } : known.dismissed;
  // The server's own record replaces this one, but it may never arrive.
  const record = { ...known.call.record };
  if (declined && record.outcome === 'missed') record.outcome = 'declined';
  if (talkingSince(known.call, seat) !== null) record.durationMs += turn.now - known.heardAt;
  record.durationMs = Math.round(record.durationMs);
  const call = { ...known.call, record };
  turn.known[session.callId] = { call, heardAt: turn.now, dismissed, remindAt: turn.now };
  const isElsewhere = isJoined(seat) && seat.deviceId !== turn.me.deviceId;
  if (!isElsewhere) turn.effects.push({ type: 'record', record });
}
