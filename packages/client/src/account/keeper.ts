/** Owns the account's record and moves it between states, one change at a time. */
import { isCryptoError, linkCode } from '@bulkhead/crypto';
import type { Membership } from '@bulkhead/protocol/workspace';
import { eraseAllFiles } from '../attachments/index.ts';
import { chats } from '../chats/chatRow.ts';
import { isPassing, type SessionEndCode } from '../connection/refusals.ts';
import type { Core, Self } from '../context.ts';
import { UntrustedKeys } from '../errors.ts';
import { Signal } from '../observable.ts';
import { DELETION_JOBS } from '../outbox/jobs.ts';
import { startSignedIn, type SignedIn } from '../signedIn.ts';
import { HISTORY_PREFIX, KEPT_PREFIX } from '../store/table.ts';
import { Turns } from '../turns.ts';
import type { AccountState, ConnectionState, SignOutReason } from '../views.ts';
import { enrol } from './enrolment.ts';
import {
  accountRecord,
  NO_ACCOUNT,
  readSession,
  saveSession,
  selfOf,
  type AccountRecord,
  type SavedSession,
} from './records.ts';
import { watchWhileSignedOut } from './signedOutWatch.ts';
import type { SignInReply } from './signIn.ts';

const APPROVAL_POLL_MS = 1500;
const NO_KEYS = { keyring: null, linkedTo: null, linkConfirmed: false };

export class AccountKeeper {
  readonly state = new Signal<AccountState>({ status: 'no_workspace' });
  readonly connection = new Signal<ConnectionState>('offline');
  record = NO_ACCOUNT;
  session: SavedSession | null = null;
  /** The latest one. It outlives sign-out, so that screens on their way out can still read it. */
  signedIn: SignedIn | null = null;
  readonly #core: Core;
  readonly #turns = new Turns();
  #membership: Signal<Membership> | undefined;
  #stop: (() => void) | undefined;

  constructor(core: Core) {
    this.#core = core;
  }

