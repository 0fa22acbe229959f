import {
  acceptCall,
  addToCall,
  confirmRinging,
  declineCall,
  endCall,
  eraseCallHistory,
  inviteToCall,
  isPresent,
  readCallHistory,
  sendCallSignal,
  syncCalls,
  type CallAdmission,
  type CallState,
} from '@bulkhead/protocol/calls';
import { directPeerOf } from '@bulkhead/protocol/chatId';
import { CALL_INVITE_RATE } from '@bulkhead/protocol/limits/calls';
import type { Write } from '../database/write.ts';
import type { Caller } from '../http/access.ts';
import { spendRate } from '../http/limiter.ts';
import type { Services } from '../services.ts';
import { frameHandler, writeAs, type FrameHandler } from '../socket/handler.ts';
import { sendLive } from '../socket/live.ts';
import { forbidden, requireSharedSeat } from '../walls/gate.ts';
import type { Organisation } from '../walls/organisation.ts';
import { arbitrate } from './arbitrate.ts';
import { eraseHistoryOf, readHistory, requireUnusedCallId } from './history.ts';
import { maySignal } from './liveCall.ts';
import { loadCalls } from './store.ts';
import type { Switchboard } from './switchboard.ts';

interface Request {
  caller: Caller;
  services: Services;
}

function admissionTo({ caller, services }: Request, call: CallState): CallAdmission {
  const { workspaceId, userId } = caller;
  const isIn = call.seats.some((seat) => seat.userId === userId && isPresent(seat));
  // With its start, because a caller chooses the id and could agree on one with someone out of reach.
  const callId = `${call.callId} ${call.record.startedAt}`;
  const relay = isIn ? services.relay.issue({ workspaceId, callId, userId }) : null;
  return { call, relay };
}

/** `decide` returns the id of the call that the caller is in. */
function admit(
  request: Request,
  callId: string,
  inviteeIds: readonly string[],
  decide: (
    switchboard: Switchboard,
    write: Write,
    organisation: Organisation,
  ) => string | Promise<string>,
): Promise<CallAdmission> {
  const { userId } = request.caller;
  return writeAs(request, async (write, organisation) => {
    const scope = { callId, userIds: [userId, ...inviteeIds] };
    const { result, switchboard } = await arbitrate(write, organisation, scope, async (board) => {
      await requireUnusedCallId(write, inviteeIds, { callId, startedAt: board.startOf(callId) });
      return decide(board, write, organisation);
    });
    const call = switchboard.statesFor(userId).find((state) => state.callId === result);
    if (!call) throw forbidden();
    return admissionTo(request, call);
  });
}

/** For requests that do nothing when they come late, and answer alike for an invented call. */
function notify(
  request: Request,
  callId: string,
  decide: (switchboard: Switchboard) => void,
): Promise<null> {
  return writeAs(request, async (write, organisation) => {
    await arbitrate(write, organisation, { callId, userIds: [] }, decide);
    return null;
  });
}

async function groupMemberIds(
  { services }: Request,
  write: Write,
  chatId: string | null,
): Promise<readonly string[]> {
  if (!chatId?.startsWith('g.')) return [];
  return [...((await services.messaging.routing.chat(write, chatId))?.memberIds ?? [])];
}

/** The stored count names nobody, and is swept once its window has ended. */
const spendInvitation = ({ caller, services }: Request, write: Write): Promise<void> =>
  spendRate(write, services.vault, CALL_INVITE_RATE, caller.userId);

export const callHandlers: FrameHandler[] = [
  frameHandler(inviteToCall, 'reach', (request) => {
    const { caller, fields } = request;
    const { callId, chatId, userIds } = fields;
    return admit(request, callId, userIds, async (switchboard, write, organisation) => {
      await spendInvitation(request, write);
      const peerId = chatId && directPeerOf(chatId, caller.userId);
      if (peerId) requireSharedSeat(organisation, caller.userId, peerId);
      const chatMemberIds = peerId
        ? [caller.userId, peerId]
        : await groupMemberIds(request, write, chatId);
      if (chatId !== null && !chatMemberIds.includes(caller.userId)) throw forbidden();
      return switchboard.invite(caller, callId, chatId, { userIds, chatMemberIds });
    });
  }),

  frameHandler(addToCall, 'call', async (request) => {
    const { caller, fields } = request;
    const { callId, userIds } = fields;
    await admit(request, callId, userIds, async (switchboard, write) => {
      await spendInvitation(request, write);
      const chatMemberIds = await groupMemberIds(request, write, switchboard.chatIdOf(callId));
      switchboard.add(caller, callId, { userIds, chatMemberIds });
      return callId;
    });
    return null;
  }),

  frameHandler(acceptCall, 'call', (request) => {
    const { callId } = request.fields;
    return admit(request, callId, [], (switchboard) => {
      switchboard.accept(request.caller, callId);
      return callId;
    });
  }),

  frameHandler(confirmRinging, 'call', (request) => {
    const { callId } = request.fields;
    return notify(request, callId, (board) => board.confirmRinging(request.caller, callId));
  }),

  frameHandler(declineCall, 'call', (request) => {
    const { callId, stay } = request.fields;
    return notify(request, callId, (board) => board.decline(request.caller, callId, stay));
  }),

  frameHandler(endCall, 'call', (request) => {
    const { callId } = request.fields;
    return notify(request, callId, (board) => board.end(request.caller, callId));
  }),

  frameHandler(syncCalls, 'own', (request) =>
    writeAs(request, async (write, organisation) => {
      const { caller, fields } = request;
      const scope = { callId: null, userIds: [caller.userId] };
      const { switchboard } = await arbitrate(write, organisation, scope, (board) => {
        if (fields.callId !== null) board.renew(caller, fields.callId);
      });
      return switchboard.statesFor(caller.userId).map((call) => admissionTo(request, call));
    }),
  ),

  // Seats change in the write that moves a wall, so holding one is proof of reach.
  frameHandler(sendCallSignal, 'call', async ({ caller, fields, services }) => {
    const { read, bus } = services.database;
    const { workspaceId, userId, deviceId } = caller;
    const { callId, ciphertext } = fields;
    const [call] = await loadCalls({ db: read, workspaceId }, { callId, userIds: [] });
    const recipient = await read
      .selectFrom('devices')
      .select('id')
      .where('workspaceId', '=', workspaceId)
      .where('userId', '=', fields.userId)
      .where('id', '=', fields.deviceId)
      .executeTakeFirst();
    if (!call || !recipient || !maySignal(call, caller, fields)) throw forbidden();
    const frame = { event: 'call.signal', callId, userId, deviceId, ciphertext } as const;
    sendLive(bus, { deviceIds: [recipient.id] }, frame);
    return null;
  }),

  // Inside a write, no record can be stamped before `until` and committed after it.
  frameHandler(readCallHistory, 'own', (request) =>
    writeAs(request, async (write) => ({
      records: await readHistory(write, request.caller.userId, request.fields.since),
      until: write.now,
    })),
  ),

  frameHandler(eraseCallHistory, 'own', async (request) => {
    await writeAs(request, (write) => eraseHistoryOf(write, request.caller.userId));
    return null;
  }),
];
