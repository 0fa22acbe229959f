/**
 * The stand-in for calls: the real `Calls` with loopback audio, on virtual time, with a script in
 * place of the server. Signals are not encrypted here, so a script can read and write them.
 */
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import type { CallSignal } from '@bulkhead/protocol/callSignals';
import { pack, type Frame } from '@bulkhead/protocol/framing';
import { DEFAULT_POLICY } from '@bulkhead/protocol/workspace';
import type { CallHost, DeviceAddress } from '../../src/callHost.ts';
import { Calls } from '../../src/calls/index.ts';
import { createLoopbackMedia } from '../../src/calls/media/loopback.ts';
import { Emitter, Signal } from '../../src/observable.ts';
import type { OrderedStore } from '../../src/platform.ts';
import { Store } from '../../src/store/store.ts';
import type { ConnectionState } from '../../src/views.ts';

export const idOf = (name: string) => name.padEnd(22, '_');

export class VirtualTime {
  now = 1_000_000;
  #timers: { at: number; callback: () => void }[] = [];

  after = (ms: number, callback: () => void) => {
    const timer = { at: this.now + ms, callback };
    const position = this.#timers.findLastIndex(({ at }) => at <= timer.at) + 1;
    this.#timers.splice(position, 0, timer);
    return () => void (this.#timers = this.#timers.filter((other) => other !== timer));
  };

  /** Runs each timer that falls due, and every promise that it settles. */
  async advance(ms = 0) {
    const until = this.now + ms;
    for (;;) {
      await new Promise(setImmediate);
      const next = this.#timers[0];
      if (!next || next.at > until) break;
      this.now = next.at;
      while (this.#timers[0]?.at === this.now) this.#timers.shift()!.callback();
    }
    this.now = until;
  }
}

function memoryStore(): OrderedStore {
  const rows = new Map<string, Uint8Array>();
  return {
    get: async (keys) => keys.map((key) => rows.get(key)),
    range: async ({ from, to }) => [...rows].filter(([key]) => key >= from && key < to),
    async write(writes) {
      for (const [key, value] of writes) void (value ? rows.set(key, value) : rows.delete(key));
    },
    scrub: async () => undefined,
    close: async () => undefined,
  };
}

export type Script = (request: Frame) => unknown;

/** The one ciphertext that does not decrypt. */
export const UNOPENABLE = Uint8Array.of(0);

let idsMade = 0;

export class ScriptedDevice {
  readonly me: DeviceAddress;
  readonly connection = new Signal<ConnectionState>('online');
  readonly membership = new Signal({ policy: DEFAULT_POLICY });
  readonly requests: Frame[] = [];
  readonly notices: { chatId: string; callId: string; unread: boolean }[] = [];
  readonly chats = new Map<string, string[]>();
  readonly faults: unknown[] = [];
  readonly media;
  calls: Calls;
  readonly #frames = new Emitter<Frame>();
  readonly #host: CallHost;

  constructor(me: DeviceAddress, time: VirtualTime, script: Script) {
    this.me = me;
    this.media = createLoopbackMedia(time.after);
    this.#host = {
      me,
      membership: this.membership,
      connection: this.connection,
      store: new Store(memoryStore(), nodePrimitives, new Uint8Array(32)),
      clock: { wall: () => time.now, monotonic: () => time.now, after: time.after },
      now: () => time.now,
      newId: () => idOf(`id${(idsMade += 1)}`),
      reportFault: (error) => this.faults.push(error),
      request: async ({ event }, fields) => {
        this.requests.push({ event, ...fields });
        return script({ event, ...fields });
      },
      probeConnection: () => undefined,
      onFrame: this.#frames.subscribe,
      seal: async (_callId, _to, plaintext) => plaintext,
      open: async (_callId, _from, plaintext) =>
        plaintext === UNOPENABLE ? null : { plaintext, senderKey: new Uint8Array(32) },
      rosterOf: async () => [],
      person: (id) => new Signal({ id, name: id.replaceAll('_', ''), sendsHeld: false }),
      chatMemberIds: (chatId) =>
        chatId.startsWith('d.') ? chatId.split('.').slice(1) : (this.chats.get(chatId) ?? null),
      addCallNotice: async (chatId, callId, { unread }) =>
        void this.notices.push({ chatId, callId, unread }),
    } as CallHost;
    this.calls = new Calls(this.#host, this.media);
  }

  hear(frame: Frame) {
    this.#frames.emit(frame);
  }

  hearSignal(callId: string, from: DeviceAddress, signal: CallSignal) {
    this.hear({ event: 'call.signal', callId, ...from, ciphertext: pack(signal) });
  }

  /** The app is killed without a word to the server, and opened again. */
  restart() {
    const connection = this.connection.get();
    this.connection.set('offline');
    this.calls.close();
    this.connection.set(connection);
    this.calls = new Calls(this.#host, this.media);
  }
}