  open(): Promise<void> {
    return this.#turns.take(async () => {
      const { store, platform } = this.#core;
      this.record = (await store.get(accountRecord, 'account')) ?? NO_ACCOUNT;
      this.session = this.record.signedIn && (await readSession(platform.secrets));
      if (!this.session) await saveSession(platform.secrets, null);
      if (this.record === NO_ACCOUNT) await eraseAllFiles(platform);
      await this.#finishErasing();
      await this.#resume();
    });
  }

  close(): Promise<void> {
    return this.#turns.take(async () => {
      this.#halt();
      this.session = null;
    });
  }

  /** For changes that need no session to start or stop. */
  amend(change: Partial<AccountRecord>): Promise<void> {
    return this.#turns.take(async () => {
      await this.#save(change);
      if (!this.session) this.#showSignedOut();
    });
  }

  begin({ token, device, createdIdentity, status, membership }: SignInReply): Promise<void> {
    return this.#turns.take(async () => {
      const { workspace, keyring } = this.record;
      if (!workspace) return;
      this.#halt();
      const { id: userId, email } = membership.me;
      // Under another id, this device would take that person's devices for its member's own.
      const isSame = keyring?.device.id === device.id && keyring.userId === userId;
      if (keyring && !isSame) {
        await this.#save({ ...NO_KEYS, erasing: 'everything' });
        await this.#finishErasing();
      }
      this.session = { token, serverBaseUrl: workspace.serverBaseUrl };
      await saveSession(this.#core.platform.secrets, this.session);
      await this.#save({
        keyring: { device, createdIdentity, workspaceId: workspace.id, userId, email },
        voided: null,
        unconfirmed: null,
        signedIn: { status, membership },
        reason: null,
      });
      await this.#resume();
    });
  }

  confirmLink(): Promise<void> {
    return this.#turns.take(async () => {
      const state = this.state.get();
      if (state.status !== 'awaiting_approval') return;
      await this.#save({ linkConfirmed: true });
      this.state.set({ ...state, confirmed: true });
      this.#halt();
      await this.#resume();
    });
  }

  /** The server ended the session that `token` names. */
  ended(code: SessionEndCode, token: string): Promise<void> {
    return this.#turns.take(async () => {
      if (token !== this.session?.token) return;
      const declined = code === 'unauthenticated' && this.record.signedIn?.status === 'pending';
      const gone = declined || code === 'account_removed' || code === 'device_revoked';
      await this.#leave(declined ? 'approval_refused' : code, gone ? 'everything' : null);
    });
  }

  /** Only a device in the chain has keys worth keeping. */
  signOut(): Promise<void> {
    return this.#turns.take(() =>
      this.#leave(null, this.record.signedIn?.status === 'active' ? 'history' : 'everything'),
    );
  }

  forgetKeys(reason: SignOutReason | null): Promise<void> {
    return this.#turns.take(() => this.#leave(reason, 'everything'));
  }

  /** Shown at once, because a new policy must bind before the next frame is handled. */
  updateMembership(membership: Membership): void {
    const state = this.state.get();
    if (state.status !== 'active' || membership.me.id !== state.me.id) return;
    if (JSON.stringify(membership) === JSON.stringify(this.#membership?.get())) return;
    this.#membership?.set(membership);
    this.state.set({ ...state, ...membership });
    const saving = this.#turns.take(async () => {
      const { signedIn, workspace } = this.record;
      if (!signedIn || !workspace) return;
      await this.#save({
        signedIn: { ...signedIn, membership },
        workspace: { ...membership.workspace, serverBaseUrl: workspace.serverBaseUrl },
      });
    });
    saving.catch((error: unknown) => this.#core.platform.reportFault(error));
  }

  async #save(change: Partial<AccountRecord>): Promise<void> {
    const record = { ...this.record, ...change };
    await this.#core.store.transact((transaction) =>
      transaction.put(accountRecord, 'account', record),
    );
    this.record = record;
  }

  #halt(): void {
    this.#stop?.();
    this.#stop = undefined;
    this.connection.set('offline');
  }

  async #leave(reason: SignOutReason | null, erasing: AccountRecord['erasing']): Promise<void> {
    this.#halt();
    const voided = erasing ? null : this.session;
    this.session = null;
    const keys = erasing === 'everything' && NO_KEYS;
    await this.#save({ signedIn: null, reason, erasing, voided, ...keys });
    await saveSession(this.#core.platform.secrets, null);
    await this.#finishErasing();
    await this.#resume();
  }

  async #finishErasing(): Promise<void> {
    const { store, platform } = this.#core;
    if (!this.record.erasing) return;
    // A deletion that has not left yet holds only ids, and the other side is still owed it.
    await store.erase(
      HISTORY_PREFIX,
      this.record.erasing === 'history' ? DELETION_JOBS : undefined,
    );
    if (this.record.erasing === 'everything') await store.erase(KEPT_PREFIX);
    await store.transact(async (transaction) => {
      for (const [id, chat] of await transaction.range(chats)) {
        transaction.put(chats, id, { ...chat, unread: 0 });
      }
    });
    await eraseAllFiles(platform);
    platform.queue.save([]);
    await this.#save({ erasing: null });
  }

  #showSignedOut(): void {
    const { workspace, keyring, reason } = this.record;
    if (!workspace) return this.state.set({ status: 'no_workspace' });
    const email = keyring?.workspaceId === workspace.id ? keyring.email : null;
    this.state.set({ status: 'signed_out', workspace, email, reason });
  }

  async #resume(): Promise<void> {
    const { keyring, signedIn, voided } = this.record;
    const { session } = this;
    if (!session && voided) {
      const { platform } = this.#core;
      this.#stop = await watchWhileSignedOut(platform, voided, (reason) => this.forgetKeys(reason));
    }
    if (!session || !keyring || !signedIn) return this.#showSignedOut();
    const me = selfOf(keyring);
    const adminOnly = signedIn.status === 'console';
    if (!adminOnly && !(await this.#enrol(me, session))) return;
    if (signedIn.status === 'pending')
      await this.#save({ signedIn: { ...signedIn, status: 'active' } });

    this.#membership = new Signal(signedIn.membership);
    const started = await startSignedIn(this.#core, {
      me,
      session,
      membership: this.#membership,
      connect: !adminOnly,
      onMembership: (membership) => this.updateMembership(membership),
      onEnded: (code) => this.ended(code, session.token),
    });
    const { state } = started.connection;
    state.subscribe(() => this.connection.set(state.get()));
    this.connection.set(adminOnly ? 'online' : state.get());
    this.signedIn = started;
    this.#stop = started.close;
    this.state.set({ status: 'active', deviceId: me.deviceId, adminOnly, ...signedIn.membership });
  }

  /** Resolves with whether the device is ready. If it is not, this asks again by itself. */
  async #enrol(me: Self, session: SavedSession): Promise<boolean> {
    const { platform } = this.#core;
    try {
      const step = await enrol(this.#core, me, this.record);
      if (step.enrolled) return true;
      if (!this.record.linkedTo) await this.#save({ linkedTo: step.identityKey });
    } catch (error) {
      if (error instanceof UntrustedKeys || isCryptoError(error)) {
        await this.#leave('approval_refused', 'everything');
        return false;
      }
      if (!isPassing(error)) platform.reportFault(error);
    }
    await this.#showLinkCode(me);
    this.#stop = platform.clock.after(APPROVAL_POLL_MS, () => {
      const next = this.#turns.take(async () =>
        this.session === session ? this.#resume() : undefined,
      );
      next.catch((error: unknown) => platform.reportFault(error));
    });
    return false;
  }

  async #showLinkCode(me: Self): Promise<void> {
    const { workspace, linkedTo, linkConfirmed: confirmed } = this.record;
    if (!workspace || !linkedTo) return this.#showSignedOut();
    if (this.state.get().status === 'awaiting_approval') return;
    const digits = await linkCode(this.#core.primitives, linkedTo, me.device);
    this.state.set({
      status: 'awaiting_approval',
      workspace,
      linkCode: digits,
      confirmed,
    });
  }
}
