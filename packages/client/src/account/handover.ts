/** Turns this device's pins and chats into a handover for a new device, and a handover into rows. */
import {
  KEY_BYTES,
  readRoster,
  seal,
  unseal,
  utf8,
  type ChainDevice,
  type ChainState,
} from '@bulkhead/crypto';
import { pack, unpack } from '@bulkhead/protocol/framing';
import {
  handoverContents,
  handoverParcel,
  type HandoverContents,
  type KnownChat,
  type PinnedChain,
  type PinnedPerson,
} from '@bulkhead/protocol/handover';
import { associatedData } from '@bulkhead/protocol/payloads';
import { chats, ensureChat, rosters } from '../chats/chatRow.ts';
import type { Core, Self } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { mailboxState } from '../inbox/inbox.ts';
import { openFrom, sealFor } from '../sessions/sessions.ts';
import type { Transaction } from '../store/transaction.ts';
import { CHECKS_OF_GRACE } from '../trust/mailChecks.ts';
import { people, type PersonRow } from '../trust/personRow.ts';

type Holder = Core & { me: Self };

const LABEL = utf8('handover');

/** The schema drops whatever else the rows hold. */
async function gather(transaction: Transaction): Promise<HandoverContents> {
  const latest = new Map(await transaction.range(rosters));
  return handoverContents.parse({
    people: (await transaction.range(people)).map(([userId, person]) => ({ ...person, userId })),
    chats: (await transaction.range(chats)).map(([chatId, chat]) => ({
      ...chat,
      chatId,
      roster: latest.get(chatId)?.bytes ?? null,
      retentionSeconds: chat.retention,
    })),
  } satisfies HandoverContents);
}

export async function packHandover(
  holder: Holder,
  newDevice: ChainDevice,
): Promise<{ handover: Uint8Array; cursor: number }> {
  const { primitives, store, me } = holder;
  const { contents, cursor } = await store.transact(async (transaction) => ({
    contents: await gather(transaction),
    cursor: (await transaction.get(mailboxState, 'state'))?.cursor ?? 0,
  }));
  const key = primitives.randomBytes(KEY_BYTES);
  const [envelope] = await sealFor(holder, {
    to: [newDevice],
    plaintext: key,
    associatedData: associatedData(me, 'handover'),
  });
  const sealed = await seal(primitives, key, pack(contents), LABEL);
  return { handover: pack([envelope?.[1], sealed]), cursor };
}

function personRowOf({ workspaceId }: Self, { userId, ...person }: PinnedPerson): PersonRow {
  const stateOf = (chain: PinnedChain): ChainState => ({
    ...chain,
    workspaceId,
    userId,
    devices: chain.devices.map((device) => ({ ...device, userId })),
  });
  return {
    ...person,
    chain: person.chain && stateOf(person.chain),
    formerChains: person.formerChains.map(stateOf),
    // No device that was already revoked can have written to this one.
    revoked: person.revoked.map((each) => ({ ...each, pinnedAtCheck: -CHECKS_OF_GRACE })),
  };
}

async function adoptChat(
  { primitives, me }: Holder,
  transaction: Transaction,
  { chatId, roster: entry, retentionSeconds, ...known }: KnownChat,
): Promise<void> {
  const blank = await ensureChat(transaction, chatId, me.userId);
  const roster = entry && (await readRoster(primitives, entry));
  const memberIds = roster?.members.map(({ userId }) => userId) ?? blank.memberIds;
  const left = roster !== null && !memberIds.includes(me.userId);
  if (roster) transaction.put(rosters, chatId, roster);
  transaction.put(chats, chatId, {
    ...blank,
    ...known,
    retention: retentionSeconds,
    memberIds,
    left,
    activeAt: left ? null : known.activeAt,
  });
}

export async function applyHandover(
  holder: Holder,
  transaction: Transaction,
  approver: ChainDevice,
  handover: Uint8Array,
): Promise<void> {
  const { primitives, me } = holder;
  const [wrappedKey, sealed] = unpack(handoverParcel, handover);
  const bound = associatedData({ ...me, deviceId: approver.id }, 'handover');
  const opened = await openFrom(holder, transaction, approver, wrappedKey, bound);
  if (!opened) throw new UntrustedKeys(me.userId, 'refused');
  const contents = unpack(
    handoverContents,
    await unseal(primitives, opened.plaintext, sealed, LABEL),
  );
  for (const person of contents.people) {
    transaction.put(people, person.userId, personRowOf(me, person));
  }
  for (const chat of contents.chats) await adoptChat(holder, transaction, chat);
}
