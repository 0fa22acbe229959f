/** Two people who go on talking, and how long each message takes from sending to delivery. */
import { setTimeout as pause } from 'node:timers/promises';
import { type Client, sendDirect } from '../messaging/office.ts';

const PAUSE_MS = 10;

export async function talkUntil(signal: AbortSignal, from: Client, to: Client): Promise<number[]> {
  const samples: number[] = [];
  do {
    const startedAt = performance.now();
    const delivered = to.socket.waitForMail('message.send', samples.length + 1);
    const sent = sendDirect(from, to);
    await Promise.race([delivered, sent.then(() => delivered)]);
    samples.push(performance.now() - startedAt);
    await Promise.all([sent, to.socket.acknowledgeAll(), from.socket.acknowledgeAll()]);
    await pause(PAUSE_MS);
  } while (!signal.aborted);
  return samples;
}
