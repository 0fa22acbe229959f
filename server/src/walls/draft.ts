import type { GroupKind } from '@bulkhead/protocol/reach';
import type { Policy } from '@bulkhead/protocol/workspace';
import { foldForSearch, type Group, type Organisation, type Person } from './organisation.ts';
import type { ShardedEdit } from './shardedMap.ts';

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
  readonly #people: ShardedEdit<Person>;
  /** The sets of groups that this draft has copied, and so may change in place. */
  readonly #ownGroupIds = new Map<string, Set<string>>();
  readonly #idsByEmail: ShardedEdit<string>;
  readonly #groups = new Map<string, DraftGroup | undefined>();

  constructor(base: Organisation) {
    this.#base = base;
    this.#people = base.people.edit();
    this.#idsByEmail = base.idsByEmail.edit();
    this.policy = base.policy;
    this.settingsVersion = base.settingsVersion;
  }

  person(id: string): Person | undefined {
    return this.#people.map.get(id);
  }

  hasEmail(email: string): boolean {
    return this.#idsByEmail.map.get(email) !== undefined;
  }

  group(id: string): Group | undefined {
    return this.#groups.get(id) ?? (this.#groups.has(id) ? undefined : this.#base.groups.get(id));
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
      if (old && this.#idsByEmail.map.get(old.email) === id)
        this.#idsByEmail.set(old.email, undefined);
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
    const groups = this.#base.groups.edit();
    for (const [id, group] of this.#groups) groups.set(id, group);
    return {
      workspaceId: this.#base.workspaceId,
      version,
      people: this.#people.map,
      idsByEmail: this.#idsByEmail.map,
      groups: groups.map,
      policy: this.policy,
      settingsVersion: this.settingsVersion,
    };
  }

  #ownGroup(id: string): DraftGroup | undefined {
    const own = this.#groups.get(id);
    if (own || this.#groups.has(id)) return own;
    const group = this.#base.groups.get(id);
    const copy = group && {
      ...group,
      memberIds: new Set(group.memberIds),
      separatedFrom: new Set(group.separatedFrom),
    };
    this.#groups.set(id, copy);
    return copy;
  }
}
