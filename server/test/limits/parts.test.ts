/** Limits that it would take tens of thousands of clients to reach, tried on the part that holds each. */
import { MAX_COUNTED_CLIENTS } from '@bulkhead/protocol/limits/accounts';
import { MAX_RELAY_ALLOCATIONS, MAX_RELAYED_PACKET_BYTES } from '@bulkhead/protocol/limits/media';
import { MAX_QUEUED_WRITES } from '@bulkhead/protocol/limits/traffic';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectTurnClient } from '../../src/relay/turnClient.ts';
import { newId } from '../../src/secrets.ts';
import { useServer } from '../messaging/office.ts';
import { outcomeOf } from '../support/api.ts';
import { times } from './trial.ts';

// Each allocation takes a socket of the test's own.
vi.mock('@bulkhead/protocol/limits/media', async (original) => ({
  ...(await original()),
  MAX_RELAY_ALLOCATIONS: 20,
}));

const server = useServer();

test('a node forgets the client that it has not heard from for longest', () => {
  const { limiter } = server().services;
  const knock = (key: string) => () =>
    limiter.consumeLocally({ name: 'once', count: 1, perMs: 1e9 }, key);
  const crowd = (count: number) => times(count, () => knock(newId())());
  knock('first')();
  crowd(MAX_COUNTED_CLIENTS - 1);
  expect(knock('first')).toThrow('Too many requests');
  crowd(MAX_COUNTED_CLIENTS);
  expect(knock('first')).not.toThrow();
});

test('writes past a full queue are refused at once, and those in it are all made', async () => {
  const { database } = server().services;
  const workspaceId = newId();
  let made = 0;
  const writes = times(2 * MAX_QUEUED_WRITES, () =>
    outcomeOf(database.write(workspaceId, async () => made++)),
  );
  expect(new Set(await Promise.all(writes.slice(MAX_QUEUED_WRITES)))).toEqual(
    new Set(['unavailable']),
  );
  expect(made).toBe(0);
  await Promise.all(writes);
  expect(made).toBe(MAX_QUEUED_WRITES);
});

test('a full relay gives no address, and carries its calls on in packets up to the largest', async () => {
  async function join() {
    const login = server().services.relay.issue({
      workspaceId: 'firm',
      callId: 'call',
      userId: newId(),
    });
    const client = await connectTurnClient(login.urls[0], login, AbortSignal.timeout(60_000));
    onTestFinished(() => client.close());
    const address = await client.allocate();
    await client.permit(address);
    return { client, address };
  }
  const [ada, ben] = await Promise.all(times(MAX_RELAY_ALLOCATIONS, join));
  await expect(join()).rejects.toThrow('508');

  const heard: number[] = [];
  ben.client.onData((_, { length }) => heard.push(length));
  // What a Send indication leaves for its payload.
  const fits = MAX_RELAYED_PACKET_BYTES - 64;
  for (const size of [5 * MAX_RELAYED_PACKET_BYTES, MAX_RELAYED_PACKET_BYTES, fits]) {
    ada.client.send(ben.address, new Uint8Array(size));
  }
  await expect.poll(() => heard).toEqual([fits]);
});
