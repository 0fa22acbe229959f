import { MAX_CHAT_MEMBERS, MAX_ROSTER_ENTRY_BYTES } from '@bulkhead/protocol/limits/messages';
import { describe, expect, test } from 'vitest';
import * as bulkhead from '../src/index.ts';
import type { Roster, RosterMember, SeatedMember } from '../src/index.ts';
import { encodeRosterEntry } from '../src/roster/entry.ts';
import { newPerson, primitives, refuses, WORKSPACE, type Person } from './support/fixtures.ts';

const CHAT = { workspaceId: WORKSPACE, chatId: 'g.example' };
const NO_CHANGE = { added: [], removed: [], promoted: [], demoted: [] };
const [ann, ben, cat, dan] = [
  await newPerson(),
  await newPerson(),
  await newPerson(),
  await newPerson(),
];

const member = ({ userId, identityKey }: Person, manager = false) => ({
  userId,
  identityKey,
  manager,
});
const sign = (previous: Roster | typeof CHAT, author: Person, members: RosterMember[]) =>
  bulkhead.signRoster(primitives, previous, members, author.device);
const judge = (previous: Roster, next: Roster, author?: Person) =>
  bulkhead.judgeNextRoster(primitives, previous, next, author?.chain);
const judgeFirst = (entry: Roster, newcomer: Person, author = ann, chat = CHAT) =>
  bulkhead.judgeFirstRoster(primitives, chat, entry, newcomer, author.chain);
const remove = (previous: Roster, userId: string, isActive = (id: string) => id !== '') =>
  bulkhead.removeFromRoster(primitives, previous, [userId], 'left', isActive);

const first = await sign(CHAT, ann, [member(ann, true), member(ben), member(cat)]);
const [annSeat, benSeat, catSeat] = first.members as [SeatedMember, SeatedMember, SeatedMember];
const withDan = await sign(first, ann, [member(dan), ...first.members]);

/** Whatever membership a dishonest server cares to write after the first entry. */
const serverEntry = (members: SeatedMember[]) =>
  bulkhead.readRoster(
    primitives,
    encodeRosterEntry({ ...withDan, author: { kind: 'server', reason: 'wall' }, members }),
  );

describe('a manager', () => {
  test('adds, removes and promotes, and newcomers stand last', async () => {
    expect(withDan.members.map(({ userId }) => userId)).toEqual([
      ann.userId,
      ben.userId,
      cat.userId,
      dan.userId,
    ]);
    expect(await judge(first, withDan, ann)).toEqual({ ...NO_CHANGE, added: [dan.userId] });
    const next = await sign(first, ann, [member(ann), member(ben, true)]);
    expect(await judge(first, next, ann)).toEqual({
      added: [],
      removed: [cat.userId],
      promoted: [ben.userId],
      demoted: [ann.userId],
    });
  });

  test('re-adds a new identity as a newcomer', async () => {
    const newBen = await newPerson(ben.userId);
    const next = await sign(first, ann, [annSeat, member(newBen), catSeat]);
    expect(await judge(first, next, ann)).toEqual({ ...NO_CHANGE, added: [ben.userId] });
    expect((await judgeFirst(next, newBen)).added).toEqual([ben.userId]);
  });

  test('cannot leave the chat without a manager, or step down while adding', async () => {
    await refuses(judge(first, await sign(first, ann, [member(ann)]), ann), 'not_allowed');
    const next = await sign(first, ann, [member(ben, true), member(dan)]);
    await refuses(judge(first, next, ann), 'not_allowed');
  });

  test('cannot be played by a member, an outsider, a new identity or a stray device', async () => {
    const members = [member(ann, true), member(ben, true), member(dan, true)];
    await refuses(judge(first, await sign(first, ben, members), ben), 'not_allowed');
    await refuses(judge(first, await sign(first, dan, members), dan), 'not_allowed');
    const impostor = await newPerson(ann.userId);
    const forged = await sign(first, impostor, members);
    await refuses(judge(first, forged, impostor), 'identity_changed');
    await refuses(judge(first, forged, ann), 'unknown_signer');
    const borrowedId = { ...impostor, device: { ...impostor.device, id: ann.device.id } };
    await refuses(judge(first, await sign(first, borrowedId, members), ann), 'bad_signature');
    await refuses(judge(first, withDan), 'unknown_signer');
  });

  test('seats a full group within the size limit, and no more', async () => {
    const crowd = Array.from({ length: MAX_CHAT_MEMBERS }, () => ({
      ...member(ben),
      userId: bulkhead.randomId(primitives),
    }));
    const full = await sign(CHAT, ann, [annSeat, ...crowd.slice(1)]);
    expect(full.bytes.length).toBeLessThanOrEqual(MAX_ROSTER_ENTRY_BYTES);
    await refuses(sign(CHAT, ann, [annSeat, ...crowd]), 'too_large');
    await refuses(sign(CHAT, ann, [annSeat, annSeat]), 'malformed');
  });
});

