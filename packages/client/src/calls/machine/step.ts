/**
 * The call state machine: one event in, the next state and its effects out, and no I/O. Links,
 * sounds and screens are not effects: each is a function of the state.
 */
import { hearSignal, sendLinkSignal } from './guests.ts';
import { accept, dial, invite } from './intents.ts';
import { hearAdmission, hearRefusal, hearState, hearSync } from './news.ts';
import type { Context, Effect, MachineEvent, MachineState } from './state.ts';
import { endSession, type Turn } from './turn.ts';
import { keepUp, sync } from './upkeep.ts';

function changeConnection(turn: Turn, online: boolean): void {
  const hasReturned = online && !turn.online;
  turn.online = online;
  if (!hasReturned) return;
  sync(turn);
  turn.effects.push({ type: 'fetch_history' });
}

function apply(turn: Turn, event: MachineEvent): void {
  const { session } = turn;
  switch (event.type) {
    case 'dial':
      return dial(turn, event.chatId, event.userIds, event.roster);
    case 'accept':
      return accept(turn, event.callId, event.roster);
    case 'hang_up':
      return endSession(turn, 'hung_up');
    case 'invite':
      return invite(turn, event.userIds);
    case 'connection':
      return changeConnection(turn, event.online);
    case 'state':
      return hearState(turn, event.call);
    case 'admitted':
      return hearAdmission(turn, event.challenge, event.admission);
    case 'refused':
      return hearRefusal(turn, event.challenge, event.code);
    case 'synced':
      return hearSync(turn, event.askedIds, event.admissions);
    case 'signal':
      return hearSignal(turn, event.callId, event);
    case 'link_signal':
      return sendLinkSignal(turn, event.identity, event.body);
    case 'microphone_failed':
      return endSession(turn, 'microphone_failed');
    case 'mute':
      if (session) session.muted = event.muted;
      return;
    case 'hold':
      if (session) session.held = event.held;
      return;
    case 'links':
      if (session) session.links = event.links;
      return;
    case 'tick':
      return;
  }
}

export function step(
  state: MachineState,
  event: MachineEvent,
  context: Context,
): { state: MachineState; effects: Effect[] } {
  const turn: Turn = {
    ...context,
    ...state,
    session: state.session && { ...state.session },
    known: { ...state.known },
    effects: [],
  };
  apply(turn, event);
  keepUp(turn);
  const { online, session, known, syncAt, effects } = turn;
  return { state: { online, session, known, syncAt }, effects };
}

/** Whether anything depends on time passing. An idle device needs no timer. */
export const needsTicks = ({ session, known }: MachineState): boolean =>
  session !== null || Object.values(known).some(({ call }) => call.open);
