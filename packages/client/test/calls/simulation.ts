/** Several scripted devices around the server's real switchboard, over a network that misbehaves. */
import { isPresent, type CallRecord } from '@bulkhead/protocol/calls';
import { Refusal } from '@bulkhead/protocol/errors';
import type { Frame } from '@bulkhead/protocol/framing';
import { maySignal, type LiveCall } from '@bulkhead/server/calls/liveCall';
import { Switchboard } from '@bulkhead/server/calls/switchboard';
import type { DeviceAddress } from '../../src/callHost.ts';
import { Unreachable } from '../../src/errors.ts';
import { idOf, ScriptedDevice, VirtualTime } from './scriptedDevice.ts';

export const GROUP_CHAT = `g.${idOf('everyone')}`;
export const RELAY = { urls: ['turn:relay.example.com'], username: 'u', credential: 'c' };
const SWEEP_MS = 500;
const GIVE_UP_MS = 5000;

const EVERYONE_REACHES = {
  people: { get: () => ({ status: 'active', groupIds: new Set(['all']) }) },
  groups: { get: () => ({ kind: 'ordinary', separatedFrom: new Set() }) },
};

/** When each copy of a message arrives: none if it is lost, two if it is duplicated. */
export type Weather = () => number[];
export const FAIR: Weather = () => [10];

export class Simulation {
  readonly time = new VirtualTime();
  readonly devices: ScriptedDevice[];
  readonly userIds: string[];
  /** The server's history, by person and then by call. */
  readonly history = new Map<string, Map<string, CallRecord>>();
  liveCalls: LiveCall[] = [];
  weather = FAIR;

  /** Each name is a device of that person. */
  constructor(names: readonly string[]) {
    this.userIds = [...new Set(names)].map(idOf);
    for (const userId of this.userIds) this.history.set(userId, new Map());
    this.devices = names.map((name, index) => {
      const me = { userId: idOf(name), deviceId: idOf(`${name}${index}`) };
      const device: ScriptedDevice = new ScriptedDevice(me, this.time, async (request) => {
        await Promise.resolve();
        return this.#carry(device, request);
      });
      device.chats.set(GROUP_CHAT, this.userIds);
      return device;
    });
    this.#sweep();
  }

  #sweep() {
    if (this.liveCalls.length > 0) this.#decide((switchboard) => switchboard.expire(0));
    this.time.after(SWEEP_MS, () => this.#sweep());
  }

  #travel(device: ScriptedDevice, arrive: () => void, copies = this.weather()) {
    if (device.connection.get() !== 'online') return;
    for (const delay of copies) this.time.after(delay, arrive);
  }

  #carry(device: ScriptedDevice, request: Frame) {
    const { promise, resolve, reject } = Promise.withResolvers();
    const cancel = this.time.after(GIVE_UP_MS, () => reject(new Unreachable()));
    // A device sends an invitation once, and its socket cannot repeat it.
    const copies = this.weather().slice(0, request.event === 'call.invite' ? 1 : undefined);
    const answer = () => {
      try {
        const result = this.#serve(device.me, request);
        this.#travel(device, () => (cancel(), resolve(result)));
      } catch (error) {
        this.#travel(device, () => (cancel(), reject(error)));
      }
    };
    this.#travel(device, answer, copies);
    return promise;
  }

  #push(isFor: (address: DeviceAddress) => boolean, frame: Frame) {
    for (const device of this.devices.filter(({ me }) => isFor(me))) {
      this.#travel(device, () => device.hear(frame));
    }
  }

  #decide(decide: (switchboard: Switchboard) => void) {
    const calls = structuredClone(this.liveCalls);
    const switchboard = new Switchboard(calls, EVERYONE_REACHES, this.time.now);
    decide(switchboard);
    const { saved, ended, announcements } = switchboard.finish();
    this.liveCalls = [...new Set([...calls, ...saved])].filter((call) => !ended.includes(call));
    for (const { userId, state } of structuredClone(announcements)) {
      if (!state.open) this.history.get(userId)!.set(state.callId, state.record);
      this.#push((me) => me.userId === userId, { event: 'call.state', call: state });
    }
    return switchboard;
  }

  #admissions(me: DeviceAddress, decide: (switchboard: Switchboard) => void) {
    return structuredClone(this.#decide(decide).statesFor(me.userId)).map((call) => {
      const isIn = call.seats.some((seat) => seat.userId === me.userId && isPresent(seat));
      return { call, relay: isIn ? { ...RELAY } : null };
    });
  }

  #serve(me: DeviceAddress, request: Frame) {
    const { chatId, userIds, stay, ciphertext } = request;
    let { callId } = request;
    const invited = { userIds, chatMemberIds: this.userIds };
    const admit = (decide: (switchboard: Switchboard) => void) =>
      this.#admissions(me, decide).find(({ call }) => call.callId === callId);
    const notify = (decide: (switchboard: Switchboard) => void) => (this.#decide(decide), null);
    switch (request.event) {
      case 'call.invite':
        return admit((board) => (callId = board.invite(me, callId, chatId, invited)));
      case 'call.accept':
        return admit((board) => board.accept(me, callId));
      case 'call.add':
        return notify((board) => board.add(me, callId, invited));
      case 'call.ringing':
        return notify((board) => board.confirmRinging(me, callId));
      case 'call.decline':
        return notify((board) => board.decline(me, callId, stay));
      case 'call.end':
        return notify((board) => board.end(me, callId));
      case 'call.sync':
        return this.#admissions(me, (board) => board.renew(me, callId));
      case 'call.history':
        return { records: [...this.history.get(me.userId)!.values()], until: this.time.now };
      case 'call.signal': {
        const call = this.liveCalls.find(({ id }) => id === callId);
        if (!call || !maySignal(call, me, request)) throw new Refusal('forbidden');
        const frame = { event: 'call.signal', callId, ...me, ciphertext };
        this.#push(({ deviceId }) => deviceId === request.deviceId, frame);
        return null;
      }
    }
    throw new Error(`Unexpected request ${request.event}`);
  }
}

/** Whether what `speaker` says now is played on `listener`. */
export function hears(
  listener: Pick<ScriptedDevice, 'media'>,
  speaker: Pick<ScriptedDevice, 'media'>,
) {
  const before = listener.media.played.length;
  speaker.media.speak('tone');
  return listener.media.played.length > before;
}
