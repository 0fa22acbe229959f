/** The sign-in calls. Nothing here changes the account's state. */
import {
  createChain,
  generateDeviceKeys,
  publicKeysOf,
  signChallenge,
  type DeviceKeys,
} from '@bulkhead/crypto';
import * as accounts from '@bulkhead/protocol/accounts';
import type { SignInMethod } from '@bulkhead/protocol/accountValues';
import type { EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { passkeyAssertion, passkeyRegistration } from '@bulkhead/protocol/passkeys';
import type { Workspace } from '@bulkhead/protocol/workspace';
import { secureBaseUrl } from '../connection/address.ts';
import { Api } from '../connection/api.ts';
import type { Core } from '../context.ts';
import type { SignInProof } from '../engineInterface.ts';
import type { Keyring } from './records.ts';

export type HeldKeys = Pick<Keyring, 'device' | 'createdIdentity'>;
export type SignInReply = EndpointOutput<typeof accounts.signIn> & HeldKeys;

export async function lookUpWorkspace(
  code: string,
  lookupUrl: string,
): Promise<{ workspace: Workspace; methods: SignInMethod[] }> {
  const ask = (baseUrl: string): Promise<EndpointOutput<typeof accounts.lookUpWorkspace>> =>
    Api.anonymous(baseUrl).call(accounts.lookUpWorkspace, { params: { code: code.trim() } });
  let found = await ask(lookupUrl);
  if (!('methods' in found)) found = await ask(found.serverBaseUrl);
  if (!('methods' in found)) throw new Refusal('not_found');
  const { methods, ...workspace } = found;
  return {
    workspace: { ...workspace, serverBaseUrl: secureBaseUrl(workspace.serverBaseUrl) },
    methods,
  };
}

async function introduce(
  { primitives, platform }: Core,
  device: DeviceKeys,
  challenge: Uint8Array,
): Promise<EndpointInput<typeof accounts.signIn>['body']['device']> {
  const signature = await signChallenge(primitives, device, challenge);
  return { ...platform.device, keys: publicKeysOf(device), signature };
}

/** `remember` saves the new keys before the server can take them, and forgets them if it refuses. */
export async function signInWithInvite(
  core: Core,
  workspace: string,
  invite: string,
  proof: SignInProof,
  remember: (keyring: Keyring | null) => Promise<void>,
): Promise<SignInReply> {
  const { primitives, api } = core;
  const body = { workspace, invite };
  const { workspaceId, userId, email } = await api.call(accounts.inspectInvite, { body });
  const { challenge, passkeyOptions } = await api.call(accounts.startSignIn, { body });
  const shown =
    'passcode' in proof
      ? { method: 'passcode' as const, passcode: proof.passcode }
      : {
          method: 'passkey' as const,
          registration: passkeyRegistration.parse(await proof.passkeys.create(passkeyOptions)),
        };
  const device = await generateDeviceKeys(primitives);
  const { entry: genesis, state } = await createChain(primitives, { workspaceId, userId }, device);
  const createdIdentity = state.identityKey;
  await remember({ device, createdIdentity, workspaceId, userId, email });
  try {
    const introduction = await introduce(core, device, challenge);
    const reply = await api.call(accounts.signIn, {
      body: { with: 'invite', ...body, challenge, genesis, proof: shown, device: introduction },
    });
    return { ...reply, device, createdIdentity };
  } catch (error) {
    if (isRefusal(error)) await remember(null);
    throw error;
  }
}

export async function signInWithEmail(
  core: Core,
  workspace: string,
  email: string,
  proof: SignInProof,
  { device, createdIdentity }: HeldKeys,
): Promise<SignInReply> {
  const { api } = core;
  const { challenge, passkeyOptions } = await api.call(accounts.startSignIn, {
    body: { workspace },
  });
  const shown =
    'passcode' in proof
      ? { method: 'passcode' as const, passcode: proof.passcode }
      : {
          method: 'passkey' as const,
          assertion: passkeyAssertion.parse(await proof.passkeys.get(passkeyOptions)),
        };
  const introduction = await introduce(core, device, challenge);
  const reply = await api.call(accounts.signIn, {
    body: { with: 'email', workspace, email, challenge, proof: shown, device: introduction },
  });
  return { ...reply, device, createdIdentity };
}
