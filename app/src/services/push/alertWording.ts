import type { MessagePreview } from '@bulkhead/client/push/tray';
import { t } from '../../translations';

export function wordAlert(preview: MessagePreview | null): { title: string; body?: string } {
  const newMessage = t('device.notifications.newMessage');
  if (!preview) return { title: newMessage };
  const { chatTitle, senderName, text, attachmentName } = preview;
  const content = text || (attachmentName ?? newMessage);
  return {
    title: chatTitle ?? newMessage,
    body: senderName ? t('device.notifications.inGroup', { senderName, content }) : content,
  };
}
