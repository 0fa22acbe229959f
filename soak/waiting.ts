import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

const POLL_MS = 20;
const PATIENCE_MS = 240_000;

/** Lets the engines run at least once before it asks. */
export async function until(failure: string, isDone: () => unknown): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  do {
    assert.ok(Date.now() < deadline, failure);
    await setTimeout(POLL_MS);
  } while (!(await isDone()));
}
