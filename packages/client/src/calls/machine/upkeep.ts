/**
 * Runs after every event. Whatever is still owed to the server is sent again, and whatever has
 * waited too long ends, so no lost frame can leave a device ringing or a microphone open.
 */
import { isRung } from '@bulkhead/protocol/calls';
import {
  CALL_RETRY_MS,
  CALL_SYNC_INTERVAL_MS,
  FINISHED_CALL_MEMORY_MS,
  RECONNECT_TIMEOUT_MS,
} from '@bulkhead/protocol/limits/calls';
import { knockIfNeeded } from './guests.ts';
import { joinedPeers, wantedLinks } from './links.ts';
import { followSeat } from './news.ts';
import type { Session } from './state.ts';
import {
  awaitAnswer,
  beginSession,
  currentCall,
  endSession,
  request,
  seatOf,
  type Turn,
} from './turn.ts';

function watchLinks(turn: Turn, session: Session): void {
  const links = wantedLinks(turn, turn.me.userId)
    .filter(({ audio }) => audio)
    .map(({ deviceId }) => ({
      deviceId,
      state: session.links.find((link) => link.deviceId === deviceId)?.state,
    }));
  session.downSince = Object.fromEntries(
    links
      .filter(({ state }) => state !== 'connected')
      .map(({ deviceId }) => [deviceId, session.downSince[deviceId] ?? turn.now]),
  );
  const isConnected = links.some(({ state }) => state === 'connected');
  session.hasConnected ||= isConnected;
  if (session.stage !== 'seated') return;

  if (isConnected) session.deadline = null;
  else if (links.length > 0 && links.every(({ state }) => state === 'mismatch')) {
    endSession(turn, 'unverified');
  } else if (joinedPeers(turn, turn.me.userId).length === 0) {
    if (session.deadline?.waitingFor !== 'answer') awaitAnswer(turn, session);
  } else if (session.deadline?.waitingFor !== 'link') {
    session.deadline = { waitingFor: 'link', at: turn.now + RECONNECT_TIMEOUT_MS };
  }
}

function enforceDeadline(turn: Turn): void {
  const deadline = turn.session?.deadline;
  if (!deadline || turn.now < deadline.at) return;
  endSession(turn, deadline.waitingFor === 'answer' ? 'unanswered' : 'connection_lost');
}

/** Looks after the calls that this device has no session in. */
function tendOtherCalls(turn: Turn): void {
  const remembered = Object.entries(turn.known).filter(
    ([, { call, heardAt }]) => call.open || turn.now < heardAt + FINISHED_CALL_MEMORY_MS,
  );
  turn.known = Object.fromEntries(remembered);
  for (const [callId, known] of remembered) {
    const seat = seatOf(known.call, turn.me.userId);
    if (!known.call.open || !seat || callId === turn.session?.callId) continue;
    const dismissed = known.dismissed?.stay === seat.stay ? known.dismissed : null;
    if (isRung(seat) && !dismissed && !turn.session) {
      const session = beginSession(turn, callId, 'summoned');
      session.stay = seat.stay;
      awaitAnswer(turn, session);
      continue;
    }
    // While I dial, a seat in another call may be the server's answer to crossed calls.
    const owesEnd = seat.deviceId === turn.me.deviceId && turn.session?.stage !== 'dialling';
    const owesDecline = isRung(seat) && dismissed?.declined;
    if (!(owesEnd || owesDecline) || !turn.online || turn.now < known.remindAt) continue;
    turn.known[callId] = { ...known, remindAt: turn.now + CALL_RETRY_MS };
    request(turn, owesEnd ? { type: 'end', callId } : { type: 'decline', callId, stay: seat.stay });
  }
}

const openCallIds = (turn: Turn): string[] =>
  Object.values(turn.known).flatMap(({ call }) => (call.open ? [call.callId] : []));

export function sync(turn: Turn): void {
  const { session } = turn;
  turn.syncAt = turn.now + CALL_SYNC_INTERVAL_MS;
  const callId = session?.stage === 'seated' ? session.callId : null;
  request(turn, { type: 'sync', callId, askedIds: openCallIds(turn) });
}

function repeatRequest(turn: Turn, session: Session): void {
  if (turn.now < session.requestAt) return;
  const { callId, challenge, stage } = session;
  const isUnconfirmed = seatOf(currentCall(turn), turn.me.userId)?.state === 'invited';
  if (stage === 'joining') request(turn, { type: 'accept', callId, challenge });
  else if (stage === 'ringing' && isUnconfirmed) request(turn, { type: 'ringing', callId });
  else if (session.relay === null) sync(turn);
  else return;
  session.requestAt = turn.now + CALL_RETRY_MS;
}

export function keepUp(turn: Turn): void {
  followSeat(turn);
  if (turn.session) watchLinks(turn, turn.session);
  enforceDeadline(turn);
  tendOtherCalls(turn);
  if (!turn.online) return;
  if (turn.session) {
    repeatRequest(turn, turn.session);
    knockIfNeeded(turn, turn.session);
  }
  if (turn.now >= turn.syncAt && openCallIds(turn).length > 0) sync(turn);
}
