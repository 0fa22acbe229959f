/** Every request to a document system or its token service passes through here. */
import type { IncomingMessage } from 'node:http';
import { Refusal } from '@bulkhead/protocol/errors';
import {
  DOCUMENT_SYSTEM_TIMEOUT_MS,
  MAX_DOCUMENT_SYSTEM_REPLY_BYTES,
} from '@bulkhead/protocol/limits/files';
import { sendRequest, type OutgoingRequest } from '../blobs/sendRequest.ts';
import type { Config } from '../config/config.ts';
import { lookUpPublic, namesInternalHost } from './addresses.ts';
import { ConnectionFailure } from './problems.ts';

export type Transport = (
  url: URL,
  request: Pick<OutgoingRequest, 'method' | 'headers' | 'body'>,
) => Promise<{ status: number; text: string }>;

export function inMemory(text: string): NonNullable<OutgoingRequest['body']> {
  const bytes = Buffer.from(text);
  return { sizeBytes: bytes.length, bytes: [bytes] };
}

/** The start of the reply, or as much of it as comes in time. The status is what matters. */
async function startOf(response: IncomingMessage): Promise<string> {
  const pieces: Buffer[] = [];
  let length = 0;
  const deadline = setTimeout(() => response.destroy(), DOCUMENT_SYSTEM_TIMEOUT_MS);
  response.on('data', (piece: Buffer) => {
    pieces.push(piece);
    if ((length += piece.length) > MAX_DOCUMENT_SYSTEM_REPLY_BYTES) response.destroy();
  });
  if (!response.closed) await new Promise((resolve) => response.on('close', resolve));
  clearTimeout(deadline);
  return Buffer.concat(pieces).toString();
}

/** A refusal comes from the file being sent, and is not the document system's fault. */
function explain(error: NodeJS.ErrnoException): never {
  if (error instanceof ConnectionFailure || error instanceof Refusal) throw error;
  const isCertificate = /CERT|UNABLE_TO_VERIFY/.test(error.code ?? '');
  throw new ConnectionFailure(isCertificate ? 'untrusted_certificate' : 'unreachable');
}

export function createTransport({ deploymentMode }: Pick<Config, 'deploymentMode'>): Transport {
  const isHosted = deploymentMode === 'hosted';
  return async (url, request) => {
    if (isHosted && namesInternalHost(url)) throw new ConnectionFailure('internal_address');
    const response = await sendRequest(url, {
      ...request,
      timeout: DOCUMENT_SYSTEM_TIMEOUT_MS,
      // A pooled connection, such as one to the blob store, would skip the lookup.
      agent: false,
      lookup: isHosted ? lookUpPublic : undefined,
    }).catch(explain);
    return { status: response.statusCode ?? 0, text: await startOf(response) };
  };
}
