/** The relay that starts with the server: one UDP port in front of the switchboard. */
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { isIPv6 } from 'node:net';
import { RELAY_IDLE_MS } from '@bulkhead/protocol/limits/media';
import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import { Switchboard } from './switchboard.ts';

/** Audio waits here while the server commits a batch of messages. The system may grant less. */
const RECEIVE_BUFFER_BYTES = 4 * 1024 * 1024;

export interface RelayServices {
  clock: Clock;
  log: Pick<Logger, 'warn'>;
}

export interface EmbeddedRelay {
  url: string;
  allocations(): number;
  close(): Promise<void>;
}

/** A server that only this machine can reach keeps its relay off the network too. */
function addressesFor(publicHost: string): { listen: string; advertise: string } {
  const host = publicHost.replace(/^\[|\]$/g, '');
  if (/(^|\.)localhost$/.test(host)) return { listen: '127.0.0.1', advertise: '127.0.0.1' };
  if (/^127(\.\d+){3}$/.test(host)) return { listen: host, advertise: host };
  if (isIPv6(host)) return { listen: host === '::1' ? host : '::', advertise: `[${host}]` };
  return { listen: '0.0.0.0', advertise: host };
}

export async function startEmbeddedRelay(
  { publicHost, port, secret }: { publicHost: string; port: number; secret: string },
  { clock, log }: RelayServices,
): Promise<EmbeddedRelay> {
  const { listen, advertise } = addressesFor(publicHost);
  const socket = createSocket({
    type: isIPv6(listen) ? 'udp6' : 'udp4',
    recvBufferSize: RECEIVE_BUFFER_BYTES,
  });
  socket.bind(port, listen);
  await once(socket, 'listening');

  const switchboard = new Switchboard(secret, clock, (packet, to) =>
    socket.send(packet, to.port, to.ip),
  );
  socket.on('message', (packet, from) => {
    // Port 0 cannot be answered, and Node throws on the attempt.
    if (from.port !== 0) switchboard.receive(packet, { ip: from.address, port: from.port });
  });
  socket.on('error', (error: NodeJS.ErrnoException) =>
    log.warn({ code: error.code }, 'relay socket error'),
  );

  let cancelSweep: () => void;
  function sweep(): void {
    switchboard.dropIdle();
    cancelSweep = clock.after(RELAY_IDLE_MS / 3, sweep);
  }
  sweep();

  return {
    url: `turn:${advertise}:${socket.address().port}?transport=udp`,
    allocations: () => switchboard.allocations,
    async close() {
      cancelSweep();
      switchboard.close();
      await once(socket.close(), 'close');
    },
  };
}
