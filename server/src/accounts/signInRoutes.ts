import * as api from '@bulkhead/protocol/accounts';
import type { SignInMethod } from '@bulkhead/protocol/accountValues';
import { isUnchained } from '../devices/queries.ts';
import { forgetDevice } from '../devices/removal.ts';
import { confirmCaller, voidTokens } from '../devices/tokens.ts';
import { type Route, route } from '../http/route.ts';
import type { CoreServices } from '../services.ts';
import { disconnect } from '../socket/live.ts';
import { workspaceByCode } from '../workspaces/workspaces.ts';
import { issueChallenge } from './challenges.ts';
import { type Invitee, readInvite } from './invites.ts';
import { mailPasscodeForInvite, mailPasscodeToAddress } from './passcodes.ts';
import { creationOptions, requestOptions } from './passkeys.ts';
import { relyingPartyFor } from './relyingParty.ts';
import { signIn } from './signIn.ts';

export const signInMethods = ({ mailer }: CoreServices): SignInMethod[] =>
  mailer ? ['passkey', 'passcode'] : ['passkey'];

const invitee = (services: CoreServices, workspaceId: string, code: string): Promise<Invitee> =>
  readInvite({ db: services.database.read, workspaceId, now: services.clock.now() }, code);

export const signInRoutes: Route[] = [
  route(api.inspectInvite, 'public', async ({ body, services }) => {
    const { id: workspaceId } = await workspaceByCode(services.database.read, body.workspace);
    const person = await invitee(services, workspaceId, body.invite);
    return { ...person, workspaceId, methods: signInMethods(services) };
  }),

  route(api.requestPasscode, 'public', async ({ body, services }) => {
    const { id } = await workspaceByCode(services.database.read, body.workspace);
    if ('invite' in body) await mailPasscodeForInvite(services, id, body.invite);
    else await mailPasscodeToAddress(services, id, body.email);
    return {};
  }),

  route(api.startSignIn, 'public', async ({ body, services, request }) => {
    const { id, name } = await workspaceByCode(services.database.read, body.workspace);
    const challenge = issueChallenge(services, id);
    const relyingParty = relyingPartyFor(services.config, request.headers.origin);
    const ceremony = { challenge, relyingParty };
    const passkeyOptions = body.invite
      ? await creationOptions(ceremony, name, await invitee(services, id, body.invite))
      : await requestOptions(ceremony);
    return { challenge, passkeyOptions };
  }),

  route(api.signIn, 'public', ({ body, services, request }) =>
    signIn(services, relyingPartyFor(services.config, request.headers.origin), body),
  ),

  route(api.signOut, 'anyDevice', ({ caller, services }) =>
    services.database.write(caller.workspaceId, async (write) => {
      const { userId, deviceId, deviceStatus: status } = await confirmCaller(write, caller);
      const device = { id: deviceId, userId, status };
      if (isUnchained(device)) await forgetDevice(services, write, device);
      else await voidTokens(write, { userId, deviceId });
      disconnect(write, { deviceIds: [deviceId] }, 'unauthenticated');
      return {};
    }),
  ),
];
