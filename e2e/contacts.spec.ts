import { getContact } from '@bulkhead/protocol/directory';
import { getPersonKeys } from '@bulkhead/protocol/people';
import { apiAt } from '../server/test/support/api.ts';
import { seedDevice, seedWorkspace } from '../server/test/support/seed.ts';
import { expect, test } from './support/fixtures.ts';
import { openTab, row, shown } from './support/screens.ts';
import { photograph } from './support/screenshots.ts';
import { OPEN_POLICY } from './support/workspaces.ts';

test('acceptance 3: someone outside my groups is not listed, and the API refuses them', async ({
  server,
  join,
}) => {
  const { people } = await seedWorkspace(server, {
    groups: { Litigation: ['alice', 'bob'], Tax: ['alice', 'dana'], Mergers: ['carol'] },
    policy: OPEN_POLICY,
  });
  await Promise.all(
    [people.bob, people.carol, people.dana].map((person) => seedDevice(server, person)),
  );
  const alice = await join(people.alice);

  const listing = alice.waitForRequest('**/directory/search');
  await openTab(alice, 'Contacts');
  await expect(row(alice, 'Bob')).toBeVisible();
  await expect(row(alice, 'Dana')).toBeVisible();
  await expect(alice.getByRole('heading')).toHaveText(['Contacts', 'Litigation', 'Tax']);
  await expect(alice.getByText('Carol')).toHaveCount(0);
  await photograph(alice, 'contacts');
  await alice.getByRole('searchbox').fill('carol');
  await expect(shown(alice, 'No matches')).toBeVisible();

  const authorization = (await (await listing).headerValue('authorization'))!;
  const api = apiAt(server.url, undefined, { authorization });
  for (const endpoint of [getContact, getPersonKeys]) {
    expect((await api.fetch(endpoint, { params: { userId: people.bob.id } })).status).toBe(200);
    expect((await api.fetch(endpoint, { params: { userId: people.carol.id } })).status).toBe(403);
  }
});
