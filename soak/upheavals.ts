/** The large faults, each of which strikes once in every round. */
import { when } from '@bulkhead/client/testing/device';
import type { World } from '@bulkhead/client/testing/world';
import type { ServerProcess } from '@bulkhead/server/testing/serverProcess';
import type { Random } from '../server/test/support/random.ts';
import type { Adopt, Cast } from './cast.ts';
import { count, type Faults, type FaultyDevice } from './faultyDevice.ts';
import type { Round } from './judge.ts';
import { until } from './waiting.ts';

export interface Stage {
  world: World<ServerProcess>;
  cast: Cast;
  random: Random;
  faults: Faults;
  adopt: Adopt;
}

async function killServer({ world, faults }: Stage): Promise<void> {
  count(faults, 'server killed');
  await world.server.kill();
  await world.server.restart();
}

async function raiseWall({ cast, random, faults }: Stage, round: Round): Promise<void> {
  const team = random.pick(cast.teams);
  const person = random.pick(team.people.slice(1));
  count(faults, 'wall');
  round.moved.add(person.id);
  const { groupId } = team;
  await cast.workspace.change({ type: 'group.unassign', groupId, userIds: [person.id] });
  team.outsider = person;
}

/** A first device links another and revokes an old one, and is spared from dying meanwhile. */
async function replaceDevice(stage: Stage, round: Round): Promise<void> {
  const person = stage.random.pick(stage.cast.people);
  const [first, old] = person.devices as [FaultyDevice, FaultyDevice];
  first.spared = old.spared = true;
  await Promise.all([first.revival, old.revival]);
  const newcomer = await stage.world.knock(first.device);
  const { devices } = first.device.engine;
  // Approval needs a moment in which the approver has read its mail, and it may be offline.
  await until('a device could not be approved', async () => {
    const waiting = (await devices.list()).find(({ linkCode }) => linkCode)!;
    return devices.approve(waiting).then(
      () => true,
      (error) => (error.code === 'stale_mailbox' ? false : Promise.reject(error)),
    );
  });
  await when(newcomer.engine.account.state, ({ status }) => status === 'active');
  person.devices.push(await stage.adopt(newcomer));

  round.revoked.add(old);
  person.devices = person.devices.filter((each) => each !== old);
  await devices.remove((await devices.list()).find(({ id }) => id === old.deviceId)!);
  await when(old.device.engine.account.state, ({ status }) => status === 'signed_out');
  await old.device.stop();
  first.spared = false;
  count(stage.faults, 'device replaced');
}

export const UPHEAVALS: ((stage: Stage, round: Round) => Promise<void>)[] = [
  killServer,
  raiseWall,
  replaceDevice,
];
