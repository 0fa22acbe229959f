import type { Platform } from '@bulkhead/client';
import { openWebSocket } from '@bulkhead/client/adapters/webSocket';
import { callMedia } from '../calls';
import { files } from '../files/files';
import { appLock } from '../lock/appLock';
import { backgroundConnection } from '../push/backgroundConnection';
import { clock } from './clock';
import { describeDevice } from './device';
import { reportFault } from './faults';
import { network } from './network';
import { primitives } from './primitives';
import { queueMirror } from './settings';
import { openStore } from './store';

export const createPlatform = async (): Promise<Platform> => ({
  primitives,
  store: await openStore(),
  secrets: appLock.secrets,
  openSocket: (url, events) =>
    openWebSocket(url, {
      ...events,
      onClose() {
        // A sleeping phone would doze off again before the timer that reconnects.
        backgroundConnection?.stayAwake();
        events.onClose();
      },
    }),
  clock,
  network,
  queue: queueMirror,
  media: callMedia,
  files,
  device: describeDevice(),
  reportFault,
});
