/** The one place where a failure becomes an HTTP reply. */
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { ERROR_STATUS, Refusal, type RefusalBody } from '@bulkhead/protocol/errors';
import { MAX_FIELDS_NAMED } from '@bulkhead/protocol/limits/accounts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { explainFailure } from '../database/failures.ts';

function toRefusal(error: unknown): Refusal {
  const explained = explainFailure(error);
  if (explained instanceof Refusal) return explained;
  const { validation, statusCode = 500, code } = error as Partial<FastifyError>;
  if (validation) {
    const fields = validation
      .slice(0, MAX_FIELDS_NAMED)
      .map(({ instancePath, message }) => ({ path: instancePath, message }));
    const [first] = fields;
    return new Refusal('invalid_request', `${first?.path}: ${first?.message}`, { fields });
  }
  if (code === 'ENOSPC')
    return new Refusal('storage_full', 'The server has run out of disk space.');
  if (statusCode === 413 || code === 'HPE_HEADER_OVERFLOW')
    return new Refusal('too_large', 'The request is too large');
  if (statusCode < 500) return new Refusal('invalid_request', 'The request is malformed');
  return new Refusal('internal', 'The server could not complete the request');
}

export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  const { code, message, details } = refusal;
  const status = ERROR_STATUS[code];
  const wasAbandoned = error === request.raw.errored;
  if (status >= 500 && refusal !== error && !wasAbandoned) {
    request.log.error({ err: error, req: request }, 'A request failed');
  }
  if (typeof details?.retryAfterMs === 'number') {
    reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
  }
  const body: RefusalBody = { code, message, details };
  reply.code(status).type('application/json').send(JSON.stringify(body));
}

/** For what Node's parser rejects, which never becomes a request. */
export function refuseConnection(error: NodeJS.ErrnoException, socket: Socket): void {
  const { code, message } = toRefusal({ code: error.code, statusCode: 400 });
  const status = ERROR_STATUS[code];
  const body = JSON.stringify({ code, message } satisfies RefusalBody);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
