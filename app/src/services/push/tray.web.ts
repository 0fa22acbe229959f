import type { Tray } from '@bulkhead/client/push/tray';
import { HeldEvents } from '../platform/heldEvents';
import { wordAlert } from './alertWording';
import type { NotificationPermission } from './permissionTypes';

/** A phone's browser shows notifications only through a service worker and its vendor's push. */
const supported = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);
const granted = (): boolean => supported && Notification.permission === 'granted';

const shown = new Map<string | null, Notification>();
const openedChats = new HeldEvents<string>();

function close(chatId: string | null): void {
  shown.get(chatId)?.close();
  shown.delete(chatId);
}

const closeAll = (): void => [...shown.keys()].forEach(close);

// Once the page has gone, nothing could withdraw them.
addEventListener('pagehide', closeAll);

export const tray: Tray = {
  expiresAlerts: true,
  async show({ chatId, preview, quiet }) {
    close(chatId);
    if (!granted()) return;
    const { title, body } = wordAlert(preview);
    const notification = new Notification(title, { body, silent: quiet });
    notification.onclick = () => {
      window.focus();
      if (chatId) openedChats.emit(chatId);
    };
    shown.set(chatId, notification);
  },
  withdraw: async (chatId) => close(chatId),
  withdrawAll: async () => closeAll(),
};

export const onNotificationOpened = openedChats.listen;

export const notificationPermission: NotificationPermission = {
  awaitsTap: () => supported && Notification.permission === 'default',
  granted: async () => granted(),
  request: async () => supported && (await Notification.requestPermission()) === 'granted',
  // Browsers ignore or punish a request that no tap caused.
  askOnce: () => undefined,
};
