/** Getting one plaintext to many devices, through whatever has changed since we last looked. */
import { chainHead, utf8, type ChainDevice } from '@bulkhead/crypto';
import { isRefusal } from '@bulkhead/protocol/errors';
import { sendPart, staleDevices, type Envelope } from '@bulkhead/protocol/frames';
import { MAX_SOCKET_MESSAGE_BYTES } from '@bulkhead/protocol/limits/messages';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { messageAssociatedData } from '@bulkhead/protocol/payloads';
import { toBase64Url } from '@bulkhead/protocol/values';
import type { Context } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { sealFor } from '../sessions/sessions.ts';
import { table, type Reader } from '../store/table.ts';
import type { Transaction } from '../store/transaction.ts';
import type { Directory } from '../trust/directory.ts';
import { people } from '../trust/personRow.ts';

/** Half the limit, which leaves room for ids and the header. */
const PART_BYTES = MAX_SOCKET_MESSAGE_BYTES / 2;
const ENVELOPE_OVERHEAD_BYTES = 32;
/** After this many refreshes in a row the lane backs off. */
const STALE_ROUNDS = 3;

/** Sets of devices that messages went to, by hash. A repair goes to no device outside its set. */
const audiences = table<string[]>('audiences', { cached: true });

export async function wasInAudience(
  reader: Reader,
  audienceIds: readonly string[],
  deviceId: string,
): Promise<boolean> {
  return (await reader.getMany(audiences, audienceIds)).some((ids) => ids?.includes(deviceId));
}

export async function ownChainHead({ me }: Context, directory: Directory): Promise<Uint8Array> {
  const [self] = await directory.load([me.userId]);
  if (!self?.chain) throw new UntrustedKeys(me.userId, 'refused');
  return chainHead(self.chain).hash;
}

function partsOf(envelopes: readonly Envelope[]): Envelope[][] {
  const parts: Envelope[][] = [];
  let room = 0;
  for (const envelope of envelopes) {
    const size = envelope[1].length + ENVELOPE_OVERHEAD_BYTES;
    if (size > room) {
      parts.push([]);
      room = PART_BYTES;
    }
    parts[parts.length - 1]?.push(envelope);
    room -= size;
  }
  return parts;
}

export interface FanOut<Result> {
  userIds: readonly string[];
  /** Asked on each round, since a refresh changes the answer. */
  devices(): Promise<ChainDevice[]>;
  header: Omit<MessageHeader, 'senderHead'>;
  plaintext: Uint8Array;
  /** Runs in the transaction that saves the sessions. */
  onDispatch(transaction: Transaction, audienceId: string): Promise<void>;
  commit(header: MessageHeader, lastPart: Envelope[]): Promise<Result>;
}

export interface Delivered<Result> {
  result: Result;
  header: MessageHeader;
  devices: ChainDevice[];
  audienceId: string;
}

async function attempt<Result>(
  context: Context,
  directory: Directory,
  fanOut: FanOut<Result>,
  devices: ChainDevice[],
): Promise<Delivered<Result>> {
  const { primitives, connection, me } = context;
  const header = { ...fanOut.header, senderHead: await ownChainHead(context, directory) };
  const deviceIds = devices.map(({ id }) => id);
  const audienceId = toBase64Url(await primitives.sha256(utf8(deviceIds.join())));
  const envelopes = await sealFor(context, {
    to: devices,
    plaintext: fanOut.plaintext,
    associatedData: messageAssociatedData(me, header),
    async alongside(transaction) {
      await fanOut.onDispatch(transaction, audienceId);
      if (await transaction.get(audiences, audienceId)) return;
      transaction.put(audiences, audienceId, deviceIds);
    },
  });
  const parts = partsOf(envelopes);
  const lastPart = parts.pop() ?? [];
  const { messageId } = header;
  const staged = parts.map((part) => connection.request(sendPart, { messageId, envelopes: part }));
  const [, result] = await Promise.all([Promise.all(staged), fanOut.commit(header, lastPart)]);
  return { result, header, devices, audienceId };
}

export async function deliver<Result>(
  context: Context,
  directory: Directory,
  fanOut: FanOut<Result>,
): Promise<Delivered<Result>> {
  let devices = await fanOut.devices();
  for (let round = 1; ; round++) {
    try {
      return await attempt(context, directory, fanOut, devices);
    } catch (error) {
      // `forbidden` may be the answer to a prekey claim for a device that has since been revoked.
      if (!isRefusal(error, 'stale_devices', 'forbidden') || round > STALE_ROUNDS) throw error;
      const named = staleDevices.safeParse(error.details).data?.userIds ?? fanOut.userIds;
      const suspects = fanOut.userIds.filter((userId) => named.includes(userId));
      await directory.refresh(suspects);
      const before = devices;
      devices = await fanOut.devices();
      if (devices.length !== before.length || devices.some(({ id }, i) => id !== before[i]?.id)) {
        continue;
      }
      if (error.code === 'forbidden') throw error;
      // The server insists on a device that the person's own keys do not vouch for.
      const rows = await context.store.getMany(people, suspects);
      const culprit = suspects.find((_, i) => rows[i]?.devicesRefused || rows[i]?.keyChanged);
      if (culprit !== undefined) throw new UntrustedKeys(culprit, 'refused');
    }
  }
}
