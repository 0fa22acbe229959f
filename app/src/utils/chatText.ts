/** The words for chats, notices and previews. */
import type { ChatSummary, MessageView, Notice, PersonLabel } from '@bulkhead/client';
import { safeFileName } from '@bulkhead/protocol/attachments';
import { t } from '../translations';
import { nameOf } from './names';
import { firstOf } from './phrases';
import { retentionLabel } from './time';

const MOST_NAMED = 4;

export const isMyChannel = (chat: ChatSummary, myId: string): boolean =>
  chat.type === 'broadcast' && chat.peerId === myId;

export function titleOf(chat: ChatSummary, myId: string): string {
  if (isMyChannel(chat, myId)) return t('chats.myBroadcasts');
  return chat.title ?? t(chat.type === 'group' ? 'chats.untitledGroup' : 'common.unknownPerson');
}

export const listOf = (names: string[]): string => firstOf(names, MOST_NAMED);

function sentenceOf(notice: Notice, name: (person: PersonLabel | null) => string): string {
  const by = 'by' in notice ? name(notice.by) : '';
  const people = 'people' in notice ? listOf(notice.people.map(name)) : '';
  switch (notice.type) {
    case 'removed':
      return t(`conversation.notice.removed.${notice.reason}`, { by, people });
    case 'renamed':
      return t('conversation.notice.renamed', { by, title: notice.title });
    case 'retention':
      return notice.retentionSeconds === null
        ? t('conversation.notice.timerOff', { by })
        : t('conversation.notice.timerSet', {
            by,
            duration: retentionLabel(notice.retentionSeconds),
          });
    case 'key_changed':
      return t('conversation.notice.keyChanged', { people });
    case 'refused':
      return t(`conversation.notice.refused.${notice.what}`);
    default:
      return t(`conversation.notice.${notice.type}`, { by, people });
  }
}

export function noticeText(notice: Notice, myId: string): string {
  const you = t('conversation.notice.you');
  const sentence = sentenceOf(notice, (person) => (person?.id === myId ? you : nameOf(person)));
  return sentence.startsWith(`${you} `) ? t('common.you') + sentence.slice(you.length) : sentence;
}

/** One line that stands for a message. */
export function excerptOf({ content }: MessageView, myId: string): string {
  if (content.type === 'notice') return noticeText(content.notice, myId);
  if (content.type !== 'text') return t(`conversation.message.${content.type}`);
  return content.text || (content.attachment ? safeFileName(content.attachment.name) : '');
}

export const authorOf = (sender: PersonLabel | null, myId: string): string =>
  sender?.id === myId ? t('common.you') : nameOf(sender);
