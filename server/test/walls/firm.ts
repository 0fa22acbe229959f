/** A small firm on a real server: two deal teams that share the tax group, and an outsider. */
import { applyChanges, type AdminChange } from '@bulkhead/protocol/adminChanges';
import { useServer } from '../messaging/office.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { seedDevices, seedWorkspace, type SeededDevice } from '../support/seed.ts';
import type { TestServer } from '../support/server.ts';

export async function seedFirm(server: TestServer) {
  const workspace = await seedWorkspace(server, {
    admins: ['officer'],
    groups: { Buy: ['ana'], Sell: ['ben'], Tax: ['ana', 'ben', 'cleo'], Estates: ['otto'] },
    announcementGroups: { Everyone: ['officer', 'ana', 'ben', 'cleo', 'otto'] },
  });
  const devices = await seedDevices(server, workspace.people);
  const groups = workspace.groupIds;
  return {
    ...devices,
    server,
    workspace,
    groups,
    wall: { type: 'separation.add', groupIds: [groups.Buy, groups.Sell] } as AdminChange,
    apply: (...changes: AdminChange[]) => devices.officer.call(applyChanges, { body: { changes } }),
    connect: ({ token }: SeededDevice) => RawSocket.connect(server.url, token),
  };
}

export type Firm = Awaited<ReturnType<typeof seedFirm>>;

/** One server for the file. Each call of the result makes a new firm on it. */
export function firmsOnOneServer(): () => Promise<Firm> {
  const server = useServer();
  return () => seedFirm(server());
}
