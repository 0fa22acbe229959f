/**
 * Time-limited TURN credentials in the form that coturn's `use-auth-secret` checks: the username
 * carries its expiry, and the password is its HMAC. The call and the person appear only as keyed
 * tags, so a relay's log names nobody and links no two calls.
 */
import { createHmac } from 'node:crypto';
import { RELAY_ACCESS_LIFETIME_MS } from '@bulkhead/protocol/limits/media';

export interface RelayUser {
  workspaceId: string;
  callId: string;
  userId: string;
}

export interface Ticket {
  expiresAt: number;
  call: string;
  /** One person in one call. */
  holder: string;
}

const tag = (secret: string, ...parts: string[]): string =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex').slice(0, 20);

export const passwordFor = (secret: string, username: string): string =>
  createHmac('sha1', secret).update(username).digest('base64');

export function usernameFor(secret: string, user: RelayUser, now: number): string {
  const { workspaceId, callId, userId } = user;
  const expiry = Math.floor((now + RELAY_ACCESS_LIFETIME_MS) / 1000);
  return `${expiry}:${tag(secret, workspaceId, callId)}-${tag(secret, workspaceId, callId, userId)}`;
}

export function readTicket(username: string): Ticket | null {
  const [, expiry, holder, call] = /^(\d{1,12}):(([\da-f]+)-[\da-f]+)$/.exec(username) ?? [];
  return expiry && holder && call ? { expiresAt: Number(expiry) * 1000, call, holder } : null;
}
