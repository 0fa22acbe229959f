/** Rosters and device chains that are truly signed, so that every rule behind the signature is reached. */
import * as crypto from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { encodeChainEntry } from '@bulkhead/crypto/devices/chainEntry';
import { encodeRosterEntry, type RosterEntry } from '@bulkhead/crypto/roster/entry';
import { appendSignature } from '@bulkhead/crypto/signatures';
import { groupChatIdOf } from '@bulkhead/protocol/chatId';
import { changeRoster } from '@bulkhead/protocol/frames';
import { MAX_DEVICES_PER_PERSON } from '@bulkhead/protocol/limits/messages';
import { restoreRosters } from '@bulkhead/protocol/restore';
import { chainOf as storedChainOf } from '@bulkhead/server/devices/queries';
import { newId } from '@bulkhead/server/secrets';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { rosters } from '../../src/chats/chatRow.ts';
import { pinned } from '../../src/trust/pinning.ts';
import { type PersonRow, receivingDevices, STRANGER } from '../../src/trust/personRow.ts';
import { chainOf } from '../dishonest/steps.ts';
import { withAlteredApp } from './alteredApp.ts';
import { expectUnharmed } from './bystander.ts';
import { absurd, runs, SEED } from './generators.ts';

test(`no roster that a manager signs harms a member (SEED=${SEED})`, async () => {
  const { server, mallory, bob, carol, request } = await withAlteredApp();
  const { workspaceId, userId, deviceId } = mallory;
  const { database } = server.services;
  // After a restore the server has to take entries about people whom it does not know.
  await database.write(workspaceId, ({ db, now }) =>
    db
      .insertInto('restores')
      .values({ workspaceId, backedUpAt: 0, restoredAt: now, held: 0 })
      .execute(),
  );
  const authorChain = await storedChainOf({ db: database.read, workspaceId }, userId);
  const seats = [mallory.chain, await chainOf(bob), await chainOf(carol)].map(
    ({ userId, identityKey }, index) => ({ userId, identityKey, manager: index === 0 }),
  );
  const signer = { ...mallory.keys, userId };
  const known = [...seats.map((seat) => seat.userId), deviceId, newId(), 'not an id', ''];

  const accepted = new Map<string, crypto.Roster>();
  async function offer(entry: RosterEntry, isRestored: boolean) {
    const body = encodeRosterEntry(entry);
    const bytes =
      entry.author.kind === 'manager'
        ? await appendSignature(primitives, signer.signingSecret, 'roster', body)
        : body;
    const { chatId } = entry;
    return isRestored
      ? request(restoreRosters, { chatId, entries: [{ entry: bytes, authorChain }] })
      : request(changeRoster, { chatId, entry: bytes });
  }
  const isEncodable = (entry: RosterEntry) => {
    try {
      return encodeRosterEntry(entry).length > 0;
    } catch {
      return false;
    }
  };

  for (const [seed, isRestored, isFirst] of await fc.sample(
    fc.tuple(fc.integer(), fc.boolean(), fc.boolean()),
    runs(80),
  )) {
    const chat = { workspaceId, chatId: groupChatIdOf(newId()) };
    const first = await crypto.signRoster(
      primitives,
      chat,
      seats.slice(0, isFirst ? 3 : 2),
      signer,
    );
    if (!isFirst && (await offer(first, false))) accepted.set(chat.chatId, first);
    const valid = isFirst ? first : await crypto.signRoster(primitives, first, seats, signer);
    const removal = {
      ...valid,
      author: { kind: 'server', reason: 'left' },
      members: valid.members.slice(1),
    };
    const { author, index, previousHash, members } = valid;
    const entries = absurd<object>(
      [
        { members },
        { members },
        { author, index, previousHash },
        { author: removal.author, members: removal.members },
      ],
      known,
    )
      .map((changes) => ({ ...valid, ...changes }))
      .filter(isEncodable);
    for (const entry of await fc.sample(entries, { seed, numRuns: 3 }))
      await offer(entry, isRestored);
  }

  await expectUnharmed(bob, carol);
  const held = await bob.store().range(rosters);
  expect(
    held.some(
      ([chatId, { hash }]) =>
        !crypto.equalBytes(hash, accepted.get(chatId)?.hash ?? new Uint8Array()),
    ),
  ).toBe(true);
});

