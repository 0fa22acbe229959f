/** Who takes part: teams of people with their devices, a chat for each pair and one for each team. */
import type { TestDevice } from '@bulkhead/client/testing/device';
import type { World } from '@bulkhead/client/testing/world';
import { type SeededWorkspace, seedWorkspace } from '@bulkhead/server/testing/seed';
import type { Random } from '../server/test/support/random.ts';
import type { FaultyDevice } from './faultyDevice.ts';

const TEAM_SIZE = 5;
const TIMED_SHARE = 0.8;
const TIMER_SECONDS = 300;

export interface Person {
  id: string;
  devices: FaultyDevice[];
  team: Team;
}

export interface Team {
  groupId: string;
  chatId: string;
  /** The first manages the group chat and is never moved. */
  people: Person[];
  outsider: Person | null;
}

export interface Cast {
  workspace: SeededWorkspace;
  teams: Team[];
  people: Person[];
  timedChatIds: Set<string>;
}

/** Puts a device that has signed in under the simulation's faults. */
export type Adopt = (device: TestDevice) => Promise<FaultyDevice>;

/** Resolves with the ids of all the team's chats, by the device that may set their timer. */
async function openChats(team: Team, title: string): Promise<[TestDevice, string][]> {
  const opened: [TestDevice, string][] = [];
  for (const [index, person] of team.people.entries()) {
    const { device } = person.devices[0]!;
    await device.online();
    const others = team.people.slice(index + 1);
    for (const other of others) {
      opened.push([device, await device.directWith(other.devices[0]!.device)]);
    }
    if (index > 0) continue;
    const otherIds = others.map(({ id }) => id);
    team.chatId = await device.chats.createGroup(title, otherIds);
    opened.push([device, team.chatId]);
  }
  return opened;
}

export async function gatherCast(
  world: World,
  size: number,
  random: Random,
  adopt: Adopt,
): Promise<Cast> {
  const names = (team: number) => Array.from({ length: TEAM_SIZE }, (_, i) => `p${team}x${i}`);
  const groups = Object.fromEntries(
    Array.from({ length: size / TEAM_SIZE }, (_, team) => [`Team ${team}`, names(team)]),
  );
  const workspace = await seedWorkspace(world.server, { groups });

  async function join(team: Team, name: string, deviceCount: number): Promise<Person> {
    const first = await world.join(workspace, workspace.people[name]!);
    const devices = [first];
    while (devices.length < deviceCount) devices.push(await world.link(first));
    return { id: first.userId, team, devices: await Promise.all(devices.map(adopt)) };
  }

  const teams = await Promise.all(
    Object.entries(groups).map(async ([title, members]) => {
      const groupId = workspace.groupIds[title]!;
      const team: Team = { groupId, chatId: '', people: [], outsider: null };
      team.people = await Promise.all(members.map((name, i) => join(team, name, i === 0 ? 3 : 2)));
      return team;
    }),
  );
  const chats = await Promise.all(teams.map((team, index) => openChats(team, `Team ${index}`)));
  const timed = chats.flat().filter(() => random.chance(TIMED_SHARE));
  await Promise.all(
    timed.map(([device, chatId]) => device.chats.setRetention(chatId, TIMER_SECONDS)),
  );
  return {
    workspace,
    teams,
    people: teams.flatMap(({ people }) => people),
    timedChatIds: new Set(timed.map(([, chatId]) => chatId)),
  };
}
