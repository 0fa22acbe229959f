/**
 * Holds each workspace's organisation in memory and is the only way to change it. The version in
 * the row that every write locks says whether memory is current, so a wall binds every node and
 * the operator's CLI from the moment that it commits.
 */
import type { Logger } from 'pino';
import { topic } from '../cluster/bus.ts';
import { readCounters, type Database } from '../database/database.ts';
import type { Write } from '../database/write.ts';
import { changesNothing, describeChange, type OrganisationChange } from './change.ts';
import { planChange, type Edit } from './edits.ts';
import { loadOrganisation } from './load.ts';
import type { Organisation } from './organisation.ts';
import { storeChange } from './store.ts';

const ORGANISATION_CHANGED = topic<{ workspaceId: string }>('organisation.changed');

export type ChangeReaction = (write: Write, change: OrganisationChange) => Promise<void>;
export type ChangeListener = (change: OrganisationChange) => void | Promise<void>;

export class Walls {
  readonly #database: Database;
  readonly #log: Logger;
  readonly #committed = new Map<string, Organisation>();
  /** What the next write sees, which may be ahead of what is committed. */
  readonly #working = new Map<string, Organisation | undefined>();
  readonly #reactions: ChangeReaction[] = [];
  readonly #listeners: ChangeListener[] = [];

  constructor({ database, log }: { database: Database; log: Logger }) {
    this.#database = database;
    this.#log = log;
    database.bus.subscribe(ORGANISATION_CHANGED, async ({ workspaceId }) => {
      if (this.#committed.has(workspaceId)) await this.current(workspaceId);
    });
    database.bus.onGap(async () => {
      for (const workspaceId of this.#committed.keys()) await this.current(workspaceId);
    });
  }

  /** As last committed by any process. It may wait for a write, so never call it inside one. */
  async current(workspaceId: string): Promise<Organisation> {
    const { organisationVersion } = await readCounters(this.#database.read, workspaceId);
    const held = this.#committed.get(workspaceId);
    if (held && held.version >= organisationVersion) return held;
    return this.#database.write(workspaceId, (write) => this.inWrite(write));
  }

  /** As this write sees it. It costs no query unless another process has made a change. */
  async inWrite(write: Write): Promise<Organisation> {
    const held = this.#working.get(write.workspaceId);
    if (held?.version === write.counters.organisationVersion) return held;
    const loaded = await loadOrganisation(write, held);
    this.#adopt(write, loaded);
    return loaded;
  }

  /** Applies all of the edits, or refuses them all. Edits that change nothing write nothing. */
  async change(write: Write, edits: readonly Edit[]): Promise<OrganisationChange> {
    return this.apply(write, planChange(await this.inWrite(write), edits));
  }

  /** For a lawful change that was planned on what this write sees. */
  async apply(write: Write, change: OrganisationChange): Promise<OrganisationChange> {
    if (changesNothing(change)) return change;
    await storeChange(write, change);
    write.counters.organisationVersion = change.after.version;
    this.#adopt(write, change.after, change);
    write.publish(ORGANISATION_CHANGED, { workspaceId: write.workspaceId });
    for (const react of this.#reactions) await react(write, change);
    return change;
  }

  /** Runs once, inside the write that makes a change, so that its consequences commit with it. */
  onChange(reaction: ChangeReaction): void {
    this.#reactions.push(reaction);
  }

  /**
   * Runs after the commit on every node that holds the workspace; on the changing node, before
   * the change is acknowledged. Another node may see several changes as one.
   */
  subscribe(listener: ChangeListener): void {
    this.#listeners.push(listener);
  }

  #adopt(write: Write, organisation: Organisation, change?: OrganisationChange): void {
    const { workspaceId } = write;
    const previous = this.#working.get(workspaceId);
    this.#working.set(workspaceId, organisation);
    write.onRollback(() => this.#working.set(workspaceId, previous));
    write.afterCommit(() => {
      const before = this.#committed.get(workspaceId);
      this.#committed.set(workspaceId, organisation);
      if (!before) return;
      this.#notify(before === change?.before ? change : describeChange(before, organisation));
    });
  }

  #notify(change: OrganisationChange): void {
    for (const listener of this.#listeners) {
      new Promise((resolve) => resolve(listener(change))).catch((err: unknown) =>
        this.#log.error({ err }, 'A change to the organisation was not handled'),
      );
    }
  }
}
