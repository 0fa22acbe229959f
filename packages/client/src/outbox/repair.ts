/** Heals a broken session, and sends again what was lost in it. */
import type { ChainDevice } from '@bulkhead/crypto';
import { addressOf } from '@bulkhead/protocol/chatId';
import { resendMessage, sendControl } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { associatedData, messageAssociatedData } from '@bulkhead/protocol/payloads';
import type { DeviceAddress } from '../callHost.ts';
import { chats } from '../chats/chatRow.ts';
import { chunksOf, unique } from '../collections.ts';
import type { Context } from '../context.ts';
import { findMessage } from '../history/history.ts';
import { messageKeyOf } from '../history/rows.ts';
import { sealFor } from '../sessions/sessions.ts';
import type { Directory } from '../trust/directory.ts';
import { areSendsHeld } from '../trust/personRow.ts';
import { wasInAudience } from './fanOut.ts';
import { findMessageJob, Premature, type ControlJob, type ResendJob } from './jobs.ts';
import { payloadOf } from './sendMessage.ts';

/** One new session serves every failure that a device reports within this time. */
const FRESH_SESSION_INTERVAL_MS = 30_000;
/** That many handshakes fit well inside one socket message. */
const CONTROL_ENVELOPES_PER_FRAME = 200;

export class SessionRepair {
  readonly #context: Context;
  readonly #directory: Directory;
  readonly #recentlyRenewed = new Set<string>();

  constructor(context: Context, directory: Directory) {
    this.#context = context;
    this.#directory = directory;
  }

  async resend({ chatId, messageId, to, attempt }: ResendJob): Promise<void> {
    const context = this.#context;
    const { store, connection, time, me } = context;
    const key = messageKeyOf({ senderId: me.userId, messageId });
    // The report of a failure can overtake the reply to the send.
    if ((await findMessageJob(store, key))?.failure === null) throw new Premature();
    const row = await findMessage(store, key);
    const chat = await store.get(chats, chatId);
    const stillMember =
      to.userId === me.userId ||
      addressOf(chatId).type === 'broadcast' ||
      (!chat?.left && chat?.memberIds.includes(to.userId));
    const repeatable =
      row?.chatId === chatId &&
      row.origin !== undefined &&
      !time.hides(row.expiresAt) &&
      stillMember &&
      (await wasInAudience(store, row.origin.audienceIds, to.deviceId));
    if (!repeatable || !row.origin || row.content.type !== 'text') {
      return this.sendControl({
        type: 'control',
        to: [to],
        payload: { type: 'empty' },
        fresh: true,
      });
    }

    const header = { ...row.origin.header, attempt };
    const [envelope] = await sealFor(context, {
      to: await this.#resolve([to]),
      plaintext: pack(payloadOf(row.content, undefined)),
      associatedData: messageAssociatedData(me, header),
      fresh: this.#mayRenew(`${to.deviceId}/${attempt}`),
    });
    if (envelope) await connection.request(resendMessage, { header, envelope });
  }

  async sendControl({ to, payload, fresh = false }: ControlJob): Promise<void> {
    const context = this.#context;
    const { connection, me } = context;
    // A reader hears of no revocation, and one revoked device would fail the claim for all.
    if (payload.type === 'capture' && to !== 'my_devices') {
      await this.#directory.refresh(to.map(({ userId }) => userId));
    }
    const devices = await (to === 'my_devices'
      ? this.#directory.devicesOf([me.userId])
      : this.#resolve(to));
    const chosen = fresh ? devices.filter(({ id }) => this.#mayRenew(`${id}/1`)) : devices;
    for (const batch of chunksOf(chosen, CONTROL_ENVELOPES_PER_FRAME)) {
      const envelopes = await sealFor(context, {
        to: batch,
        plaintext: pack(payload),
        associatedData: associatedData(me, 'control'),
        fresh,
      });
      await connection.request(sendControl, { envelopes });
    }
  }

  async #resolve(addresses: readonly DeviceAddress[]): Promise<ChainDevice[]> {
    const wanted = new Set(addresses.map(({ deviceId }) => deviceId));
    const userIds = unique(addresses.map(({ userId }) => userId));
    const devices = await this.#directory.devicesOf(userIds, (person) => !areSendsHeld(person));
    return devices.filter(({ id }) => wanted.has(id));
  }

  #mayRenew(key: string): boolean {
    if (this.#recentlyRenewed.has(key)) return false;
    this.#recentlyRenewed.add(key);
    this.#context.lifetime.after(FRESH_SESSION_INTERVAL_MS, () =>
      this.#recentlyRenewed.delete(key),
    );
    return true;
  }
}
