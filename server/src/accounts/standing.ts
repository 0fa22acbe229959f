/** What suspension, removal, erasure and the browser policy do to sign-ins, in the same write. */
import { Refusal } from '@bulkhead/protocol/errors';
import type { Write } from '../database/write.ts';
import { deleteIdentity } from '../devices/chains.ts';
import { devicesOf, isUnchained } from '../devices/queries.ts';
import { type DeviceServices, forgetDevice, removeDevice } from '../devices/removal.ts';
import { voidTokens } from '../devices/tokens.ts';
import { eraseNotesOn, noteLosses, noteRevokedDevices } from '../restore/notes.ts';
import type { OrganisationChange, PersonChange } from '../walls/change.ts';
import { isErased } from '../walls/edits.ts';
import { isActiveAdmin } from '../walls/organisation.ts';
import { withdrawInvite, withdrawInvitesShownTo } from './invites.ts';
import { deletePasskeys } from './passkeys.ts';

async function closeAccount(services: DeviceServices, write: Write, userId: string): Promise<void> {
  for (const device of await devicesOf(write, userId)) await removeDevice(services, write, device);
  await withdrawInvite(write, userId);
  await deletePasskeys(write, userId);
  await write.db
    .deleteFrom('passcodes')
    .where((row) => row.and({ workspaceId: write.workspaceId, userId }))
    .execute();
}

async function followPerson(
  services: DeviceServices,
  write: Write,
  { id: userId, before, after }: PersonChange,
): Promise<void> {
  if (!before) return;
  const became = after.status === before.status ? null : after.status;
  if (became === 'suspended') await voidTokens(write, { userId });
  if (became === 'removed') await closeAccount(services, write, userId);
  // Nameless devices and their void tokens stay, so that one that was offline still wipes itself.
  if (isErased(after)) {
    await deleteIdentity(write, userId);
    await eraseNotesOn(write, userId);
  }
  if (isActiveAdmin(before) && !isActiveAdmin(after)) await withdrawInvitesShownTo(write, userId);
  if (before.role === 'admin' && after.role !== 'admin') {
    const consoles = (await devicesOf(write, userId)).filter(({ status }) => status === 'console');
    for (const device of consoles) await forgetDevice(services, write, device);
  }
}

/** With browsers limited, an admin gets in by a passkey or on a phone that is already linked. */
async function requireWayIn({ db, workspaceId }: Write): Promise<void> {
  const admin = await db
    .selectFrom('users')
    .leftJoin('passkeys', 'passkeys.userId', 'users.id')
    .leftJoin('devices', (join) =>
      join
        .onRef('devices.workspaceId', '=', 'users.workspaceId')
        .onRef('devices.userId', '=', 'users.id')
        .on('devices.status', '=', 'active'),
    )
    .select('users.id')
    .where('users.workspaceId', '=', workspaceId)
    .where('users.role', '=', 'admin')
    .where('users.status', '=', 'active')
    .where((row) => row('credentialId', 'is not', null).or('devices.id', 'is not', null))
    .executeTakeFirst();
  if (admin) return;
  throw new Refusal('passkey_required', 'No admin could sign in afterwards. Add a passkey first.');
}

/** Under the policy no browser is a chat device, and without it none is an admin-only one. */
async function followBrowserPolicy(
  services: DeviceServices,
  write: Write,
  isAdminOnly: boolean,
): Promise<void> {
  const browsers = await write.db
    .selectFrom('devices')
    .select(['id', 'userId', 'status'])
    .where((row) => row.and({ workspaceId: write.workspaceId, platform: 'web' }))
    .execute();
  for (const browser of isAdminOnly ? browsers : browsers.filter(isUnchained)) {
    await removeDevice(services, write, browser);
    if (browser.status === 'active') await noteRevokedDevices(write, browser.userId);
  }
  if (isAdminOnly && browsers.some(({ status }) => status === 'active')) await requireWayIn(write);
}

export async function followStanding(
  services: DeviceServices,
  write: Write,
  change: OrganisationChange,
): Promise<void> {
  const { people, before, after } = change;
  await noteLosses(write, change);
  for (const person of people) await followPerson(services, write, person);
  if (after.policy.browsersAdminOnly !== before.policy.browsersAdminOnly) {
    await followBrowserPolicy(services, write, after.policy.browsersAdminOnly);
  }
}
