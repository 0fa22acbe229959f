import {
  getContact,
  listBroadcastTargets,
  listContactGroups,
  searchContacts,
} from '@bulkhead/protocol/directory';
import { watchPresence } from '@bulkhead/protocol/frames';
import {
  claimPrekeys,
  getPersonKeys,
  lookUpPeople,
  uploadPrekeys,
} from '@bulkhead/protocol/people';
import { generatePrekey } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { seedDevices, seedWorkspace } from '../support/seed.ts';
import { firmsOnOneServer } from './firm.ts';

const newFirm = firmsOnOneServer();
const namesFor = async (device, body = {}) =>
  (await device.call(searchContacts, { body })).items.map(({ displayName }) => displayName);

test('the API lists nobody whom the screens hide, and uses up none of their prekeys', async () => {
  const { ana, otto, connect } = await newFirm();
  const { id, bytes } = await generatePrekey(nodePrimitives, otto.keys, 'one_time');
  await otto.call(uploadPrekeys, { body: { oneTime: [{ id, bytes }] } });
  const { userId, deviceId } = otto;

  const attempts = [
    () => ana.call(getContact, { params: { userId } }),
    () => ana.call(getPersonKeys, { params: { userId } }),
    () => ana.call(claimPrekeys, { body: { deviceIds: [deviceId] } }),
    async () => (await connect(ana)).request(watchPresence, { userId }),
  ];
  for (const attempt of attempts) expect(await outcomeOf(attempt())).toBe('forbidden');
  expect(await ana.call(lookUpPeople, { body: { userIds: [userId] } })).toEqual({ people: [] });
  expect(await ana.call(searchContacts, { body: { search: 'otto' } })).toEqual({
    items: [],
    total: 0,
    next: null,
  });
  expect(await otto.call(uploadPrekeys, { body: { oneTime: [] } })).toEqual({ oneTimeCount: 1 });
});

test('a contact shows only the groups that we share, and counts leave out those behind a wall', async () => {
  const { ana, cleo, groups, apply, wall } = await newFirm();
  const profile = await cleo.call(getContact, { params: { userId: ana.userId } });
  expect(profile.groups).toEqual([{ id: groups.Tax, name: 'Tax' }]);
  await apply(wall, { type: 'grant.add', groupId: groups.Everyone, userId: ana.userId });
  expect((await ana.call(listContactGroups)).groups).toMatchObject([
    { name: 'Buy', contactCount: 0 },
    { name: 'Tax', contactCount: 1 },
  ]);
  expect((await ana.call(listBroadcastTargets)).groups).toMatchObject([
    { name: 'Everyone', recipientCount: 3 },
  ]);
  expect(await outcomeOf(namesFor(ana, { groupId: groups.Everyone }))).toBe('forbidden');
});

test('the picker narrows as people are chosen', async () => {
  const { ana, cleo, apply, wall } = await newFirm();
  expect(await namesFor(cleo, { chosenIds: [ana.userId] })).toEqual(['Ben']);
  await apply(wall);
  expect(await namesFor(cleo)).toEqual(['Ana', 'Ben']);
  expect(await namesFor(cleo, { chosenIds: [ana.userId] })).toEqual([]);
});

test('search ignores case and accents, and pages neither skip nor repeat when the list changes', async () => {
  const { server } = await newFirm();
  const names = Array.from({ length: 12 }, (_, index) => `p${10 + index}`);
  const workspace = await seedWorkspace(server, { groups: { All: ['me', ...names] } });
  const { me } = await seedDevices(server, workspace.people);
  const first = await me.call(searchContacts, { body: { limit: 5 } });
  await workspace.change({
    type: 'person.update',
    id: first.items[0].id,
    displayName: 'Aloïs Müller',
  });
  await workspace.change({ type: 'person.update', id: first.items[4].id, status: 'suspended' });
  expect(await namesFor(me, { cursor: first.next })).toEqual(
    names.slice(5).map((name) => name.toUpperCase()),
  );
  expect(await namesFor(me, { search: ' MULLER  alois' })).toEqual(['Aloïs Müller']);
  expect(await namesFor(me, { search: '%' })).toEqual([]);
});

test('a change is announced to the groups that it touches, and to nobody behind a wall', async () => {
  const { ana, otto, connect, apply, wall } = await newFirm();
  const [near, far] = await Promise.all([connect(ana), connect(otto)]);
  await apply(wall);
  await near.waitForLive('directory.changed');
  await far.settle();
  expect(far.liveOf('directory.changed')).toEqual([]);
});
