/**
 * Real engines against the real server, in rounds: traffic under faults, then calm until every queue
 * is empty, then judgement. The seed fixes the choices. Timing still varies from run to run.
 */
import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { referenceOf } from '@bulkhead/client/history/rows';
import { jobs } from '@bulkhead/client/outbox/jobs';
import { type TestDevice, when } from '@bulkhead/client/testing/device';
import { World } from '@bulkhead/client/testing/world';
import { type SeededWorkspace, seedWorkspace } from '@bulkhead/server/testing/seed';
import { type ServerProcess, startServerProcess } from '@bulkhead/server/testing/serverProcess';
import { type Random, seededRandom } from '../server/test/support/random.ts';
import { count, type Faults, FaultyDevice } from './faultyDevice.ts';
import { holdsExpired, judgeDevice, type Round, type Written } from './judge.ts';

const TEAM_SIZE = 5;
const GROUP_SHARE = 0.15;
/** Messages are written in bursts of 1 to this many, so that engines meet both trickles and floods. */
const LARGEST_BURST = 2048;
/** The next burst waits while this many messages are unanswered, so faults strike all the way. */
const IN_FLIGHT = 500;
const POLL_MS = 20;
const CALM_WITHIN_MS = 240_000;
/** Past the five-minute timer, and past the limit on passcodes for one address. */
const BETWEEN_ROUNDS_MS = 16 * 60_000;

interface Person {
  id: string;
  devices: FaultyDevice[];
  team: Team;
}

interface Team {
  groupId: string;
  chatId: string;
  /** The first manages the group chat and is never moved. */
  people: Person[];
  outsider: Person | null;
}

export class Simulation {
  readonly faults: Faults = { on: false, counts: {} };
  readonly totals = { written: 0, accepted: 0, deliveries: 0 };
  readonly #world: World<ServerProcess>;
  readonly #workspace: SeededWorkspace;
  readonly #random: Random;
  readonly #teams: Team[] = [];
  readonly #directChats = new Map<string, string>();
  readonly #timedChatIds = new Set<string>();
  readonly #unanswered = new Set<string>();
  #round!: Round;

  private constructor(world: World<ServerProcess>, workspace: SeededWorkspace, seed: number) {
    this.#world = world;
    this.#workspace = workspace;
    this.#random = seededRandom(seed);
  }

  static async start(seed: number, people: number): Promise<Simulation> {
    const world = new World(await startServerProcess());
    const names = (team: number) => Array.from({ length: TEAM_SIZE }, (_, i) => `p${team}x${i}`);
    const groups = Object.fromEntries(
      Array.from({ length: people / TEAM_SIZE }, (_, team) => [`Team ${team}`, names(team)]),
    );
    const workspace = await seedWorkspace(world.server, { groups });
    const simulation = new Simulation(world, workspace, seed);
    await Promise.all(
      Object.entries(groups).map(([name, members]) => simulation.#addTeam(name, members)),
    );
    return simulation;
  }

  close = () => this.#world.close();

  get #people(): Person[] {
    return this.#teams.flatMap(({ people }) => people);
  }

  get devices(): FaultyDevice[] {
    return this.#people.flatMap(({ devices }) => devices);
  }

