import * as bulkhead from '../../src/index.ts';
import type { LocalDevice, PrekeyKind, PrekeySecret, Primitives } from '../../src/index.ts';
import { decodeRecord } from '../../src/session/record.ts';
import { primitives as defaultPrimitives, toHex } from './fixtures.ts';

export const CONTEXT = bulkhead.utf8('chat one');

/** One end of a device pair, saving and deleting what the engine would. */
export class Party {
  record: Uint8Array | undefined;
  prekeys = new Map<string, PrekeySecret>();
  now = 1_800_000_000_000;
  peer!: Party;
  device!: LocalDevice;
  primitives = defaultPrimitives;

  async publish(kind: PrekeyKind = 'one_time') {
    const { id, bytes, secret } = await bulkhead.generatePrekey(this.primitives, this.device, kind);
    this.prekeys.set(id, secret);
    return bytes;
  }

  async start(prekey?: Uint8Array) {
    this.record = await bulkhead.startSession(this.primitives, this.record, {
      local: this.device,
      peer: this.peer.device,
      prekey: prekey ?? (await this.peer.publish()),
    });
  }

  async send(text = '') {
    if (!bulkhead.hasSession(this.record)) await this.start();
    const padded = bulkhead.pad(bulkhead.utf8(text));
    const sent = await bulkhead.encrypt(this.primitives, this.record!, padded, CONTEXT);
    this.record = sent.record;
    return sent.ciphertext;
  }

  async sendMany(count: number) {
    const sent: Uint8Array[] = [];
    while (sent.length < count) sent.push(await this.send(String(sent.length)));
    return sent;
  }

  async receive(ciphertext: Uint8Array, context = CONTEXT) {
    const read = await bulkhead.decrypt(this.primitives, this.record, ciphertext, context, {
      local: this.device,
      peer: this.peer.device,
      findPrekey: (id) => this.prekeys.get(id),
      now: this.now,
    });
    this.record = read.record;
    if (read.usedPrekeyId) this.prekeys.delete(read.usedPrekeyId);
    return { ...read, text: new TextDecoder().decode(read.plaintext) };
  }

  async tell(text = '') {
    return this.peer.receive(await this.send(text));
  }

  async forget(ciphertext: Uint8Array) {
    const reference = bulkhead.keyReferenceOf(ciphertext)!;
    this.record = await bulkhead.forgetKey(this.primitives, this.record, reference, this.now);
  }

  get state() {
    return decodeRecord(this.record);
  }

  get sessionId() {
    return toHex(this.state.sessions[0]!.id);
  }
}

async function newParty(primitives: Primitives) {
  const keys = await bulkhead.generateDeviceKeys(primitives);
  const device = { ...keys, userId: bulkhead.randomId(primitives) };
  return Object.assign(new Party(), { primitives, device });
}

export async function strangers(first = defaultPrimitives, second = first) {
  const [ann, ben] = [await newParty(first), await newParty(second)];
  ann.peer = ben;
  ben.peer = ann;
  return [ann, ben] as const;
}

/** Two parties after a message each way and one more from the first. */
export async function acquainted() {
  const [ann, ben] = await strangers();
  for (const party of [ann, ben, ann]) await party.tell();
  return [ann, ben] as const;
}
