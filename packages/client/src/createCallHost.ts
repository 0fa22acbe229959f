import { randomId } from '@bulkhead/crypto';
import { addressOf, directPeerOf } from '@bulkhead/protocol/chatId';
import type { Frame } from '@bulkhead/protocol/framing';
import { associatedData } from '@bulkhead/protocol/payloads';
import type { CallHost, DeviceAddress } from './callHost.ts';
import { rosters, type ChatRow } from './chats/chatRow.ts';
import type { Context } from './context.ts';
import type { PeopleApi } from './engineInterface.ts';
import { addLocalNotice } from './history/notices.ts';
import type { Emitter } from './observable.ts';
import { openFrom, sealFor } from './sessions/sessions.ts';
import type { Mirror } from './store/mirror.ts';
import type { Directory } from './trust/directory.ts';
import { hasIdentity, people, receivingDevices, STRANGER } from './trust/personRow.ts';

export function createCallHost(
  context: Context,
  parts: {
    directory: Directory;
    chats: Mirror<ChatRow>;
    people: PeopleApi;
    frames: Emitter<Frame>;
  },
): CallHost {
  const { platform, primitives, store, connection, lifetime, me } = context;
  const { directory } = parts;

  /** A device that is not pinned yet may have been linked since the last lookup. */
  async function lookUpUnknown({ userId, deviceId }: DeviceAddress): Promise<void> {
    const person = (await store.get(people, userId)) ?? STRANGER;
    if (receivingDevices(person).some(({ id }) => id === deviceId)) return;
    await directory.refresh([userId]);
  }

  function chatMemberIds(chatId: string): string[] | null {
    const peerId = directPeerOf(chatId, me.userId);
    if (peerId !== null) return [me.userId, peerId];
    const chat = parts.chats.rows.get(chatId);
    return chat && !chat.left && addressOf(chatId).type === 'group' ? chat.memberIds : null;
  }

  return {
    me: { userId: me.userId, deviceId: me.deviceId },
    membership: context.membership,
    connection: connection.state,
    store,
    clock: platform.clock,
    newId: () => randomId(primitives),
    reportFault: (error) => lifetime.report(error),
    request: (request, fields) => connection.request(request, fields),
    probeConnection: () => lifetime.background(connection.probe()),
    onFrame: parts.frames.subscribe,
    person: parts.people.view,
    chatMemberIds,

    async rosterOf(chatId) {
      return (chatId === null ? undefined : await store.get(rosters, chatId))?.members ?? [];
    },

    async seal(callId, to, plaintext, options) {
      await lookUpUnknown(to);
      const devices = await directory.devicesOf(
        [to.userId],
        (person) => !to.identityKey || hasIdentity(person, to.identityKey),
      );
      const [envelope] = await sealFor(context, {
        to: devices.filter(({ id }) => id === to.deviceId),
        plaintext,
        associatedData: associatedData(me, 'call', callId),
        fresh: options?.freshSession,
      });
      return envelope?.[1];
    },

    async open(callId, from, ciphertext) {
      await lookUpUnknown(from);
      return store.transact(async (transaction) => {
        const person = (await transaction.get(people, from.userId)) ?? STRANGER;
        const device = receivingDevices(person).find(({ id }) => id === from.deviceId);
        if (!device || !person.chain) return null;
        const bound = associatedData({ ...from, workspaceId: me.workspaceId }, 'call', callId);
        const opened = await openFrom(context, transaction, device, ciphertext, bound);
        return opened && { plaintext: opened.plaintext, senderKey: person.chain.identityKey };
      });
    },

    async addCallNotice(chatId, callId, { unread }) {
      if (lifetime.ended || !chatMemberIds(chatId)) return;
      await store.transact((transaction) =>
        addLocalNotice(
          context,
          transaction,
          chatId,
          { type: 'call', callId },
          { key: `c.${callId}`, unread },
        ),
      );
    },
  };
}
