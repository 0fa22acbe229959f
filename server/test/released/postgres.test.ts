/**
 * Starts today's server on what each release stored in PostgreSQL. If this fails, add a migration
 * and leave the recorded files as they are.
 */
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inspectInvite } from '@bulkhead/protocol/accounts';
import { verifyAudit } from '@bulkhead/protocol/adminAudit';
import { getMember } from '@bulkhead/protocol/adminMembers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { passkeysOf } from '../../src/accounts/passkeyList.ts';
import { openDatabase } from '../../src/database/database.ts';
import { loadSystem } from '../../src/documents/settings.ts';
import { replayNotes } from '../../src/restore/replay.ts';
import { reviewNotes } from '../../src/restore/reviewNotes.ts';
import { apiAt } from '../support/api.ts';
import { Authenticator } from '../support/authenticator.ts';
import { TestClock } from '../support/clock.ts';
import { createPlace, type Place, runOn } from '../support/place.ts';
import { type Postgres, startPostgres } from '../support/postgres.ts';
import { startTestServer, type TestServer } from '../support/server.ts';
import { signInByEmail } from '../support/signIn.ts';

const SCHEMA = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as line
    from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select concat_ws(' ', conrelid::regclass, pg_get_constraintdef(oid))
    from pg_constraint where connamespace = 'public'::regnamespace
  order by line`;

const schemaIn = async ({ env }: Place) =>
  (await runOn(env.DATABASE_URL!, SCHEMA)).rows.map(({ line }) => line);
const read = (name: string) => readFileSync(join(import.meta.dirname, name), 'utf8');

let postgres: Postgres;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.close());

describe.each(globSync('*.sql', { cwd: import.meta.dirname }))('%s', (name) => {
  const held = JSON.parse(read(name.replace(/sql$/, 'json')));
  const { id: workspaceId, code } = held.workspace;
  let server: TestServer;

  beforeAll(async () => {
    const place = await createPlace(postgres.url);
    await runOn(place.env.DATABASE_URL!, read(name));
    const clock = new TestClock();
    clock.offsetMs = held.writtenAt - Date.now();
    server = await startTestServer({ place, clock, env: { SERVER_SECRET: held.serverSecret } });
    return () => server.close().then(place.remove);
  });

  test('migrates to the schema that a new server gets', async ({ onTestFinished }) => {
    const fresh = await createPlace(postgres.url);
    onTestFinished(fresh.remove);
    await (await openDatabase(fresh.location, server.services)).close();
    expect(await schemaIn(server.place)).toEqual(await schemaIn(fresh));
  });

  test('its token, invite, passkey, audit log and sealed secret all still work', async () => {
    const { database, vault } = server.services;
    expect(await apiAt(server.url, held.alice.token).call(verifyAudit)).toMatchObject({
      fault: null,
    });
    const body = { workspace: code, invite: held.invite };
    expect((await apiAt(server.url).call(inspectInvite, { body })).displayName).toBe('Carol');
    const authenticator = new Authenticator(server.url, held.alice.passkey);
    const { status } = await signInByEmail(server, code, 'alice@example.com', { authenticator });
    expect(status).toBe('pending');
    const saved = await loadSystem(database.read, workspaceId);
    expect(saved?.openWith(vault)).toEqual(held.documentSystem);
  });

  test('its sealed notes still revoke', async () => {
    const { database, walls } = server.services;
    await replayNotes(server.services, workspaceId, held.notes);
    const params = { userId: held.bobId };
    expect(await apiAt(server.url, held.alice.token).call(getMember, { params })).toMatchObject({
      status: 'suspended',
      devices: [],
    });
    expect(await passkeysOf({ db: database.read, workspaceId }, held.bobId)).toEqual([]);
    const review = await database.write(workspaceId, async (write) =>
      reviewNotes(write, await walls.inWrite(write), 0),
    );
    expect(review.slice(1)).toEqual([expect.stringMatching(/put bob@example.com into Buyer$/)]);
  });
});
