import { expect, test } from '@playwright/test';
import { onStage, type Caller } from './support/stage.ts';
import {
  callScreen,
  connect,
  expectConversation,
  expectNothingOpen,
  expectToHear,
  hangUp,
  listenTo,
} from './support/steps.ts';

/** The kinds of address that a device has gathered or been told of, and how it reaches its own. */
const paths = ({ page }: Caller) =>
  page.evaluate(async () => {
    const stats = [...(await probe.openConnections()[0]!.getStats()).values()];
    const candidates = stats.filter(({ type }) => type === 'local-candidate');
    const remote = probe.openConnections()[0]!.remoteDescription!.sdp.matchAll(/ typ (\w+)/g);
    return {
      toldOf: [...new Set([...remote].map(([, type]) => type))],
      via: [...new Set(candidates.map(({ relayProtocol }) => relayProtocol))],
    };
  });

test('calls: after a server restart, audio reconnects through the embedded relay', () =>
  onStage({}, async ({ signIn, server, allocations }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob')]);
    await connect(alice, bob);
    expect(await paths(alice)).toEqual({ toldOf: ['relay'], via: ['udp'] });

    await server.stop();
    await expectToHear(alice, []);
    await expect(callScreen(alice).getByTestId('call-status')).toHaveText('Reconnecting…');
    await server.restart();
    await expectConversation(alice, bob);

    await hangUp(alice);
    await Promise.all([expectNothingOpen(alice), expectNothingOpen(bob)]);
    await expect.poll(allocations).toBe(0);
  }));

for (const transport of ['udp', 'tcp'] as const) {
  test(`calls: audio goes through coturn over ${transport} only, and outlasts a server restart`, () =>
    onStage({ relay: `coturn over ${transport}` }, async ({ signIn, server }) => {
      const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob')]);
      await connect(alice, bob);
      expect(await paths(bob)).toEqual({ toldOf: ['relay'], via: [transport] });

      await server.stop();
      const heard = await Promise.all([listenTo(alice, bob, 2000), listenTo(bob, alice, 2000)]);
      for (const { share } of heard) expect(share).toBeGreaterThan(0.7);
      await server.restart();
      await expectConversation(alice, bob);

      await hangUp(bob);
      await expectNothingOpen(alice);
    }));
}
