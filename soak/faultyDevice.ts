/** One device in the simulation: a real engine whose network and store can be made to fail. */
import type { OrderedStore } from '@bulkhead/client';
import type { TestDevice } from '@bulkhead/client/testing/device';
import type { Frame } from '@bulkhead/protocol/framing';
import type { Random } from '../server/test/support/random.ts';

/** Per frame or socket message, while faults are on. */
const CHANCES = { duplicate: 0.01, drop: 0.001, damage: 0.001, delay: 0.02 };

export interface Faults {
  on: boolean;
  counts: Record<string, number>;
}

export const count = (faults: Faults, name: string) => {
  faults.counts[name] = (faults.counts[name] ?? 0) + 1;
};

type OnAnswer = (messageId: string, accepted: boolean) => void;

export class FaultyDevice {
  readonly device: TestDevice;
  readonly userId: string;
  readonly deviceId: string;
  /** Set while the device is dead or starting again. */
  revival: Promise<void> | null = null;
  spared = false;
  readonly #faults: Faults;
  readonly #random: Random;
  readonly #onAnswer: OnAnswer;
  #sends = new Map<unknown, string>();
  #writesToLive = Infinity;
  #silenced = false;

  constructor(device: TestDevice, faults: Faults, random: Random, onAnswer: OnAnswer) {
    this.device = device;
    this.userId = device.userId;
    this.deviceId = device.deviceId;
    this.#faults = faults;
    this.#random = random;
    this.#onAnswer = onAnswer;
    device.clock.skewMs = (random.below(7) - 3) * 3_600_000;
    device.wrapStore = (store) => this.#mortal(store);
    device.wire.delayMs = () => (this.#strikes('delay') ? 1 + random.below(80) : 0);
    device.wire.outbound = (frame) => this.#outbound(frame);
    device.wire.inbound = (frame) => this.#inbound(frame);
  }

  /** The process dies just before or just after one of its next few writes. */
  doom(): void {
    this.#writesToLive = this.#random.below(6);
  }

  reprieve(): void {
    this.#writesToLive = Infinity;
  }

  #strikes(fault: keyof typeof CHANCES): boolean {
    const struck = this.#faults.on && this.#random.chance(CHANCES[fault]);
    if (struck) count(this.#faults, fault);
    return struck;
  }

  #mortal(store: OrderedStore): OrderedStore {
    let dead = false;
    return {
      ...store,
      write: async (writes) => {
        if (dead) throw new Error('killed');
        if (this.spared || this.#writesToLive-- > 0) return store.write(writes);
        if (this.#random.chance(0.5)) await store.write(writes);
        dead = this.#silenced = true;
        this.reprieve();
        this.revival = this.#revive();
        throw new Error('killed');
      },
    };
  }

  async #revive(): Promise<void> {
    count(this.#faults, 'device killed');
    const earlierFaults = this.device.faults.length;
    await this.device.stop();
    this.device.faults.length = earlierFaults;
    await this.device.start();
    this.revival = null;
  }

  /** On TCP a lost frame takes all later ones with it, until the connection is given up. */
  #passed(frame: Frame): Frame[] {
    if (!this.#silenced && this.#strikes('drop')) {
      this.#silenced = true;
      setTimeout(() => this.#silenced && this.device.wire.cut(), this.#random.below(300));
    }
    if (this.#silenced) return [];
    return frame.event !== 'hello' && this.#strikes('duplicate') ? [frame, frame] : [frame];
  }

  #outbound(frame: Frame): Frame[] {
    if (frame.event === 'hello') {
      this.#silenced = false;
      this.#sends = new Map();
    }
    if (frame.event === 'message.send') {
      this.#sends.set(frame.ref, (frame.header as { messageId: string }).messageId);
    }
    return this.#passed(frame);
  }

  #inbound(frame: Frame): Frame[] {
    const answered = this.#sends.get(frame.ref);
    this.#sends.delete(frame.ref);
    if (answered) this.#onAnswer(answered, frame.event === 'reply');
    if (frame.event !== 'message.send' || !this.#strikes('damage')) return this.#passed(frame);
    const ciphertext = Uint8Array.from(frame.ciphertext as Uint8Array);
    ciphertext[this.#random.below(ciphertext.length)]! ^= 1;
    return this.#passed({ ...frame, ciphertext });
  }
}
