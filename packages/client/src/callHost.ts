/** What the engine lends to calls. One host lives from sign-in to sign-out. */
import type {
  Envelope,
  RequestFields,
  RequestResult,
  SocketRequest,
} from '@bulkhead/protocol/frames';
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
   * Encrypts through the pairwise sessions, bound to `callId`, and saves them before it resolves.
   * `freshSession` starts new sessions, for a device that reported that it could not open one.
   */
  seal(
    callId: string,
    to: readonly DeviceAddress[],
    plaintext: Uint8Array,
    options?: { freshSession: boolean },
  ): Promise<Envelope[]>;
  /** Null, with no state changed, for a forged, replayed or damaged ciphertext or a revoked device. */
  open(callId: string, from: DeviceAddress, ciphertext: Uint8Array): Promise<Uint8Array | null>;

  person(userId: string): Observable<PersonView>;
  /** Null unless I am in that chat. */
  chatMemberIds(chatId: string): string[] | null;
  /** Shows `{type: 'call', callId}` in the chat, once per call. `unread` suits a missed call. */
  addCallNotice(chatId: string, callId: string, options: { unread: boolean }): Promise<void>;
}
