import type { QueueMirror } from '@bulkhead/client/platform';
import { createMMKV, useMMKVString } from 'react-native-mmkv';

/** Neither sealed nor authenticated, so it holds preferences and ids and nothing else. */
export const settings = createMMKV({ id: 'settings' });

const QUEUE_KEY = 'outgoingQueue';

export const queueMirror: QueueMirror = {
  save: (messageIds) => settings.set(QUEUE_KEY, JSON.stringify(messageIds)),
};

/** The only way to know before the first unlock, while the outbox itself is sealed. */
export function useUnsentCount(): number {
  const [queue] = useMMKVString(QUEUE_KEY, settings);
  return queue ? (JSON.parse(queue) as string[]).length : 0;
}
