import { readSession, type Engine, type Platform } from '@bulkhead/client';
import { MessageAlerts } from '@bulkhead/client/push/messageAlerts';
import { createLocalPushChannel, type PushChannel } from '@bulkhead/client/push/pushChannel';
import { appInView } from '../lock/appLock';
import { reportFault } from '../platform/faults';
import { inForeground } from '../platform/foreground';
import { follow } from '../platform/observables';
import { backgroundConnection, type BackgroundConnection } from './backgroundConnection';
import { previewsWanted, stayConnected } from './preferences';
import { notificationPermission, tray } from './tray';

/** Runs the foreground service while someone is signed in, and listens for wake-ups out of sight. */
function stayReachable(
  engine: Engine,
  platform: Platform,
  service: BackgroundConnection,
): () => void {
  let channel: Promise<PushChannel | undefined> | undefined;

  const listen = async (): Promise<PushChannel | undefined> => {
    const session = await readSession(platform.secrets);
    if (!session) return undefined;
    const push = createLocalPushChannel(platform, session.serverBaseUrl);
    push.onWake(() => {
      service.stayAwake();
      engine.reconnect();
    });
    push.register(session.token);
    return push;
  };
  const stopListening = (): void => {
    channel?.then((push) => push?.unregister()).catch(reportFault);
    channel = undefined;
  };

  const unfollow = follow([engine.account.state, stayConnected, inForeground], () => {
    const wanted = engine.account.state.get().status === 'active' && stayConnected.get();
    // Android refuses to start the service from the background.
    if (!wanted || inForeground.get()) service.setEnabled(wanted);
    if (wanted && !inForeground.get()) channel ??= listen();
    else stopListening();
  });
  return () => {
    unfollow();
    stopListening();
  };
}

/** Everything that brings a message to a member who is not looking. Returns a function that stops it. */
export function announceMessages(engine: Engine, platform: Platform): () => void {
  const alerts = new MessageAlerts({ engine, tray, previewsWanted, appInView, reportFault });
  const stopReaching =
    backgroundConnection && stayReachable(engine, platform, backgroundConnection);
  const stopAsking = follow([engine.account.state, appInView], () => {
    if (engine.account.state.get().status === 'active' && appInView.get())
      notificationPermission.askOnce();
  });
  return () => {
    alerts.stop();
    stopReaching?.();
    stopAsking();
  };
}
