import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { downloadAttachment } from '@bulkhead/protocol/attachments';
import { sendMessage } from '@bulkhead/protocol/frames';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { type Chat, type Client, envelopesFor, headerFor } from '../messaging/office.ts';
import type { SeededDevice } from '../support/seed.ts';

export interface Answer {
  code?: string;
  storageKey?: string;
  path?: string;
  details?: { problem?: string };
}

/** A request whose body the test writes as it pleases. */
export function beginSending(
  url: string,
  method: string,
  { token }: SeededDevice,
  headers: Record<string, string | number>,
) {
  const sending = request(url, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/octet-stream',
      connection: 'keep-alive',
      ...headers,
    },
  });
  const answer = new Promise<Answer>((resolve) => {
    sending.on('response', (response) => resolve(json(response) as Promise<Answer>));
    sending.on('error', () => resolve({ code: 'broken' }));
  }).finally(() => sending.destroy());
  return { sending, answer };
}

export const beginUpload = (url: string, device: SeededDevice, declaredBytes: number) =>
  beginSending(`${url}/attachments`, 'PUT', device, { 'content-length': declaredBytes });

export function upload(url: string, device: SeededDevice, bytes = randomBytes(1000)) {
  const { sending, answer } = beginUpload(url, device, bytes.length);
  sending.end(bytes);
  return answer;
}

export async function attach(
  from: Client,
  chat: Chat,
  to: SeededDevice[],
  id: string,
  fields?: Partial<MessageHeader>,
) {
  const header = headerFor(chat, fields);
  await from.socket.request(sendMessage, {
    header,
    envelopes: envelopesFor(to),
    attachmentIds: [id],
  });
  return { chatId: header.chatId, senderId: from.userId, messageId: header.messageId };
}

export async function download(device: SeededDevice, id: string) {
  const response = await device.fetch(downloadAttachment, { params: { id } });
  return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
}
