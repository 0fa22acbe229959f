import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import { revokeOrForgetDevice } from '@bulkhead/server/devices/removal';
import { expect, test } from 'vitest';
import { setUp } from './support/setUp.ts';

test('a device takes the place of one that an admin revoked from a full account', async () => {
  const { world, server, workspace, alice, bob } = await setUp({
    groups: { Team: ['alice', 'bob'] },
  });
  let last = alice;
  for (let count = 1; count < MAX_DEVICES_PER_PERSON; count++) last = await world.link(alice);
  const { userId, deviceId } = last;
  await server.services.database.write(workspace.id, (write) =>
    revokeOrForgetDevice(server.services, write, { userId, deviceId }),
  );

  const replacement = await world.link(alice);
  const chatId = await replacement.chats.createGroup('Deal', [bob.userId]);
  await replacement.say(chatId, 'hello');
  await bob.sees(chatId, 'hello');
  expect(await replacement.engine.devices.list()).toHaveLength(MAX_DEVICES_PER_PERSON);
});
