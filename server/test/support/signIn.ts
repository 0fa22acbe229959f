/** A device that signs in over HTTP, step by step, as the app does. */
import {
  createChain,
  type DeviceKeys,
  generateDeviceKeys,
  publicKeysOf,
  signChallenge,
} from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import * as accounts from '@bulkhead/protocol/accounts';
import type { DevicePlatform } from '@bulkhead/protocol/accountValues';
import type { EndpointInput, EndpointOutput } from '@bulkhead/protocol/endpoint';
import { type Api, apiAt } from './api.ts';
import type { Authenticator } from './authenticator.ts';

type SignInBody = EndpointInput<typeof accounts.signIn>['body'];

export type SignedIn = EndpointOutput<typeof accounts.signIn> &
  Api & { keys: DeviceKeys; workspaceId: string; userId: string };

export interface Doorway {
  url: string;
  mail: { passcode(to: string): Promise<string> };
}

export interface Attempt {
  keys?: DeviceKeys;
  platform?: DevicePlatform;
  /** Without either, a passcode is requested and read from the mail. */
  passcode?: string;
  authenticator?: Authenticator;
}

/** A request that is ready to go, and can be changed or sent twice first. */
export interface Prepared<Body = SignInBody> {
  body: Body;
  send(changes?: Partial<Body>): Promise<SignedIn>;
}

async function begin(door: Doorway, attempt: Attempt, workspace: string, invite?: string) {
  const { authenticator, platform = 'node' } = attempt;
  const api = apiAt(door.url, undefined, authenticator && { origin: authenticator.origin });
  const keys = attempt.keys ?? (await generateDeviceKeys(nodePrimitives));
  const { challenge, passkeyOptions } = await api.call(accounts.startSignIn, {
    body: { workspace, invite },
  });
  const signature = await signChallenge(nodePrimitives, keys, challenge);
  const device = { name: 'Test device', platform, keys: publicKeysOf(keys), signature };

  async function passcodeProof(email: string) {
    if (attempt.passcode) return { method: 'passcode', passcode: attempt.passcode } as const;
    const body = invite ? { workspace, invite } : { workspace, email };
    await api.call(accounts.requestPasscode, { body });
    const passcode = await door.mail.passcode(email.trim().toLowerCase());
    return { method: 'passcode', passcode } as const;
  }

  const prepared = <Body extends SignInBody>(body: Body): Prepared<Body> => ({
    body,
    async send(changes) {
      const reply = await api.call(accounts.signIn, {
        body: { ...body, ...changes } as SignInBody,
      });
      const {
        workspace: { id: workspaceId },
        me,
      } = reply.membership;
      return { ...reply, ...apiAt(door.url, reply.token), keys, workspaceId, userId: me.id };
    },
  });
  return {
    api,
    keys,
    passkeyOptions,
    passcodeProof,
    prepared,
    fields: { workspace, challenge, device },
  };
}

export async function prepareInviteSignIn(
  door: Doorway,
  workspace: string,
  invite: string,
  attempt: Attempt = {},
): Promise<Prepared<Extract<SignInBody, { with: 'invite' }>>> {
  const step = await begin(door, attempt, workspace, invite);
  const invitee = await step.api.call(accounts.inspectInvite, { body: { workspace, invite } });
  const { entry: genesis } = await createChain(nodePrimitives, invitee, step.keys);
  const proof = attempt.authenticator
    ? {
        method: 'passkey' as const,
        registration: attempt.authenticator.create(step.passkeyOptions),
      }
    : await step.passcodeProof(invitee.email);
  return step.prepared({ with: 'invite', ...step.fields, invite, genesis, proof });
}

export async function prepareEmailSignIn(
  door: Doorway,
  workspace: string,
  email: string,
  attempt: Attempt = {},
): Promise<Prepared<Extract<SignInBody, { with: 'email' }>>> {
  const step = await begin(door, attempt, workspace);
  const proof = attempt.authenticator
    ? { method: 'passkey' as const, assertion: attempt.authenticator.get(step.passkeyOptions) }
    : await step.passcodeProof(email);
  return step.prepared({ with: 'email', ...step.fields, email, proof });
}

export const signInWithInvite = async (...attempt: Parameters<typeof prepareInviteSignIn>) =>
  (await prepareInviteSignIn(...attempt)).send();

export const signInByEmail = async (...attempt: Parameters<typeof prepareEmailSignIn>) =>
  (await prepareEmailSignIn(...attempt)).send();
