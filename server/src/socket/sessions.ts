/** The sessions on this node, and what the cluster asks it to do to them. */
import { isRefusal } from '@bulkhead/protocol/errors';
import { pack } from '@bulkhead/protocol/framing';
import type { Logger } from 'pino';
import { topic } from '../cluster/bus.ts';
import { callerOf } from '../devices/tokens.ts';
import { SetMap } from './setMap.ts';
import type { Services } from '../services.ts';
import { type Audience, DISCONNECT, type EndCode, LIVE_FRAME } from './live.ts';
import type { Session, SessionMode } from './session.ts';

export const SESSION_OPENED = topic<{ deviceId: string; mode: SessionMode }>(
  'socket.opened',
  'other processes',
);

const END_CODES: EndCode[] = [
  'unauthenticated',
  'account_suspended',
  'account_removed',
  'device_revoked',
];

export type SessionHook = (session: Session) => void | Promise<void>;

export class Sessions {
  readonly #services: Pick<Services, 'database' | 'clock'>;
  readonly #log: Logger;
  readonly #byDevice = { full: new Map<string, Session>(), wake: new Map<string, Session>() };
  readonly #byUser = new SetMap<Session>();
  readonly #byWorkspace = new SetMap<Session>();
  readonly #connectHooks: SessionHook[] = [];
  readonly #disconnectHooks: SessionHook[] = [];

  constructor(services: Pick<Services, 'database' | 'clock' | 'log'>) {
    this.#services = services;
    this.#log = services.log;
    const { bus } = services.database;
    bus.subscribe(LIVE_FRAME, ({ audience, frame }) => {
      const mode = frame.event === 'wake' ? 'wake' : 'full';
      const packed = pack(frame);
      for (const session of this.in(audience)) {
        if (session.mode === mode) session.link.sendPacked(packed);
      }
    });
    bus.subscribe(DISCONNECT, ({ audience, code }) => {
      for (const session of this.in(audience)) this.end(session, code);
    });
    bus.subscribe(SESSION_OPENED, ({ deviceId, mode }) => this.#displace(deviceId, mode));
    bus.onGap(async () => {
      for (const workspaceId of this.workspaceIds) {
        for (const session of this.in({ workspaceId })) await this.#recheck(session);
      }
    });
  }

  get count(): number {
    return this.#byDevice.full.size + this.#byDevice.wake.size;
  }

  get workspaceIds(): string[] {
    return this.#byWorkspace.keys();
  }

  /** Runs on this node when a full connection has been sent its reply to `hello`. */
  onConnect(hook: SessionHook): void {
    this.#connectHooks.push(hook);
  }

  /** Runs on this node when a full connection ends, though the device may have opened another. */
  onDisconnect(hook: SessionHook): void {
    this.#disconnectHooks.push(hook);
  }

  of(deviceId: string, mode: SessionMode = 'full'): Session | undefined {
    return this.#byDevice[mode].get(deviceId);
  }

  /** Of both modes. */
  in(audience: Audience): Session[] {
    if ('workspaceId' in audience) return [...this.#byWorkspace.get(audience.workspaceId)];
    if ('deviceIds' in audience) {
      return audience.deviceIds
        .flatMap((deviceId) => [this.of(deviceId), this.of(deviceId, 'wake')])
        .filter((session) => session !== undefined);
    }
    return audience.userIds
      .flatMap((userId) => [...this.#byUser.get(userId)])
      .filter(({ caller }) => caller.deviceId !== audience.exceptDeviceId);
  }

  add(session: Session): void {
    const { workspaceId, userId, deviceId } = session.caller;
    this.#displace(deviceId, session.mode);
    this.#byDevice[session.mode].set(deviceId, session);
    this.#byUser.add(userId, session);
    this.#byWorkspace.add(workspaceId, session);
    this.#run(this.#connectHooks, session);
  }

  remove(session: Session): void {
    const { workspaceId, userId, deviceId } = session.caller;
    if (this.of(deviceId, session.mode) !== session) return;
    this.#byDevice[session.mode].delete(deviceId);
    this.#byUser.delete(userId, session);
    this.#byWorkspace.delete(workspaceId, session);
    this.#run(this.#disconnectHooks, session);
  }

  end(session: Session, code: EndCode): void {
    session.end(code);
    this.remove(session);
  }

  #displace(deviceId: string, mode: SessionMode): void {
    const older = this.of(deviceId, mode);
    if (!older) return;
    older.link.close('normal');
    this.remove(older);
  }

  /** A session that cannot be checked is closed too: its device connects again and is told. */
  async #recheck(session: Session): Promise<void> {
    try {
      await callerOf(this.#services, session.caller.tokenHash);
    } catch (error) {
      const code = END_CODES.find((candidate) => isRefusal(error, candidate));
      if (code) session.end(code);
      else session.link.close('goingAway');
      this.remove(session);
    }
  }

  #run(hooks: readonly SessionHook[], session: Session): void {
    if (session.mode !== 'full') return;
    for (const hook of hooks) {
      new Promise((resolve) => resolve(hook(session))).catch((err: unknown) =>
        this.#log.error({ err }, 'A connection hook failed'),
      );
    }
  }
}
