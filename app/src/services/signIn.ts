/** The engine's sign-in steps, with their failures worded for these screens. */
import type { Engine, Passkeys, SignInIdentifier } from '@bulkhead/client';
import type { SignInMethod } from '@bulkhead/protocol/accountValues';
import { isRefusal } from '@bulkhead/protocol/errors';
import { t } from '../translations';
import { Problem } from '../utils/errors';
import { passkeys } from './platform/passkeys';

/** Who is signing in, and how they may prove it. */
export interface Applicant {
  identifier: SignInIdentifier;
  email: string;
  methods: SignInMethod[];
  /** Known only from an invite. */
  displayName?: string;
  replacesIdentity?: boolean;
}

export async function findWorkspace(engine: Engine, code: string, server: string): Promise<void> {
  try {
    await engine.account.chooseWorkspace(code.trim().toLowerCase(), server);
  } catch (error) {
    throw isRefusal(error, 'not_found') ? new Problem(t('signIn.workspace.unknown')) : error;
  }
}

export const applicantByInvite = async (engine: Engine, invite: string): Promise<Applicant> => ({
  ...(await engine.account.inspectInvite(invite)),
  identifier: { invite },
});

export const applicantByEmail = (engine: Engine, email: string): Applicant => ({
  identifier: { email },
  email,
  methods: engine.account.signInMethods(),
});

function passkeyFailed(): never {
  throw new Problem(t('signIn.passkeyFailed'));
}

/** Platforms report a cancelled prompt and a missing passkey alike, so both get one message. */
export const passkeyPrompts: Passkeys = {
  create: (options) => passkeys.create(options).catch(passkeyFailed),
  get: (options) => passkeys.get(options).catch(passkeyFailed),
};
