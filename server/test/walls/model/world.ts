/** One random workspace on the real server, beside what the oracle believes about it. */
import assert from 'node:assert/strict';
import type { Roster } from '@bulkhead/crypto';
import { ping } from '@bulkhead/protocol/frames';
import { issueToken } from '../../../src/devices/tokens.ts';
import { RawSocket } from '../../socket/rawSocket.ts';
import { apiAt } from '../../support/api.ts';
import {
  seedDevice,
  seedFurtherDevice,
  seedWorkspace,
  type SeededDevice,
} from '../../support/seed.ts';
import type { TestServer } from '../../support/server.ts';
import type { Random } from '../../support/random.ts';
import { canSit, inAudience, isActive, personIn, type Firm } from './oracle.ts';

const ARRIVAL_TIMEOUT_MS = 60_000;

export interface Letter {
  senderId: string;
  /** For a broadcast. */
  groupIds?: string[];
}

export interface Phone extends SeededDevice {
  socket?: RawSocket;
  /** The messages that it must get, and the only ones that it may. */
  due: Map<string, Letter>;
  received: Set<string>;
}

export class World {
  firm: Firm = { people: [], groups: [], separations: [] };
  readonly past: { at: number; firm: Firm }[] = [];
  readonly phones: Phone[] = [];
  chats: Roster[] = [];
  /** A file that a wall has once come between stays out of reach. */
  readonly files: { id: string; senderId: string; readerId: string; dropped: boolean }[] = [];
  workspaceId = '';
  readonly server: TestServer;
  readonly random: Random;
  /** Counts what happened, so that the test can tell that its dice reach every kind of case. */
  readonly note: (what: string) => void;

  constructor(server: TestServer, random: Random, note: (what: string) => void) {
    this.server = server;
    this.random = random;
    this.note = note;
  }

  async found(): Promise<void> {
    const { random } = this;
    const names = Array.from({ length: 5 + random.below(5) }, (_, index) => `p${index}`);
    const randomGroups = (prefix: string, count: number, share: number) =>
      Object.fromEntries(
        Array.from({ length: count }, (_, index) => [
          prefix + index,
          names.filter(() => random.chance(share)),
        ]),
      );
    const groups = {
      ...randomGroups('wide', 1, 0.8),
      ...randomGroups('team', 2 + random.below(4), 0.3),
    };
    const announcementGroups = randomGroups('news', 1, 0.8);
    const apart = Object.keys(groups).flatMap((a, index, all) =>
      all
        .slice(0, index)
        .filter((b) => !groups[a].some((name) => groups[b].includes(name)))
        .map((b) => [a, b] as const),
    );
    const separations = random.some(apart, random.below(3));
    const admins = random.some(names, 2);
    const seeded = await seedWorkspace(this.server, {
      people: names,
      admins,
      groups,
      announcementGroups,
      separations,
    });
    const idOf = (name: string) => seeded.people[name].id;
    this.workspaceId = seeded.id;
    this.firm.people = names.map((name) => ({
      id: idOf(name),
      status: 'invited',
      admin: admins.includes(name),
    }));
    this.firm.groups = Object.entries({ ...groups, ...announcementGroups }).map(
      ([name, members]) => ({
        id: seeded.groupIds[name],
        announcement: name in announcementGroups,
        members: members.map(idOf),
        broadcasters: members.filter(() => random.chance(0.2)).map(idOf),
      }),
    );
    this.firm.separations = separations.map((pair) => pair.map((name) => seeded.groupIds[name]));
    await seeded.change(
      ...this.firm.groups.flatMap(({ id: groupId, broadcasters }) =>
        broadcasters.map((userId) => ({ type: 'grant.add', groupId, userId }) as const),
      ),
    );
    for (const name of names) await this.signIn(idOf(name));
  }

  async signIn(id: string): Promise<void> {
    const devices = [await seedDevice(this.server, { id, workspaceId: this.workspaceId })];
    if (this.random.chance(0.2)) devices.push(await seedFurtherDevice(this.server, devices[0]));
    const { chain } = devices.at(-1)!;
    this.phones.push(
      ...devices.map((device) => ({
        ...device,
        chain,
        due: new Map(),
        received: new Set<string>(),
      })),
    );
    personIn(this.firm, id)!.status = 'active';
  }

  phonesOf = (userIds: string[]): Phone[] =>
    this.phones.filter(({ userId }) => userIds.includes(userId));
  activePhones = (): Phone[] => this.phones.filter(({ userId }) => isActive(this.firm, userId));

  async connect(phone: Phone): Promise<RawSocket> {
    if (phone.socket) return phone.socket;
    phone.socket = await RawSocket.connect(this.server.url, phone.token);
    await phone.socket.waitForLive('mail.drained');
    if (phone.due.size > 0) this.note('delivered after reconnecting');
    this.#read(phone);
    assert.deepEqual([...phone.due.keys()], [], 'An allowed message was lost');
    return phone.socket;
  }

  async disconnect(phone: Phone): Promise<void> {
    // Its answer lingers for a commit to share, and mail that comes twice does no harm.
    phone.socket?.acknowledgeAll().catch(() => undefined);
    await phone.socket?.request(ping, {});
    await phone.socket?.close();
    this.#read(phone);
    phone.socket = undefined;
  }

  post(recipients: Phone[], messageId: string, letter: Letter): void {
    for (const phone of recipients) phone.due.set(messageId, letter);
  }

  /** Waits until every connected device has all that is due to it, and nothing else. */
  async deliver(): Promise<void> {
    for (const phone of this.phones) {
      const { socket, due } = phone;
      if (!socket) continue;
      const hasArrived = (id: string) =>
        socket.mailOf('message.send').some(({ header }) => header.messageId === id);
      const timeout = setTimeout(() => void socket.close(), ARRIVAL_TIMEOUT_MS);
      await socket.until(() => [...due.keys()].every(hasArrived));
      clearTimeout(timeout);
      this.#read(phone);
    }
  }

  /** Takes an acknowledged change into the model. From here on, nothing may cross its walls. */
  async adopt(firm: Firm): Promise<void> {
    const before = this.firm;
    this.firm = firm;
    for (const file of this.files) file.dropped ||= !canSit(firm, file.senderId, file.readerId);
    for (const phone of this.phones) {
      const { userId, socket, due } = phone;
      if (!isActive(firm, userId)) await socket?.closed;
      else if (due.size > 0) await socket?.request(ping, {});
      this.#read(phone);
      if (!isActive(firm, userId)) phone.socket = undefined;
      else if (!isActive(before, userId)) await this.#signInAgain(phone);
      for (const [messageId, { senderId, groupIds }] of due) {
        const stays = groupIds
          ? inAudience(firm, senderId, userId, groupIds)
          : canSit(firm, senderId, userId);
        if (stays || senderId === userId) continue;
        due.delete(messageId);
        this.note('dropped at a wall');
      }
    }
  }

  async #signInAgain(phone: Phone): Promise<void> {
    const token = await this.server.services.database.write(this.workspaceId, (write) =>
      issueToken(write, phone),
    );
    Object.assign(phone, { token }, apiAt(this.server.url, token));
  }

  #read({ socket, due, received }: Phone): void {
    for (const { header } of socket?.mailOf('message.send') ?? []) {
      if (due.delete(header.messageId)) received.add(header.messageId);
      assert(received.has(header.messageId), 'A message crossed a wall');
    }
  }
}
