import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { flipped, refuses } from './support/fixtures.ts';
import { strangers, type Party } from './support/party.ts';

const step = fc.record({
  action: fc.constantFrom(
    ...(['send', 'send', 'send', 'deliver', 'deliver', 'deliver'] as const),
    ...(['lose', 'drop', 'duplicate', 'tamper', 'restart'] as const),
  ),
  side: fc.constantFrom(0, 1),
  pick: fc.nat(),
  mask: fc.integer({ min: 1, max: 255 }),
});

/** With one first session from each side, this many stay within the bound on old sessions. */
const MOST_RESTARTS = 4;

interface Envelope {
  to: Party;
  text: string;
  ciphertext: Uint8Array;
}

test('under loss, reordering, duplication, tampering and crossing, each message opens once and the sides converge', async () => {
  const script = fc.array(step, { maxLength: 70, size: 'max' });
  await fc.assert(
    fc.asyncProperty(script, async (steps) => {
      const parties = await strangers();
      const inFlight: Envelope[] = [];
      const spent: Envelope[] = [];
      let restarts = 0;

      async function deliver(envelope: Envelope) {
        expect((await envelope.to.receive(envelope.ciphertext)).text).toBe(envelope.text);
        spent.push(envelope);
      }
      async function refusedUnchanged(to: Party, ciphertext: Uint8Array) {
        const before = structuredClone([to.record, to.prekeys]);
        await refuses(to.receive(ciphertext));
        expect([to.record, to.prekeys]).toEqual(before);
      }

      for (const [number, { action, side, pick, mask }] of steps.entries()) {
        const party = parties[side]!;
        const envelope = inFlight[pick % inFlight.length];
        if (action === 'send') {
          const text = `message ${number}`;
          inFlight.push({ to: party.peer, text, ciphertext: await party.send(text) });
        } else if (action === 'restart') {
          if (restarts++ < MOST_RESTARTS) {
            await party.start(await party.peer.publish(pick % 2 ? 'one_time' : 'fallback'));
          }
        } else if (action === 'duplicate') {
          const again = spent[pick % spent.length];
          if (again) await refusedUnchanged(again.to, again.ciphertext);
        } else if (envelope && action === 'tamper') {
          await refusedUnchanged(envelope.to, flipped(envelope.ciphertext, pick, mask));
        } else if (envelope) {
          inFlight.splice(inFlight.indexOf(envelope), 1);
          if (action === 'deliver') await deliver(envelope);
          if (action === 'drop') {
            await envelope.to.forget(envelope.ciphertext);
            spent.push(envelope);
          }
        }
      }
      for (const envelope of inFlight.reverse()) await deliver(envelope);
      for (const { to, ciphertext } of spent) await refusedUnchanged(to, ciphertext);

      const [ann, ben] = parties;
      for (const party of [ann, ben, ann, ben]) await party.tell();
      expect(ann.sessionId).toBe(ben.sessionId);
      expect(parties.map(({ state }) => state.sessions[0]!.handshake)).toEqual([null, null]);
    }),
    { numRuns: 150 },
  );
});
