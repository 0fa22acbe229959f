/**
 * What other devices say through the pairwise sessions. A device knocks to learn the call's secret
 * and guest list, and knocks again when the server seats someone of whom it has not heard. The
 * secret is only ever sent to a guest, and to a member of the chat only under the roster's key.
 */
import { equalBytes, type Identity } from '@bulkhead/crypto';
import type { CallSignal } from '@bulkhead/protocol/callSignals';
import { isPresent, isRung } from '@bulkhead/protocol/calls';
import {
  CALL_RETRY_MS,
  MAX_CALL_GUESTS,
  MAX_LINK_RESTARTS_PER_STAY,
  MAX_WAITING_LINKS,
} from '@bulkhead/protocol/limits/calls';
import type { DeviceAddress } from '../../callHost.ts';
import { joinedPeers, wantedLinks } from './links.ts';
import type { HeardSignal, Session } from './state.ts';
import { currentCall, seatOf, type Turn } from './turn.ts';

type SignalOf<Type> = Extract<CallSignal, { type: Type }>;

/** Returns whether any was new. */
export function addGuests(session: Session, userIds: readonly string[]): boolean {
  const { invitation } = session;
  if (!invitation || userIds.every((userId) => invitation.guestIds.includes(userId))) return false;
  session.invitation = {
    ...invitation,
    guestIds: [...new Set([...invitation.guestIds, ...userIds])],
  };
  return true;
}

const keyAmong = (identities: readonly Identity[], userId: string): Uint8Array | undefined =>
  identities.find((identity) => identity.userId === userId)?.identityKey;

/** A person keeps, for the whole call, the first key that they were bound to. */
export function bindIdentities(session: Session, offered: readonly Identity[]): void {
  const { identities } = session;
  const unbound = offered.filter(({ userId }) => !keyAmong(identities, userId));
  session.identities = [...identities, ...unbound];
}

function send(turn: Turn, session: Session, to: DeviceAddress, signal: CallSignal): void {
  const { callId, identities } = session;
  const { userId, deviceId } = to;
  const identityKey = keyAmong(identities, userId);
  turn.effects.push({ type: 'signal', callId, to: { userId, deviceId, identityKey }, signal });
}

/**
 * Who may welcome me. After crossed calls I have accepted unasked, so only someone I dialled. If I
 * join a group's call, only a member. Null lets anyone, since I am then shown who it is.
 */
function trustedIdsOf({ invitation, dialled, identities }: Session): readonly string[] | null {
  const memberIds = identities.length > 0 ? identities.map(({ userId }) => userId) : null;
  return invitation?.guestIds ?? dialled?.userIds ?? memberIds;
}

export function knockIfNeeded(turn: Turn, session: Session): void {
  const { invitation } = session;
  const call = currentCall(turn);
  const mySeat = seatOf(call, turn.me.userId);
  if (!call || !mySeat || !isPresent(mySeat) || turn.now < session.knockAt) return;
  if (invitation && session.stage !== 'seated') return;
  const subject = invitation
    ? call.seats.find((seat) => isPresent(seat) && !invitation.guestIds.includes(seat.userId))
    : mySeat;
  if (!subject) return;

  const trustedIds = trustedIdsOf(session);
  const peers = joinedPeers(turn, turn.me.userId)
    .filter(({ userId }) => trustedIds?.includes(userId) ?? true)
    .sort(
      (a, b) => Number(b.userId === subject.invitedBy) - Number(a.userId === subject.invitedBy),
    );
  // A ringing device keeps to one door, behind which its silent link waits.
  const door = peers[session.stage === 'seated' ? session.knocks % peers.length : 0];
  if (!door) return;
  session.knocks += 1;
  session.knockAt = turn.now + CALL_RETRY_MS;
  send(turn, session, door, { type: 'knock', challenge: session.challenge, stay: mySeat.stay });
}

