/// <reference lib="es2025.collection" />
/**
 * One workspace's people, groups and policy at one version. It never changes, so a preview, a
 * write that is rolled back and a reader of the committed state cannot disturb each other.
 */
import type { ReachGroup, ReachPerson } from '@bulkhead/protocol/reach';
import { DEFAULT_POLICY, type Policy } from '@bulkhead/protocol/workspace';
import { ShardedMap } from './shardedMap.ts';

export interface Named {
  readonly id: string;
  /** Folded text that starts with the name. Lists are searched in it and sorted by it. */
  readonly searchText: string;
}

export interface Person extends ReachPerson, Named {
  readonly displayName: string;
  readonly email: string;
}

export interface Group extends ReachGroup, Named {
  readonly name: string;
  readonly memberIds: ReadonlySet<string>;
}

export interface Organisation {
  readonly workspaceId: string;
  readonly version: number;
  /** Removed people stay, in no group. */
  readonly people: ShardedMap<Person>;
  readonly idsByEmail: ShardedMap<string>;
  readonly groups: ShardedMap<Group>;
  readonly policy: Policy;
  /** Rises when the policy changes, and with every `settings.touch` edit. */
  readonly settingsVersion: number;
}

export const NO_IDS: ReadonlySet<string> = new Set();

export const emptyOrganisation = (workspaceId: string): Organisation => ({
  workspaceId,
  version: 0,
  people: new ShardedMap(),
  idsByEmail: new ShardedMap(),
  groups: new ShardedMap(),
  policy: DEFAULT_POLICY,
  settingsVersion: 0,
});

/** Drops case and accents, so that "muller" finds "Müller". */
export const foldForSearch = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Group names that differ only in case or spacing are the same name. */
export const groupNameKey = (name: string): string =>
  name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();

/** Names are their owners' choice, so what an admin reads carries the address too. */
export const nameAndEmail = (person: Pick<Person, 'displayName' | 'email'>): string =>
  `${person.displayName} <${person.email}>`;

export const isActiveAdmin = (person: ReachPerson | undefined): boolean =>
  person?.status === 'active' && person.role === 'admin';

export function personByEmail(organisation: Organisation, email: string): Person | undefined {
  const id = organisation.idsByEmail.get(email);
  return id === undefined ? undefined : organisation.people.get(id);
}

const memberLists = new WeakMap<Organisation, Map<string, readonly Person[]>>();

/** Looked up once for each version, since after a change all of them ask for their contacts. */
export function membersOf(organisation: Organisation, group: Group): readonly Person[] {
  const lists = memberLists.get(organisation) ?? new Map<string, readonly Person[]>();
  const members = lists.get(group.id) ?? organisation.people.getAll(group.memberIds);
  memberLists.set(organisation, lists.set(group.id, members));
  return members;
}
