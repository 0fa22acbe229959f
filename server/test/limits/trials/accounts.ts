import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { appendToChain } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import * as api from '@bulkhead/protocol/accounts';
import * as deviceApi from '@bulkhead/protocol/devices';
import { inviteMember } from '@bulkhead/protocol/adminMembers';
import { HOUR_MS } from '@bulkhead/protocol/limits/units';
import { uploadPrekeys } from '@bulkhead/protocol/people';
import { WHOLE_SERVER } from '../../../src/database/database.ts';
import { newId } from '../../../src/secrets.ts';
import { inSlices } from '../../../src/walls/slices.ts';
import { apiAt } from '../../support/api.ts';
import { Authenticator } from '../../support/authenticator.ts';
import { seedWorkspace } from '../../support/seed.ts';
import { signInByEmail } from '../../support/signIn.ts';
import type { Arena } from '../arena.ts';
import { announceGigabyte } from '../rawHttp.ts';
import { counted, rated, sized, text, times, type Trials } from '../trial.ts';

const ONE_BYTE = Uint8Array.of(1);
const PROSPECT = { organisation: 'Example LLP', name: 'Pat', email: 'pat@example.com', note: '' };

async function requestTrial({ server }: Arena, note = '') {
  await server.advance(HOUR_MS);
  return apiAt(server.url).call(api.requestTrial, { body: { ...PROSPECT, note } });
}

async function addPasskey({ server, alice }: Arena, spoil = (registration) => registration) {
  const { challenge, passkeyOptions } = await alice.call(api.startPasskeyCreation);
  const registration = spoil(new Authenticator(server.url).create(passkeyOptions));
  return alice.call(api.addPasskey, { body: { challenge, registration } });
}

const uploadOneTime = ({ alice }: Arena, count: number, size: number) =>
  alice.call(uploadPrekeys, {
    body: { oneTime: times(count, () => ({ id: newId(), bytes: randomBytes(size) })) },
  });

export const accountTrials: Trials = {
  MAX_NAME_CHARACTERS: sized('invalid_request', ({ alice }, length) =>
    alice.call(api.updateProfile, { body: { displayName: text(length) } }),
  ),
  MAX_EMAIL_CHARACTERS: sized('invalid_request', ({ alice }, length) => {
    const email = '@example.com'.padStart(length, 'x');
    return alice.call(inviteMember, { body: { email, role: 'member', groupIds: [] } });
  }),
  MAX_PUSH_TOKEN_CHARACTERS: sized('invalid_request', ({ alice }, length) =>
    alice.call(deviceApi.setPushToken, { body: { pushToken: text(length) } }),
  ),
  MAX_WORKSPACE_CODE_CHARACTERS: sized(
    'invalid_request',
    ({ alice }, length) => alice.call(api.lookUpWorkspace, { params: { code: text(length) } }),
    { prepare: ({ server }, length) => seedWorkspace(server, { code: text(length) }) },
  ),
  MAX_SECRET_CHARACTERS: sized(
    'invalid_request',
    ({ alice }, length, { code, people }) =>
      alice.call(api.inspectInvite, {
        body: { workspace: code, invite: people.erin.invite.padEnd(length) },
      }),
    { prepare: ({ server }) => seedWorkspace(server, { people: ['erin'] }) },
  ),
  MAX_TRIAL_NOTE_CHARACTERS: sized(
    'invalid_request',
    (arena, length) => requestTrial(arena, text(length)),
    { isHosted: true },
  ),
  MAX_WAITING_TRIAL_REQUESTS: counted(
    'unavailable',
    async (arena, count) => {
      const rows = times(count, () => ({ ...PROSPECT, id: newId(), createdAt: 0 }));
      await arena.server.services.database.write(WHOLE_SERVER, async ({ db }) => {
        await db.deleteFrom('trialRequests').execute();
        await inSlices(rows, (slice) => db.insertInto('trialRequests').values(slice).execute());
      });
      return () => requestTrial(arena);
    },
    { isHosted: true },
  ),
  MAX_PASSKEYS_PER_PERSON: counted('too_many_passkeys', async (arena, count) => {
    for (let held = 0; held < count; held++) await addPasskey(arena);
    return () => addPasskey(arena);
  }),
  MAX_PASSKEY_ID_CHARACTERS: sized(
    'invalid_request',
    (arena, length) => addPasskey(arena, (passkey) => ({ ...passkey, id: text(length) })),
    { within: 'passkey_not_valid' },
  ),
  MAX_PASSKEY_PART_CHARACTERS: sized('invalid_request', (arena, length) =>
    addPasskey(arena, ({ response, ...passkey }) => {
      const json = String(Buffer.from(response.clientDataJSON, 'base64url'));
      const clientDataJSON = Buffer.from(json.padEnd(Math.ceil(length * 0.75))).toString(
        'base64url',
      );
      return { ...passkey, response: { ...response, clientDataJSON } };
    }),
  ),
  MAX_CHAIN_ENTRY_BYTES: sized(
    'invalid_request',
    ({ alice, alice: { deviceId } }, size) =>
      alice.call(deviceApi.revokeDevice, {
        params: { deviceId },
        body: { entry: new Uint8Array(size) },
      }),
    { within: 'invalid_chain_entry' },
  ),
  MAX_HANDOVER_BYTES: sized(
    'invalid_request',
    async ({ alice }, size, { tablet, entry }) => {
      const handover = randomBytes(size);
      const params = { deviceId: tablet.deviceId };
      // JSON would first spell a Buffer out as an array of millions of numbers.
      const body = { entry, handover: new Uint8Array(handover), cursor: 0 };
      await alice.call(deviceApi.approveDevice, { params, body });
      const fetched = await (await tablet.fetch(deviceApi.getHandover)).json();
      assert(fetched.handover === handover.toString('base64url'));
    },
    {
      async prepare({ server, workspace, alice }) {
        const tablet = await signInByEmail(server, workspace.code, 'alice@example.com');
        const addition = { kind: 'add', device: tablet.keys } as const;
        return {
          tablet,
          ...(await appendToChain(nodePrimitives, alice.chain, alice.keys, addition)),
        };
      },
      far: (arena, { tablet }) =>
        announceGigabyte(arena, { method: 'POST', path: `/devices/${tablet.deviceId}/approval` }),
    },
  ),
  MAX_PREKEY_BYTES: sized('invalid_request', (arena, size) => uploadOneTime(arena, 1, size)),
  MAX_ONE_TIME_PREKEYS: sized('invalid_request', (arena, count) => uploadOneTime(arena, count, 99)),
  APPROVAL_RATE: rated(
    (actor) =>
      actor.call(deviceApi.approveDevice, {
        params: { deviceId: newId() },
        body: { entry: ONE_BYTE, handover: ONE_BYTE, cursor: 0 },
      }),
    { within: 'forbidden' },
  ),
  PROFILE_EDIT_RATE: rated((actor) =>
    actor.call(api.updateProfile, { body: { displayName: newId() } }),
  ),
};
