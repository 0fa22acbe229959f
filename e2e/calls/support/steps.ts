/** What people do in a call, and what they should then hear. */
import { expect } from '@playwright/test';
import { button, choosePeople } from '../../support/screens.ts';
import type { Network } from './network.ts';
import type { Caller } from './stage.ts';

/** Generous, since twelve browsers may share two cores. */
const PATIENTLY = { timeout: 60_000, intervals: [50, 100, 200] };

const RUNG_TOGETHER = 4;

export const callScreen = ({ page }: Caller) => page.getByRole('dialog', { name: 'Active call' });
export const ringScreen = ({ page }: Caller) => page.getByRole('dialog', { name: /^Incoming c/ });

async function ring({ page }: Caller, guests: Caller[]): Promise<void> {
  const search = page.getByRole('dialog').last().getByRole('searchbox');
  for (const { name } of guests) {
    // The list draws only the rows that fit.
    await search.fill(name);
    await choosePeople(page, [name]);
  }
  await button(page, /^Call \d+ (person|people)$/).click();
}

/** From the Calls tab. */
export async function dial(caller: Caller, ...guests: Caller[]): Promise<void> {
  await button(caller.page, 'New call').first().click();
  await ring(caller, guests);
}

export async function add(host: Caller, ...guests: Caller[]): Promise<void> {
  await button(callScreen(host), 'Add participant').click();
  await ring(host, guests);
}

export const accept = (callee: Caller) => button(ringScreen(callee), 'Accept').click();
export const hangUp = (caller: Caller) => button(callScreen(caller), 'End call').click();
/** A pointer's click waits for frames to be drawn, which is slow with twelve pages on two cores. */
export const toggleMute = (caller: Caller) =>
  callScreen(caller).getByRole('switch', { name: 'Mute' }).dispatchEvent('click');

export async function connect(caller: Caller, callee: Caller): Promise<void> {
  await dial(caller, callee);
  await accept(callee);
  await expectConversation(caller, callee);
}

/** The listener hears those people, and nobody else. */
export const expectToHear = (listener: Caller, speakers: Caller[]) =>
  expect
    .poll(() => listener.page.evaluate(() => probe.hearing()), {
      ...PATIENTLY,
      message: `${listener.name} hears [${speakers.map(({ name }) => name)}]`,
    })
    .toEqual(speakers.map(({ tone }) => tone).sort((a, b) => a - b));

export const expectConversation = (...people: Caller[]) =>
  Promise.all(
    people.map((listener) =>
      expectToHear(
        listener,
        people.filter((other) => other !== listener),
      ),
    ),
  );

export const listenTo = (listener: Caller, speaker: Caller, ms: number) =>
  listener.page.evaluate(([tone, ms]) => probe.listen(tone, ms), [speaker.tone, ms] as const);

/** The wall-clock time by which each of the two has heard the other. */
export async function bothHeard(one: Caller, other: Caller): Promise<number> {
  const hears = (listener: Caller, { tone }: Caller) =>
    listener.page.evaluate((tone) => probe.firstHeard(tone), tone);
  return Math.max(...(await Promise.all([hears(one, other), hears(other, one)])));
}

export const holdings = ({ page }: Caller) =>
  page.evaluate(() => ({
    microphones: probe.microphones().live,
    connections: probe.openConnections().length,
    speakers: probe.speakers(),
  }));

export const expectNothingOpen = (caller: Caller) =>
  expect
    .poll(() => holdings(caller), PATIENTLY)
    .toEqual({ microphones: 0, connections: 0, speakers: 0 });

/** Waits for a link to finish its handshake, which a ringing call does with no audio. */
export const expectLinkReady = ({ page }: Caller) =>
  expect
    .poll(
      () => page.evaluate(() => probe.openConnections().map((each) => each.connectionState)),
      PATIENTLY,
    )
    .toEqual(['connected']);

/** Brings the guests into a call in which all are muted: twelve live microphones need more cores. */
export async function gatherMuted(host: Caller, guests: Caller[]): Promise<void> {
  // A few at a time, so that a slow machine answers each before it stops ringing.
  for (let first = 0; first < guests.length; first += RUNG_TOGETHER) {
    const rung = guests.slice(first, first + RUNG_TOGETHER);
    await (first === 0 ? dial : add)(host, ...rung);
    if (first === 0) await toggleMute(host);
    for (const guest of rung) {
      await accept(guest);
      await toggleMute(guest);
    }
  }
}

/** Moves the roaming device, and returns the milliseconds until the two hear each other again. */
export async function timeAddressChange(
  network: Network,
  one: Caller,
  other: Caller,
): Promise<number> {
  for (const person of [one, other]) {
    await expect(callScreen(person).getByTestId('call-status')).toHaveText(/\d:\d\d/, PATIENTLY);
  }
  const start = Date.now();
  network.changeAddress();
  await Promise.all([expectToHear(one, []), expectToHear(other, [])]);
  return (await bothHeard(one, other)) - start;
}

/** For a failure's message: the screen, and how far each link has come. */
export async function describeCall({ name, page }: Caller): Promise<string> {
  const screen = await page.getByRole('dialog').allInnerTexts();
  const links = await page.evaluate(() =>
    Promise.all(
      probe.openConnections().map(async (connection) => {
        const stats = [...(await connection.getStats()).values()];
        const audio = stats.find(({ type }) => type === 'inbound-rtp');
        const { connectionState, signalingState, remoteDescription } = connection;
        const peer = remoteDescription ? `${audio?.packetsReceived ?? 0} in` : 'no signal';
        return `${connectionState} ${signalingState} ${peer}`;
      }),
    ),
  );
  return `${name}: ${screen.join().replace(/\s+/g, ' ')} [${links.join(', ')}]`;
}
