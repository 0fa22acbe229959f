/** The ringing notification, and the foreground service that keeps a call's microphone open. */
import type { DevicePhase } from '@bulkhead/client/calls/media/index';
import { inTurn } from '@bulkhead/client/calls/media/inTurn';
import { RING_TIMEOUT_MS } from '@bulkhead/protocol/limits/calls';
import { Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import { t } from '../../translations';
import { reportFault } from '../platform/faults';
import { inForeground } from '../platform/foreground';
import { literalText } from '../push/literalText';
import { onNotificationEvent } from '../push/notificationEvents';
import type { Emit, ShowNotification } from './types';

const INCOMING = 'incoming-call';
const ONGOING = 'ongoing-call';
const ACTIONS = ['accept', 'decline', 'end'] as const;
const OPEN_APP = { id: 'default', launchActivity: 'default' };
const ANDROID = {
  category: AndroidCategory.CALL,
  smallIcon: 'ic_notification',
  ongoing: true,
  autoCancel: false,
  pressAction: OPEN_APP,
};

async function showIncoming(callId: string, callerName: string | null): Promise<void> {
  const [accept, decline] = [t('callNotifications.accept'), t('callNotifications.decline')];
  // The channel is silent because the ringtone plays separately, and loops.
  await notifee.createChannel({
    id: INCOMING,
    name: t('callNotifications.incomingChannel'),
    importance: AndroidImportance.HIGH,
    vibration: false,
  });
  await notifee.setNotificationCategories([
    {
      id: INCOMING,
      actions: [
        { id: 'accept', title: accept, foreground: true },
        { id: 'decline', title: decline, destructive: true },
      ],
    },
  ]);
  await notifee.displayNotification({
    id: INCOMING,
    title: t('callNotifications.incoming'),
    ...(callerName !== null && { body: literalText(callerName) }),
    data: { callId },
    ios: { categoryId: INCOMING, sound: 'default' },
    android: {
      ...ANDROID,
      channelId: INCOMING,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      timeoutAfter: RING_TIMEOUT_MS,
      fullScreenAction: OPEN_APP,
      actions: [
        { title: decline, pressAction: { id: 'decline' } },
        { title: accept, pressAction: { ...OPEN_APP, id: 'accept' } },
      ],
    },
  });
}

async function startService(callId: string): Promise<void> {
  await notifee.createChannel({
    id: ONGOING,
    name: t('callNotifications.ongoingChannel'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: ONGOING,
    title: t('callNotifications.ongoing'),
    data: { callId },
    android: {
      ...ANDROID,
      channelId: ONGOING,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      actions: [{ title: t('callNotifications.end'), pressAction: { id: 'end' } }],
    },
  });
}

export function createCallNotification(emit: Emit): ShowNotification {
  let phase: DevicePhase = { kind: 'idle' };
  let serviceFor: string | null = null;

  async function update(): Promise<void> {
    const now = phase;
    // On screen, the app's own Incoming call screen does the asking.
    if (now.kind === 'incoming' && !inForeground.get())
      await showIncoming(now.callId, now.callerName);
    else await notifee.cancelNotification(INCOMING);

    const callId = now.kind === 'outgoing' || now.kind === 'active' ? now.callId : null;
    if (Platform.OS !== 'android' || callId === serviceFor) return;
    if (callId === null) await notifee.stopForegroundService();
    // Android lets a microphone service start only while the app is on screen.
    else if (inForeground.get()) await startService(callId);
    else return;
    serviceFor = callId;
  }

  // A call must go on where the system refuses its notification.
  const refresh = inTurn(() => update().catch(reportFault));
  inForeground.subscribe(refresh);
  // The service lasts until it is stopped, and keeps JavaScript's timers running meanwhile.
  if (Platform.OS === 'android')
    notifee.registerForegroundService(() => new Promise(() => undefined));
  onNotificationEvent(({ type, detail }) => {
    const action = ACTIONS.find((each) => each === detail.pressAction?.id);
    const callId = detail.notification?.data?.callId;
    if (type !== EventType.ACTION_PRESS || !action || typeof callId !== 'string') return;
    emit({ kind: 'action', callId, action });
  });

  return (next) => {
    phase = next;
    refresh();
  };
}