describe('the server', () => {
  test('removes, and the longest-standing active member follows the last manager', async () => {
    expect(await judge(first, await remove(first, ben.userId))).toEqual({
      ...NO_CHANGE,
      removed: [ben.userId],
    });
    const heirWhen = async (isActive: (userId: string) => boolean) =>
      (await judge(first, await remove(first, ann.userId, isActive))).promoted;
    expect(await heirWhen(() => true)).toEqual([ben.userId]);
    expect(await heirWhen((userId) => userId !== ben.userId)).toEqual([cat.userId]);
    expect(await heirWhen(() => false)).toEqual([ben.userId]);
  });

  test('may remove the last member', async () => {
    const alone = await sign(CHAT, ann, [annSeat]);
    expect((await judge(alone, await remove(alone, ann.userId))).removed).toEqual([ann.userId]);
  });

  const promoted = (seat: SeatedMember) => ({ ...seat, manager: true });
  test.each<[string, SeatedMember[]]>([
    ['add someone', [annSeat, benSeat, { ...member(dan), since: 1 }]],
    ['add someone as if of long standing', [annSeat, benSeat, { ...member(dan), since: 0 }]],
    ['swap a key', [annSeat, { ...benSeat, identityKey: dan.identityKey }]],
    ['reorder', [benSeat, annSeat]],
    ['promote beside a manager', [annSeat, promoted(benSeat)]],
    ['promote two', [promoted(benSeat), promoted(catSeat)]],
    ['demote', [{ ...annSeat, manager: false }, promoted(benSeat)]],
    ['leave no manager', [benSeat, catSeat]],
    ['change nothing', first.members],
  ])('cannot %s', async (_what, members) => {
    await refuses(judge(first, await serverEntry(members)), 'not_allowed');
  });

  test('cannot roll back, fork, skip or move a roster', async () => {
    const rival = await remove(first, ben.userId);
    const afterRival = await remove(rival, cat.userId);
    await refuses(judge(withDan, first, ann), 'rollback');
    await refuses(judge(withDan, withDan, ann), 'rollback');
    await refuses(judge(withDan, rival), 'fork');
    await refuses(judge(withDan, afterRival), 'fork');
    await refuses(judge(first, afterRival), 'gap');
    await refuses(judge({ ...first, chatId: 'g.other' }, withDan, ann), 'wrong_context');
  });
});

test('a newcomer starts only at a signed entry that adds them under their own key', async () => {
  expect((await judgeFirst(first, ben)).added).toEqual([ann.userId, ben.userId, cat.userId]);
  expect((await judgeFirst(withDan, dan)).added).toEqual([dan.userId]);
  await refuses(judgeFirst(withDan, ben), 'not_allowed');
  await refuses(judgeFirst(first, dan), 'not_allowed');
  await refuses(judgeFirst(await serverEntry(withDan.members), dan), 'not_allowed');
  await refuses(judgeFirst(withDan, await newPerson(dan.userId)), 'identity_changed');
  await refuses(judgeFirst(withDan, dan, ann, { ...CHAT, chatId: 'g.other' }), 'wrong_context');
  await refuses(judgeFirst(await sign(first, ben, withDan.members), dan, ben), 'not_allowed');
});
