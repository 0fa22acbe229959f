import {
  MAX_RESTORED_CHAIN_BYTES,
  RESTORED_ITEMS_PER_FRAME,
} from '@bulkhead/protocol/limits/restore';
import * as api from '@bulkhead/protocol/restore';
import { asCaller } from '../devices/tokens.ts';
import { type Route, route } from '../http/route.ts';
import { type FrameHandler, frameHandler, writeAs } from '../socket/handler.ts';
import { adoptChain } from './chain.ts';
import { openRecoveryOf, requireRecovery } from './hold.ts';
import { adoptMessage } from './message.ts';
import { replayNotes, sealedNotes } from './replay.ts';
import { adoptRosters, replaceLostManagers } from './rosters.ts';

export const recoveryRoutes: Route[] = [
  route(api.getRecovery, 'anyDevice', async ({ caller: { workspaceId }, services }) => {
    const scope = { db: services.database.read, workspaceId };
    return { backedUpAt: (await openRecoveryOf(scope, services.clock.now()))?.backedUpAt ?? null };
  }),

  route(
    api.restoreChain,
    'enrolling',
    ({ body, caller, services }) =>
      asCaller(services, caller, async (write) => {
        await requireRecovery(write, caller.deviceId);
        await adoptChain(services, write, caller, body);
        return {};
      }),
    { bodyLimit: MAX_RESTORED_CHAIN_BYTES },
  ),

  route(api.listRevocationNotes, 'admin', async ({ query, caller, services }) => ({
    notes: await sealedNotes(services, caller.workspaceId, query.after),
  })),

  // The seal is the authority. Whoever became an admin after the backup is none here.
  route(
    api.returnRevocationNotes,
    'account',
    async ({ body, caller, services }) => {
      await asCaller(services, caller, (write) => requireRecovery(write, caller.deviceId));
      await replayNotes(services, caller.workspaceId, body.sealed);
      return {};
    },
    { bodyLimit: RESTORED_ITEMS_PER_FRAME * MAX_RESTORED_CHAIN_BYTES },
  ),
];

export const recoveryHandlers: FrameHandler[] = [
  frameHandler(api.restoreRosters, 'chat', (call) =>
    writeAs(call, async (write, organisation) => {
      const { caller, fields, services } = call;
      const restore = await requireRecovery(write, caller.deviceId);
      const { routing, quota } = services.messaging;
      const context = { write, organisation, routing, quota, callerId: caller.userId };
      await (fields.entries.length > 0
        ? adoptRosters(context, restore, fields)
        : replaceLostManagers(context, caller.userId, fields.chatId));
      return null;
    }),
  ),

  frameHandler(api.restoreMessage, 'chat', (call) =>
    writeAs(call, async (write, organisation) => {
      const { routing, quota } = call.services.messaging;
      const restore = await requireRecovery(write, call.caller.deviceId);
      const context = { write, organisation, routing, quota };
      await adoptMessage(context, restore, call.caller, call.fields);
      return null;
    }),
  ),
];
