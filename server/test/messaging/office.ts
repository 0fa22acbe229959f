/** A seeded workspace whose people are online on raw sockets. Their ciphertexts are random bytes. */
import { randomBytes } from 'node:crypto';
import { type Roster, signRoster } from '@bulkhead/crypto';
import { nodePrimitives } from '@bulkhead/crypto/adapters/node';
import { directChatIdOf, groupChatIdOf } from '@bulkhead/protocol/chatId';
import {
  changeRoster,
  type Envelope,
  type hello,
  type RequestFields,
  sendMessage,
} from '@bulkhead/protocol/frames';
import type { MessageHeader } from '@bulkhead/protocol/mail';
import { DEFAULT_POLICY, type Policy } from '@bulkhead/protocol/workspace';
import { afterAll, beforeAll } from 'vitest';
import type { Tables } from '../../src/database/schema.ts';
import { newId } from '../../src/secrets.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import {
  type SeededDevice,
  seedDevices,
  seedFurtherDevice,
  seedWorkspace,
  type WorkspacePlan,
} from '../support/seed.ts';
import { startTestServer, type TestServer, type TestTarget } from '../support/server.ts';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Client extends SeededDevice {
  socket: RawSocket;
}

export type Chat = string | Roster;

/** One server for the file's tests, each of which opens a workspace of its own. */
export function useServer(): () => TestServer {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  return () => server;
}

export async function connect<Device extends SeededDevice>(
  target: Pick<TestTarget, 'url'>,
  device: Device,
  fields?: Partial<RequestFields<typeof hello>>,
): Promise<Device & Client> {
  const socket = await RawSocket.connect(target.url, device.token, fields);
  await socket.waitForLive('mail.drained');
  return Object.assign(device, { socket });
}

export async function openOffice<const Name extends string, const GroupName extends string>(
  target: TestTarget,
  plan: WorkspacePlan<Name, GroupName>,
) {
  const workspace = await seedWorkspace(target, plan);
  const devices = await seedDevices(target, workspace.people);
  await Promise.all(Object.values<SeededDevice>(devices).map((device) => connect(target, device)));
  const setPolicy = (policy: Partial<Policy>) =>
    workspace.change({ type: 'policy.set', policy: { ...DEFAULT_POLICY, ...policy } });
  const rows = <Table extends keyof Tables>(table: Table) =>
    target.services.database.read
      .selectFrom(table as 'mail')
      .selectAll()
      .where('workspaceId', '=', workspace.id)
      .execute() as Promise<unknown> as Promise<Tables[Table][]>;
  return { ...(devices as Record<Name, Client>), workspace, setPolicy, rows };
}

export const addDevice = async (target: TestTarget, approver: SeededDevice): Promise<Client> =>
  connect(target, await seedFurtherDevice(target, approver));

export const between = (a: SeededDevice, b: SeededDevice): string =>
  directChatIdOf(a.userId, b.userId);

export const envelopesFor = (
  devices: readonly Pick<SeededDevice, 'deviceId'>[],
  bytes = 120,
): Envelope[] => devices.map(({ deviceId }) => [deviceId, randomBytes(bytes)]);

export const headerFor = (chat: Chat, fields: Partial<MessageHeader> = {}): MessageHeader => ({
  chatId: typeof chat === 'string' ? chat : chat.chatId,
  messageId: newId(),
  attempt: 0,
  kind: 'message',
  rosterHash: typeof chat === 'string' ? null : chat.hash,
  senderHead: randomBytes(32),
  retentionSeconds: null,
  ...fields,
});

export async function send(
  from: Client,
  chat: Chat,
  to: readonly Pick<SeededDevice, 'deviceId'>[],
  fields: Partial<MessageHeader> = {},
) {
  const header = headerFor(chat, fields);
  const envelopes = envelopesFor(to);
  const stamp = await from.socket.request(sendMessage, { header, envelopes, attachmentIds: [] });
  const name = { chatId: header.chatId, senderId: from.userId, messageId: header.messageId };
  return { ...stamp, ...name, name, header, envelopes };
}

export const sendDirect = (from: Client, to: SeededDevice, fields?: Partial<MessageHeader>) =>
  send(from, between(from, to), [to], fields);

/** The signer is the only manager. With no `previous` it is the first entry of a new chat. */
export function rosterOf(
  signer: SeededDevice,
  members: readonly SeededDevice[],
  previous?: Roster,
): Promise<Roster> {
  const { workspaceId, userId } = signer;
  return signRoster(
    nodePrimitives,
    previous ?? { workspaceId, chatId: groupChatIdOf(newId()) },
    members.map((member) => ({
      userId: member.userId,
      identityKey: member.chain.identityKey,
      manager: member.userId === userId,
    })),
    { ...signer.keys, userId },
  );
}

export async function setMembers(
  manager: Client,
  members: readonly SeededDevice[],
  previous?: Roster,
): Promise<Roster> {
  const roster = await rosterOf(manager, members, previous);
  await manager.socket.request(changeRoster, { chatId: roster.chatId, entry: roster.bytes });
  return roster;
}

export const messageIdsOf = ({ socket }: Client): string[] =>
  socket.mailOf('message.send').map(({ header }) => header.messageId);

/** All that a refusal reveals. */
export const refusalOf = (call: Promise<unknown>): Promise<object> =>
  call.then(
    () => ({ code: 'accepted' }),
    ({ code, message, details }) => ({ code, message, details }),
  );
