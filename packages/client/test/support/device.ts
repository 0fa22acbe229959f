/** The real engine on Node's adapters, with its own folder, as one device of one person. */
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { openNodeFiles } from '../../src/adapters/nodeFiles.ts';
import { openNodeStore } from '../../src/adapters/nodeStore.ts';
import { createLoopbackMedia } from '../../src/calls/media/loopback.ts';
import {
  type Engine,
  type MessageView,
  type Observable,
  openEngine,
  type OrderedStore,
  type Platform,
  STORE_KEY_SECRET,
} from '../../src/index.ts';
import { Store } from '../../src/store/store.ts';
import { DeviceClock } from './deviceClock.ts';
import { Wire } from './wire.ts';

const PATIENCE_MS = 60_000;

/** Resolves with the first value that passes, subscribing for as long as that takes. */
export function when<T>(
  observable: Observable<T>,
  passes: (value: T) => unknown,
  patienceMs = PATIENCE_MS,
): Promise<T> {
  const failure = new Error();
  return new Promise((resolve, reject) => {
    const finish = (settle: () => void) => {
      clearTimeout(timer);
      unsubscribe();
      settle();
    };
    const check = () => {
      const value = observable.get();
      if (passes(value)) finish(() => resolve(value));
    };
    const timer = setTimeout(() => {
      failure.message = `Never came true: ${passes}\nLast value: ${JSON.stringify(observable.get())?.slice(0, 3000)}`;
      finish(() => reject(failure));
    }, patienceMs);
    const unsubscribe = observable.subscribe(check);
    check();
  });
}

export const textOf = ({ content }: MessageView) => (content.type === 'text' ? content.text : null);

export class TestDevice {
  engine!: Engine;
  platform!: Platform;
  readonly folder: string;
  readonly wire = new Wire();
  readonly clock = new DeviceClock();
  readonly media = createLoopbackMedia();
  readonly secrets = new Map<string, Uint8Array>();
  /** Whatever the engine reported. A test ends with none. */
  readonly faults: unknown[] = [];
  wrapStore = (store: OrderedStore) => store;
  running = false;

  constructor(folder: string) {
    this.folder = folder;
    mkdirSync(folder, { recursive: true });
  }

  async start(): Promise<this> {
    this.platform = {
      primitives: { ...nodePrimitives },
      store: this.wrapStore(openNodeStore(join(this.folder, 'store.db'))),
      files: openNodeFiles(join(this.folder, 'files')),
      secrets: {
        get: async (name) => this.secrets.get(name) ?? null,
        set: async (name, value) => void this.secrets.set(name, value),
        delete: async (name) => void this.secrets.delete(name),
      },
      openSocket: this.wire.openSocket,
      network: this.wire,
      clock: this.clock,
      media: this.media,
      queue: { save() {} },
      device: { name: 'Test device', platform: 'node' },
      reportFault: (error) => this.faults.push(error),
    };
    this.engine = await openEngine(this.platform);
    this.running = true;
    return this;
  }

  async stop(): Promise<void> {
    if (!this.running) return;
    this.running = false;
    await this.engine.close();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  get active() {
    const state = this.engine.account.state.get();
    if (state.status !== 'active') throw new Error(`The device is ${state.status}`);
    return state;
  }

  get userId(): string {
    return this.active.me.id;
  }

  get deviceId(): string {
    return this.active.deviceId;
  }

  get chats() {
    return this.engine.chats;
  }

  /** A second view of the store, to look at rows or alter them behind the engine's back. */
  store(): Store {
    return new Store(this.platform.store, nodePrimitives, this.secrets.get(STORE_KEY_SECRET)!);
  }

  online = () => when(this.engine.connection, (state) => state === 'online');

  directWith = (other: TestDevice) => this.chats.openDirect(other.active.me);

  /** The newest page of a thread, oldest first. */
  async messages(chatId: string): Promise<MessageView[]> {
    const thread = await when(this.chats.thread(chatId), ({ status }) => status === 'ready');
    return thread.messages.toReversed();
  }

  async texts(chatId: string): Promise<string[]> {
    return (await this.messages(chatId)).flatMap((message) => textOf(message) ?? []);
  }

  /** Waits for a message with this text, or one that passes. */
  async sees(chatId: string, wanted: string | ((message: MessageView) => unknown)) {
    const passes =
      typeof wanted === 'string' ? (each: MessageView) => textOf(each) === wanted : wanted;
    const thread = await when(this.chats.thread(chatId), ({ messages }) => messages.some(passes));
    return thread.messages.find(passes)!;
  }

  /** Sends, and waits for the server's answer: the message comes back sent or failed. */
  async say(chatId: string, text: string, replyTo?: string): Promise<MessageView> {
    const key = await this.chats.send(chatId, { text, replyTo });
    return this.sees(chatId, (message) => message.key === key && message.state !== 'sending');
  }
}