const owner = { workspaceId: newId(), userId: newId() };
const pool = await Promise.all(
  Array.from({ length: 8 }, () => crypto.generateDeviceKeys(primitives)),
);
const identities = await Promise.all(
  pool.slice(0, 2).map((device) => crypto.createChain(primitives, owner, device)),
);
const me = { workspaceId: owner.workspaceId, userId: newId() } as Parameters<typeof pinned>[1];

const anyDevice = fc.oneof(fc.constantFrom(...pool.slice(0, 2)), fc.constantFrom(...pool));
const lookup = fc.record({
  identity: fc.constantFrom(0, 0, 0, 0, 1),
  dropped: fc.constantFrom(0, 0, 0, 1, 2),
  changes: fc.array(
    fc.record({
      kind: fc.constantFrom('add', 'add', 'revoke'),
      signer: anyDevice,
      subject: fc.constantFrom(...pool),
      skew: fc.constantFrom(0, 0, 0, 0, 0, 0, -1, 1, 2 ** 31),
    }),
    { maxLength: 2 },
  ),
  revoked: fc.array(
    fc.record({
      deviceId: fc.constantFrom(...pool.map(({ id }) => id)),
      at: fc.maxSafeNat(),
      chainLength: fc.oneof(fc.nat(4), fc.maxSafeInteger()),
    }),
    { maxLength: 1 },
  ),
});

test(`no run of lookups undoes what was pinned, whoever signs (SEED=${SEED})`, async () => {
  const deviceIds = pool.map(({ id }) => id);
  const property = fc.asyncProperty(
    fc.array(lookup, { minLength: 4, maxLength: 12 }),
    async (lookups) => {
      const lists = identities.map(({ entry }) => [entry]);
      const seen: string[] = [];
      let known: PersonRow = STRANGER;
      for (const { identity, dropped, changes, revoked } of lookups) {
        const chain = lists[identity]!.slice(0, Math.max(1, lists[identity]!.length - dropped));
        for (const { kind, signer, subject, skew } of changes) {
          const link = {
            index: chain.length + skew,
            previousHash: await primitives.sha256(chain.at(-1)!),
            signerId: signer.id,
          };
          const body = encodeChainEntry(
            kind === 'add'
              ? { ...link, kind, device: subject }
              : { ...link, kind, deviceId: subject.id },
          );
          chain.push(await appendSignature(primitives, signer.signingSecret, 'device chain', body));
        }
        const offer = { userId: owner.userId, displayName: '', chain, revoked, deviceIds };
        const { person, identityChanged } = await pinned(primitives, me, known, offer, {
          now: 1,
          pinnedAtCheck: 0,
        });

        const gone = known.revoked.map(({ deviceId }) => deviceId);
        const receiving = receivingDevices(person).map(({ id }) => id);
        expect(receiving.filter((id) => gone.includes(id))).toEqual([]);
        expect(receiving.length).toBeLessThanOrEqual(MAX_DEVICES_PER_PERSON);
        if (person.chain && (identityChanged || !known.chain)) {
          expect(seen).not.toContain(person.chain.identityKey.join());
          expect(person.keyChanged).toBe(seen.push(person.chain.identityKey.join()) > 1);
        } else if (known.chain) {
          const { hashes } = known.chain;
          expect(person.chain?.hashes.slice(0, hashes.length)).toEqual(hashes);
          const signers = chain
            .slice(hashes.length, person.chain?.hashes.length)
            .map((entry) => (crypto.decodeChainEntry(entry) as { signerId: string }).signerId);
          expect(signers.filter((id) => gone.includes(id))).toEqual([]);
        }
        if (person.chain?.hashes.length === chain.length && person.chain !== known.chain)
          lists[identity] = chain;
        known = person;
      }
    },
  );
  await fc.assert(property, runs(100));
});
