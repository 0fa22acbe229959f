/** What an approving device passes to a new one: pins, marks, rosters, titles and timers. No history. */
import { KEY_BYTES, seal, unseal, utf8, type ChainDevice, type Roster } from '@bulkhead/crypto';
import { pack, unpack, unpackTrusted } from '@bulkhead/protocol/framing';
import { MAX_HANDOVER_BYTES } from '@bulkhead/protocol/limits/accounts';
import { ciphertext } from '@bulkhead/protocol/mail';
import { associatedData } from '@bulkhead/protocol/payloads';
import { binary } from '@bulkhead/protocol/values';
import { z } from 'zod';
import { chats, rosters, type ChatRow } from '../chats/chatRow.ts';
import type { Core, Self } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { mailboxState } from '../inbox/inbox.ts';
import { openFrom, sealFor } from '../sessions/sessions.ts';
import { STORE_VERSION } from '../store/openStore.ts';
import type { Transaction } from '../store/transaction.ts';
import { CHECKS_OF_GRACE } from '../trust/mailChecks.ts';
import { people, type PersonRow } from '../trust/personRow.ts';

interface Contents {
  /** The rows are in the store's own format. */
  storeVersion: number;
  people: [string, PersonRow][];
  chats: [string, ChatRow][];
  rosters: [string, Roster][];
}

/** Too large for a session's message, so the session carries only the key to it. */
const parcel = z.tuple([ciphertext, binary(1, MAX_HANDOVER_BYTES)]);
const LABEL = utf8('handover');

export async function packHandover(
  holder: Core & { me: Self },
  newDevice: ChainDevice,
): Promise<{ handover: Uint8Array; cursor: number }> {
  const { primitives, store, me } = holder;
  const [contents, cursor] = await store.transact(async (transaction) => {
    const contents: Contents = {
      storeVersion: STORE_VERSION,
      people: await transaction.range(people),
      chats: await transaction.range(chats),
      rosters: await transaction.range(rosters),
    };
    return [contents, (await transaction.get(mailboxState, 'state'))?.cursor ?? 0] as const;
  });
  const key = primitives.randomBytes(KEY_BYTES);
  const [envelope] = await sealFor(holder, {
    to: [newDevice],
    plaintext: key,
    associatedData: associatedData(me, 'handover'),
  });
  const sealed = await seal(primitives, key, pack(contents), LABEL);
  return { handover: pack([envelope?.[1], sealed]), cursor };
}

export async function applyHandover(
  holder: Core & { me: Self },
  transaction: Transaction,
  approver: ChainDevice,
  handover: Uint8Array,
): Promise<void> {
  const { primitives, me } = holder;
  const [wrappedKey, sealed] = unpack(parcel, handover);
  const bound = associatedData({ ...me, deviceId: approver.id }, 'handover');
  const opened = await openFrom(holder, transaction, approver, wrappedKey, bound);
  if (!opened) throw new UntrustedKeys(me.userId, 'refused');
  const contents = unpackTrusted(
    await unseal(primitives, opened.plaintext, sealed, LABEL),
  ) as Contents;
  if (contents.storeVersion !== STORE_VERSION) throw new UntrustedKeys(me.userId, 'refused');

  for (const [userId, person] of contents.people) {
    // No device that was already revoked can have written to this one.
    const revoked = person.revoked.map((each) => ({ ...each, pinnedAtCheck: -CHECKS_OF_GRACE }));
    transaction.put(people, userId, { ...person, revoked });
  }
  for (const [chatId, roster] of contents.rosters) transaction.put(rosters, chatId, roster);
  for (const [chatId, chat] of contents.chats) {
    transaction.put(chats, chatId, {
      ...chat,
      unread: 0,
      activeAt: chat.left ? null : chat.activeAt,
    });
  }
}
