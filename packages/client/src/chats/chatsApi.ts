import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { setRetention } from '@bulkhead/protocol/frames';
import type { Context } from '../context.ts';
import type { ChatsApi } from '../engineInterface.ts';
import type { Queued } from '../outbox/jobs.ts';
import { chatDetail, chatList } from '../queries/chatViews.ts';
import { findEntry, messageViewOf } from '../queries/messageViews.ts';
import { Query, sharedByKey } from '../queries/query.ts';
import { ThreadWindow } from '../queries/threadWindow.ts';
import { Unsaved } from '../queries/unsaved.ts';
import type { Mirror } from '../store/mirror.ts';
import type { Directory } from '../trust/directory.ts';
import type { MessageView } from '../views.ts';
import { chats, drafts, ensureChat, updateChat, type ChatRow } from './chatRow.ts';
import * as composing from './composing.ts';
import { Groups } from './groups.ts';

const THREAD_PAGE_MESSAGES = 20;

export function createChatsApi(
  context: Context,
  directory: Directory,
  chatRows: Mirror<ChatRow>,
  queue: Mirror<Queued>,
): ChatsApi {
  const { store, connection, lifetime, me } = context;
  const groups = new Groups(context, directory);
  const unsaved = new Unsaved();

  return {
    list: chatList(context, chatRows),
    detail: sharedByKey(
      (chatId) => new Query(lifetime, chatDetail(context, directory, chatRows, chatId)),
    ),
    thread: sharedByKey((chatId) => {
      const window = new ThreadWindow(context, queue, chatId, {
        size: THREAD_PAGE_MESSAGES,
        spareRows: 1,
        unsaved,
      });
      const query = new Query(lifetime, window);
      return Object.assign(query, {
        loadEarlier(): void {
          if (!query.get().hasEarlier) return;
          window.size += THREAD_PAGE_MESSAGES;
          query.invalidate();
        },
      });
    }),
    latest: sharedByKey((chatId) => {
      const window = new ThreadWindow(context, queue, chatId, { size: 1, spareRows: 0 });
      return new Query<MessageView | null | undefined>(lifetime, {
        initial: undefined,
        watch: (invalidate) => window.watch(invalidate),
        compute: async () => (await window.compute()).messages[0] ?? null,
      });
    }),
    async message(key) {
      const entry = await findEntry(context, key);
      return entry ? messageViewOf(context, entry) : null;
    },

    async openDirect({ id, displayName }) {
      const chatId = directChatIdOf(me.userId, id);
      await store.transact(async (transaction) => {
        const chat = await ensureChat(transaction, chatId, me.userId);
        transaction.put(chats, chatId, { ...chat, peerName: displayName });
      });
      return chatId;
    },
    createGroup: (title, memberIds) => groups.create(title, memberIds),
    addMembers: (chatId, userIds) => groups.add(chatId, userIds),
    removeMember: (chatId, userId) => groups.remove(chatId, userId),
    makeManager: (chatId, userId) => groups.makeManager(chatId, userId),
    leave: (chatId) => groups.leave(chatId),
    acceptRejoin: (chatId) =>
      store.transact((transaction) =>
        updateChat(transaction, chatId, () => ({ unvouched: false })),
      ),
    rename: (chatId, title) => groups.rename(chatId, title),
    async setRetention(chatId, retentionSeconds) {
      const { settingsOrder } = chatRows.rows.get(chatId) ?? {};
      await connection.request(setRetention, { chatId, retentionSeconds });
      // The next message must have the new timer, even if the change's own mail is still to come.
      await store.transact((transaction) =>
        updateChat(transaction, chatId, (chat) =>
          chat.settingsOrder === settingsOrder ? { retention: retentionSeconds } : {},
        ),
      );
    },

    send: (chatId, draft) => composing.send(context, unsaved, chatId, draft),
    broadcast: (...what) => composing.broadcast(context, unsaved, ...what),
    retry: (key) => composing.retry(context, key),
    discard: (key) => composing.discard(context, key),
    deleteForEveryone: (key) => composing.deleteForEveryone(context, key),
    markRead: (chatId) => composing.markRead(context, chatId),
    reportCapture: (chatId) => composing.reportCapture(context, chatId),

    loadDraft: async (chatId) => (await store.get(drafts, chatId)) ?? '',
    saveDraft: (chatId, text) =>
      store.transact((transaction) => {
        if (text && !lifetime.ended) transaction.put(drafts, chatId, text);
        else transaction.delete(drafts, chatId);
      }),
  };
}
