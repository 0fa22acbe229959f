/** What the relay, which sees every packet, can learn from a call. */
import { expect, test } from '@playwright/test';
import { onStage, type Caller } from './support/stage.ts';
import {
  accept,
  add,
  connect,
  dial,
  expectConversation,
  expectLinkReady,
  expectToHear,
  toggleMute,
} from './support/steps.ts';
import { audioPackets, type Tap } from './support/tap.ts';

const RTP_HEADER_BYTES = 12;

/** The next `count` audio packets that reach the relay. */
async function nextAudio(tap: Tap, count: number): Promise<Buffer[]> {
  const start = tap.captured.length;
  const packets = () => audioPackets(tap.captured.slice(start));
  await expect.poll(() => packets().length, { intervals: [50] }).toBeGreaterThanOrEqual(count);
  return packets().map(({ payload }) => payload);
}

/** The sizes and first bytes of the packets sent while `speaker` says each kind of sound. */
async function shapesOfSpeech(tap: Tap, speaker: Caller): Promise<string[]> {
  const packets: Buffer[] = [];
  for (const sound of ['silence', 'noise', 'tone'] as const) {
    await speaker.page.evaluate((sound) => probe.say(sound), sound);
    packets.push(...(await nextAudio(tap, 60)));
  }
  return [
    ...new Set(packets.map((packet) => `${packet.length} bytes, 0x${packet[0]!.toString(16)}`)),
  ];
}

/** The share of a run of Opus frames that a decoder turns into `tone`. */
const decodedShare = ({ page, tone }: Caller, frames: number[][]) =>
  page.evaluate(
    async ([frames, tone]) => {
      let matches = 0;
      const output = (audio: AudioData) => {
        const samples = new Float32Array(audio.numberOfFrames);
        audio.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
        let [sine, cosine, energy] = [0, 0, 0];
        samples.forEach((sample, index) => {
          const angle = (2 * Math.PI * tone * index) / audio.sampleRate;
          sine += sample * Math.sin(angle);
          cosine += sample * Math.cos(angle);
          energy += sample ** 2;
        });
        if ((2 * (sine ** 2 + cosine ** 2)) / samples.length / energy > 0.8) matches += 1;
        audio.close();
      };
      let decoder: AudioDecoder | undefined;
      for (const frame of frames) {
        if (decoder?.state !== 'configured') {
          decoder = new AudioDecoder({ output, error: () => undefined });
          decoder.configure({ codec: 'opus', sampleRate: 48_000, numberOfChannels: 1 });
        }
        decoder.decode(
          new EncodedAudioChunk({ type: 'key', timestamp: 0, data: Uint8Array.from(frame) }),
        );
        await decoder.flush().catch(() => undefined);
      }
      return matches / frames.length;
    },
    [frames, tone] as const,
  );

/** The speaker's tone as Opus frames that nothing has encrypted. */
const encodeInTheClear = ({ page, tone }: Caller) =>
  page.evaluate(async (tone) => {
    const frames: number[][] = [];
    const output = (chunk: EncodedAudioChunk) => {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      frames.push([...bytes]);
    };
    const format = { sampleRate: 48_000, numberOfChannels: 1 };
    const encoder = new AudioEncoder({ output, error: () => undefined });
    encoder.configure({ codec: 'opus', bitrate: 32_000, ...format });
    const data = Float32Array.from(
      { length: 96_000 },
      (_, index) => 0.25 * Math.sin((2 * Math.PI * tone * index) / 48_000),
    );
    encoder.encode(
      new AudioData({ format: 'f32', numberOfFrames: data.length, timestamp: 0, data, ...format }),
    );
    await encoder.flush();
    return frames;
  }, tone);

test('calls: no microphone opens and no audio packet leaves before accept', () =>
  onStage({ relay: 'tapped' }, async ({ signIn, tap }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob')]);
    await dial(alice, bob);
    await Promise.all([expectLinkReady(alice), expectLinkReady(bob)]);
    const relayed = () => tap!.captured.filter(({ payload }) => payload).length;
    await expect.poll(relayed).toBeGreaterThan(relayed() + 10);

    expect(audioPackets(tap!.captured)).toEqual([]);
    for (const { page } of [alice, bob]) {
      expect(await page.evaluate(() => probe.microphones().opened)).toBe(0);
      expect(await page.evaluate(() => probe.openConnections()[0]!.getTransceivers().length)).toBe(
        0,
      );
    }

    await accept(bob);
    await expectConversation(alice, bob);
    expect(audioPackets(tap!.captured).length).toBeGreaterThan(0);
  }));

test('calls: packets reveal no speech, and a capture at the relay holds no decodable audio', () =>
  onStage({ relay: 'tapped' }, async ({ signIn, tap }) => {
    const [alice, bob, carol] = await Promise.all([
      signIn('alice'),
      signIn('bob'),
      signIn('carol'),
    ]);
    await connect(alice, bob);
    await toggleMute(bob);
    await expectToHear(alice, []);

    // 80 bytes of Opus between the RTP header and the tag. 0x80 means no header extension.
    expect(await shapesOfSpeech(tap!, alice)).toEqual(['102 bytes, 0x80']);

    await expectToHear(bob, [alice]);
    const frames = (await nextAudio(tap!, 100)).map((packet) => [
      ...packet.subarray(RTP_HEADER_BYTES, RTP_HEADER_BYTES + 80),
    ]);
    expect(await decodedShare(alice, await encodeInTheClear(alice))).toBeGreaterThan(0.8);
    expect(await decodedShare(alice, frames)).toBeLessThan(0.05);

    await add(alice, carol);
    await accept(carol);
    await toggleMute(carol);
    await Promise.all([expectToHear(carol, [alice]), expectToHear(alice, [])]);
    expect(await shapesOfSpeech(tap!, alice)).toEqual(['142 bytes, 0x80']);
  }));

test('calls: a denied microphone blocks the call and says how to allow it', () =>
  onStage({}, async ({ signIn }) => {
    const [alice, bob] = await Promise.all([signIn('alice'), signIn('bob', { permissions: [] })]);
    await dial(alice, bob);
    await accept(bob);
    await expect(bob.page.getByText('Calls need the microphone')).toBeVisible();
    await expect(alice.page.getByTestId('call-status')).toHaveText('Ringing…');
    expect(await bob.page.evaluate(() => probe.microphones().opened)).toBe(0);
  }));
