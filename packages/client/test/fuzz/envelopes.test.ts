/** A colleague with real keys and a real session, who writes each envelope by hand. */
import { encrypt, pad, startSession } from '@bulkhead/crypto';
import { nodePrimitives as primitives } from '@bulkhead/crypto/adapters/node';
import { decodeMessage, encodeHeader } from '@bulkhead/crypto/session/message';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { sendControl, sendMessage } from '@bulkhead/protocol/frames';
import { pack } from '@bulkhead/protocol/framing';
import { MAX_SKIP } from '@bulkhead/protocol/limits/crypto';
import { associatedData, messageAssociatedData } from '@bulkhead/protocol/payloads';
import { claimPrekeys } from '@bulkhead/protocol/people';
import { newId } from '@bulkhead/server/secrets';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { messages } from '../../src/history/rows.ts';
import { sessionRecords } from '../../src/sessions/sessions.ts';
import { keysOf } from '../dishonest/steps.ts';
import { expectUnharmed } from './bystander.ts';
import { damaged, runs, SEED } from './generators.ts';
import { withAlteredApp } from './alteredApp.ts';

const counter = fc.constantFrom(0, 1, MAX_SKIP, MAX_SKIP + 1, 2 ** 32 - 1);
const curveKey = fc.oneof(
  fc.constant(new Uint8Array(32)),
  fc.uint8Array({ minLength: 32, maxLength: 32 }),
);

const envelope = fc.record({
  kind: fc.constantFrom('message', 'message', 'title', 'control'),
  session: fc.constantFrom('same', 'same', 'same', 'new', 'replayed', 'far ahead'),
  padding: fc.constantFrom('right', 'right', 'right', 'none', 'only zeros'),
  /** Fields of the ratchet's header, or a seed for damage to the bytes. */
  harm: fc.oneof(
    fc.constant(null),
    fc.record({ counter, previousCount: counter, ratchetKey: curveKey }, { requiredKeys: [] }),
    fc.integer(),
  ),
  retentionSeconds: fc.constantFrom(null, 300),
  reusesId: fc.constantFrom(false, false, false, true),
});

type Plan = typeof envelope extends fc.Arbitrary<infer Value> ? Value : never;

test(`no envelope harms its reader (SEED=${SEED})`, async () => {
  const { mallory, bob, carol, request } = await withAlteredApp();
  const chatId = directChatIdOf(mallory.userId, bob.userId);
  const local = { ...mallory.keys, userId: mallory.userId };
  const peer = await keysOf(bob);
  async function begin(existing: Uint8Array | null) {
    const { prekeys } = await mallory.call(claimPrekeys, { body: { deviceIds: [bob.deviceId] } });
    return startSession(primitives, existing, { local, peer, prekey: prekeys[0]!.prekey.bytes });
  }
  let record = await begin(null);
  let [earlier, messageId] = [record, newId()];

  async function send(plan: Plan) {
    if (plan.session === 'new') [earlier, record] = [record, await begin(record)];
    if (!plan.reusesId) messageId = newId();
    const { retentionSeconds, harm } = plan;
    const kind = plan.kind === 'title' ? 'title' : 'message';
    const senderHead = mallory.chain.hashes[0]!;
    const header = {
      chatId,
      messageId,
      attempt: 0,
      kind,
      rosterHash: null,
      senderHead,
      retentionSeconds,
    } as const;
    const bound =
      plan.kind === 'control'
        ? associatedData(mallory, 'control')
        : messageAssociatedData(mallory, header);
    const payload = pack({ type: 'text', text: 'noise' });
    const padded = { right: pad(payload), none: payload, 'only zeros': new Uint8Array(256) }[
      plan.padding
    ];
    const seal = (from: Uint8Array) => encrypt(primitives, from, padded as never, bound);
    if (plan.session === 'far ahead')
      for (let i = 0; i < 150; i++) record = (await seal(record)).record;
    const sealed = await seal(plan.session === 'replayed' ? earlier : record);
    if (plan.session !== 'replayed') record = sealed.record;

    let { ciphertext } = sealed;
    if (typeof harm === 'number') {
      [ciphertext] = (await fc.sample(damaged(ciphertext), { seed: harm, numRuns: 1 })) as [
        Uint8Array,
      ];
    } else if (harm) {
      const { header, body } = decodeMessage(ciphertext);
      ciphertext = Buffer.concat([encodeHeader({ ...header, ...harm }), body]);
    }
    const envelopes: [string, Uint8Array][] = [[bob.deviceId, ciphertext]];
    if (plan.kind === 'control') await request(sendControl, { envelopes });
    else await request(sendMessage, { header, envelopes, attachmentIds: [] });
  }

  for (const plan of await fc.sample(envelope, runs(100))) await send(plan);
  await expectUnharmed(bob, carol);

  const kept = (await bob.store().range(messages)).map(([, { content }]) => content.type);
  expect(kept).toContain('undecryptable');
  expect((await bob.store().get(sessionRecords, mallory.deviceId))!.length).toBeLessThan(80_000);
});
