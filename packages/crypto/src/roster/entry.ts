/** The encoding of a group chat's roster entries. `judge.ts` decides whether one is acceptable. */
import { MAX_CHAT_MEMBERS } from '@bulkhead/protocol/limits/messages';
import { HASH_BYTES, id } from '@bulkhead/protocol/values';
import { Reader, Writer } from '../encoding.ts';
import { ensure } from '../errors.ts';
import { KEY_BYTES, SIGNATURE_BYTES, type Primitives } from '../primitives.ts';

export const REMOVAL_REASONS = ['left', 'wall', 'removed', 'identity_reset'] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

export interface RosterMember {
  userId: string;
  identityKey: Uint8Array;
  manager: boolean;
}

export interface SeatedMember extends RosterMember {
  /** The index of the entry that added them. It shows a newcomer that an entry is their first. */
  since: number;
}

export type RosterAuthor =
  { kind: 'manager'; userId: string; deviceId: string } | { kind: 'server'; reason: RemovalReason };

export interface RosterChat {
  workspaceId: string;
  chatId: string;
}

export interface RosterEntry extends RosterChat {
  index: number;
  /** Zeros in the first entry. */
  previousHash: Uint8Array;
  author: RosterAuthor;
  /** Longest-standing first. */
  members: SeatedMember[];
}

/** An entry with its encoding and hash. Plain data. */
export interface Roster extends RosterEntry {
  bytes: Uint8Array;
  hash: Uint8Array;
}

export const NO_PREVIOUS_HASH = new Uint8Array(HASH_BYTES);

/** The entry without its signature. */
export function encodeRosterEntry(entry: RosterEntry): Uint8Array {
  const { author } = entry;
  const writer = new Writer()
    .version()
    .text(entry.workspaceId)
    .text(entry.chatId)
    .uint(4, entry.index)
    .bytes(entry.previousHash)
    .flag(author.kind === 'manager');
  if (author.kind === 'manager') writer.text(author.userId).text(author.deviceId);
  else writer.uint(1, REMOVAL_REASONS.indexOf(author.reason));
  return writer
    .list(entry.members, ({ userId, identityKey, manager, since }) => {
      ensure(identityKey.length === KEY_BYTES, 'bad_key');
      writer.text(userId).bytes(identityKey).flag(manager).uint(4, since);
    })
    .finish();
}

/** Checks the form only, and copies nothing. */
export function decodeRosterEntry(bytes: Uint8Array): RosterEntry {
  const reader = new Reader(bytes).version();
  const entry: RosterEntry = {
    workspaceId: reader.text(),
    chatId: reader.text(),
    index: reader.uint(4),
    previousHash: reader.bytes(HASH_BYTES),
    author: reader.flag()
      ? { kind: 'manager', userId: reader.text(), deviceId: reader.text() }
      : { kind: 'server', reason: reader.oneOf(REMOVAL_REASONS) },
    members: reader.list(MAX_CHAT_MEMBERS, () => ({
      userId: reader.text(),
      identityKey: reader.bytes(KEY_BYTES),
      manager: reader.flag(),
      since: reader.uint(4),
    })),
  };
  if (entry.author.kind === 'manager') reader.bytes(SIGNATURE_BYTES);
  reader.end();

  const { members, author } = entry;
  // Members' devices look these up, and a request that can never succeed would stop their mail.
  const named = author.kind === 'manager' ? [...members, author] : members;
  ensure(
    named.every(({ userId }) => id.safeParse(userId).success),
    'malformed',
  );
  ensure(new Set(members.map(({ userId }) => userId)).size === members.length, 'malformed');
  const inOrder = members.every(({ since }, i) => since <= (members[i + 1]?.since ?? entry.index));
  ensure(inOrder, 'malformed');
  return entry;
}

/** Decodes and hashes an entry without judging it. */
export const readRoster = async (primitives: Primitives, bytes: Uint8Array): Promise<Roster> => ({
  ...decodeRosterEntry(bytes),
  bytes,
  hash: await primitives.sha256(bytes),
});
