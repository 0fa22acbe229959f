/** The rest of the world, in a Node process of its own: a real server, and Bob on a real engine. */
import { Readable } from 'node:stream';
import { seedWorkspace } from '@bulkhead/server/testing/seed';
import { startTestServer } from '@bulkhead/server/testing/server';
import { when } from '../../../packages/client/test/support/device.ts';
import { World } from '../../../packages/client/test/support/world.ts';

const world = new World(await startTestServer());
const workspace = await seedWorkspace(world.server, {
  groups: { Litigation: ['alice', 'bob'] },
  policy: { notificationPreview: true, screenshotBlock: false },
});
const { alice } = workspace.people;
const bob = await world.join(workspace, workspace.people.bob);
const chat = () => bob.chats.openDirect(alice);

export const commands = {
  details: async () => ({ url: world.server.url, code: workspace.code, invite: alice.invite }),
  passcode: () => world.server.mail.passcode(alice.email),
  async setPolicy(changes: object) {
    await workspace.change({ type: 'policy.set', policy: { ...bob.active.policy, ...changes } });
  },
  async promoteAlice() {
    await workspace.change({ type: 'person.update', id: alice.id, role: 'admin' });
  },
  bobSays: async (text: string) => (await bob.say(await chat(), text)).key,
  async bobSendsPdf(text: string) {
    const bytes = Buffer.from(`%PDF-1.7\n${text}`);
    const attachment = await bob.engine.attachments.import({
      name: 'Exhibit.pdf',
      mimeType: 'application/pdf',
      sizeBytes: bytes.length,
      read: () => Readable.from([bytes]),
    });
    return bob.chats.send(await chat(), { text: '', attachment });
  },
  bobSees: async (text: string) => void (await bob.sees(await chat(), text)),
  bobDeletes: (key: string) => bob.chats.deleteForEveryone(key),
  async bobSetsTimer(seconds: 300 | null) {
    await bob.chats.setRetention(await chat(), seconds);
    await when(bob.chats.detail(await chat()), (detail) => detail?.retentionSeconds === seconds);
  },
  async bobHearsOfCapture() {
    await bob.sees(
      await chat(),
      ({ content }) => content.type === 'notice' && content.notice.type === 'captured',
    );
  },
};

process.on('message', ({ name, argument }) => {
  commands[name](argument).then(
    (result: unknown) => process.send!({ result }),
    (error: Error) => process.send!({ error: error.stack }),
  );
});
process.once('disconnect', () => void world.close());
process.send!({});
