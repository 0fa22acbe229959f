import { t } from '../../translations';
import type { ShowNotification } from './types';

/** A page's notification has no buttons, so it leads to the tab, where the call screen waits. */
export const createCallNotification = (): ShowNotification => {
  let shown: Notification | undefined;
  return (phase) => {
    shown?.close();
    if (phase.kind !== 'incoming' || !document.hidden) return;
    // Phone browsers have no such notifications, and are never granted them.
    if (globalThis.Notification?.permission !== 'granted') return;
    shown = new Notification(t('callNotifications.incoming'), {
      body: phase.callerName ?? undefined,
      requireInteraction: true,
    });
    shown.addEventListener('click', () => focus());
  };
};
