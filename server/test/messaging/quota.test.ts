import {
  FULL_MAILBOX_RECHECK_MS,
  MAILBOX_AUDIT_BYTES,
  MAX_WAITING_BYTES_PER_SENDER,
} from '@bulkhead/protocol/limits/traffic';
import { expect, test } from 'vitest';
import { outcomeOf } from '../support/api.ts';
import { openOffice, useServer } from './office.ts';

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
