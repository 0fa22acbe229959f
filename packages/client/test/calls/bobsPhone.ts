/** One device against a script, which plays a server and other devices that may be dishonest. */
import { callSignal } from '@bulkhead/protocol/callSignals';
import { directChatIdOf } from '@bulkhead/protocol/chatId';
import { unpack } from '@bulkhead/protocol/framing';
import { idOf, ScriptedDevice, VirtualTime } from './scriptedDevice.ts';
import { RELAY } from './simulation.ts';

export const [ann, bob, cat, eve] = ['ann', 'bob', 'cat', 'eve'].map((name) => ({
  userId: idOf(name),
  deviceId: idOf(`${name}Phone`),
}));
export const CALL = idOf('call');
const SECRET = idOf('secret');
export const CHAT = directChatIdOf(ann.userId, bob.userId);

export const seat = ({ userId, deviceId }, state, stay = 1) => ({
  userId,
  state,
  stay,
  deviceId: state === 'joined' ? deviceId : null,
  joinedAt: state === 'joined' ? 1 : null,
  invitedBy: userId === ann.userId ? null : ann.userId,
});

/** Bob's phone, with the script's controls. */
export async function bobsPhone() {
  const time = new VirtualTime();
  let call = null;
  let version = 0;
  const stateOf = (seats, open = true) => {
    version += 1;
    const record = {
      callId: CALL,
      version,
      chatId: CHAT,
      mode: 'one_to_one',
      direction: 'incoming',
      outcome: 'missed',
      peerIds: [ann.userId],
      startedAt: 1,
      durationMs: 0,
    };
    return { callId: CALL, version, open, answeredAt: null, seats, record };
  };
  const phone = new ScriptedDevice(bob, time, ({ event }) => {
    if (event === 'call.history') return { records: [], until: 0 };
    if (event === 'call.sync') return call?.open ? [{ call, relay: RELAY }] : [];
    if (event !== 'call.accept' && event !== 'call.invite') return null;
    const others = call.seats.filter(({ userId }) => userId !== bob.userId);
    call = stateOf([...others, seat(bob, 'joined')]);
    return { call, relay: RELAY };
  });
  const signalsTo = ({ deviceId }) =>
    phone.requests
      .filter((request) => request.event === 'call.signal' && request.deviceId === deviceId)
      .map(({ ciphertext }) => unpack(callSignal, ciphertext));
  const play = {
    time,
    phone,
    signalsTo,
    stateOf,
    status: () => phone.calls.current.get()?.status,
    linkedIds: () => [...phone.media.meshes].flatMap((mesh) => [...mesh.links.keys()]),
    setCall: (seats) => (call = stateOf(seats)),
    async announce(seats, open = true) {
      call = stateOf(seats, open);
      phone.hear({ event: 'call.state', call });
      await time.advance();
    },
    async say(from, signal, callId = CALL) {
      phone.hearSignal(callId, from, signal);
      await time.advance();
    },
    welcome: (from, changes = {}) =>
      play.say(from, {
        type: 'welcome',
        challenge: signalsTo(from).findLast(({ type }) => type === 'knock').challenge,
        secret: SECRET,
        chatId: CHAT,
        guestIds: [ann.userId, bob.userId],
        identities: [],
        linked: true,
        ...changes,
      }),
    link: (from, certificate, changes = {}) =>
      play.say(from, {
        type: 'link',
        secret: SECRET,
        fromStay: 1,
        toStay: 1,
        body: JSON.stringify({ certificate, heard: true }),
        ...changes,
      }),
    summon: () => play.announce([seat(ann, 'joined'), seat(bob, 'invited')]),
    async ring() {
      await play.summon();
      await play.welcome(ann);
    },
    async answer() {
      await play.ring();
      await phone.calls.accept(CALL);
      await time.advance();
    },
  };
  await time.advance();
  return play;
}
