/** Wake-ups without a vendor. One says only that something waits: no text, sender or chat. */
import { liveEvent, type LiveEvent } from '@bulkhead/protocol/frames';
import { Connection, type ConnectionOptions } from '../connection/connection.ts';
import type { SessionEndCode } from '../connection/refusals.ts';
import { Emitter } from '../observable.ts';

/** A `SessionEndCode` is the last: the server has voided the token. */
export type WakeReason = Extract<LiveEvent, { event: 'wake' }>['reason'] | SessionEndCode;

export interface PushChannel {
  register(deviceToken: string): void;
  /** Returns a function that removes the handler. */
  onWake(handler: (reason: WakeReason) => void): () => void;
  unregister(): void;
}

/** Hears wake-ups from the workspace's own server, on a socket that carries nothing else. */
export function createLocalPushChannel(
  platform: ConnectionOptions['platform'],
  baseUrl: string,
): PushChannel {
  const wakes = new Emitter<WakeReason>();
  let connection: Connection | undefined;
  return {
    register(token) {
      connection?.stop();
      connection = new Connection({
        platform,
        baseUrl,
        greeting: () => ({ token, mode: 'wake', epoch: null, cursor: 0 }),
        onWelcome: () => undefined,
        onFrame(frame) {
          const event = liveEvent.safeParse(frame).data;
          if (event?.event === 'wake') wakes.emit(event.reason);
        },
        onEnded: (code) => wakes.emit(code),
      });
      connection.start();
    },
    onWake: wakes.subscribe,
    unregister: () => connection?.stop(),
  };
}
