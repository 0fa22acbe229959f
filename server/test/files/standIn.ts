/** A document system with a token service, on loopback, that accepts uploads and can be set to fail. */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export const TOKEN = 'stand-in-access-token';
export const CLIENT = { id: 'messenger:1', secret: 'client secret+' };

export interface Failure {
  /** Every other method goes on working. */
  method: string;
  answer: number | 'hang up';
  location?: string;
}

export async function startDocumentStandIn() {
  const files = new Map<string, Buffer>();
  const requests: string[] = [];
  const state = { failure: null as Failure | null };

  async function grant(request: IncomingMessage, response: ServerResponse) {
    const form = new URLSearchParams(String(await buffer(request)));
    const basic = Buffer.from(request.headers.authorization!.slice(6), 'base64').toString();
    const [id, secret] = basic.split(':').map(decodeURIComponent);
    const isClient = id === CLIENT.id && secret === CLIENT.secret;
    if (!isClient || form.get('grant_type') !== 'client_credentials')
      return response.writeHead(401).end();
    if (form.get('scope') !== 'documents.write') return response.writeHead(400).end();
    response.end(JSON.stringify({ access_token: TOKEN, token_type: 'Bearer' }));
  }

  async function statusFor(request: IncomingMessage, path: string): Promise<number> {
    if (request.headers.authorization !== `Bearer ${TOKEN}`) return 401;
    if (request.method === 'PUT') files.set(path, await buffer(request));
    if (request.method === 'MOVE') {
      const to = decodeURIComponent(new URL(String(request.headers.destination)).pathname);
      if (files.has(to) && request.headers.overwrite === 'F') return 412;
      files.set(to, files.get(path)!);
    }
    if (request.method === 'MOVE' || request.method === 'DELETE') files.delete(path);
    return request.method === 'PROPFIND' ? 207 : 201;
  }

  const server = createServer((request, response) => {
    const path = decodeURIComponent(request.url!);
    requests.push(`${request.method} ${path}`);
    const { failure } = state;
    if (failure && failure.method === request.method) {
      if (failure.answer === 'hang up') request.socket.destroy();
      else response.writeHead(failure.answer, { location: failure.location ?? '' }).end();
    } else if (path === '/token') void grant(request, response);
    else {
      statusFor(request, path).then(
        (status) => response.writeHead(status).end(),
        () => response.destroy(),
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    files,
    requests,
    failWith: (failure: Failure | null) => void (state.failure = failure),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
