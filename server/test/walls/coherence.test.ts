/** The organisation in memory, against rollbacks and against other processes on one database. */
import { afterAll, beforeAll, expect, test } from 'vitest';
import { reaches } from '@bulkhead/protocol/reach';
import { readConfig } from '../../src/config/config.ts';
import { newId } from '../../src/secrets.ts';
import { closeServices, openServices, type CoreServices } from '../../src/services.ts';
import { Draft } from '../../src/walls/draft.ts';
import type { Edit } from '../../src/walls/edits.ts';
import { loadOrganisation } from '../../src/walls/load.ts';
import { emptyOrganisation, NO_IDS, type Organisation } from '../../src/walls/organisation.ts';
import { outcomeOf } from '../support/api.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { seedFirm } from './firm.ts';
import { seededRandom } from '../support/random.ts';

let server: TestServer;
/** As the CLI opens them: it hears no announcements, so only the version can keep it right. */
let other: CoreServices;
beforeAll(async () => {
  server = await startTestServer();
  other = await openServices(readConfig(server.place.env));
});
afterAll(async () => {
  await closeServices(other);
  await server.close();
});

const byId = (list) => Object.fromEntries(list.map((item) => [item.id, item]));
const contents = ({ people, groups, idsByEmail, ...rest }: Organisation) => ({
  ...rest,
  people: byId(people.values()),
  groups: byId(groups.values()),
  emails: people.values().map(({ id, email }) => idsByEmail.get(email) === id),
  emailCount: idsByEmail.size,
});

test('a change that is rolled back is never seen, even when its version number is used again', async () => {
  const { ana, otto, groups, workspace } = await seedFirm(server);
  const { database, walls } = server.services;
  const opening: Edit = { type: 'group.assign', groupId: groups.Tax, userIds: [otto.userId] };
  const failed = database.write(workspace.id, async (write) => {
    await walls.change(write, [opening]);
    throw new Error('Later in the same write');
  });
  const sameBatch = database.write(workspace.id, (write) => walls.inWrite(write));
  await expect(failed).rejects.toThrow('Later');
  expect(reaches(await sameBatch, ana.userId, otto.userId)).toBe(false);

  await other.database.write(workspace.id, (write) =>
    other.walls.change(write, [{ type: 'settings.touch' }]),
  );
  expect(reaches(await walls.current(workspace.id), ana.userId, otto.userId)).toBe(false);
});

test("another process's wall binds the very next write here, and reaches subscribers", async () => {
  const { ana, ben, wall, workspace, connect } = await seedFirm(server);
  const socket = await connect(ana);
  await other.database.write(workspace.id, (write) => other.walls.change(write, [wall as Edit]));
  const { database, walls } = server.services;
  const seen = await database.write(workspace.id, (write) => walls.inWrite(write));
  expect(reaches(seen, ana.userId, ben.userId)).toBe(false);
  await socket.waitForLive('directory.changed');
});

test('an address that passed to someone else is theirs, in whichever order the two are read', () => {
  const person = {
    displayName: 'Ana',
    role: 'member',
    status: 'active',
    groupIds: NO_IDS,
    grantIds: NO_IDS,
  } as const;
  const earlier = new Draft(emptyOrganisation('workspace'));
  earlier.putPerson({ ...person, id: 'former', email: 'ana@example.com' });
  const later = new Draft(earlier.finish(1));
  later.putPerson({ ...person, id: 'next', email: 'ana@example.com' });
  later.putPerson({ ...person, id: 'former', email: 'erased' });
  expect(later.finish(2).idsByEmail.get('ana@example.com')).toBe('next');
});

test('catching up gives what a full read gives, however far behind a process is', async () => {
  const seed = Date.now() % 2 ** 30;
  const random = seededRandom(seed);
  const { workspace } = await seedFirm(server);
  const nodes = [server.services, other];

  function randomEdit({ people, groups }: Organisation): Edit {
    const userId = random.pick(people.values()).id;
    const [groupId, otherId] = [0, 1].map(() => random.pick(groups.values())?.id ?? newId());
    return random.pick<Edit>([
      {
        type: 'person.add',
        id: newId(),
        email: `${random.below(30)}@example.com`,
        displayName: 'New',
        role: 'member',
      },
      {
        type: 'person.update',
        id: userId,
        status: random.pick(['active', 'suspended']),
        displayName: newId(),
      },
      random.chance(0.2) ? { type: 'person.erase', id: userId } : { type: 'settings.touch' },
      { type: 'group.create', id: newId(), name: newId(), kind: 'ordinary' },
      random.chance(0.5)
        ? { type: 'group.delete', groupId }
        : { type: 'group.rename', groupId, name: newId() },
      { type: 'group.assign', groupId, userIds: [userId] },
      { type: random.pick(['group.assign', 'group.unassign']), groupId, userIds: [userId] },
      { type: random.pick(['grant.add', 'grant.remove']), groupId, userId },
      { type: random.pick(['separation.add', 'separation.remove']), groupIds: [groupId, otherId] },
    ]);
  }

  // The last run is longer than the journal.
  for (const length of [...Array.from({ length: 40 }, () => 1 + random.below(8)), 500]) {
    const { database, walls } = length > 8 ? server.services : random.pick(nodes);
    const attempt = () =>
      outcomeOf(
        database.write(workspace.id, async (write) =>
          walls.change(write, [randomEdit(await walls.inWrite(write))]),
        ),
      );
    await Promise.all(Array.from({ length }, attempt));
    const whole = await database.write(workspace.id, (write) => loadOrganisation(write, undefined));
    for (const node of nodes) {
      expect(contents(await node.walls.current(workspace.id)), `seed ${seed}`).toEqual(
        contents(whole),
      );
    }
  }
});
