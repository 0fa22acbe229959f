import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the ports that the system hands out, so that none is taken before its program starts. */
const RANGE = [16_384, 32_768] as const;

const tried = new Set<number>();

/** For a program that must be told its port, or that comes back on it. None is given out twice. */
export async function freePort(): Promise<number> {
  const port = randomInt(...RANGE);
  if (tried.has(port)) return freePort();
  tried.add(port);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}
