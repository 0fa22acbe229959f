/** What screens are given. Every view is immutable, and keeps its identity while it is unchanged. */
import type { ChatType } from '@bulkhead/protocol/chatId';
import type { ErrorCode } from '@bulkhead/protocol/errors';
import type { FrozenReason, UndeliveredReason } from '@bulkhead/protocol/mail';
import type { AttachmentPointer } from '@bulkhead/protocol/payloads';
import type { RetentionSeconds } from '@bulkhead/protocol/retention';
import type { Membership, Workspace } from '@bulkhead/protocol/workspace';

export type SignOutReason =
  | 'unauthenticated'
  | 'account_suspended'
  | 'account_removed'
  | 'device_revoked'
  | 'approval_refused';

export type AccountState =
  | { status: 'no_workspace' }
  | {
      status: 'signed_out';
      workspace: Workspace;
      email: string | null;
      reason: SignOutReason | null;
    }
  /** `linkCode` is the 30 digits that the approving device shows too. */
  | {
      status: 'awaiting_approval';
      workspace: Workspace;
      linkCode: string;
      confirmed: boolean;
    }
  /** `adminOnly`: policy keeps this browser to the Admin tab, and it has no chats or calls. */
  | ({ status: 'active'; deviceId: string; adminOnly: boolean } & Membership);

export type ConnectionState = 'offline' | 'connecting' | 'online';

export interface PersonLabel {
  id: string;
  /** Null for someone whom this device never could look up. */
  name: string | null;
}

export interface PersonView extends PersonLabel {
  verified: boolean;
  /** Their identity key changed and I have not acknowledged it. */
  keyChanged: boolean;
  /** I had verified the earlier key, so my sends to them wait for my acknowledgement. */
  sendsHeld: boolean;
  /** The server offered a device list that their own devices did not sign. It was refused. */
  devicesRefused: boolean;
}

export interface SafetyNumber {
  /** 60 digits, the same on both sides. */
  digits: string;
  /** Pass it back to `setVerified`, so that the mark lands on the key that was compared. */
  identityKey: Uint8Array;
}

export type RemovalReason = 'manager' | 'left' | 'wall' | 'removed' | 'identity_reset';

/** `Who` is an id in the store and a `PersonLabel` in a view. */
export type NoticeOf<Who> =
  | { type: 'created'; by: Who }
  | { type: 'added'; by: Who; people: Who[] }
  | { type: 'removed'; by: Who | null; people: Who[]; reason: RemovalReason }
  | { type: 'promoted'; people: Who[] }
  | { type: 'renamed'; by: Who; title: string }
  | { type: 'retention'; by: Who; retentionSeconds: RetentionSeconds }
  | { type: 'key_changed'; people: Who[] }
  | { type: 'captured'; by: Who }
  /** The server sent a member list, or a message, that did not check out. It was refused. */
  | { type: 'refused'; what: 'roster' | 'message' }
  /** The rest is in the call history, under this id. */
  | { type: 'call'; callId: string };

export type Notice = NoticeOf<PersonLabel>;

/** `storageKey`, `fileKey` and `sha256` are missing until my own upload has finished. */
export type Attachment = Omit<AttachmentPointer, 'storageKey' | 'fileKey' | 'sha256'> &
  Partial<AttachmentPointer> & {
    /** Names this device's encrypted copy. */
    localId: string;
  };

export type MessageContent =
  | { type: 'text'; text: string; attachment?: Attachment }
  | { type: 'deleted'; byAdmin: PersonLabel | null }
  /** Replaced when the sender's device has sent the message again. */
  | { type: 'undecryptable' }
  | { type: 'notice'; notice: Notice };

export type DeliveryState = 'sending' | 'sent' | 'delivered' | 'read' | 'failed';

export type SendFailure = ErrorCode | 'untrusted_keys' | 'upload_failed';

export interface Quote {
  key: string;
  /** Null when the quoted message has expired, was deleted or never reached this device. */
  original: { sender: PersonLabel; text: string; attachmentName: string | null } | null;
}

export interface MessageView {
  /** Unique on this device, and the same from `sending` on. Engine methods take it. */
  key: string;
  chatId: string;
  /** Null for a notice. */
  sender: PersonLabel | null;
  mine: boolean;
  content: MessageContent;
  quote: Quote | null;
  /** Both by the server's clock: compare them with `engine.now()`. */
  sentAt: number;
  expiresAt: number | null;
  /** Null unless the message is mine. In a group, the least advanced recipient's state. */
  state: DeliveryState | null;
  failure: SendFailure | null;
  /** People who never got my message. */
  undelivered: { person: PersonLabel; reason: UndeliveredReason }[];
  /** Recipients served so far, while a broadcast is sending. */
  progress: { done: number; total: number } | null;
  /** A broadcast's groups as they were then named, on the device that sent it. */
  sentTo?: string[];
}

export interface ChatSummary {
  id: string;
  type: ChatType;
  /** A group's name, or else the other person's or the broadcaster's. Null while unknown. */
  title: string | null;
  /** The other person, or the broadcaster. */
  peerId: string | null;
  unread: number;
  activeAt: number;
  /** With the policy applied. */
  retentionSeconds: RetentionSeconds;
  /** Why there is no composer. `left` covers removal. `rejoined`: added back by someone unknown as a manager. */
  readOnly: FrozenReason | 'left' | 'broadcast' | 'roster_refused' | 'rejoined' | null;
}

export interface ChatDetail extends ChatSummary {
  /** Me included, longest-standing first. */
  members: (PersonView & { manager: boolean })[];
  iAmManager: boolean;
  /** Present members, and those removed for a new identity, whose key change is unacknowledged. */
  keyChanges: PersonView[];
  /** Removed because they started a new identity. A manager adds them back in one tap. */
  awaitingReturn: PersonView[];
}

export interface Thread {
  status: 'loading' | 'ready';
  /** Newest first, with what is still sending or has failed in front. */
  messages: MessageView[];
  hasEarlier: boolean;
}
