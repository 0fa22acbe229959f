/** The test plays a server that meddles with the frames it passes on. */
import { callEvent } from '@bulkhead/protocol/calls';
import { pack, unpackFrames, type Frame } from '@bulkhead/protocol/framing';
import { expect, test, type Page } from '@playwright/test';
import { button } from '../support/screens.ts';
import { onStage, type Caller } from './support/stage.ts';
import {
  accept,
  callScreen,
  connect,
  dial,
  expectConversation,
  expectNothingOpen,
  hangUp,
  holdings,
  listenTo,
  ringScreen,
} from './support/steps.ts';
import { audioPackets } from './support/tap.ts';

/** Sits on one device's socket. `rewrite` decides what each frame from the server turns into. */
function meddler() {
  const state = {
    rewrite: (frame: Frame): Frame[] => [frame],
    sendToServer: (frame: Frame): void => void frame,
    prepare: (page: Page) =>
      page.routeWebSocket(/\/socket$/, (device) => {
        const server = device.connectToServer();
        state.sendToServer = (frame) => server.send(Buffer.from(pack([frame])));
        server.onMessage((message) => {
          const frames = unpackFrames(message as Buffer).flatMap((frame) => state.rewrite(frame));
          device.send(Buffer.from(pack(frames)));
        });
      }),
  };
  return state;
}

const isSignal = (frame: Frame) => frame.event === 'call.signal';

async function expectNoLink(alice: Caller, bob: Caller): Promise<void> {
  const heard = await Promise.all([listenTo(alice, bob, 2500), listenTo(bob, alice, 2500)]);
  expect(heard.map(({ share }) => share)).toEqual([0, 0]);
  expect(await holdings(bob)).toEqual({ microphones: 0, connections: 0, speakers: 0 });
  await expect(ringScreen(bob)).toBeHidden();
  await expect(button(callScreen(alice), 'Encryption verified')).toBeHidden();
}

test('calls: a server that replays or alters signalling gets no link', () =>
  onStage({}, async ({ signIn }) => {
    const server = meddler();
    const [alice, bob] = await Promise.all([
      signIn('alice'),
      signIn('bob', { prepare: server.prepare }),
    ]);
    const recorded: Frame[] = [];
    server.rewrite = (frame) => {
      if (isSignal(frame)) recorded.push(frame);
      return [frame];
    };
    await connect(alice, bob);

    let meddled = 0;
    const replay = ({ callId }: Frame) => recorded.map((old) => ({ ...old, callId }));
    const alter = (frame: Frame) => {
      const ciphertext = Uint8Array.from(frame.ciphertext as Uint8Array);
      ciphertext[ciphertext.length - 20]! ^= 1;
      return [{ ...frame, ciphertext }];
    };
    for (const meddle of [replay, alter]) {
      await hangUp(alice);
      await expectNothingOpen(bob);
      meddled = 0;
      server.rewrite = (frame) => (isSignal(frame) && ++meddled ? meddle(frame) : [frame]);
      await dial(alice, bob);
      await expect.poll(() => meddled).toBeGreaterThan(0);
      await expectNoLink(alice, bob);
    }

    server.rewrite = (frame) => [frame];
    await hangUp(alice);
    await connect(alice, bob);
  }));

test('calls: a participant whom only the server added gets no link', () =>
  onStage({}, async ({ signIn }) => {
    const [atAlice, atCarol] = [meddler(), meddler()];
    const [alice, bob, carol] = await Promise.all([
      signIn('alice', { prepare: atAlice.prepare }),
      signIn('bob'),
      signIn('carol', { prepare: atCarol.prepare }),
    ]);
    let callId = '';
    let carolsSeat: string | undefined;
    atAlice.rewrite = (frame) => {
      const { data } = callEvent.safeParse(frame);
      if (data?.event === 'call.state') {
        callId = data.call.callId;
        carolsSeat = data.call.seats.find(({ userId }) => userId === carol.id)?.state;
      }
      return [frame];
    };
    await connect(alice, bob);

    // Neither app made these requests, so this is the server seating Carol by itself.
    atAlice.sendToServer({ event: 'call.add', ref: 1_000_000, callId, userIds: [carol.id] });
    await expect.poll(() => carolsSeat).toBe('invited');
    atCarol.sendToServer({ event: 'call.accept', ref: 1_000_000, callId });
    await expect.poll(() => carolsSeat).toMatch(/joined|left/);

    expect((await listenTo(carol, alice, 2500)).share).toBe(0);
    for (const person of [alice, bob]) expect((await holdings(person)).connections).toBe(1);
    await expect(callScreen(alice)).not.toContainText(carol.name);
    await expectConversation(alice, bob);
  }));

/** Makes the page signal one fingerprint and shake hands with another, as a go-between would. */
function signalAnotherFingerprint(): void {
  const { prototype } = RTCPeerConnection;
  const swap = (sdp = '') =>
    sdp.replace(/(?<=a=fingerprint:sha-256 )[\dA-F:]+/g, (print) =>
      print.split(':').reverse().join(':'),
    );
  const createOffer: (options: RTCOfferOptions) => Promise<RTCSessionDescriptionInit> =
    prototype.createOffer;
  const setLocal: (description: RTCSessionDescriptionInit) => Promise<void> =
    prototype.setLocalDescription;
  Object.assign(prototype, {
    async createOffer(options: RTCOfferOptions) {
      return { type: 'offer', sdp: swap((await createOffer.call(this, options)).sdp) };
    },
    setLocalDescription({ type, sdp }: RTCSessionDescriptionInit) {
      return setLocal.call(this, { type, sdp: type === 'offer' ? swap(sdp) : sdp });
    },
  });
}

test('calls: a certificate that is not the signalled one ends the call before any audio', () =>
  onStage({ relay: 'tapped' }, async ({ signIn, tap }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob')]);
    await bob.page.evaluate(signalAnotherFingerprint);
    await dial(alice, bob);
    await accept(bob);

    await expect(alice.page.getByRole('alert')).toContainText('failed its encryption check');
    await Promise.all([expectNothingOpen(alice), expectNothingOpen(bob)]);
    expect(audioPackets(tap!.captured)).toEqual([]);
  }));
