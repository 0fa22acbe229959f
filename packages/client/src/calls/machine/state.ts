/** Everything that one device knows about calls, and the events and effects that change it. */
import type { Identity } from '@bulkhead/crypto';
import type { CallSignal } from '@bulkhead/protocol/callSignals';
import type { CallAdmission, CallRecord, CallState } from '@bulkhead/protocol/calls';
import type { ErrorCode } from '@bulkhead/protocol/errors';
import type { RelayAccess } from '@bulkhead/protocol/relay';
import type { Addressee, DeviceAddress } from '../../callHost.ts';
import type { LinkStatus } from '../media/index.ts';

export type Stage =
  /** I have asked the server for a call. */
  | 'dialling'
  /** The server says that I am invited, and no participant has said so yet. Nothing shows. */
  | 'summoned'
  | 'ringing'
  /** I have accepted, and the server has yet to say that this device won. */
  | 'joining'
  | 'seated';

/** What participants told me through the pairwise sessions. The server has no say in it. */
export interface Invitation {
  secret: string;
  guestIds: readonly string[];
  chatId: string | null;
  /** Null if I started the call. */
  from: (DeviceAddress & { stay: number; linked: boolean }) | null;
}

export interface Knocker extends DeviceAddress {
  stay: number;
  challenge: string;
  /** A device that restarts while it rings needs a new link within the same stay. */
  restarts: number;
  linked: boolean;
}

/** This device's part in one call, from dialling or being summoned until it is over. */
export interface Session {
  callId: string;
  /** Names this session, in knocks and in the replies to its requests. */
  challenge: string;
  stage: Stage;
  /** Null until the server has given me one. */
  stay: number | null;
  dialled: { chatId: string | null; userIds: readonly string[] } | null;
  invitation: Invitation | null;
  /** From the chat's signed roster. Nobody named here takes part under any other key. */
  identities: readonly Identity[];
  relay: RelayAccess | null;
  knockers: readonly Knocker[];
  knocks: number;
  knockAt: number;
  /** When to repeat the request that this stage waits on. */
  requestAt: number;
  /** Without what it waits for by then, the session ends. */
  deadline: { waitingFor: 'server' | 'answer' | 'link'; at: number } | null;
  links: readonly LinkStatus[];
  /** By device id, since when a link that should carry audio has not. */
  downSince: Readonly<Record<string, number>>;
  hasConnected: boolean;
  muted: boolean;
  held: boolean;
}

export interface KnownCall {
  call: CallState;
  heardAt: number;
  /** A ring that this device has finished with, and whether the server must hear a decline. */
  dismissed: { stay: number; declined: boolean } | null;
  /** When to tell the server again that I have declined or hung up. */
  remindAt: number;
}

export type EndReason =
  | 'hung_up'
  | 'ended'
  | 'declined'
  | 'busy'
  | 'unanswered'
  | 'answered_elsewhere'
  | 'removed'
  | 'connection_lost'
  | 'unverified'
  | 'microphone_failed'
  | 'unreachable'
  | 'conflict'
  | 'full'
  | 'already_in_call'
  | 'too_many_calls';

export interface MachineState {
  online: boolean;
  session: Session | null;
  known: Readonly<Record<string, KnownCall>>;
  syncAt: number;
}

export const INITIAL_STATE: MachineState = { online: false, session: null, known: {}, syncAt: 0 };

export interface HeardSignal {
  from: DeviceAddress;
  /** The identity key under which the sending device is pinned. */
  senderKey: Uint8Array;
  signal: CallSignal;
  /** My own copy of the roster of the chat that a welcome names. */
  roster: readonly Identity[];
}

export type MachineEvent =
  | { type: 'dial'; chatId: string | null; userIds: readonly string[]; roster: readonly Identity[] }
  | { type: 'accept'; callId: string; roster: readonly Identity[] }
  /** Declines, cancels or leaves, whichever fits. */
  | { type: 'hang_up' }
  | { type: 'invite'; userIds: readonly string[] }
  | { type: 'mute'; muted: boolean }
  | { type: 'hold'; held: boolean }
  | { type: 'connection'; online: boolean }
  | { type: 'state'; call: CallState }
  | { type: 'admitted'; challenge: string; admission: CallAdmission }
  | { type: 'refused'; challenge: string; code: ErrorCode }
  | { type: 'synced'; askedIds: readonly string[]; admissions: readonly CallAdmission[] }
  | ({ type: 'signal'; callId: string } & HeardSignal)
  | { type: 'links'; links: readonly LinkStatus[] }
  /** `identity` is that of the link which spoke. It may have been replaced while this waited. */
  | { type: 'link_signal'; identity: string; body: string }
  | { type: 'microphone_failed' }
  | { type: 'tick' };

export type RequestEffect =
  | { type: 'invite'; callId: string; challenge: string; chatId: string | null; userIds: string[] }
  | { type: 'accept'; callId: string; challenge: string }
  | { type: 'ringing' | 'end'; callId: string }
  | { type: 'decline'; callId: string; stay: number }
  /** `askedIds` are the calls that I believe open. Any that the reply leaves out has ended. */
  | { type: 'sync'; callId: string | null; askedIds: string[] };

export type Effect =
  | { type: 'request'; request: RequestEffect }
  | { type: 'signal'; callId: string; to: Addressee; signal: CallSignal }
  | { type: 'deliver'; deviceId: string; body: string }
  | { type: 'record'; record: CallRecord }
  | { type: 'fetch_history' }
  /** Only for a call that I dialled or accepted. */
  | { type: 'ended'; reason: EndReason };

export interface Context {
  me: DeviceAddress;
  /** Monotonic, for deadlines. */
  now: number;
  newId(): string;
  chatMemberIds(chatId: string): readonly string[] | null;
}
