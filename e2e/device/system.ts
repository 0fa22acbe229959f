/** What a headless browser lacks: a notification tray, and tabs that go out of sight. */
import type { Page } from '@playwright/test';

declare const tray: Set<{ title: string; body?: string }>;

/** From `default`, the member says yes when asked. */
export const watchNotifications = (
  page: Page,
  permission: NotificationPermission = 'granted',
): Promise<unknown> =>
  page.addInitScript((permission) => {
    const open = new Set();
    class Notification {
      static permission = permission;
      static requestPermission = async () => (Notification.permission = 'granted');
      constructor(title: string, options: NotificationOptions) {
        open.add(Object.assign(this, { title }, options));
      }
      close() {
        open.delete(this);
      }
    }
    Object.assign(window, { Notification, tray: open });
  }, permission);

export const notificationsOf = (page: Page): Promise<string[]> =>
  page.evaluate(() => [...tray].map(({ title, body }) => (body ? `${title}: ${body}` : title)));

const setVisibility = (page: Page, visibility: DocumentVisibilityState): Promise<void> =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);

export const leaveTab = (page: Page): Promise<void> => setVisibility(page, 'hidden');
export const returnToTab = (page: Page): Promise<void> => setVisibility(page, 'visible');
