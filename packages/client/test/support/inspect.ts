import { unseal, utf8 } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { type MessageView, type Notice, STORE_KEY_SECRET } from '../../src/index.ts';
import type { TestDevice } from './device.ts';

/** Whether any row, once unsealed with the device's own key, holds the text. */
export async function storeHolds(device: TestDevice, text: string): Promise<boolean> {
  const key = device.secrets.get(STORE_KEY_SECRET)!;
  const rows = await device.platform.store.range({ from: '', to: '\x7f' });
  const opened = await Promise.all(
    rows.map(([name, value]) => unseal(nodePrimitives, key, value, utf8(name)).catch(() => value)),
  );
  return opened.some((value) => Buffer.from(value).includes(text));
}

export const isNotice =
  (type: Notice['type']) =>
  ({ content }: MessageView): boolean =>
    content.type === 'notice' && content.notice.type === type;
