/** notify-kit takes one background handler for the whole app, so messages and calls share this. */
import { Emitter } from '@bulkhead/client/observable';
import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import { reportFault } from '../platform/faults';
import { HeldEvents } from '../platform/heldEvents';

const events = new Emitter<Event>();
const openedChats = new HeldEvents<string>();

function openChatOf(notification: Notification | undefined): void {
  const chatId = notification?.data?.chatId;
  if (typeof chatId === 'string') openedChats.emit(chatId);
}

notifee.onForegroundEvent((event) => events.emit(event));
notifee.onBackgroundEvent(async (event) => events.emit(event));
events.subscribe(({ type, detail }) => type === EventType.PRESS && openChatOf(detail.notification));
notifee.getInitialNotification().then((launch) => openChatOf(launch?.notification), reportFault);

export const onNotificationEvent = events.subscribe;

/** A tap that came before the listener, as on a launch or behind the lock, waits for it. */
export const onNotificationOpened = openedChats.listen;
