import type { GroupKind } from '@bulkhead/protocol/reach';
import type { Policy } from '@bulkhead/protocol/workspace';
import { foldForSearch, type Group, type Organisation, type Person } from './organisation.ts';

type PersonFields = Omit<Person, 'searchText'>;

interface DraftGroup extends Group {
  memberIds: Set<string>;
  separatedFrom: Set<string>;
}

/**
 * The next version of an organisation, under construction. It keeps the two sides of every link
 * (person and group, group and group) in step, and leaves the rules to `edits.ts`.
 */
export class Draft {
  policy: Policy;
  settingsVersion: number;
  readonly #base: Organisation;
  readonly #people = new Map<string, Person>();
  /** The sets of groups that this draft has copied, and so may change in place. */
  readonly #ownGroupIds = new Map<string, Set<string>>();
  readonly #idsByEmail = new Map<string, string | undefined>();
  readonly #groups = new Map<string, DraftGroup | undefined>();

  constructor(base: Organisation) {
    this.#base = base;
    this.policy = base.policy;
    this.settingsVersion = base.settingsVersion;
  }

  person(id: string): Person | undefined {
    return this.#people.get(id) ?? this.#base.people.get(id);
  }

  hasEmail(email: string): boolean {
    return this.#idByEmail(email) !== undefined;
  }

  group(id: string): Group | undefined {
    return this.#groups.has(id) ? this.#groups.get(id) : this.#base.groups.get(id);
  }

  putPerson({ id, displayName, email, role, status, groupIds, grantIds }: PersonFields): void {
    const old = this.person(id);
    for (const groupId of old?.groupIds ?? []) {
      if (!groupIds.has(groupId)) this.#ownGroup(groupId)?.memberIds.delete(id);
    }
    for (const groupId of groupIds) {
      if (!old?.groupIds.has(groupId)) this.#ownGroup(groupId)?.memberIds.add(id);
    }
    if (old?.email !== email) {
      // When catching up, the address's next owner may already have been read.
      if (old && this.#idByEmail(old.email) === id) this.#idsByEmail.set(old.email, undefined);
      this.#idsByEmail.set(email, id);
    }
    const searchText =
      old?.displayName === displayName && old.email === email
        ? old.searchText
        : foldForSearch(`${displayName}\n${email}`);
    this.#people.set(id, { id, displayName, email, role, status, groupIds, grantIds, searchText });
  }

  setMember(person: Person, groupId: string, isMember: boolean): void {
    const action = isMember ? 'add' : 'delete';
    const own = this.#ownGroupIds.get(person.id);
    const groupIds = own === person.groupIds ? own : new Set(person.groupIds);
    groupIds[action](groupId);
    this.#ownGroup(groupId)?.memberIds[action](person.id);
    this.#ownGroupIds.set(person.id, groupIds);
    this.#people.set(person.id, { ...person, groupIds });
  }

  putGroup(id: string, name: string, kind: GroupKind): void {
    const { memberIds = new Set<string>(), separatedFrom = new Set<string>() } =
      this.#ownGroup(id) ?? {};
    const searchText = foldForSearch(name);
    this.#groups.set(id, { id, name, kind, searchText, memberIds, separatedFrom });
  }

  /** The caller takes the members out. */
  dropGroup(id: string): void {
    this.clearSeparations(id);
    this.#groups.set(id, undefined);
  }

  clearSeparations(id: string): void {
    for (const otherId of [...(this.group(id)?.separatedFrom ?? [])]) {
      this.setSeparated(id, otherId, false);
    }
  }

  setSeparated(a: string, b: string, separated: boolean): void {
    const action = separated ? 'add' : 'delete';
    this.#ownGroup(a)?.separatedFrom[action](b);
    this.#ownGroup(b)?.separatedFrom[action](a);
  }

  finish(version: number): Organisation {
    return {
      workspaceId: this.#base.workspaceId,
      version,
      people: this.#base.people.with(this.#people),
      idsByEmail: this.#base.idsByEmail.with(this.#idsByEmail),
      groups: this.#base.groups.with(this.#groups),
      policy: this.policy,
      settingsVersion: this.settingsVersion,
    };
  }

  #idByEmail(email: string): string | undefined {
    return (this.#idsByEmail.has(email) ? this.#idsByEmail : this.#base.idsByEmail).get(email);
  }

  #ownGroup(id: string): DraftGroup | undefined {
    if (!this.#groups.has(id)) {
      const group = this.#base.groups.get(id);
      this.#groups.set(
        id,
        group && {
          ...group,
          memberIds: new Set(group.memberIds),
          separatedFrom: new Set(group.separatedFrom),
        },
      );
    }
    return this.#groups.get(id);
  }
}
