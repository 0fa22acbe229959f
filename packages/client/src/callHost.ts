/** What the engine lends to calls. One host lives from sign-in to sign-out. */
import type { Identity } from '@bulkhead/crypto';
import type { RequestFields, RequestResult, SocketRequest } from '@bulkhead/protocol/frames';
import type { Frame } from '@bulkhead/protocol/framing';
import type { Membership } from '@bulkhead/protocol/workspace';
import type { Observable } from './observable.ts';
import type { Clock } from './platform.ts';
import type { Store } from './store/store.ts';
import type { ConnectionState, PersonView } from './views.ts';

export interface DeviceAddress {
  userId: string;
  deviceId: string;
}

export interface Addressee extends DeviceAddress {
  /** If given, nothing is sealed for a person who is pinned under any other. */
  identityKey?: Uint8Array;
}

export interface CallHost {
  me: DeviceAddress;
  membership: Observable<Membership>;
  connection: Observable<ConnectionState>;
  /** Declare a table with `table<Row>('calls')`. Sign-out erases it. */
  store: Store;
  clock: Clock;
  newId(): string;
  reportFault(error: unknown): void;

  /** Rejects with a `Refusal`, or with `Unreachable` when offline or cut off. */
  request<R extends SocketRequest>(request: R, fields: RequestFields<R>): Promise<RequestResult<R>>;
  /** Pings with a short time-out, and reconnects at once if the server is silent. */
  probeConnection(): void;
  /** Every frame whose event starts with `call.`, in order, still to be checked. */
  onFrame(listener: (frame: Frame) => void): () => void;

  /**
   * Encrypts through the pairwise session, bound to `callId`, and saves it before it resolves.
   * `freshSession` starts a new one, for a device that reported that it could not open one.
   */
  seal(
    callId: string,
    to: Addressee,
    plaintext: Uint8Array,
    options?: { freshSession: boolean },
  ): Promise<Uint8Array | undefined>;
  /** Null, with no state changed, for a forged, replayed or damaged ciphertext or a revoked device. */
  open(
    callId: string,
    from: DeviceAddress,
    ciphertext: Uint8Array,
  ): Promise<{ plaintext: Uint8Array; senderKey: Uint8Array } | null>;

  person(userId: string): Observable<PersonView>;
  /** Null unless I am in that chat. */
  chatMemberIds(chatId: string): string[] | null;
  /** Whom a group's signed roster seats. Empty for any other chat. */
  rosterOf(chatId: string | null): Promise<readonly Identity[]>;
  /** Shows `{type: 'call', callId}` in the chat, once per call. `unread` suits a missed call. */
  addCallNotice(chatId: string, callId: string, options: { unread: boolean }): Promise<void>;
}
