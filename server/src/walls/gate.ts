/**
 * The one choke point. Every request or frame that names a person or a group passes one of these
 * checks, and gets the same refusal whether the id is out of reach or invented.
 */
import { Refusal } from '@bulkhead/protocol/errors';
import {
  broadcastReaches,
  firstConflict,
  mayBroadcastTo,
  maySitTogether,
  reaches,
} from '@bulkhead/protocol/reach';
import { isActiveAdmin, type Organisation, type Person } from './organisation.ts';

export const forbidden = (): Refusal => new Refusal('forbidden');

/** Returns the other person. An active person reaches themselves. */
export function requireReach(
  organisation: Organisation,
  callerId: string,
  otherId: string,
): Person {
  const other = organisation.people.get(otherId);
  if (!other || !reaches(organisation, callerId, otherId)) throw forbidden();
  return other;
}

/**
 * For a group chat or a conference. The caller must reach each newcomer, and only then learns
 * whether those people conflict with each other or with the ones already seated.
 */
export function requireEveryPair(
  organisation: Organisation,
  callerId: string,
  newcomerIds: readonly string[],
  seatedIds: readonly string[] = [],
): void {
  for (const id of newcomerIds) requireReach(organisation, callerId, id);
  if (firstConflict(organisation, [...new Set([callerId, ...seatedIds, ...newcomerIds])])) {
    throw new Refusal('members_in_conflict', 'These people do not all reach each other');
  }
}

/** Where a suspended colleague counts: as a seat in a chat, whom nothing is delivered to. */
export function requireSharedSeat(
  organisation: Organisation,
  callerId: string,
  otherId: string,
): void {
  if (!maySitTogether(organisation, callerId, otherId)) throw forbidden();
}

export function requireBroadcastRight(
  organisation: Organisation,
  senderId: string,
  groupIds: readonly string[],
): void {
  if (!groupIds.every((groupId) => mayBroadcastTo(organisation, senderId, groupId))) {
    throw forbidden();
  }
}

/** Prekeys: of someone in reach, or of someone the caller may broadcast to. */
function mayClaimPrekeys(organisation: Organisation, callerId: string, otherId: string): boolean {
  return (
    reaches(organisation, callerId, otherId) || broadcastReaches(organisation, callerId, otherId)
  );
}

/** Control messages, which also pass from a recipient back to a broadcaster. */
export function mayExchangeKeys(
  organisation: Organisation,
  callerId: string,
  otherId: string,
): boolean {
  return (
    mayClaimPrekeys(organisation, callerId, otherId) ||
    broadcastReaches(organisation, otherId, callerId)
  );
}

export function requirePrekeyAccess(
  organisation: Organisation,
  callerId: string,
  otherId: string,
): void {
  if (!mayClaimPrekeys(organisation, callerId, otherId)) throw forbidden();
}

/** Also a suspended colleague, who still holds a seat in the caller's group chats. */
export function maySeeKeys(organisation: Organisation, callerId: string, otherId: string): boolean {
  return (
    mayExchangeKeys(organisation, callerId, otherId) ||
    (reaches(organisation, callerId, callerId) && maySitTogether(organisation, callerId, otherId))
  );
}

/** Asked again inside an admin's write, since another admin may just have demoted them. */
export function requireAdmin(organisation: Organisation, callerId: string): void {
  if (!isActiveAdmin(organisation.people.get(callerId))) throw forbidden();
}

/** For admins, who manage everyone in their own workspace. */
export function known<Thing>(thing: Thing | undefined): Thing {
  if (thing === undefined) throw forbidden();
  return thing;
}
