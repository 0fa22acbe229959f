import { watchPresence, type Presence } from '@bulkhead/protocol/frames';
import type { Context } from '../context.ts';
import { Emitter } from '../observable.ts';
import type { QuerySource } from '../queries/query.ts';

/** The server follows one person for each connection: the one whose chat was opened last. */
export class PresenceWatch {
  readonly #context: Context;
  readonly #changes = new Emitter();
  #watched: string[] = [];
  #present: { userId: string; presence: Presence | null } | null = null;

  constructor(context: Context) {
    this.#context = context;
    context.lifetime.own(context.connection.state.subscribe(() => this.#ask()));
    context.lifetime.own(context.membership.subscribe(() => this.#ask()));
  }

  update(userId: string, presence: Presence | null): void {
    this.#present = { userId, presence };
    this.#changes.emit();
  }

  sourceFor(userId: string): QuerySource<Presence | null> {
    return {
      initial: null,
      compute: async () => (this.#present?.userId === userId ? this.#present.presence : null),
      watch: (invalidate) => {
        this.#watched.push(userId);
        this.#ask();
        const stop = (): void => {
          this.#watched = this.#watched.filter((each) => each !== userId);
          this.#ask();
        };
        return [this.#changes.subscribe(invalidate), stop];
      },
    };
  }

  #ask(): void {
    const { connection, membership } = this.#context;
    const standard = membership.get().policy.metadataMode === 'standard';
    const userId = (standard && this.#watched[this.#watched.length - 1]) || null;
    if (userId === null && this.#present === null) return;
    if (userId === null || !connection.online) this.#present = null;
    this.#changes.emit();
    // Offline, or out of reach: either way there is no presence to show.
    void connection
      .request(watchPresence, { userId })
      .catch(() => null)
      .then((presence) => userId !== null && this.update(userId, presence));
  }
}
