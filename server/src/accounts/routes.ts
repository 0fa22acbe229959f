import * as api from '@bulkhead/protocol/accounts';
import { PROFILE_EDIT_RATE } from '@bulkhead/protocol/limits/accounts';
import { asCaller } from '../devices/tokens.ts';
import { type Route, route } from '../http/route.ts';
import { membershipOf, profileOf } from '../workspaces/membership.ts';
import { checkChallenge, issueChallenge } from './challenges.ts';
import { passkeysOf, removePasskey } from './passkeyList.ts';
import { creationOptions, registerPasskey } from './passkeys.ts';
import { relyingPartyFor } from './relyingParty.ts';

export const accountRoutes: Route[] = [
  route(api.getMembership, 'account', async ({ caller, services }) =>
    membershipOf(services, await services.walls.current(caller.workspaceId), caller.userId),
  ),

  route(
    api.updateProfile,
    'account',
    ({ body: { displayName }, caller, services }) =>
      asCaller(services, caller, async (write) => {
        const edit = { type: 'person.update', id: caller.userId, displayName } as const;
        const { after } = await services.walls.change(write, [edit]);
        return profileOf(after, caller.userId);
      }),
    { rate: PROFILE_EDIT_RATE },
  ),

  route(api.startPasskeyCreation, 'account', async ({ caller, services, request }) => {
    const organisation = await services.walls.current(caller.workspaceId);
    const { workspace, me } = await membershipOf(services, organisation, caller.userId);
    const challenge = issueChallenge(services, caller.deviceId);
    const relyingParty = relyingPartyFor(services.config, request.headers.origin);
    const person = { ...me, userId: me.id };
    const passkeyOptions = await creationOptions(
      { challenge, relyingParty },
      workspace.name,
      person,
    );
    return { challenge, passkeyOptions };
  }),

  route(api.addPasskey, 'account', ({ body, caller, services, request }) =>
    asCaller(services, caller, async (write) => {
      const { challenge, registration } = body;
      const spendChallenge = await checkChallenge(
        write,
        services.vault,
        caller.deviceId,
        challenge,
      );
      const relyingParty = relyingPartyFor(services.config, request.headers.origin);
      await registerPasskey(write, { challenge, relyingParty }, caller, registration);
      await spendChallenge();
      return {};
    }),
  ),

  route(api.listPasskeys, 'account', async ({ caller: { workspaceId, userId }, services }) => ({
    passkeys: await passkeysOf({ db: services.database.read, workspaceId }, userId),
  })),

  route(
    api.removePasskey,
    'account',
    async ({ params, caller, services }) => {
      await asCaller(services, caller, (write) =>
        removePasskey(services, write, caller, params.passkeyId),
      );
      return {};
    },
    // Each removal sends a note to every admin's device.
    { rate: PROFILE_EDIT_RATE },
  ),
];
