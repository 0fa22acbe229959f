/** Reports this node's connections to the cluster, and tells its watchers of changes. */
import type { Presence } from '@bulkhead/protocol/frames';
import { maySitTogether, reaches } from '@bulkhead/protocol/reach';
import type { Caller } from '../http/access.ts';
import { newId } from '../secrets.ts';
import type { Services } from '../services.ts';
import type { Session } from '../socket/session.ts';
import type { Sessions } from '../socket/sessions.ts';
import { SetMap } from '../socket/setMap.ts';
import type { OrganisationChange } from '../walls/change.ts';
import { requireSharedSeat } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import {
  PRESENCE_CHANGED,
  readPresence,
  recordPresence,
  RENEW_EVERY_MS,
  STALE_AFTER_MS,
} from './onlinePeople.ts';

type PresenceServices = Pick<Services, 'database' | 'clock' | 'log' | 'walls'>;

interface Watch {
  userId: string;
  /** What the watcher was last told, so that only a change is sent. */
  told: string;
}

const isShown = ({ policy }: Organisation): boolean => policy.metadataMode === 'standard';
const summaryOf = (presence: Presence | null): string =>
  presence?.online ? 'online' : JSON.stringify(presence);

export class PresenceTracker {
  readonly #nodeId = newId();
  readonly #services: PresenceServices;
  readonly #sessions: Sessions;
  /** Per workspace, the devices whose coming or going has not been written yet. */
  readonly #unrecorded = new Map<string, Caller[]>();
  readonly #watches = new Map<Session, Watch>();
  readonly #watchers = new SetMap<Session>();
  /** Watchers are told one round at a time, so that an older reading never overtakes a newer. */
  #telling: Promise<void> = Promise.resolve();

  constructor(services: PresenceServices, sessions: Sessions) {
    this.#services = services;
    this.#sessions = sessions;
    sessions.onConnect(({ caller }) => this.#record(caller.workspaceId, [caller]));
    sessions.onDisconnect((session) => {
      this.#unwatch(session);
      return this.#record(session.caller.workspaceId, [session.caller]);
    });
    services.database.bus.subscribe(PRESENCE_CHANGED, ({ workspaceId, userIds }) =>
      this.#tell(
        workspaceId,
        userIds.flatMap((userId) => [...this.#watchers.get(userId)]),
      ),
    );
    services.walls.subscribe((change) => this.#follow(change));
  }

  /** Returns a function that stops it. */
  keepRenewing(): () => void {
    const timer = setInterval(() => {
      for (const workspaceId of this.#sessions.workspaceIds) {
        this.#renew(workspaceId).catch((err: unknown) =>
          this.#services.log.warn({ err }, 'Presence was not renewed'),
        );
      }
    }, RENEW_EVERY_MS).unref();
    return () => clearInterval(timer);
  }

  /** Takes offline the people of nodes that have died. */
  async removeStale(now: number): Promise<void> {
    const { database } = this.#services;
    const isStale = ['renewedAt', '<', now - STALE_AFTER_MS] as const;
    const stale = await database.read
      .selectFrom('onlinePeople')
      .select('workspaceId')
      .distinct()
      .where(...isStale)
      .execute();
    for (const { workspaceId } of stale) {
      await this.#renew(workspaceId);
      await database.write(workspaceId, async (write) => {
        const gone = await write.db
          .deleteFrom('onlinePeople')
          .where('workspaceId', '=', workspaceId)
          .where(...isStale)
          .returning('userId')
          .execute();
        write.publish(PRESENCE_CHANGED, { workspaceId, userIds: gone.map(({ userId }) => userId) });
      });
    }
  }

  async watch(session: Session, userId: string | null): Promise<Presence | null> {
    this.#unwatch(session);
    if (userId === null) return null;
    const { workspaceId, userId: watcherId } = session.caller;
    const organisation = await this.#services.walls.current(workspaceId);
    requireSharedSeat(organisation, watcherId, userId);
    if (this.#sessions.of(session.caller.deviceId) !== session) return null;
    const watch = { userId, told: '' };
    this.#watches.set(session, watch);
    this.#watchers.add(userId, session);
    const presence = await this.#presenceFor(organisation, watcherId, userId);
    watch.told = summaryOf(presence);
    return presence;
  }

  #unwatch(session: Session): void {
    const watch = this.#watches.get(session);
    if (watch) this.#watchers.delete(watch.userId, session);
    this.#watches.delete(session);
  }

  async #presenceFor(
    organisation: Organisation,
    watcherId: string,
    userId: string,
  ): Promise<Presence | null> {
    if (!isShown(organisation) || !maySitTogether(organisation, watcherId, userId)) return null;
    const presence = await readPresence(
      { db: this.#services.database.read },
      organisation.workspaceId,
      userId,
    );
    return { ...presence, online: presence.online && reaches(organisation, watcherId, userId) };
  }

  #tell(workspaceId: string, watchers: readonly Session[]): Promise<void> {
    if (watchers.length === 0) return Promise.resolve();
    const round = this.#telling.then(async () => {
      const organisation = await this.#services.walls.current(workspaceId);
      for (const session of watchers) {
        const watch = this.#watches.get(session);
        if (!watch) continue;
        const presence = await this.#presenceFor(organisation, session.caller.userId, watch.userId);
        if (summaryOf(presence) === watch.told) continue;
        watch.told = summaryOf(presence);
        session.link.send({ event: 'presence', userId: watch.userId, presence });
      }
    });
    this.#telling = round.catch(() => undefined);
    return round;
  }

  async #follow({
    workspaceId,
    before,
    after,
    narrowedIds,
    widenedIds,
  }: OrganisationChange): Promise<void> {
    const modeChanged = isShown(before) !== isShown(after);
    if (modeChanged) await this.#renew(workspaceId);
    const isTouched = (id: string): boolean =>
      modeChanged || narrowedIds.has(id) || widenedIds.has(id);
    const watchers = [...this.#watches]
      .filter(
        ([{ caller }, { userId }]) =>
          caller.workspaceId === workspaceId && [caller.userId, userId].some(isTouched),
      )
      .map(([session]) => session);
    await this.#tell(workspaceId, watchers);
  }

  #renew(workspaceId: string): Promise<void> {
    const full = this.#sessions.in({ workspaceId }).filter(({ mode }) => mode === 'full');
    return this.#record(
      workspaceId,
      full.map(({ caller }) => caller),
    );
  }

  /** Everyone who comes or goes before the write starts is recorded by it. */
  async #record(workspaceId: string, callers: Caller[]): Promise<void> {
    const waiting = this.#unrecorded.get(workspaceId);
    if (waiting) return callers.forEach((caller) => waiting.push(caller));
    if (callers.length === 0) return;
    const { database, walls } = this.#services;
    const close = (): void => {
      if (this.#unrecorded.get(workspaceId) === callers) this.#unrecorded.delete(workspaceId);
    };
    const isHere = (userId: string): boolean =>
      this.#sessions.in({ userIds: [userId] }).some(({ mode }) => mode === 'full');
    this.#unrecorded.set(workspaceId, callers);
    await database
      .write(workspaceId, async (write) => {
        close();
        if (isShown(await walls.inWrite(write)))
          await recordPresence(write, this.#nodeId, callers, isHere);
      })
      .finally(close);
  }
}
