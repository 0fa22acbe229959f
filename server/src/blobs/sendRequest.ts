/** An outgoing HTTP request that streams both ways and follows no redirect. */
import { request as plainRequest, type IncomingMessage, type RequestOptions } from 'node:http';
import { request as secureRequest } from 'node:https';
import { pipeline } from 'node:stream/promises';

export interface OutgoingRequest extends Pick<RequestOptions, 'agent' | 'lookup' | 'signal'> {
  method: string;
  headers: Record<string, string>;
  /** How long the connection may stay silent. */
  timeout: number;
  body?: { sizeBytes: number; bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array> };
}

export const isSuccess = (status = 0): boolean => status >= 200 && status < 300;

/** A success is reported only once all of the body has gone. A refusal is reported at once. */
export function sendRequest(url: URL, outgoing: OutgoingRequest): Promise<IncomingMessage> {
  const { body, ...options } = outgoing;
  const headers = { ...options.headers, 'content-length': body?.sizeBytes ?? 0 };
  const send = url.protocol === 'https:' ? secureRequest : plainRequest;
  return new Promise((resolve, reject) => {
    const request = send(url, { ...options, headers });
    request.on('timeout', () =>
      request.destroy(Object.assign(new Error('The peer went silent'), { code: 'ETIMEDOUT' })),
    );
    request.on('error', reject);
    const sent = pipeline(body?.bytes ?? [], request).catch((error: unknown) => {
      reject(error);
      request.destroy();
    });
    request.on('response', (response) => {
      if (isSuccess(response.statusCode)) return void sent.then(() => resolve(response));
      if (!request.writableEnded) response.on('end', () => request.destroy());
      resolve(response);
    });
  });
}
