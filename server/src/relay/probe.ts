/** Checks, for `bulkhead doctor`, that a relay would carry a call. */
import { randomBytes } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { RelayAccess } from '@bulkhead/protocol/relay';
import { connectTurnClient, type TurnClient } from './turnClient.ts';

const PROBE_TIMEOUT_MS = 5000;
const RESEND_MS = 50;

export interface RelayFinding {
  url: string;
  ok: boolean;
  problem: string | null;
}

/** Takes two addresses on each of the relay's URLs and sends a packet from one to the other. */
export const probeRelay = (
  access: RelayAccess,
  timeoutMs = PROBE_TIMEOUT_MS,
): Promise<RelayFinding[]> =>
  Promise.all(access.urls.map((url) => probeUrl(url, access, AbortSignal.timeout(timeoutMs))));

/**
 * For a process that lacks the embedded relay's secret, which is every one but the server: a relay
 * that turns down made-up credentials is listening and reachable.
 */
export async function probeRelayPort(
  url: string,
  timeoutMs = PROBE_TIMEOUT_MS,
): Promise<RelayFinding> {
  const stranger = { username: 'doctor', credential: 'none' };
  const { problem } = await probeUrl(url, stranger, AbortSignal.timeout(timeoutMs));
  const ok = problem === 'refused with code 401';
  return { url, ok, problem: ok ? null : (problem ?? 'accepts made-up credentials') };
}

async function probeUrl(
  url: string,
  login: Omit<RelayAccess, 'urls'>,
  signal: AbortSignal,
): Promise<RelayFinding> {
  const clients: TurnClient[] = [];
  const open = async (): Promise<TurnClient> => {
    const client = await connectTurnClient(url, login, signal);
    clients.push(client);
    return client;
  };
  try {
    await passPacket(await open(), await open(), signal);
    return { url, ok: true, problem: null };
  } catch (error) {
    return { url, ok: false, problem: error instanceof Error ? error.message : String(error) };
  } finally {
    await Promise.all(clients.map((client) => client.close()));
  }
}

async function passPacket(
  sender: TurnClient,
  recipient: TurnClient,
  signal: AbortSignal,
): Promise<void> {
  const from = await sender.allocate();
  const to = await recipient.allocate();
  await sender.permit(to);
  await recipient.permit(from);

  const packet = randomBytes(32);
  let arrived = false;
  recipient.onData((_peer, payload) => (arrived ||= packet.equals(payload)));
  while (!arrived) {
    if (signal.aborted) throw new Error('gives out addresses but forwards nothing between them');
    sender.send(to, packet);
    await pause(RESEND_MS);
  }
}
