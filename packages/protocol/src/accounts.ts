/**
 * Workspace lookup, sign-in and the member's own account.
 *
 * Signing in takes `startSignIn` for a challenge, a proof (`requestPasscode`, or a passkey over
 * that challenge), then `signIn`. Later calls carry `Authorization: Bearer TOKEN`.
 */
import { z } from 'zod';
import {
  devicePlatform,
  displayName,
  emailAddress,
  inviteCode,
  passcode,
  signInMethod,
  workspaceCode,
} from './accountValues.ts';
import { deviceKeys, deviceStatus } from './devices.ts';
import { emptyReply, endpoint } from './endpoint.ts';
import { MAX_TRIAL_NOTE_CHARACTERS } from './limits/accounts.ts';
import { passkeyAssertion, passkeyOptions, passkeyRegistration } from './passkeys.ts';
import { jsonChainEntry } from './people.ts';
import { id, instant, jsonBytes } from './values.ts';
import { membership, profile, workspace } from './workspace.ts';

const challenge = jsonBytes(1, 128);

export const getServerInfo = endpoint({
  method: 'GET',
  path: '/server',
  summary: 'Say what this server offers before a workspace is chosen',
  response: z.object({ wireVersion: z.int(), acceptsTrialRequests: z.boolean() }),
});

export const lookUpWorkspace = endpoint({
  method: 'GET',
  path: '/workspace/:code',
  summary: 'Find a workspace. A reply without `id` is a pointer: ask again at `serverBaseUrl`',
  params: z.object({ code: workspaceCode }),
  response: z.union([
    workspace.extend({ methods: z.array(signInMethod) }),
    workspace.pick({ code: true, serverBaseUrl: true, deploymentMode: true }),
  ]),
});

export const requestTrial = endpoint({
  method: 'POST',
  path: '/trials',
  summary: 'Ask the provider for a trial workspace',
  body: z.object({
    organisation: displayName,
    name: displayName,
    email: emailAddress,
    note: z.string().trim().max(MAX_TRIAL_NOTE_CHARACTERS).optional(),
  }),
  response: emptyReply,
});

export const inspectInvite = endpoint({
  method: 'POST',
  path: '/sign-in/invite',
  summary: 'Read an invite without using it up',
  body: z.object({ workspace: workspaceCode, invite: inviteCode }),
  response: z.object({
    workspaceId: id,
    userId: id,
    displayName: z.string(),
    email: z.string(),
    methods: z.array(signInMethod),
    /** Redeeming it revokes the person's present devices. */
    replacesIdentity: z.boolean(),
  }),
});

export const requestPasscode = endpoint({
  method: 'POST',
  path: '/sign-in/passcode',
  summary: 'Email a passcode. The reply is the same whether or not the address has an account',
  body: z.union([
    z.object({ workspace: workspaceCode, invite: inviteCode }),
    z.object({ workspace: workspaceCode, email: emailAddress }),
  ]),
  response: emptyReply,
});

export const startSignIn = endpoint({
  method: 'POST',
  path: '/sign-in/challenge',
  summary: 'Get a challenge, and options to create a passkey (with an invite) or to use one',
  body: z.object({ workspace: workspaceCode, invite: inviteCode.optional() }),
  response: z.object({ challenge, passkeyOptions }),
});

const passcodeProof = z.object({ method: z.literal('passcode'), passcode });
const signInFields = {
  workspace: workspaceCode,
  challenge,
  device: z.object({
    name: displayName,
    platform: devicePlatform,
    keys: deviceKeys,
    /** Over the challenge. Every device signs, so it need not know whether it is returning. */
    signature: jsonBytes(64),
  }),
};

export const signIn = endpoint({
  method: 'POST',
  path: '/sign-in',
  summary: 'Sign in a first device with an invite, or a returning or further device by email',
  body: z.discriminatedUnion('with', [
    z.object({
      with: z.literal('invite'),
      ...signInFields,
      invite: inviteCode,
      genesis: jsonChainEntry,
      proof: z.discriminatedUnion('method', [
        passcodeProof,
        z.object({ method: z.literal('passkey'), registration: passkeyRegistration }),
      ]),
    }),
    z.object({
      with: z.literal('email'),
      ...signInFields,
      email: emailAddress,
      proof: z.discriminatedUnion('method', [
        passcodeProof,
        z.object({ method: z.literal('passkey'), assertion: passkeyAssertion }),
      ]),
    }),
  ]),
  response: z.object({ token: z.string(), deviceId: id, status: deviceStatus, membership }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/sign-out',
  summary: 'Void this token. A waiting device or an admin-only browser is also forgotten',
  response: emptyReply,
});

export const getMembership = endpoint({
  method: 'GET',
  path: '/account',
  summary: 'Read my workspace, its policy and my profile',
  response: membership,
});

export const updateProfile = endpoint({
  method: 'PATCH',
  path: '/account',
  summary: 'Change my name',
  body: z.object({ displayName }),
  response: profile,
});

export const startPasskeyCreation = endpoint({
  method: 'POST',
  path: '/account/passkeys/challenge',
  summary: 'Get the options for adding a passkey',
  response: z.object({ challenge, passkeyOptions }),
});

export const addPasskey = endpoint({
  method: 'POST',
  path: '/account/passkeys',
  summary: 'Add a passkey to my account',
  body: z.object({ challenge, registration: passkeyRegistration }),
  response: emptyReply,
});

const passkey = z.object({
  id,
  createdAt: instant,
  /** Of the device that added it. Null once that is no longer linked. */
  deviceName: z.string().nullable(),
});
export type Passkey = z.output<typeof passkey>;

export const listPasskeys = endpoint({
  method: 'GET',
  path: '/account/passkeys',
  summary: 'List my passkeys, oldest first',
  response: z.object({ passkeys: z.array(passkey) }),
});

export const removePasskey = endpoint({
  method: 'DELETE',
  path: '/account/passkeys/:passkeyId',
  summary: 'Remove one of my passkeys, and sign out my other admin-only browsers',
  params: z.object({ passkeyId: id }),
  response: emptyReply,
});
