/** People on raw sockets, who say exactly what a test tells them to. */
import * as calls from '@bulkhead/protocol/calls';
import { onTestFinished, vi } from 'vitest';
import { newId } from '../../src/secrets.ts';
import { RawSocket } from '../socket/rawSocket.ts';
import { seedDevices, seedWorkspace, type SeededDevice } from '../support/seed.ts';
import type { TestServer } from '../support/server.ts';

export const eventually = <Result>(check: () => Result) =>
  vi.waitFor(check, { timeout: 15_000, interval: 10 });

export async function connectCaller(server: TestServer, device: SeededDevice) {
  const socket = await RawSocket.connect(server.url, device.token);
  onTestFinished(() => socket.close());
  const { userId, deviceId } = device;
  const stateOf = (callId: string) =>
    socket.frames.findLast((frame) => frame.call?.callId === callId)?.call as calls.CallState;
  const seatIn = (callId: string, person = { userId }) =>
    stateOf(callId)?.seats.find((seat) => seat.userId === person.userId);
  const idsOf = (people) => people.map((person) => person.userId);
  return {
    userId,
    deviceId,
    device,
    socket,
    stateOf,
    seatIn,
    async invite(people, chatId: string | null = null) {
      const fields = { callId: newId(), chatId, userIds: idsOf(people) };
      return (await socket.request(calls.inviteToCall, fields)).call.callId;
    },
    add: (callId, people) => socket.request(calls.addToCall, { callId, userIds: idsOf(people) }),
    accept: (callId) => socket.request(calls.acceptCall, { callId }),
    async decline(callId) {
      await socket.until(() => stateOf(callId) !== undefined);
      await socket.request(calls.declineCall, { callId, stay: seatIn(callId).stay });
    },
    end: (callId) => socket.request(calls.endCall, { callId }),
    sync: (callId = null) => socket.request(calls.syncCalls, { callId }),
    history: async () => (await socket.request(calls.readCallHistory, { since: 0 })).records,
    signal: (callId, to, ciphertext = Uint8Array.of(1)) =>
      socket.request(calls.sendCallSignal, {
        callId,
        userId: to.userId,
        deviceId: to.deviceId,
        ciphertext,
      }),
  };
}

export type TestCaller = Awaited<ReturnType<typeof connectCaller>>;

export async function seedCallers(server: TestServer, plan: Parameters<typeof seedWorkspace>[1]) {
  const workspace = await seedWorkspace(server, plan);
  const callers: Record<string, TestCaller> = {};
  for (const [name, device] of Object.entries(await seedDevices(server, workspace.people))) {
    callers[name] = await connectCaller(server, device);
  }
  return { ...callers, workspace } as Record<string, TestCaller> & { workspace: typeof workspace };
}

export async function conference(starter: TestCaller, others: TestCaller[]) {
  const callId = await starter.invite(others);
  for (const other of others) await other.accept(callId);
  return callId;
}

/** The states of the seats that the server now shows to `viewer`, in order of invitation. */
export async function seatStates(viewer: TestCaller, callId: string) {
  const admission = (await viewer.sync()).find(({ call }) => call.callId === callId);
  return admission?.call.seats.map(({ state }) => state);
}

/** Resolves with everything that a refusal tells its reader. */
export const refusalOf = (request: Promise<unknown>) =>
  request.then(
    () => 'not refused',
    ({ code, message, details }) => ({ code, message, details }),
  );
