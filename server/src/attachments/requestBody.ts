/** The unread body of a route that streams. */
import { encryptedFileSize } from '@bulkhead/crypto';
import { collectingGarbage } from '@bulkhead/crypto/adapters/nodeGarbage';
import { Refusal } from '@bulkhead/protocol/errors';
import { MAX_FILE_BYTES } from '@bulkhead/protocol/limits/files';
import type { FastifyReply, FastifyRequest } from 'fastify';

export interface FileBody {
  sizeBytes: number;
  bytes: AsyncIterable<Uint8Array>;
}

async function* bytesOf({ raw }: FastifyRequest): AsyncIterable<Uint8Array> {
  try {
    // Left open, so that a failure further on can still be answered.
    yield* collectingGarbage(raw.iterator({ destroyOnReturn: false }));
  } catch {
    throw new Refusal('invalid_request', 'The upload broke off');
  } finally {
    // A browser reads no answer until it has sent everything.
    raw.resume();
  }
}

/** Judged by its declared length, past which Node's parser passes on nothing. */
export function encryptedFileIn(request: FastifyRequest, reply: FastifyReply): FileBody {
  const sizeBytes = Number(request.headers['content-length'] ?? 0);
  if (sizeBytes >= encryptedFileSize(0) && sizeBytes <= encryptedFileSize(MAX_FILE_BYTES)) {
    return { sizeBytes, bytes: bytesOf(request) };
  }
  reply.header('connection', 'close');
  throw sizeBytes > MAX_FILE_BYTES
    ? new Refusal('file_too_large', 'File exceeds 100 MB')
    : new Refusal('invalid_request', 'Send an encrypted file with a Content-Length');
}
