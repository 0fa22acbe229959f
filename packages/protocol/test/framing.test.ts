import { decode } from '@msgpack/msgpack';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { directChatIdOf, directPeerOf } from '../src/chatId.ts';
import { isRefusal } from '../src/errors.ts';
import { joinFrames, pack, unpack, unpackFrames } from '../src/framing.ts';
import { MAX_FRAMES_PER_SOCKET_MESSAGE, MAX_NESTING_DEPTH } from '../src/limits/messages.ts';

const nested = (depth: number): unknown => (depth === 0 ? 1 : [nested(depth - 1)]);

it('reads back whatever was packed', async () => {
  const leaf = fc.oneof(
    fc.double({ noNaN: true }),
    fc.maxSafeInteger(),
    fc.string({ unit: 'grapheme', size: 'large' }),
    fc.uint8Array({ size: 'large' }),
    fc.boolean(),
    fc.constant(null),
  );
  const value = fc.anything({
    values: [leaf],
    key: fc.stringMatching(/^[a-z]+$/),
    maxDepth: 5,
    maxKeys: 20,
  });
  await fc.assert(
    fc.property(
      value,
      (each) => void expect(unpack(z.unknown(), pack(each))).toEqual(decode(pack(each))),
    ),
  );
  const large = {
    text: 'x'.repeat(70_000),
    bytes: new Uint8Array(70_000),
    list: Array(70_000).fill(1),
  };
  expect(unpack(z.unknown(), pack(large))).toEqual(large);
});

it('refuses one level of nesting too many', () => {
  expect(unpack(z.unknown(), pack(nested(MAX_NESTING_DEPTH)))).toEqual(nested(MAX_NESTING_DEPTH));
  expect(() => unpack(z.unknown(), pack(nested(MAX_NESTING_DEPTH + 1)))).toThrow(
    'nested too deeply',
  );
});

it('refuses an array that claims more items than it has, and every truncation', () => {
  expect(() => unpack(z.unknown(), Uint8Array.of(0xdd, 0x01, 0xff, 0xff, 0xff))).toThrow(
    'malformed',
  );
  const whole = pack([{ event: 'ping', ref: 300, bytes: new Uint8Array(300) }]);
  for (let length = 0; length < whole.length; length++) {
    expect(() => unpackFrames(whole.subarray(0, length))).toThrow('malformed');
  }
});

it('answers random bytes with frames or a coded refusal, and nothing else', async () => {
  const isHandled = (bytes: Uint8Array) => {
    try {
      return unpackFrames(bytes).every(({ event }) => typeof event === 'string');
    } catch (error) {
      return isRefusal(error, 'invalid_request');
    }
  };
  await fc.assert(fc.property(fc.uint8Array({ maxLength: 64 }), isHandled), { numRuns: 20_000 });
});

it('joins frames up to the limit', () => {
  const frames = Array.from({ length: MAX_FRAMES_PER_SOCKET_MESSAGE }, (_, ref) => ({
    event: 'ping',
    ref,
  }));
  expect(unpackFrames(joinFrames(frames.map(pack)))).toEqual(frames);
  expect(() => unpackFrames(joinFrames([...frames, frames[0]].map(pack)))).toThrow();
});

it('gives a pair of people exactly one direct chat', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((letter) => letter.repeat(22)) as [string, string, string];
  expect(directChatIdOf(b, a)).toBe(`d.${a}.${b}`);
  expect(directPeerOf(`d.${a}.${b}`, b)).toBe(a);
  for (const id of [`d.${b}.${a}`, `d.${a}.${a}`, `d.${b}.${c}`])
    expect(directPeerOf(id, a)).toBeNull();
});
