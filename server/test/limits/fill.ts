/** Fills an arena's workspace with many people, groups or devices at once. */
import { newId } from '../../src/secrets.ts';
import type { Edit } from '../../src/walls/edits.ts';
import { type SeededDevice, seedDevice } from '../support/seed.ts';
import type { Arena } from './arena.ts';
import { times } from './trial.ts';

/** Takes more edits than a call could spread. */
export function change({ server: { services }, workspace }: Arena, edits: Edit[]) {
  return services.database.write(workspace.id, (write) => services.walls.change(write, edits));
}

/** Active, in no group and with no device. */
export async function addPeople(arena: Arena, count: number): Promise<string[]> {
  const ids = times(count, () => newId());
  const edits = ids.flatMap((id): Edit[] => [
    {
      type: 'person.add',
      id,
      email: `${id.toLowerCase()}@example.com`,
      displayName: id,
      role: 'member',
    },
    { type: 'person.update', id, status: 'active' },
  ]);
  await change(arena, edits);
  return ids;
}

export async function addGroups(
  arena: Arena,
  count: number,
  userIds: string[] = [],
): Promise<string[]> {
  const ids = times(count, () => newId());
  const edits = ids.flatMap((id): Edit[] => [
    { type: 'group.create', id, name: id, kind: 'ordinary' },
    { type: 'group.assign', groupId: id, userIds },
  ]);
  await change(arena, edits);
  return ids;
}

/** In the arena's team, each with a device that is offline. */
export async function addColleagues(arena: Arena, count: number): Promise<SeededDevice[]> {
  const { server, workspace, groupId } = arena;
  const userIds = await addPeople(arena, count);
  await change(arena, [{ type: 'group.assign', groupId, userIds }]);
  return Promise.all(userIds.map((id) => seedDevice(server, { id, workspaceId: workspace.id })));
}