function hearKnock(
  turn: Turn,
  session: Session,
  from: DeviceAddress,
  knock: SignalOf<'knock'>,
): void {
  const { challenge } = knock;
  const { invitation } = session;
  const call = currentCall(turn);
  const seat = seatOf(call, from.userId);
  if (session.stage !== 'seated' || !invitation?.guestIds.includes(from.userId)) return;
  if (!seat || !isPresent(seat) || seat.stay !== knock.stay) return;

  const earlier = session.knockers.find(
    ({ deviceId, stay }) => deviceId === from.deviceId && stay === seat.stay,
  );
  const waitingLinks = wantedLinks(turn, turn.me.userId).filter(({ audio }) => !audio).length;
  const linked = earlier?.linked ?? (isRung(seat) && waitingLinks < MAX_WAITING_LINKS);
  const restarts = earlier ? earlier.restarts + Number(earlier.challenge !== challenge) : 0;
  if (restarts > MAX_LINK_RESTARTS_PER_STAY) return;
  session.knockers = [
    ...session.knockers.filter(({ deviceId }) => deviceId !== from.deviceId),
    { ...from, stay: seat.stay, challenge, restarts, linked },
  ];
  const { secret, chatId } = invitation;
  const isInChat = chatId !== null && turn.chatMemberIds(chatId)?.includes(from.userId);
  const guestIds = invitation.guestIds
    .filter((userId) => seatOf(call, userId))
    .slice(0, MAX_CALL_GUESTS);
  send(turn, session, from, {
    type: 'welcome',
    challenge,
    secret,
    chatId: isInChat ? chatId : null,
    guestIds,
    identities: guestIds.flatMap((userId) => {
      const identityKey = keyAmong(session.identities, userId);
      return identityKey ? { userId, identityKey } : [];
    }),
    linked,
  });
}

function hearWelcome(
  turn: Turn,
  session: Session,
  { from, roster }: HeardSignal,
  welcome: SignalOf<'welcome'>,
): void {
  if (welcome.challenge !== session.challenge) return;
  const call = currentCall(turn);
  if (session.invitation) {
    if (welcome.secret !== session.invitation.secret) return;
    // Without a seat they could not take part, and a participant could name people without end.
    const { guestIds } = session.invitation;
    const newIds = welcome.guestIds.filter((id) => seatOf(call, id) && !guestIds.includes(id));
    if (!addGuests(session, newIds)) return;
    bindIdentities(
      session,
      welcome.identities.filter(({ userId }) => newIds.includes(userId)),
    );
  } else {
    const seat = seatOf(call, from.userId);
    if (!seat) return;
    bindIdentities(session, roster);
    bindIdentities(session, welcome.identities);
    const { secret, guestIds, chatId, linked } = welcome;
    // Nobody outside a chat may ring under its name.
    const isInChat = chatId !== null && turn.chatMemberIds(chatId)?.includes(from.userId);
    session.invitation = {
      secret,
      guestIds: [...new Set([from.userId, turn.me.userId, ...guestIds])],
      chatId: isInChat ? chatId : null,
      from: { ...from, stay: seat.stay, linked },
    };
    if (session.stage === 'summoned') {
      session.stage = 'ringing';
      session.requestAt = turn.now;
    }
  }
  session.knocks = 0;
  session.knockAt = turn.now;
}

function hearLink(
  turn: Turn,
  session: Session,
  from: DeviceAddress,
  signal: SignalOf<'link'>,
): void {
  if (signal.secret !== session.invitation?.secret) return;
  addGuests(session, [from.userId]);
  const link = wantedLinks(turn, turn.me.userId).find(({ deviceId }) => deviceId === from.deviceId);
  if (link?.userId !== from.userId) return;
  if (link.stay !== signal.fromStay || session.stay !== signal.toStay) return;
  turn.effects.push({ type: 'deliver', deviceId: from.deviceId, body: signal.body });
}

export function hearSignal(turn: Turn, callId: string, heard: HeardSignal): void {
  const { session } = turn;
  if (session?.callId !== callId) return;
  const { from, senderKey, signal, roster } = heard;
  const expected = keyAmong(session.identities, from.userId) ?? keyAmong(roster, from.userId);
  if (expected && !equalBytes(expected, senderKey)) return;
  if (signal.type === 'knock') hearKnock(turn, session, from, signal);
  else if (signal.type === 'welcome') hearWelcome(turn, session, heard, signal);
  else if (signal.type === 'link') hearLink(turn, session, from, signal);
}

export function sendLinkSignal(turn: Turn, identity: string, body: string): void {
  const { session } = turn;
  const link = wantedLinks(turn, turn.me.userId).find((wanted) => wanted.identity === identity);
  if (!link || !session?.invitation || session.stay === null) return;
  const { secret } = session.invitation;
  send(turn, session, link, {
    type: 'link',
    secret,
    fromStay: session.stay,
    toStay: link.stay,
    body,
  });
}
