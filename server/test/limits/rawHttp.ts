/** Requests that a well-made client would never send. Each resolves with its outcome. */
import type { Endpoint } from '@bulkhead/protocol/endpoint';
import { beginSending } from '../files/transfers.ts';
import type { Arena } from './arena.ts';

type Address = Pick<Endpoint, 'method' | 'path'>;

/** As Alice, with the headers sent and the body still to come. */
export function beginJson(
  { server, alice }: Arena,
  { method, path }: Address,
  bytes: number,
  more = {},
) {
  const headers = { 'content-type': 'application/json', 'content-length': bytes, ...more };
  const { sending, answer } = beginSending(server.url + path, method, alice, headers);
  sending.flushHeaders();
  return { sending, outcome: answer.then(({ code }) => code ?? 'accepted') };
}

export function sendJson(arena: Arena, address: Address, json: string, headers = {}) {
  const { sending, outcome } = beginJson(arena, address, json.length, headers);
  sending.end(json);
  return outcome;
}

/** The refusal has to come before any of the body does. */
export const announceGigabyte = (arena: Arena, address: Address) =>
  beginJson(arena, address, 2 ** 30).outcome;
