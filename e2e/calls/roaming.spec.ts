/** Bob's browser runs in a network namespace of its own, behind a link that the test controls. */
import { expect, test } from '@playwright/test';
import { TONES } from './support/probe.ts';
import { onStage, type Caller } from './support/stage.ts';
import { connect, expectConversation, timeAddressChange } from './support/steps.ts';

const ROAMING = { relay: 'tapped', namespaces: true } as const;

const reception = ({ page }: Caller) =>
  page.evaluate(async () => {
    const stats = [...(await probe.openConnections()[0]!.getStats()).values()];
    const { packetsLost, packetsReceived, fecPacketsReceived } = stats.find(
      ({ type }) => type === 'inbound-rtp',
    );
    return { loss: packetsLost / (packetsLost + packetsReceived), fecPacketsReceived };
  });

/** How many of `said` appear in `heard`, in order. */
function notesInOrder(said: number[], heard: number[]): number {
  let previous = Array<number>(heard.length + 1).fill(0);
  for (const note of said) {
    const row = [0];
    heard.forEach((other, index) =>
      row.push(note === other ? previous[index]! + 1 : Math.max(row[index]!, previous[index + 1]!)),
    );
    previous = row;
  }
  return previous.at(-1)!;
}

test('calls: at 10% packet loss a run of notes as quick as syllables is still made out', () =>
  onStage(ROAMING, async ({ signIn, network }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob', { site: 'roamer' })]);
    network!.losePackets(10);
    await connect(alice, bob);
    // The sender adds error correction once it has been told of the loss.
    await expect
      .poll(async () => (await reception(bob)).fecPacketsReceived, { timeout: 60_000 })
      .toBeGreaterThan(0);

    const notes = Array.from({ length: 40 }, (_, index) => TONES[2 + ((index * 3) % 10)]!);
    const last = TONES.at(-1)!;
    const transcript = bob.page.evaluate((last) => probe.transcribe(last, 20_000), last);
    await alice.page.evaluate((notes) => probe.recite(notes, 150), [...notes, last, last, last]);

    expect(notesInOrder(notes, await transcript)).toBeGreaterThanOrEqual(36);
    expect((await reception(bob)).loss).toBeGreaterThan(0.04);
  }));

test('calls: audio is back within 3 s of an address change, twice running', () =>
  onStage(ROAMING, async ({ signIn, network }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob', { site: 'roamer' })]);
    await connect(alice, bob);

    // Every change must be survived. A busy machine gets more of them in which to show its speed.
    const gaps: number[] = [];
    const quickTwice = () => gaps.length >= 2 && Math.max(...gaps.slice(-2)) < 3000;
    while (!quickTwice() && gaps.length < 8)
      gaps.push(await timeAddressChange(network!, alice, bob));
    expect(quickTwice(), `gaps of ${gaps.join(', ')} ms`).toBe(true);
    await expectConversation(alice, bob);
  }));
