/** What the call screens are given, and how it follows from the machine's state. */
import { isJoined, isPresent, type CallRecord, type Seat } from '@bulkhead/protocol/calls';
import { LINK_FAILED_AFTER_MS } from '@bulkhead/protocol/limits/calls';
import type { CallHost } from '../callHost.ts';
import type { EndReason, MachineState, Session } from './machine/state.ts';
import { currentCall, seatOf, talkingSince } from './machine/turn.ts';
import type { AudioRoute, LinkQuality } from './media/index.ts';

export type CallStatus =
  | 'incoming'
  | 'calling'
  /** One of their devices has confirmed that it rings. */
  | 'ringing'
  | 'connecting'
  | 'connected'
  | 'reconnecting';

export type ParticipantStatus =
  | Exclude<CallStatus, 'incoming'>
  /** Our link has been down for a while. Others may still hear them. */
  | 'failed'
  /** Their certificate was not the one that they signalled, so the link was closed. */
  | 'unverified';

export interface ParticipantView {
  userId: string;
  status: ParticipantStatus;
  quality: LinkQuality | null;
  speaking: boolean;
  muted: boolean;
  held: boolean;
}

export interface CallView {
  callId: string;
  myId: string;
  status: CallStatus;
  chatId: string | null;
  /** Who invited me. Null if I started the call. */
  callerId: string | null;
  conference: boolean;
  /** Everyone but me who has joined or is being rung. */
  participants: ParticipantView[];
  /** By the server's clock. Null until somebody answers. */
  talkingSince: number | null;
  /** Each link's live certificate matches its pairwise session's fingerprint, and no key is in doubt. */
  verified: boolean;
  /** Participants whose identity key changed without my acknowledging it. */
  keyChangedIds: string[];
  muted: boolean;
  held: boolean;
}

export interface EndedCall {
  reason: EndReason;
  /** As it last was. */
  call: CallView;
}

/** A call that goes on without me, and that I may join. */
export interface OngoingCall {
  callId: string;
  chatId: string | null;
  joinedIds: string[];
}

/** Why a call could not be started or answered. */
export type CallObstacle = 'offline' | 'microphone_denied' | 'already_in_call' | 'untrusted_keys';

export interface AudioRoutes {
  available: AudioRoute[];
  selected: AudioRoute;
}

export interface HistoryEntry extends CallRecord {
  /** False for a missed call until the Calls tab has shown it. */
  seen: boolean;
}

const SILENT = { quality: null, speaking: false, muted: false, held: false } as const;

function participantOf(session: Session, seat: Seat, now: number): ParticipantView {
  const { userId, deviceId } = seat;
  if (deviceId === null) {
    return { userId, status: seat.state === 'ringing' ? 'ringing' : 'calling', ...SILENT };
  }
  const link = session.links.find((candidate) => candidate.deviceId === deviceId);
  if (link?.state === 'connected') {
    const { quality, speaking, muted, held } = link;
    return { userId, status: 'connected', quality, speaking, muted, held };
  }
  if (link?.state === 'mismatch') return { userId, status: 'unverified', ...SILENT };
  const hasFailed = now - (session.downSince[deviceId] ?? now) >= LINK_FAILED_AFTER_MS;
  return { userId, status: hasFailed ? 'failed' : (link?.state ?? 'connecting'), ...SILENT };
}

function statusOf(session: Session, participants: ParticipantView[]): CallStatus {
  const has = (...statuses: ParticipantStatus[]): boolean =>
    participants.some(({ status }) => statuses.includes(status));
  if (session.stage === 'ringing') return 'incoming';
  if (has('connected')) return 'connected';
  if (session.stage === 'joining' || session.deadline?.waitingFor === 'link') {
    return session.hasConnected ? 'reconnecting' : 'connecting';
  }
  return has('ringing') ? 'ringing' : 'calling';
}

export function callViewOf(state: MachineState, myId: string, now: number): CallView | null {
  const { session } = state;
  if (!session || session.stage === 'summoned') return null;
  const { invitation, dialled } = session;
  const call = currentCall(state);
  const mySeat = seatOf(call, myId);
  // Someone whom only the server vouches for gets no link, and is not shown as being here.
  const shownIds = invitation?.guestIds ?? dialled?.userIds;
  const seats = (call?.seats ?? []).filter(
    (seat) => seat !== mySeat && isPresent(seat) && (shownIds?.includes(seat.userId) ?? true),
  );
  const participants = call
    ? seats.map((seat) => participantOf(session, seat, now))
    : (dialled?.userIds ?? []).map((userId): ParticipantView => ({
        userId,
        status: 'calling',
        ...SILENT,
      }));
  const status = statusOf(session, participants);
  const isVerified = ({ deviceId }: Seat): boolean =>
    session.links.some((link) => link.deviceId === deviceId && link.verified);
  return {
    callId: session.callId,
    myId,
    status,
    chatId: invitation ? invitation.chatId : (dialled?.chatId ?? null),
    callerId: invitation?.from?.userId ?? null,
    conference: participants.length > 1 || call?.record.mode === 'conference',
    participants,
    talkingSince: call && mySeat ? talkingSince(call, mySeat) : null,
    verified: status === 'connected' && seats.filter(isJoined).every(isVerified),
    keyChangedIds: [],
    muted: session.muted,
    held: session.held,
  };
}

export function ongoingCallsOf(
  { known, session }: MachineState,
  host: Pick<CallHost, 'me' | 'chatMemberIds'>,
): OngoingCall[] {
  return Object.values(known).flatMap(({ call }) => {
    const { callId, record, open, seats } = call;
    const mySeat = seatOf(call, host.me.userId);
    if (!open || !mySeat || isPresent(mySeat) || callId === session?.callId) return [];
    const joinedIds = seats.filter(isJoined).map(({ userId }) => userId);
    // Only the server says that it is this chat's call, so it takes a member to bear that out.
    const memberIds = record.chatId === null ? null : host.chatMemberIds(record.chatId);
    const hasMember = joinedIds.some((userId) => memberIds?.includes(userId));
    return [{ callId, chatId: hasMember ? record.chatId : null, joinedIds }];
  });
}
