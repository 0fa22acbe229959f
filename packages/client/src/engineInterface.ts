/**
 * What screens may call. Methods that need the server reject with a `Refusal` or `Unreachable`.
 * A method that returns an `Observable` returns the same one while it has subscribers.
 */
import type { inspectInvite, Passkey } from '@bulkhead/protocol/accounts';
import type { LinkedDevice } from '@bulkhead/protocol/devices';
import type { SignInMethod } from '@bulkhead/protocol/accountValues';
import type { EndpointOutput } from '@bulkhead/protocol/endpoint';
import type { Presence } from '@bulkhead/protocol/frames';
import type { PasskeyOptions } from '@bulkhead/protocol/passkeys';
import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import type { Attachments } from './attachments/index.ts';
import type { Calls } from './calls/index.ts';
import type { Api } from './connection/api.ts';
import type { Observable } from './observable.ts';
import type {
  AccountState,
  Attachment,
  ChatDetail,
  ChatSummary,
  ConnectionState,
  MessageView,
  PersonView,
  SafetyNumber,
  Thread,
} from './views.ts';

/** The platform's WebAuthn calls. Both resolve with the credential in its JSON form. */
export interface Passkeys {
  create(options: PasskeyOptions): Promise<unknown>;
  get(options: PasskeyOptions): Promise<unknown>;
}

export type SignInIdentifier = { invite: string } | { email: string };
export type SignInProof = { passcode: string } | { passkeys: Passkeys };

export interface AccountApi {
  state: Observable<AccountState>;
  /** How the chosen workspace lets people sign in. */
  signInMethods(): SignInMethod[];
  /** Asks `lookupUrl`, follows a pointer to an on-premises server, and moves to `signed_out`. */
  chooseWorkspace(code: string, lookupUrl: string): Promise<void>;
  /** Back to `no_workspace`. The device's keys stay until another account signs in. */
  leaveWorkspace(): Promise<void>;
  inspectInvite(invite: string): Promise<EndpointOutput<typeof inspectInvite>>;
  requestPasscode(identifier: SignInIdentifier): Promise<void>;
  /** Moves to `active`, or to `awaiting_approval` and by itself onwards from there. */
  signIn(identifier: SignInIdentifier, proof: SignInProof): Promise<void>;
  /** The member's word that the approving device shows the same link code. */
  confirmLink(): Promise<void>;
  addPasskey(passkeys: Passkeys): Promise<void>;
  listPasskeys(): Promise<Passkey[]>;
  /** Rejects with `last_passkey` if the member could not sign in without it. */
  removePasskey(passkeyId: string): Promise<void>;
  rename(displayName: string): Promise<void>;
  /** Reads branding, policy and profile again. An admin-only browser has no socket to tell it. */
  refresh(): Promise<void>;
  /** Erases messages and files, keeps the keys. Also cancels a wait for approval. Works offline. */
  signOut(): Promise<void>;
}

export interface DeviceView extends LinkedDevice {
  thisDevice: boolean;
  /** For a waiting device: the 30 digits that its own screen shows. */
  linkCode: string | null;
}

export interface DevicesApi {
  list(): Promise<DeviceView[]>;
  /** Signs exactly the keys in `device`, which are the ones that its link code covers. */
  approve(device: DeviceView): Promise<void>;
  /** Declines a waiting device or revokes a linked one. Revoking this device wipes it. */
  remove(device: DeviceView): Promise<void>;
}

export interface PeopleApi {
  view(userId: string): Observable<PersonView>;
  /** Null outside the standard metadata mode. One person is watched at a time. */
  presence(userId: string): Observable<Presence | null>;
  safetyNumber(userId: string): Promise<SafetyNumber>;
  setVerified(userId: string, identityKey: Uint8Array, verified: boolean): Promise<void>;
  /** Clears the warning and releases held sends. */
  acknowledgeKeyChange(userId: string): Promise<void>;
}

export interface ThreadView extends Observable<Thread> {
  loadEarlier(): void;
}

export interface Draft {
  text: string;
  /** The `key` of the message being answered. */
  replyTo?: string;
  attachment?: Attachment;
}

export interface ChatsApi {
  /** Most recently active first. A direct chat appears with its first message. */
  list: Observable<ChatSummary[]>;
  /** Undefined while loading, null for a chat that this device does not know. */
  detail(chatId: string): Observable<ChatDetail | null | undefined>;
  thread(chatId: string): ThreadView;
  /** For a row's preview. Undefined while loading. */
  latest(chatId: string): Observable<MessageView | null | undefined>;
  message(key: string): Promise<MessageView | null>;

  /** Resolves with the chat's id. Works offline. */
  openDirect(person: { id: string; displayName: string }): Promise<string>;
  /** Resolves with the chat's id. `memberIds` leaves me out. */
  createGroup(title: string, memberIds: readonly string[]): Promise<string>;
  addMembers(chatId: string, userIds: readonly string[]): Promise<void>;
  removeMember(chatId: string, userId: string): Promise<void>;
  makeManager(chatId: string, userId: string): Promise<void>;
  leave(chatId: string): Promise<void>;
  /** Ends the `rejoined` state, once the member has checked who is in the group. */
  acceptRejoin(chatId: string): Promise<void>;
  rename(chatId: string, title: string): Promise<void>;
  setRetention(chatId: string, retention: RetentionSeconds): Promise<void>;

  /** Resolves with the message's key once it is safely queued. Works offline. */
  send(chatId: string, draft: Draft): Promise<string>;
  /**
   * Queues it in my own channel, `broadcastChatIdOf(me)`. It resumes after an interruption.
   * `groupNames` stay on this device, and come back as the message's `sentTo`.
   */
  broadcast(groupIds: readonly string[], text: string, groupNames?: string[]): Promise<string>;
  retry(key: string): Promise<void>;
  /** Drops a message that is still sending or has failed. */
  discard(key: string): Promise<void>;
  /** Works offline: the deletion waits in the outbox. */
  deleteForEveryone(key: string): Promise<void>;
  /** Call while the thread is on screen, and again whenever `unread` rises. */
  markRead(chatId: string): Promise<void>;
  reportCapture(chatId: string): Promise<void>;

  /** Unsent text, sealed in the store like a message. */
  loadDraft(chatId: string): Promise<string>;
  saveDraft(chatId: string, text: string): Promise<void>;
}

export type EngineEvent =
  /** Fetch contacts, pickers and broadcast targets again. */
  | { type: 'directory_changed' }
  /** Fetch `devices.list()` again. */
  | { type: 'devices_changed' }
  /** Someone else's message became unread. */
  | { type: 'unread'; chatId: string; key: string }
  /** That message was read, deleted or has expired. Withdraw its notification. */
  | { type: 'settled'; chatId: string; key: string };

/** `chats`, `people`, `devices` and `calls` exist once `active`. Read them again after a sign-in. */
export interface Engine {
  readonly account: AccountApi;
  readonly connection: Observable<ConnectionState>;
  readonly api: Api;
  readonly chats: ChatsApi;
  readonly people: PeopleApi;
  readonly devices: DevicesApi;
  readonly calls: Calls;
  readonly attachments: Attachments;
  onEvent(listener: (event: EngineEvent) => void): () => void;
  /** The server's time, for countdowns. */
  now(): number;
  /** Tries at once instead of waiting out the backoff. */
  reconnect(): void;
  close(): Promise<void>;
}
