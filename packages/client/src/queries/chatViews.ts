import { addressOf } from '@bulkhead/protocol/chatId';
import { effectiveRetention } from '@bulkhead/protocol/retention';
import { chats as chatTable, isManager, peerOf, rosters, type ChatRow } from '../chats/chatRow.ts';
import type { Context } from '../context.ts';
import { Signal, type Observable } from '../observable.ts';
import type { Mirror } from '../store/mirror.ts';
import type { Directory } from '../trust/directory.ts';
import { people, personViewOf } from '../trust/personRow.ts';
import type { ChatDetail, ChatSummary, PersonView } from '../views.ts';
import type { QuerySource } from './query.ts';

function readOnlyReason(chat: ChatRow): ChatSummary['readOnly'] {
  if (addressOf(chat.id).type === 'broadcast') return 'broadcast';
  if (chat.left) return 'left';
  if (chat.unvouched) return 'rejoined';
  return chat.rosterRefused ? 'roster_refused' : chat.frozen;
}

function summaryOf({ me, membership }: Context, chat: ChatRow): ChatSummary {
  const { policy, me: profile } = membership.get();
  const peerId = peerOf(chat.id, me.userId);
  return {
    id: chat.id,
    type: addressOf(chat.id).type,
    title: chat.title?.text ?? (peerId === me.userId ? profile.displayName : chat.peerName),
    peerId,
    unread: chat.unread,
    activeAt: chat.activeAt ?? 0,
    retentionSeconds: effectiveRetention(chat.retention, policy),
    readOnly: readOnlyReason(chat),
  };
}

export function chatList(context: Context, chats: Mirror<ChatRow>): Observable<ChatSummary[]> {
  let summaries = new WeakMap<ChatRow, ChatSummary>();
  let list: ChatSummary[] | null = null;
  const versions = new Signal(0);
  const invalidate = (): void => {
    list = null;
    versions.set(versions.get() + 1);
  };
  context.lifetime.own(chats.changes.subscribe(invalidate));
  context.lifetime.own(
    context.membership.subscribe(() => {
      summaries = new WeakMap();
      invalidate();
    }),
  );
  const summarise = (chat: ChatRow): ChatSummary => {
    const summary = summaries.get(chat) ?? summaryOf(context, chat);
    summaries.set(chat, summary);
    return summary;
  };
  return {
    subscribe: versions.subscribe,
    get: () =>
      (list ??= [...chats.rows.values()]
        .filter(({ activeAt }) => activeAt !== null)
        .map(summarise)
        .sort((a, b) => b.activeAt - a.activeAt)),
  };
}

export function chatDetail(
  context: Context,
  directory: Directory,
  chats: Mirror<ChatRow>,
  chatId: string,
): QuerySource<ChatDetail | null | undefined> {
  const { store, membership, me } = context;
  const viewsOf = async (userIds: string[]): Promise<PersonView[]> =>
    (await store.getMany(people, userIds)).map((row, index) =>
      personViewOf(userIds[index] ?? '', row),
    );
  return {
    initial: undefined,
    watch(invalidate) {
      directory.freshen(chats.rows.get(chatId)?.memberIds ?? []);
      return [
        chats.changes.subscribe((changes) => changes.has(chatId) && invalidate()),
        store.onChange(people, invalidate),
        membership.subscribe(invalidate),
      ];
    },
    async compute() {
      const chat = chats.rows.get(chatId) ?? (await store.get(chatTable, chatId));
      if (!chat) return null;
      const roster = await store.get(rosters, chatId);
      const members = await viewsOf(chat.memberIds);
      const awaitingReturn = await viewsOf(chat.awaitingReturn);
      return {
        ...summaryOf(context, chat),
        members: members.map((member) => ({ ...member, manager: isManager(roster, member.id) })),
        iAmManager: isManager(roster, me.userId),
        keyChanges: [...members, ...awaitingReturn].filter(({ keyChanged }) => keyChanged),
        awaitingReturn,
      };
    },
  };
}
