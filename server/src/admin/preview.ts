/** What a change would cut and open, worked out on a version that is never stored. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ChangePreview, ReachShift } from '@bulkhead/protocol/adminChanges';
import { isPresent } from '@bulkhead/protocol/calls';
import {
  MAX_LOSSES_NAMED_PER_PERSON,
  MAX_PEOPLE_NAMED,
  MAX_PREVIEW_CHECKS,
} from '@bulkhead/protocol/limits/admin';
import { mayBroadcastTo, reaches } from '@bulkhead/protocol/reach';
import { loadCalls } from '../calls/store.ts';
import { countAffected } from '../chats/walls.ts';
import type { Queries } from '../database/schema.ts';
import { groupLabel, groupmates } from '../directory/contacts.ts';
import { byName, firstByName } from '../directory/listing.ts';
import type { CoreServices } from '../services.ts';
import type { OrganisationChange } from '../walls/change.ts';
import type { Organisation, Person } from '../walls/organisation.ts';
import { firstPeople, personLabel } from './views.ts';

/** About 10 ms of work, after which messages get a turn. */
const CHECKS_PER_TURN = 20_000;

/** The pairs that reach each other in `from` and not in `to`. One of each is in `suspectIds`. */
async function shift(
  from: Organisation,
  to: Organisation,
  suspectIds: ReadonlySet<string>,
): Promise<ReachShift> {
  let checks = 0;
  async function partedFrom(person: Person): Promise<string[]> {
    if (person.status !== 'active') return [];
    const candidates = groupmates(from, person).map(({ id }) => id);
    if ((checks % CHECKS_PER_TURN) + candidates.length >= CHECKS_PER_TURN) await nextTurn();
    checks += candidates.length;
    return candidates.filter(
      (id) => id !== person.id && !reaches(to, person.id, id) && reaches(from, person.id, id),
    );
  }

  const counted = new Set<string>();
  const affected = new Set<string>();
  let pairs = 0;
  for (const person of from.people.getAll(suspectIds)) {
    if (checks > MAX_PREVIEW_CHECKS) break;
    counted.add(person.id);
    for (const id of await partedFrom(person)) {
      affected.add(person.id).add(id);
      if (!counted.has(id)) pairs += 1;
    }
  }
  const exact = checks <= MAX_PREVIEW_CHECKS;

  // Those whom the change is about come first, and then those who only lose them.
  const named = [affected.intersection(suspectIds), affected.difference(suspectIds)]
    .flatMap((ids) => firstByName(from.people.getAll(ids), MAX_PEOPLE_NAMED))
    .slice(0, MAX_PEOPLE_NAMED);
  const people: ReachShift['people'] = [];
  for (const person of named) {
    const otherIds = await partedFrom(person);
    const others = firstPeople(from, otherIds, MAX_LOSSES_NAMED_PER_PERSON);
    people.push({ ...personLabel(person), othersTotal: otherIds.length, others });
  }
  return { pairs, peopleTotal: affected.size, people, exact };
}

function broadcastRightsLost({
  before,
  after,
  people,
}: OrganisationChange): ChangePreview['broadcastRightsLost'] {
  const rights = before.people
    .getAll(people.map(({ id }) => id))
    .sort(byName)
    .flatMap((person) =>
      before.groups
        .getAll(person.groupIds)
        .filter(({ id }) => mayBroadcastTo(before, person.id, id))
        .filter(({ id }) => !mayBroadcastTo(after, person.id, id))
        .map((group) => ({ person: personLabel(person), group: groupLabel(group) })),
    );
  return { total: rights.length, rights: rights.slice(0, MAX_PEOPLE_NAMED) };
}

async function countCallsCut(
  db: Queries,
  { workspaceId, after }: OrganisationChange,
): Promise<number> {
  const calls = await loadCalls({ db, workspaceId }, 'workspace');
  return calls
    .map(({ seats }) => seats.filter(isPresent))
    .filter((seats) => seats.some((a) => seats.some((b) => !reaches(after, a.userId, b.userId))))
    .length;
}

export async function previewOf(
  { database }: CoreServices,
  change: OrganisationChange,
): Promise<ChangePreview> {
  const { before, after } = change;
  return {
    version: before.version,
    lost: await shift(before, after, change.narrowedIds),
    gained: await shift(after, before, change.widenedIds),
    broadcastRightsLost: broadcastRightsLost(change),
    ...(await countAffected(database, change)),
    calls: await countCallsCut(database.read, change),
  };
}
