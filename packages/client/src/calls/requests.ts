/** Sends one of the machine's requests, and turns the answer into its next event. */
import {
  acceptCall,
  confirmRinging,
  declineCall,
  endCall,
  inviteToCall,
  syncCalls,
  type CallAdmission,
} from '@bulkhead/protocol/calls';
import { isRefusal } from '@bulkhead/protocol/errors';
import type { CallHost } from '../callHost.ts';
import type { MachineEvent, RequestEffect } from './machine/state.ts';

async function admit(challenge: string, reply: Promise<CallAdmission>): Promise<MachineEvent> {
  try {
    return { type: 'admitted', challenge, admission: await reply };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { type: 'refused', challenge, code: error.code };
  }
}

export async function sendRequest(
  host: Pick<CallHost, 'request'>,
  request: RequestEffect,
): Promise<MachineEvent | null> {
  switch (request.type) {
    case 'invite': {
      const { callId, chatId, userIds, challenge } = request;
      return admit(challenge, host.request(inviteToCall, { callId, chatId, userIds }));
    }
    case 'accept':
      return admit(request.challenge, host.request(acceptCall, { callId: request.callId }));
    case 'ringing':
      return host.request(confirmRinging, { callId: request.callId });
    case 'decline':
      return host.request(declineCall, { callId: request.callId, stay: request.stay });
    case 'end':
      return host.request(endCall, { callId: request.callId });
    case 'sync': {
      const admissions = await host.request(syncCalls, { callId: request.callId });
      return { type: 'synced', askedIds: request.askedIds, admissions };
    }
  }
}
