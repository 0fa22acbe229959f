import { generateDeviceKeys } from '@bulkhead/crypto';
import * as accounts from '@bulkhead/protocol/accounts';
import { isRefusal, Refusal } from '@bulkhead/protocol/errors';
import { passkeyRegistration } from '@bulkhead/protocol/passkeys';
import type { Workspace } from '@bulkhead/protocol/workspace';
import { Api } from '../connection/api.ts';
import type { Core } from '../context.ts';
import type { AccountApi, SignInProof } from '../engineInterface.ts';
import type { AccountKeeper } from './keeper.ts';
import { lookUpWorkspace, signInWithEmail, signInWithInvite, type SignInReply } from './signIn.ts';

export function createAccountApi(core: Core, keeper: AccountKeeper): AccountApi {
  const { api, primitives } = core;

  function workspace(): Workspace {
    if (!keeper.record.workspace) throw new Refusal('not_found', 'Choose a workspace first.');
    return keeper.record.workspace;
  }

  /** Offers the keys that this device already holds for the account, so it needs no approval. */
  async function returnByEmail(email: string, proof: SignInProof): Promise<SignInReply> {
    const { id, code } = workspace();
    const { keyring, unconfirmed } = keeper.record;
    const held = [keyring, unconfirmed].find(
      (each) => each?.workspaceId === id && each.email === email.trim().toLowerCase(),
    );
    try {
      const keys = held ?? { device: await generateDeviceKeys(primitives), createdIdentity: null };
      return await signInWithEmail(core, code, email, proof, keys);
    } catch (error) {
      if (!held || !isRefusal(error, 'device_revoked', 'device_keys_used', 'account_removed')) {
        throw error;
      }
      await (held === keyring ? keeper.forgetKeys(null) : keeper.amend({ unconfirmed: null }));
      if (error.code === 'account_removed') throw error;
      return returnByEmail(email, proof);
    }
  }

  async function refresh(): Promise<void> {
    if (keeper.session) return keeper.updateMembership(await api.call(accounts.getMembership));
    const { id, code, serverBaseUrl } = workspace();
    const found = await lookUpWorkspace(code, serverBaseUrl);
    if (keeper.record.workspace?.id === id) await keeper.amend(found);
  }

  return {
    state: keeper.state,
    signInMethods: () => keeper.record.methods,
    async chooseWorkspace(code, lookupUrl) {
      const found = await lookUpWorkspace(code, lookupUrl);
      if (keeper.session) throw new Refusal('forbidden', 'Sign out first.');
      await keeper.amend({ ...found, reason: null });
    },
    async leaveWorkspace() {
      if (keeper.session) throw new Refusal('forbidden', 'Sign out first.');
      await keeper.amend({ workspace: null, reason: null });
    },
    inspectInvite: async (invite) =>
      api.call(accounts.inspectInvite, { body: { workspace: workspace().code, invite } }),
    async requestPasscode(identifier) {
      const body = { workspace: workspace().code, ...identifier };
      await api.call(accounts.requestPasscode, { body });
    },
    async signIn(identifier, proof) {
      const reply = await ('email' in identifier
        ? returnByEmail(identifier.email, proof)
        : signInWithInvite(core, workspace().code, identifier.invite, proof, (unconfirmed) =>
            keeper.amend({ unconfirmed }),
          ));
      await keeper.begin(reply);
    },
    confirmLink: () => keeper.confirmLink(),
    async addPasskey(passkeys) {
      const { challenge, passkeyOptions } = await api.call(accounts.startPasskeyCreation);
      const registration = passkeyRegistration.parse(await passkeys.create(passkeyOptions));
      await api.call(accounts.addPasskey, { body: { challenge, registration } });
    },
    listPasskeys: async () => (await api.call(accounts.listPasskeys)).passkeys,

    async removePasskey(passkeyId) {
      await api.call(accounts.removePasskey, { params: { passkeyId } });
    },

    async rename(displayName) {
      await api.call(accounts.updateProfile, { body: { displayName } });
      await refresh();
    },
    refresh,
    async signOut() {
      const { session } = keeper;
      if (!session) return;
      await keeper.signOut();
      // Out of reach, the server keeps a token that no longer exists anywhere else.
      const server = new Api(() => ({ baseUrl: session.serverBaseUrl, token: session.token }));
      await server.call(accounts.signOut).catch(() => undefined);
    },
  };
}
