/** What the member does. Each is ignored where it makes no sense. */
import type { Identity } from '@bulkhead/crypto';
import { isJoined, isRung } from '@bulkhead/protocol/calls';
import { CALL_RETRY_MS } from '@bulkhead/protocol/limits/calls';
import { addGuests, bindIdentities } from './guests.ts';
import {
  awaitAnswer,
  awaitServer,
  beginSession,
  hasAccepted,
  request,
  seatOf,
  type Turn,
} from './turn.ts';

/** A ring that arrives as I dial is dropped here: the server joins the two calls or says busy. */
export function dial(
  turn: Turn,
  chatId: string | null,
  userIds: readonly string[],
  roster: readonly Identity[],
): void {
  if (turn.session && hasAccepted(turn.session)) return;
  const session = beginSession(turn, turn.newId(), 'dialling');
  bindIdentities(session, roster);
  session.dialled = { chatId, userIds };
  session.invitation = {
    secret: turn.newId(),
    guestIds: [turn.me.userId, ...userIds],
    chatId,
    from: null,
  };
  awaitServer(turn, session);
  // A second invitation could start the call again after its end, so a sync follows instead.
  session.requestAt = turn.now + CALL_RETRY_MS;
  const { callId, challenge } = session;
  request(turn, { type: 'invite', callId, challenge, chatId, userIds: [...userIds] });
}

export function accept(turn: Turn, callId: string, roster: readonly Identity[]): void {
  if (turn.session && hasAccepted(turn.session)) return;
  const call = turn.known[callId]?.call;
  const seat = seatOf(call, turn.me.userId);
  if (!call?.open || !seat || isJoined(seat)) return;
  const session =
    turn.session?.callId === callId ? turn.session : beginSession(turn, callId, 'joining');
  bindIdentities(session, roster);
  session.stage = 'joining';
  session.stay = isRung(seat) ? seat.stay : null;
  session.requestAt = turn.now;
  awaitServer(turn, session);
}

/** They become guests before the server rings them, since their devices knock at once. */
export function invite(turn: Turn, userIds: readonly string[]): void {
  const { session } = turn;
  if (!session || !hasAccepted(session)) return;
  addGuests(session, userIds);
  if (session.deadline?.waitingFor === 'answer') awaitAnswer(turn, session);
}
