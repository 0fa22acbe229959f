/** Where calls' encrypted audio is relayed, and the credentials that let a device use it. */
import { randomBytes } from 'node:crypto';
import type { RelayAccess } from '@bulkhead/protocol/relay';
import type { Clock } from '../clock.ts';
import { passwordFor, usernameFor, type RelayUser } from './credentials.ts';
import { startEmbeddedRelay, type RelayServices } from './embedded.ts';

export type RelaySettings =
  | { kind: 'embedded'; publicHost: string; port: number }
  | { kind: 'external'; urls: string[]; secret: string };

export interface Relay {
  /** The caller has already checked that this person belongs in this call. */
  issue(user: RelayUser): RelayAccess;
  /** Open allocations, or null when the relay is another program's. */
  allocations(): number | null;
  close(): Promise<void>;
}

const issuer =
  (urls: string[], secret: string, clock: Clock): Relay['issue'] =>
  (user) => {
    const username = usernameFor(secret, user, clock.now());
    return { urls, username, credential: passwordFor(secret, username) };
  };

export async function startRelay(settings: RelaySettings, services: RelayServices): Promise<Relay> {
  if (settings.kind === 'external') {
    const issue = issuer(settings.urls, settings.secret, services.clock);
    return { issue, allocations: () => null, close: () => Promise.resolve() };
  }
  // Allocations end with the process, so the secret may too.
  const secret = randomBytes(32).toString('base64url');
  const { url, allocations, close } = await startEmbeddedRelay({ ...settings, secret }, services);
  return { issue: issuer([url], secret, services.clock), allocations, close };
}
