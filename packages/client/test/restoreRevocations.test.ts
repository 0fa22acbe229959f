/** What was revoked after the backup, and comes back to the server on an admin's device. */
import { REVOCATION_POLL_MS } from '@bulkhead/protocol/limits/restore';
import { devicesOf } from '@bulkhead/server/devices/queries';
import { revokeOrForgetDevice } from '@bulkhead/server/devices/removal';
import { Authenticator } from '@bulkhead/server/testing/authenticator';
import { signInWithInvite } from '@bulkhead/server/testing/signIn';
import { expect, test } from 'vitest';
import { revocationNotes } from '../src/restore/revocationNotes.ts';
import type { TestDevice } from './support/device.ts';
import { reinvited } from './support/invites.ts';
import { firm } from './support/restorableFirm.ts';

async function watchedFirm() {
  const office = await firm();
  const { server, workspace } = office;
  const scope = () => ({ db: server.services.database.read, workspaceId: workspace.id });
  const rows = (table: 'revocationNotes' | 'returnedNotes' | 'passkeys') =>
    scope().db.selectFrom(table).selectAll().execute();
  let [backedUp, noted] = [0, 0];
  return {
    ...office,
    rows,
    async backUp() {
      backedUp = (await rows('revocationNotes')).length;
      await office.backUp();
    },
    async collectOn(admin: TestDevice) {
      noted = (await rows('revocationNotes')).length;
      const held = () => (
        admin.clock.advance(REVOCATION_POLL_MS),
        admin.store().range(revocationNotes)
      );
      await expect.poll(held).toHaveLength(noted);
    },
    allReturned: () => expect.poll(() => rows('returnedNotes')).toHaveLength(noted - backedUp),
    activeIdsOf: async (userId: string) =>
      (await devicesOf(scope(), userId)).flatMap(({ id, status }) =>
        status === 'active' ? id : [],
      ),
    revoke: ({ userId, deviceId }: TestDevice) =>
      server.services.database.write(workspace.id, (write) =>
        revokeOrForgetDevice(server.services, write, { userId, deviceId }),
      ),
  };
}

test('removals, suspensions, departures, devices and passkeys stay revoked', async () => {
  const { alice, bob: lost, world, server, workspace, ...operator } = await watchedFirm();
  const { bob, carol, dave } = workspace.people;
  const { invite } = await reinvited(server, dave);
  await signInWithInvite(server, workspace.code, invite, {
    authenticator: new Authenticator(server.url),
  });
  await operator.backUp();
  const phoneId = (await world.link(lost)).deviceId;
  await operator.revoke(lost);
  await world.join(workspace, await reinvited(server, dave));
  await workspace.change(
    { type: 'person.update', id: carol.id, status: 'removed' },
    { type: 'person.update', id: bob.id, status: 'suspended' },
    { type: 'group.unassign', groupId: workspace.groupIds.Team, userIds: [dave.id] },
  );
  await operator.collectOn(alice);

  await operator.loseAndRestore();
  expect(await operator.rows('passkeys')).toHaveLength(1);
  await operator.signInAgain(alice);
  await operator.allReturned();
  const review = await operator.release();
  expect(review.split('\n').filter((line) => line.includes('@'))).toEqual([
    'alice@example.com\tadmin\tactive\tTeam',
    'bob@example.com\tmember\tsuspended\tTeam',
    'dave@example.com\tmember\tactive\t',
  ]);
  expect(await operator.activeIdsOf(bob.id)).toEqual([phoneId]);
  expect(await operator.activeIdsOf(dave.id)).toEqual([]);
  expect(await operator.rows('passkeys')).toEqual([]);
});

test('a stolen device that returns first loses what it linked', async () => {
  const { alice, carol: stolen, world, workspace, ...operator } = await watchedFirm();
  await operator.backUp();
  stolen.wire.setOnline(false);
  await operator.revoke(stolen);
  await operator.collectOn(alice);
  await Promise.all([alice.stop(), stolen.stop()]);

  await operator.loseAndRestore();
  await operator.release('--confirm');
  await operator.comeBack(stolen);
  await world.link(stolen);
  await operator.comeBack(alice);
  await operator.allReturned();
  expect(await operator.activeIdsOf(workspace.people.carol.id)).toEqual([]);
});

test('a later admin brings the notes too, and one that the rules refuse is left to the operator', async () => {
  const { bob, workspace, ...operator } = await watchedFirm();
  await operator.backUp();
  await workspace.change(
    { type: 'person.update', id: bob.userId, role: 'admin' },
    { type: 'person.update', id: workspace.people.alice.id, status: 'removed' },
  );
  await operator.collectOn(bob);

  await operator.loseAndRestore();
  await operator.signInAgain(bob);
  await operator.allReturned();
  expect(await operator.release()).toContain(
    '(last_admin), and left to you: remove alice@example.com',
  );
});
