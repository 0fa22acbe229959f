import { MAX_FORGOTTEN_KEYS, MAX_PAST_CHAINS } from '@bulkhead/protocol/limits/crypto';
import { expect, test } from 'vitest';
import { refuses } from './support/fixtures.ts';
import { acquainted, strangers } from './support/party.ts';

test('only so many dropped envelopes are remembered, and the session goes on', async () => {
  const [ann, ben] = await strangers();
  const dropped = await ann.sendMany(MAX_FORGOTTEN_KEYS + 50);
  for (const envelope of dropped) await ben.forget(envelope);
  expect(ben.state.forgotten).toHaveLength(MAX_FORGOTTEN_KEYS);
  await refuses(ben.receive(dropped.at(-MAX_FORGOTTEN_KEYS)!), 'duplicate_message');
  expect((await ann.tell('still here')).text).toBe('still here');
});

test('a repeat is told from a forgery for so many turns, and is never read twice', async () => {
  const [ann, ben] = await acquainted();
  const first = await ann.send();
  await ben.receive(first);
  for (let turn = 1; turn <= 3 * MAX_PAST_CHAINS; turn++) {
    await ben.tell();
    await ann.tell();
    const { code } = await ben.receive(first).catch((error) => error);
    expect(code).toBe(turn <= MAX_PAST_CHAINS ? 'duplicate_message' : 'authentication_failed');
  }
  expect(ben.state.sessions[0].pastChainIds).toHaveLength(MAX_PAST_CHAINS);
});
