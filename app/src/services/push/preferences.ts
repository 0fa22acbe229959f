import type { Observable } from '@bulkhead/client';
import { locked } from '../lock/appLock';
import { derive } from '../platform/observables';
import { settings } from '../platform/settings';

export interface Preference extends Observable<boolean> {
  set(on: boolean): void;
}

const onByDefault = (key: string): Preference => ({
  get: () => settings.getBoolean(key) ?? true,
  set: (on) => settings.set(key, on),
  subscribe(listener) {
    const subscription = settings.addOnValueChangedListener(
      (changed) => changed === key && listener(),
    );
    return () => subscription.remove();
  },
});

export const showPreviews = onByDefault('notifications.previews');
export const offerNotifications = onByDefault('notifications.offer');
export const stayConnected = onByDefault('notifications.stayConnected');

/** The member's side of whether a notification may hold a name or text. Policy is the other. */
export const previewsWanted = derive(
  [showPreviews, locked],
  () => showPreviews.get() && !locked.get(),
);
