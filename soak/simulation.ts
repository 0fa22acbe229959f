/**
 * Real engines against the real server, in rounds: traffic under faults, then calm until every queue
 * is empty, then judgement. The seed fixes the choices. Timing still varies from run to run.
 */
import { setTimeout } from 'node:timers/promises';
import { referenceOf } from '@bulkhead/client/history/rows';
import { jobs } from '@bulkhead/client/outbox/jobs';
import type { TestDevice } from '@bulkhead/client/testing/device';
import { World } from '@bulkhead/client/testing/world';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { type ServerProcess, startServerProcess } from '@bulkhead/server/testing/serverProcess';
import { type Random, seededRandom } from '../server/test/support/random.ts';
import { type Cast, gatherCast, type Person } from './cast.ts';
import { count, type Faults, FaultyDevice } from './faultyDevice.ts';
import { holdsExpired, judgeDevice, type Round, type Written } from './judge.ts';
import { type Stage, UPHEAVALS } from './upheavals.ts';
import { until } from './waiting.ts';

/** Per message. */
const CHANCES = { toGroup: 0.15, readsChat: 0.05, deviceDies: 0.01, deviceOffline: 0.005 };
/** Messages are written in bursts of 1 to this many, so that engines meet both trickles and floods. */
const LARGEST_BURST = 2048;
/** The next burst waits while this many messages are unanswered, so faults strike all the way. */
const IN_FLIGHT = 500;
/** Past the five-minute timer, and past the limit on passcodes for one address. */
const BETWEEN_ROUNDS_MS = 16 * 60_000;

export class Simulation implements Stage {
  readonly faults: Faults = { on: false, counts: {} };
  readonly totals = { written: 0, accepted: 0, deliveries: 0 };
  readonly world: World<ServerProcess>;
  readonly random: Random;
  cast!: Cast;
  readonly #unanswered = new Set<string>();
  #round!: Round;

  private constructor(world: World<ServerProcess>, seed: number) {
    this.world = world;
    this.random = seededRandom(seed);
  }

  static async start(seed: number, people: number): Promise<Simulation> {
    const simulation = new Simulation(new World(await startServerProcess()), seed);
    const { world, random, adopt } = simulation;
    simulation.cast = await gatherCast(world, people, random, adopt);
    return simulation;
  }

  get devices(): FaultyDevice[] {
    return this.cast.people.flatMap(({ devices }) => devices);
  }

  readonly adopt = async (device: TestDevice): Promise<FaultyDevice> => {
    const faulty = new FaultyDevice(device, this.faults, this.random, (id, accepted) => {
      this.#unanswered.delete(id);
      if (accepted) this.#round?.accepted.add(id);
    });
    await device.restart();
    return faulty;
  };

  async runRound(messages: number): Promise<void> {
    await this.#restoreOutsiders();
    await this.#calm();
    const round: Round = {
      written: new Map(),
      accepted: new Set(),
      moved: new Set(),
      revoked: new Set(),
      firstOrder: (this.world.server.clock.now() - 60_000) * 1000,
    };
    this.#round = round;
    this.#unanswered.clear();

    this.faults.on = true;
    await this.#traffic(messages);
    this.faults.on = false;
    await this.#calm();

    for (const device of this.devices) this.totals.deliveries += await judgeDevice(round, device);
    this.totals.accepted += round.accepted.size;
    await this.world.advance(BETWEEN_ROUNDS_MS);
    await until('a message outlived its timer', async () => {
      for (const device of this.devices)
        if (await holdsExpired(device, this.cast.timedChatIds)) return false;
      return true;
    });
    const [fault] = this.world.devices.flatMap(({ faults }) => faults);
    if (fault) throw fault;
  }

  async #traffic(messages: number): Promise<void> {
    const { random } = this;
    const schedule = UPHEAVALS.map((upheaval) => ({ at: random.below(messages), upheaval }));
    let upheavals = Promise.resolve();
    for (let index = 0; index < messages;) {
      const size = 2 ** random.below(Math.log2(LARGEST_BURST) + 1);
      const burst: Promise<void>[] = [];
      for (; burst.length < size && index < messages; index++) {
        for (const { at, upheaval } of schedule)
          if (at === index) upheavals = upheavals.then(() => upheaval(this, this.#round));
        if (random.chance(CHANCES.deviceDies)) random.pick(this.devices).doom();
        if (random.chance(CHANCES.deviceOffline)) this.#goOffline(random.pick(this.devices));
        burst.push(this.#write());
      }
      await Promise.all(burst);
      await until('sends were never answered', () => this.#unanswered.size <= IN_FLIGHT);
    }
    await upheavals;
  }

  async #write(): Promise<void> {
    const { random } = this;
    const sender = random.pick(this.cast.people);
    const { team } = sender;
    const from = random.pick(sender.devices);
    const peer = random.pick(team.people.filter((person) => person !== sender));
    const toGroup = random.chance(CHANCES.toGroup);
    const readsChat = random.chance(CHANCES.readsChat);
    await from.revival;
    const members = toGroup ? team.people : [sender, peer];
    const cutOff = (person: Person) =>
      person !== sender && [person, sender].includes(team.outsider!);
    const written: Written = {
      number: this.totals.written++,
      chatId: toGroup ? team.chatId : directChatIdOf(sender.id, peer.id),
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
    void setTimeout(this.random.below(2000)).then(() => device.wire.setOnline(true));
  }

  async #restoreOutsiders(): Promise<void> {
    for (const team of this.cast.teams) {
      if (!team.outsider) continue;
      const userIds = [team.outsider.id];
      await this.cast.workspace.change({ type: 'group.assign', groupId: team.groupId, userIds });
      await this.#calm();
      await team.people[0]!.devices[0]!.device.chats.addMembers(team.chatId, userIds);
      team.outsider = null;
    }
  }

  /** Until every device is online with nothing left to send, and the server holds no mail. */
  async #calm(): Promise<void> {
    for (const device of this.devices) device.reprieve();
    const { read } = this.world.server.services.database;
    const isQuiet = async () => {
      for (const { device, revival } of this.devices) {
        await revival;
        if (device.engine.connection.get() !== 'online') return void device.wire.setOnline(true);
        const queued = await device.store().range(jobs);
        if (queued.some(([, job]) => job.type !== 'message' || !job.failure)) return false;
      }
      const waiting = read.selectFrom('mail').select('seq');
      const parcels = read.selectFrom('parcels').select('seq');
      return !(await waiting.unionAll(parcels).limit(1).executeTakeFirst());
    };
    await until('the queues never emptied', async () => (await isQuiet()) && isQuiet());
  }
}
