import type { QueueMirror } from '@bulkhead/client/platform';
import { createMMKV } from 'react-native-mmkv';

/** Neither sealed nor authenticated, so it holds preferences and ids and nothing else. */
export const settings = createMMKV({ id: 'settings' });

export const queueMirror: QueueMirror = {
  save: (messageIds) => settings.set('outgoingQueue', JSON.stringify(messageIds)),
};
