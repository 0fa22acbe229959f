/**
 * Records what this release stores in PostgreSQL: `node server/test/released/write.ts`. Run it once
 * for each release, and never again for one that is out.
 */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import product from '../../../package.json' with { type: 'json' };
import { deletePasskeys } from '../../src/accounts/passkeys.ts';
import { revokeOrForgetDevice } from '../../src/devices/removal.ts';
import { saveSystem } from '../../src/documents/settings.ts';
import { sealedNotes } from '../../src/restore/replay.ts';
import { Authenticator } from '../support/authenticator.ts';
import { createPlace } from '../support/place.ts';
import { PATH, startPostgres } from '../support/postgres.ts';
import { seedWorkspace } from '../support/seed.ts';
import { startTestServer } from '../support/server.ts';
import { signInWithInvite } from '../support/signIn.ts';

const postgres = await startPostgres();
const place = await createPlace(postgres.url);
const server = await startTestServer({ place });
const { services } = server;
const { id, code, people, groupIds, change } = await seedWorkspace(server, {
  groups: { Team: ['alice', 'bob', 'carol'], Buyer: [], Seller: ['alice'] },
  admins: ['alice'],
});
const passkey = new Authenticator(server.url);
const alice = await signInWithInvite(server, code, people.alice.invite, { authenticator: passkey });
const bob = await signInWithInvite(server, code, people.bob.invite, {
  authenticator: new Authenticator(server.url),
});
const documentSystem = {
  config: {
    authType: 'token',
    baseUrl: 'https://documents.example.com',
    folderTemplate: 'Chats',
    username: 'exports',
  },
  secret: 'Only a test secret',
} as const;
await services.database.write(id, (write) => saveSystem(write, services.vault, documentSystem));

const options = ['--inserts', '--no-owner', '--no-privileges', place.env.DATABASE_URL!];
const dump = execFileSync('pg_dump', options, { env: { PATH }, encoding: 'utf8' });

// The dump lacks these, as a backup would. Admins' devices keep their notes across an upgrade.
await services.database.write(id, async (write) => {
  await revokeOrForgetDevice(services, write, bob);
  await deletePasskeys(write, bob.userId);
});
await change(
  { type: 'person.update', id: bob.userId, status: 'suspended' },
  { type: 'group.assign', groupId: groupIds.Buyer, userIds: [bob.userId] },
  { type: 'separation.add', groupIds: [groupIds.Buyer, groupIds.Seller] },
);
const held = {
  writtenAt: server.clock.now(),
  serverSecret: place.env.SERVER_SECRET,
  workspace: { id, code },
  alice: { token: alice.token, passkey: passkey.credential },
  bobId: bob.userId,
  invite: people.carol.invite,
  documentSystem,
  notes: (await sealedNotes(services, id, 0)).map(({ sealed }) => sealed),
};

const file = join(import.meta.dirname, product.version);
// Without its comments, its empty lines and the commands that only psql knows.
writeFileSync(`${file}.sql`, dump.replaceAll(/^(--.*|\\.*)?\n/gm, ''));
writeFileSync(`${file}.json`, `${JSON.stringify(held, null, 2)}\n`);
await server.close();
await place.remove();
await postgres.close();
