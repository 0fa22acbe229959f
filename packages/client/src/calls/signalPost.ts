/** Seals signals to other devices and opens theirs, keeping each device's in order. */
import { callSignal, type CallSignal } from '@bulkhead/protocol/callSignals';
import { sendCallSignal } from '@bulkhead/protocol/calls';
import { pack, unpack } from '@bulkhead/protocol/framing';
import { MAX_SESSION_REPAIRS_PER_CALL } from '@bulkhead/protocol/limits/calls';
import type { Addressee, CallHost, DeviceAddress } from '../callHost.ts';
import { reportUnlessExpected } from './failures.ts';
import type { HeardSignal } from './machine/state.ts';

export class SignalPost {
  readonly #host: CallHost;
  readonly #queues = new Map<string, Promise<void>>();
  #repairs = { callId: '', byDevice: new Map<string, number>() };

  constructor(host: CallHost) {
    this.#host = host;
  }

  /** A signal that cannot leave is dropped, since whoever needs it asks again. */
  send(callId: string, to: Addressee, signal: CallSignal): void {
    const host = this.#host;
    if (host.connection.get() !== 'online') return;
    this.#inOrder(`to ${to.deviceId}`, async () => {
      const freshSession = signal.type === 'repair';
      const ciphertext = await host.seal(callId, to, pack(signal), { freshSession });
      if (!ciphertext) return;
      const { userId, deviceId } = to;
      host
        .request(sendCallSignal, { callId, userId, deviceId, ciphertext })
        .catch(reportUnlessExpected(host));
    });
  }

  receive(
    callId: string,
    from: DeviceAddress,
    ciphertext: Uint8Array,
    onSignal: (heard: HeardSignal) => void,
  ): void {
    this.#inOrder(`from ${from.deviceId}`, async () => {
      const opened = await this.#host.open(callId, from, ciphertext);
      if (!opened) return this.#repair(callId, from);
      const signal = unpack(callSignal, opened.plaintext);
      const roster = await this.#host.rosterOf(signal.type === 'welcome' ? signal.chatId : null);
      onSignal({ from, senderKey: opened.senderKey, signal, roster });
    });
  }

  #repair(callId: string, peer: DeviceAddress): void {
    if (this.#repairs.callId !== callId) this.#repairs = { callId, byDevice: new Map() };
    const attempts = this.#repairs.byDevice.get(peer.deviceId) ?? 0;
    if (attempts >= MAX_SESSION_REPAIRS_PER_CALL) return;
    this.#repairs.byDevice.set(peer.deviceId, attempts + 1);
    this.send(callId, peer, { type: 'repair' });
  }

  #inOrder(queue: string, work: () => Promise<void>): void {
    const done = (this.#queues.get(queue) ?? Promise.resolve())
      .then(work)
      .catch(reportUnlessExpected(this.#host))
      .then(() => {
        if (this.#queues.get(queue) === done) this.#queues.delete(queue);
      });
    this.#queues.set(queue, done);
  }
}
