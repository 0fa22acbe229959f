import type { CallHost } from '../callHost.ts';
import type { Observable } from '../observable.ts';
import type { PersonView } from '../views.ts';

/** Follows the pinned keys of the people in a call. */
export class KeyWatch {
  readonly #host: Pick<CallHost, 'person'>;
  readonly #onChange: () => void;
  readonly #watched = new Map<string, { person: Observable<PersonView>; stop(): void }>();

  constructor(host: Pick<CallHost, 'person'>, onChange: () => void) {
    this.#host = host;
    this.#onChange = onChange;
  }

  follow(userIds: readonly string[]): void {
    for (const [userId, { stop }] of this.#watched) {
      if (userIds.includes(userId)) continue;
      stop();
      this.#watched.delete(userId);
    }
    for (const userId of userIds.filter((each) => !this.#watched.has(each))) {
      const person = this.#host.person(userId);
      this.#watched.set(userId, { person, stop: person.subscribe(this.#onChange) });
    }
  }

  changedIds(): string[] {
    return [...this.#watched].flatMap(([userId, { person }]) =>
      person.get().keyChanged ? userId : [],
    );
  }
}
