import { expect, test } from '@playwright/test';
import { chunksOf } from '../../packages/client/src/collections.ts';
import { button } from '../support/screens.ts';
import { NAMES, onStage, type Caller } from './support/stage.ts';
import {
  accept,
  add,
  callScreen,
  connect,
  describeCall,
  dial,
  expectConversation,
  expectNothingOpen,
  expectToHear,
  gatherMuted,
  hangUp,
  listenTo,
  toggleMute,
} from './support/steps.ts';

test('acceptance 8: three members of a group hear each other, and the history says conference', () =>
  onStage({}, async ({ signIn }) => {
    const people = await Promise.all([signIn('alice'), signIn('bob'), signIn('carol')]);
    const [alice, bob, carol] = people;

    await dial(alice, bob, carol);
    await accept(bob);
    await accept(carol);
    await expectConversation(alice, bob, carol);
    for (const person of people)
      await expect(button(callScreen(person), 'Encryption verified')).toBeVisible();

    await hangUp(alice);
    await hangUp(bob);
    for (const person of people) {
      await expectNothingOpen(person);
      const direction = person === alice ? 'Outgoing' : 'Incoming';
      await expect(person.page.getByTestId('call-row')).toContainText([`${direction} conference`]);
    }
  }));

test('calls: a third person is added, and the muted, the departed and the suspended are silent', () =>
  onStage({}, async ({ signIn, workspace }) => {
    const [alice, bob, carol] = await Promise.all([
      signIn('alice'),
      signIn('bob'),
      signIn('carol'),
    ]);
    await connect(alice, bob);
    await add(bob, carol);
    await accept(carol);
    await expectConversation(alice, bob, carol);
    const bobsTile = callScreen(alice).getByRole('listitem').filter({ hasText: bob.name });
    await expect(bobsTile).toContainText('Speaking');

    await toggleMute(bob);
    await expect(bobsTile).toContainText('Muted');
    await Promise.all([expectToHear(alice, [carol]), expectToHear(carol, [alice])]);
    expect((await listenTo(alice, bob, 1000)).share).toBe(0);
    await expectToHear(bob, [alice, carol]);
    await toggleMute(bob);
    await expectConversation(alice, bob, carol);

    await hangUp(alice);
    await expectConversation(bob, carol);
    await expectToHear(alice, []);
    await expectNothingOpen(alice);

    await button(alice.page, 'Join call').click();
    await expectConversation(alice, bob, carol);

    await workspace.change({ type: 'person.update', id: carol.id, status: 'suspended' });
    await expectConversation(alice, bob);
    await expectToHear(carol, []);
    await expectNothingOpen(carol);
  }));

/** Enough to fill two cores, and few enough that none waits long for its turn. */
const SIGNED_IN_TOGETHER = 3;

/** Each speaks in turn, and is then the only one whom the rest hear. Returns the pairs heard. */
async function goRound(people: Caller[]): Promise<number> {
  let pairs = 0;
  for (const speaker of people) {
    await toggleMute(speaker);
    const listeners = people.filter((person) => person !== speaker);
    const missed: string[] = [];
    const hear = (listener: Caller) =>
      expectToHear(listener, [speaker]).then(
        () => (pairs += 1),
        async () => missed.push(await describeCall(listener)),
      );
    await Promise.all(listeners.map(hear));
    if (missed.length > 0) {
      throw new Error(`Not heard: ${await describeCall(speaker)}\nBy: ${missed.join('\nBy: ')}`);
    }
    await toggleMute(speaker);
  }
  return pairs;
}

test('calls: twelve people hear all 132 pairs, and again after the starter leaves and another joins', () => {
  test.setTimeout(480_000);
  return onStage({}, async ({ signIn }) => {
    const everyone: Caller[] = [];
    for (const names of chunksOf(NAMES, SIGNED_IN_TOGETHER)) {
      everyone.push(...(await Promise.all(names.map((name) => signIn(name)))));
    }
    const [starter, second, ...others] = everyone as [Caller, Caller, ...Caller[]];
    const newcomer = others.pop()!;

    await gatherMuted(starter, [second, ...others]);
    expect(await goRound([starter, second, ...others])).toBe(132);
    await expect(button(callScreen(second), 'Encryption verified')).toBeVisible();
    await expect(button(callScreen(second), 'Add participant')).toBeDisabled();

    await hangUp(starter);
    await add(second, newcomer);
    await accept(newcomer);
    await toggleMute(newcomer);
    expect(await goRound([second, ...others, newcomer])).toBe(132);

    await toggleMute(second);
    await expectToHear(newcomer, [second]);
    expect((await listenTo(starter, second, 500)).share).toBe(0);
    await expectNothingOpen(starter);
  });
});
