import type { IncomingMessage } from 'node:http';
import { BLOB_STORE_TIMEOUT_MS } from '@bulkhead/protocol/limits/files';
import { AwsV4Signer } from 'aws4fetch';
import type { S3Settings } from '../config/config.ts';
import type { BlobStore } from './blobStore.ts';
import { isSuccess, sendRequest, type OutgoingRequest } from './sendRequest.ts';

/** Buckets are addressed by path, which every self-hosted store accepts without wildcard DNS. */
export function openS3Store({ endpoint, bucket, ...credentials }: S3Settings): BlobStore {
  const bucketUrl = `${endpoint.replace(/\/+$/, '')}/${encodeURIComponent(bucket)}`;

  /** Null when the object is not there. */
  async function ask(
    method: string,
    id: string,
    body?: OutgoingRequest['body'],
  ): Promise<IncomingMessage | null> {
    const signer = new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url: `${bucketUrl}/${id}`,
    });
    const signed = await signer.sign();
    const headers = Object.fromEntries(signed.headers);
    const timeout = BLOB_STORE_TIMEOUT_MS;
    const response = await sendRequest(signed.url, { method, headers, body, timeout });
    if (isSuccess(response.statusCode)) return response;
    response.resume();
    if (response.statusCode === 404 && !body) return null;
    throw new Error(`The S3 store answered ${method} with ${response.statusCode}`);
  }

  return {
    put: async (id, sizeBytes, bytes) =>
      void (await ask('PUT', id, { sizeBytes, bytes }))?.resume(),
    get: (id) => ask('GET', id),
    remove: async (id) => void (await ask('DELETE', id))?.resume(),
  };
}
