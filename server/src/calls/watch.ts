/** Ends what nobody asked to end: a ring that ran out, a vanished device, a seat across a wall. */
import type { Services } from '../services.ts';
import { arbitrate } from './arbitrate.ts';
import { eraseHistoryAfter } from './history.ts';
import { cutOffDevices, workspacesWithCallsDue } from './store.ts';

/**
 * Well inside the two seconds that a revoked device may stay. Every node looks for itself, since
 * looking is two reads, whereas claiming a timed job is a write.
 */
const SWEEP_MS = 500;

type Needs = Pick<Services, 'database' | 'walls' | 'clock' | 'log'>;

export class CallWatch {
  readonly #services: Needs;
  /** No device could renew its lease before this node started, or while the database was away. */
  #leasesFrom: number;
  #cancelNext: (() => void) | undefined;
  #round: Promise<void> = Promise.resolve();

  /** The operator's CLI makes one too, so that its changes to walls end calls. */
  constructor(services: Needs) {
    this.#services = services;
    this.#leasesFrom = services.clock.now();
    services.walls.onChange(async (write, change) => {
      if (change.narrowedIds.size > 0) {
        await arbitrate(write, change.after, 'workspace', (switchboard) =>
          switchboard.enforceWalls(change.movedIds),
        );
      }
      await eraseHistoryAfter(write, change);
    });
  }

  start(): void {
    this.#cancelNext = this.#services.clock.after(SWEEP_MS, () => {
      this.#round = this.#sweep()
        .catch((err: unknown) => {
          this.#leasesFrom = this.#services.clock.now();
          this.#services.log.error({ err }, 'Calls could not be swept');
        })
        .then(() => {
          if (this.#cancelNext) this.start();
        });
    });
  }

  async stop(): Promise<void> {
    this.#cancelNext?.();
    this.#cancelNext = undefined;
    await this.#round;
  }

  async #sweep(): Promise<void> {
    const { database, walls, clock } = this.#services;
    const cutOff = await cutOffDevices(database.read);
    const workspaceIds = new Set([
      ...cutOff.map(({ workspaceId }) => workspaceId),
      ...(await workspacesWithCallsDue(database.read, clock.now())),
    ]);
    for (const workspaceId of workspaceIds) {
      await database.write(workspaceId, async (write) =>
        arbitrate(write, await walls.inWrite(write), 'workspace', (switchboard) => {
          switchboard.dropDevices(cutOff.map(({ deviceId }) => deviceId));
          switchboard.expire(this.#leasesFrom);
        }),
      );
    }
  }
}
