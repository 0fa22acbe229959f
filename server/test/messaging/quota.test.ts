import { setRetention } from '@bulkhead/protocol/frames';
import {
  FULL_MAILBOX_RECHECK_MS,
  MAILBOX_AUDIT_BYTES,
  MAX_WAITING_BYTES_PER_SENDER,
} from '@bulkhead/protocol/limits/traffic';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { connect, openOffice, setMembers, useServer } from './office.ts';

const server = useServer();

test('a full mailbox is found whichever send is measured, and holds up no other', async () => {
  const { alice, bob, carol } = await openOffice(server(), {
    groups: { legal: ['alice', 'bob', 'carol'] },
  });
  const { database, messaging } = server().services;
  const { workspaceId, userId: senderId } = alice;
  const send = (deviceIds: string[], bytes: number) =>
    outcomeOf(
      database.write(workspaceId, (write) =>
        messaging.quota.requireBytes(write, senderId, deviceIds, bytes),
      ),
    );
  const frame = new Uint8Array(MAX_WAITING_BYTES_PER_SENDER + 1);
  await database.write(workspaceId, ({ db }) =>
    db
      .insertInto('mail')
      .values({ workspaceId, senderId, deviceId: bob.deviceId, seq: 1, kind: 'control', frame })
      .execute(),
  );

  expect(await send([bob.deviceId], 1)).toBe('accepted');
  expect(await send([], MAILBOX_AUDIT_BYTES)).toBe('accepted');
  expect(await send([bob.deviceId], 1)).toBe('mailbox_full');
  expect(await send([carol.deviceId], 1)).toBe('accepted');
  await database.write(workspaceId, ({ db }) => db.deleteFrom('mail').execute());
  server().clock.advance(FULL_MAILBOX_RECHECK_MS);
  expect(await send([bob.deviceId], 1)).toBe('accepted');
});

test("a manager's changes count towards it, until they remove whoever is absent", async () => {
  const { alice, bob, carol } = await openOffice(server(), {
    groups: { legal: ['alice', 'bob', 'carol'] },
  });
  const { database, messaging } = server().services;
  const { workspaceId, userId } = alice;
  const first = await setMembers(alice, [alice, bob]);
  await bob.socket.close();
  // As though that one entry had been thousands.
  await database.write(workspaceId, async (write) => {
    const frame = new Uint8Array(MAX_WAITING_BYTES_PER_SENDER + 1);
    await write.db
      .updateTable('mail')
      .set({ frame })
      .where('deviceId', '=', bob.deviceId)
      .execute();
    await messaging.quota.requireBytes(write, userId, [], MAILBOX_AUDIT_BYTES);
  });

  const timer = { chatId: first.chatId, retentionSeconds: 3600 };
  expect([
    await outcomeOf(setMembers(alice, [alice, bob, carol], first)),
    await outcomeOf(setMembers(alice, [alice, bob])),
    await outcomeOf(alice.socket.request(setRetention, timer)),
    await outcomeOf(setMembers(carol, [carol, bob])),
    await outcomeOf(setMembers(alice, [alice, carol], first)),
  ]).toEqual(['mailbox_full', 'mailbox_full', 'mailbox_full', 'accepted', 'accepted']);
  await database.write(workspaceId, ({ db }) => db.deleteFrom('mail').execute());
});

test('a wall does not drop the changes that wait', async () => {
  const { alice, bob, workspace } = await openOffice(server(), {
    groups: { legal: ['alice', 'bob'] },
  });
  await bob.socket.close();
  const { bytes } = await setMembers(alice, [alice, bob]);
  const groupId = workspace.groupIds.legal;
  await workspace.change({ type: 'group.unassign', groupId, userIds: [alice.userId] });
  await connect(server(), bob);
  expect(bob.socket.mailOf('chat.roster')[0]!.entry).toEqual(Buffer.from(bytes));
});