  async runRound(messages: number): Promise<void> {
    await this.#restoreOutsiders();
    await this.#calm();
    const firstOrder = (this.#world.server.clock.now() - 60_000) * 1000;
    const round: Round = {
      written: new Map(),
      accepted: new Set(),
      moved: new Set(),
      revoked: new Set(),
      firstOrder,
    };
    this.#round = round;
    this.#unanswered.clear();

    this.faults.on = true;
    let upheavals = Promise.resolve();
    const schedule = this.#upheavals().map((upheaval) => ({
      at: this.#random.below(messages),
      upheaval,
    }));
    let burst: Promise<void>[] = [];
    let burstSize = 1;
    for (let index = 0; index < messages; index++) {
      for (const { at, upheaval } of schedule)
        if (at === index) upheavals = upheavals.then(upheaval);
      if (this.#random.chance(0.01)) this.#random.pick(this.devices).doom();
      if (this.#random.chance(0.005)) this.#goOffline(this.#random.pick(this.devices));
      if (burst.push(this.#write()) < burstSize) continue;
      await Promise.all(burst);
      await this.#until(
        'sends were never answered',
        async () => this.#unanswered.size <= IN_FLIGHT,
      );
      burst = [];
      burstSize = 2 ** this.#random.below(Math.log2(LARGEST_BURST) + 1);
    }
    await Promise.all(burst);
    await upheavals;
    await this.#until('sends were never answered', async () => this.#unanswered.size <= IN_FLIGHT);
    this.faults.on = false;
    await this.#calm();

    for (const device of this.devices) this.totals.deliveries += await judgeDevice(round, device);
    this.totals.accepted += round.accepted.size;
    await this.#world.advance(BETWEEN_ROUNDS_MS);
    await this.#until('a message outlived its timer', async () => {
      for (const device of this.devices)
        if (await holdsExpired(device, this.#timedChatIds)) return false;
      return true;
    });
    const [fault] = this.#world.devices.flatMap(({ faults }) => faults);
    if (fault) throw fault;
  }

  async #adopt(device: TestDevice): Promise<FaultyDevice> {
    const faulty = new FaultyDevice(device, this.faults, this.#random, (id, accepted) => {
      this.#unanswered.delete(id);
      if (accepted) this.#round?.accepted.add(id);
    });
    await device.restart();
    return faulty;
  }

  async #addTeam(name: string, members: string[]): Promise<void> {
    const world = this.#world;
    const team: Team = {
      groupId: this.#workspace.groupIds[name]!,
      chatId: '',
      people: [],
      outsider: null,
    };
    this.#teams.push(team);
    const joining = members.map(async (member, index) => {
      const devices = [await world.join(this.#workspace, this.#workspace.people[member]!)];
      while (devices.length < 2 + Number(index === 0)) devices.push(await world.link(devices[0]!));
      return {
        id: devices[0]!.userId,
        team,
        devices: await Promise.all(devices.map((each) => this.#adopt(each))),
      };
    });
    team.people = await Promise.all(joining);

    for (const [index, person] of team.people.entries()) {
      const { device } = person.devices[0]!;
      await device.online();
      const others = team.people.slice(index + 1);
      const chatIds = await Promise.all(
        others.map((other) => device.directWith(other.devices[0]!.device)),
      );
      for (const [i, other] of others.entries())
        this.#directChats.set(pairOf(person, other), chatIds[i]!);
      if (index === 0) {
        team.chatId = await device.chats.createGroup(
          name,
          others.map(({ id }) => id),
        );
        chatIds.push(team.chatId);
      }
      for (const chatId of chatIds.filter(() => this.#random.chance(0.8))) {
        await device.chats.setRetention(chatId, 300);
        this.#timedChatIds.add(chatId);
      }
    }
  }

  async #write(): Promise<void> {
    const random = this.#random;
    const sender = random.pick(this.#people);
    const { team } = sender;
    const from = random.pick(sender.devices);
    const peer = random.pick(team.people.filter((person) => person !== sender));
    const toGroup = random.chance(GROUP_SHARE);
    const members = toGroup ? team.people : [sender, peer];
    const readsChat = random.chance(0.05);
    await from.revival;
    const cutOff = (person: Person) =>
      person !== sender && [person, sender].includes(team.outsider!);
    const written: Written = {
      number: this.totals.written++,
      chatId: toGroup ? team.chatId : this.#directChats.get(pairOf(sender, peer))!,
      from,
      audience: members.flatMap(({ devices }) => devices),
      walledOff: members.filter(cutOff).map(({ id }) => id),
    };
    this.#round.written.set(written.number, written);
    const { chats } = from.device;
    const unlessDead = (error: unknown) => {
      if (!from.revival && !this.#round.revoked.has(from)) throw error;
      return undefined;
    };
    written.key = await chats.send(written.chatId, { text: `${written.number}` }).catch(unlessDead);
    if (!written.key) return;
    this.#unanswered.add(referenceOf(written.key).messageId);
    if (readsChat) await chats.markRead(written.chatId).catch(unlessDead);
  }

  #goOffline({ device }: FaultyDevice): void {
    count(this.faults, 'offline');
    device.wire.setOnline(false);
    void setTimeout(this.#random.below(2000)).then(() => device.wire.setOnline(true));
  }

  #upheavals(): (() => Promise<void>)[] {
    const random = this.#random;
    const { server } = this.#world;
    const killServer = async () => {
      count(this.faults, 'server killed');
      await server.kill();
      await server.restart();
    };
    const raiseWall = async () => {
      const team = random.pick(this.#teams);
      const person = random.pick(team.people.slice(1));
      count(this.faults, 'wall');
      this.#round.moved.add(person.id);
      await this.#workspace.change({
        type: 'group.unassign',
        groupId: team.groupId,
        userIds: [person.id],
      });
      team.outsider = person;
    };
    return [killServer, raiseWall, () => this.#replaceDevice(random.pick(this.#people))];
  }

  /** The first device links another and revokes an old one, and is spared from dying meanwhile. */
  async #replaceDevice(person: Person): Promise<void> {
    const [first, old] = person.devices as [FaultyDevice, FaultyDevice];
    first.spared = old.spared = true;
    await Promise.all([first.revival, old.revival]);
    const newcomer = await this.#world.knock(first.device);
    const { devices } = first.device.engine;
    // Approval needs a moment in which the approver has read its mail, and it may be offline.
    await this.#until('a device could not be approved', async () => {
      const waiting = (await devices.list()).find(({ link }) => link)!;
      return devices.approve(waiting).then(
        () => true,
        (error) => (error.code === 'stale_mailbox' ? false : Promise.reject(error)),
      );
    });
    await when(newcomer.engine.account.state, ({ status }) => status === 'active');
    person.devices.push(await this.#adopt(newcomer));

    this.#round.revoked.add(old);
    person.devices = person.devices.filter((each) => each !== old);
    await devices.remove((await devices.list()).find(({ id }) => id === old.deviceId)!);
    await when(old.device.engine.account.state, ({ status }) => status === 'signed_out');
    await old.device.stop();
    first.spared = false;
    count(this.faults, 'device replaced');
  }

  async #restoreOutsiders(): Promise<void> {
    for (const team of this.#teams) {
      if (!team.outsider) continue;
      const userIds = [team.outsider.id];
      await this.#workspace.change({ type: 'group.assign', groupId: team.groupId, userIds });
      await this.#calm();
      await team.people[0]!.devices[0]!.device.chats.addMembers(team.chatId, userIds);
      team.outsider = null;
    }
  }

  /** Until every device is online with nothing left to send, and the server holds no mail. */
  async #calm(): Promise<void> {
    for (const device of this.devices) device.reprieve();
    const { read } = this.#world.server.services.database;
    const isQuiet = async () => {
      for (const { device, revival } of this.devices) {
        await revival;
        if (device.engine.connection.get() !== 'online') return void device.wire.setOnline(true);
        const queued = await device.store().range(jobs);
        if (queued.some(([, job]) => job.type !== 'message' || !job.failure)) return false;
      }
      return !(await read.selectFrom('mail').select('seq').limit(1).executeTakeFirst());
    };
    await this.#until('the queues never emptied', async () => (await isQuiet()) && isQuiet());
  }

  async #until(failure: string, isDone: () => Promise<unknown>): Promise<void> {
    const deadline = Date.now() + CALM_WITHIN_MS;
    do {
      assert.ok(Date.now() < deadline, failure);
      await setTimeout(POLL_MS);
    } while (!(await isDone()));
  }
}

const pairOf = (a: Person, b: Person) => [a.id, b.id].sort().join();
