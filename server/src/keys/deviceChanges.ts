/** What follows when a person's devices change. Call each after the device's own rows have changed. */
import { Refusal } from '@bulkhead/protocol/errors';
import { maySitTogether } from '@bulkhead/protocol/reach';
import { thawIfResolved, unseat } from '../chats/rosters.ts';
import { chatsOf } from '../chats/seats.ts';
import type { Write } from '../database/write.ts';
import { dropMail } from '../mailbox/dropping.ts';
import { post, unpost } from '../mailbox/post.ts';
import type { Routing } from '../mailbox/routing.ts';
import { disconnect, sendLive } from '../socket/live.ts';
import type { Walls } from '../walls/walls.ts';
import { deletePrekeys } from './prekeys.ts';

interface DeviceName {
  userId: string;
  deviceId: string;
}

export class DeviceChanges {
  readonly #walls: Walls;
  readonly #routing: Routing;

  constructor(walls: Walls, routing: Routing) {
    this.#walls = walls;
    this.#routing = routing;
  }

  async added(write: Write, { userId, deviceId }: DeviceName): Promise<void> {
    this.#routing.devicesChanged(write, userId);
    const own = await this.#routing.mailboxesOf(write, [userId]);
    post(
      write,
      own.filter((id) => id !== deviceId),
      { event: 'person.keys', userId },
    );
    sendLive(write, { userIds: [userId] }, { event: 'devices.changed' });
  }

  async revoked(write: Write, { userId, deviceId }: DeviceName): Promise<void> {
    const person = (await this.#walls.inWrite(write)).people.get(userId);
    const code = person?.status === 'removed' ? 'account_removed' : 'device_revoked';
    disconnect(write, { deviceIds: [deviceId] }, code);
    this.#routing.devicesChanged(write, userId);
    await deletePrekeys(write, deviceId);
    await dropMail(write, this.#routing, (row) => row('deviceId', '=', deviceId), 'no_device');
    unpost(write, deviceId);
    await this.#tellColleagues(write, userId);
    sendLive(write, { userIds: [userId] }, { event: 'devices.changed' });
  }

  /** For a device that was never approved. */
  async forgotten(write: Write, { userId, deviceId }: DeviceName): Promise<void> {
    await deletePrekeys(write, deviceId);
    sendLive(write, { userIds: [userId] }, { event: 'devices.changed' });
  }

  /** The person leaves their groups, since no manager has signed for the new identity. */
  async identityReset(write: Write, { userId }: { userId: string }): Promise<void> {
    const routing = this.#routing;
    routing.devicesChanged(write, userId);
    await this.#tellColleagues(write, userId);
    const context = { write, routing, organisation: await this.#walls.inWrite(write) };
    for (const chat of await chatsOf(write, write.workspaceId, [userId])) {
      if (!chat.rosterHash) continue;
      await thawIfResolved(context, await unseat(context, chat, [userId], 'identity_reset'));
    }
    // The new device has no earlier roster entry that those could follow.
    for (const deviceId of await routing.mailboxesOf(write, [userId])) unpost(write, deviceId);
  }

  /** A handover is built from the approver's state, so no change to a chat may wait beyond it. */
  async requireCaughtUp(
    write: Write,
    { deviceId, cursor }: { deviceId: string; cursor: number },
  ): Promise<void> {
    const waiting = await write.db
      .selectFrom('mail')
      .select('seq')
      .where('deviceId', '=', deviceId)
      .where('seq', '>', cursor)
      .where('kind', 'in', ['state', 'title'])
      .limit(1)
      .executeTakeFirst();
    if (waiting) throw new Refusal('stale_mailbox', 'Catch up before approving a device.');
  }

  async #tellColleagues(write: Write, userId: string): Promise<void> {
    const organisation = await this.#walls.inWrite(write);
    const chats = await chatsOf(write, write.workspaceId, [userId]);
    const colleagueIds = new Set([userId, ...chats.flatMap(({ memberIds }) => [...memberIds])]);
    const inReach = [...colleagueIds].filter((id) => maySitTogether(organisation, userId, id));
    post(write, await this.#routing.mailboxesOf(write, inReach), { event: 'person.keys', userId });
  }
}
