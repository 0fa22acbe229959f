/** What the server says. It can end my part in a call, and never accept one for me. */
import {
  isPresent,
  isRung,
  type CallAdmission,
  type CallState,
  type Seat,
} from '@bulkhead/protocol/calls';
import type { ErrorCode } from '@bulkhead/protocol/errors';
import type { EndReason, Session } from './state.ts';
import { currentCall, endSession, seatOf, type Turn } from './turn.ts';

const REFUSAL_REASONS: Partial<Record<ErrorCode, EndReason>> = {
  members_in_conflict: 'conflict',
  call_full: 'full',
  already_in_call: 'already_in_call',
  answered_elsewhere: 'answered_elsewhere',
  rate_limited: 'too_many_calls',
};

export function hearState(turn: Turn, call: CallState): void {
  const known = turn.known[call.callId];
  if (known && known.call.version >= call.version) return;
  const seat = seatOf(call, turn.me.userId);
  if (!seat) return;
  turn.known[call.callId] = {
    call,
    heardAt: turn.now,
    dismissed: known?.dismissed ?? null,
    remindAt: known?.remindAt ?? turn.now,
  };
  if (!isPresent(seat)) turn.effects.push({ type: 'record', record: call.record });
}

export function hearAdmission(turn: Turn, challenge: string, admission: CallAdmission): void {
  const { call, relay } = admission;
  hearState(turn, call);
  const { session } = turn;
  if (session?.challenge !== challenge) return;
  if (session.callId !== call.callId) {
    if (session.stage !== 'dialling') return;
    // Our calls crossed, and mine became an answer to theirs, whose secret I have yet to learn.
    session.callId = call.callId;
    session.invitation = null;
  }
  session.relay = relay ?? session.relay;
  const seat = seatOf(call, turn.me.userId);
  if (seat && session.stage !== 'seated') sit(session, seat);
}

function sit(session: Session, seat: Seat): void {
  session.stage = 'seated';
  session.stay = seat.stay;
  session.deadline = null;
}

export function hearRefusal(turn: Turn, challenge: string, code: ErrorCode): void {
  const { session } = turn;
  if (session?.challenge !== challenge || session.stage === 'seated') return;
  const forbidden = session.stage === 'dialling' ? 'unreachable' : 'ended';
  endSession(turn, code === 'forbidden' ? forbidden : (REFUSAL_REASONS[code] ?? 'connection_lost'));
}

export function hearSync(
  turn: Turn,
  askedIds: readonly string[],
  admissions: readonly CallAdmission[],
): void {
  for (const { call, relay } of admissions) {
    hearState(turn, call);
    if (relay && turn.session?.callId === call.callId) turn.session.relay = relay;
  }
  for (const callId of askedIds) {
    if (admissions.some(({ call }) => call.callId === callId)) continue;
    if (turn.session?.callId === callId) endSession(turn, 'ended');
    const known = turn.known[callId];
    if (!known?.call.open) continue;
    turn.known[callId] = { ...known, call: { ...known.call, open: false }, heardAt: turn.now };
    turn.effects.push({ type: 'record', record: known.call.record }, { type: 'fetch_history' });
  }
}

function reasonOf({ record }: CallState, seat: Seat): EndReason {
  if (seat.state === 'removed') return 'removed';
  const { outcome } = record;
  const wasTurnedAway = outcome === 'declined' || outcome === 'busy' || outcome === 'unanswered';
  return wasTurnedAway && record.direction === 'outgoing' ? outcome : 'ended';
}

/** Brings the session in line with the latest state of its call. */
export function followSeat(turn: Turn): void {
  const { session } = turn;
  const call = currentCall(turn);
  const seat = seatOf(call, turn.me.userId);
  if (!session || !call || !seat) return;
  const isHere = seat.deviceId === turn.me.deviceId;
  if (!call.open) return endSession(turn, reasonOf(call, seat));
  if (seat.deviceId !== null && !isHere) return endSession(turn, 'answered_elsewhere');
  switch (session.stage) {
    case 'dialling':
      return isHere ? sit(session, seat) : endSession(turn, reasonOf(call, seat));
    case 'summoned':
    case 'ringing':
      if (!isRung(seat) || seat.stay !== session.stay) endSession(turn, 'ended');
      return;
    case 'joining':
      // Only the reply seats me: this state could be from a stay that I have since left.
      return;
    case 'seated':
      if (!isHere || seat.stay !== session.stay) endSession(turn, reasonOf(call, seat));
  }
}
