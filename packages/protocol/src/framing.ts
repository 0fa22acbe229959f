/** MessagePack for untrusted input, and the socket's unit: one array of frames. */
import { Decoder, Encoder } from '@msgpack/msgpack';
import { z } from 'zod';
import { Refusal } from './errors.ts';
import {
  MAX_FRAMES_PER_SOCKET_MESSAGE,
  MAX_NESTING_DEPTH,
  MAX_VALUES_PER_SOCKET_MESSAGE,
} from './limits/messages.ts';

const encoder = new Encoder({ ignoreUndefined: true });
const decoder = new Decoder();

export const pack = (value: unknown): Uint8Array => encoder.encode(value);

/** A view of the encoder's own memory, which the next packing overwrites. */
export const packBorrowed = (value: unknown): Uint8Array => encoder.encodeSharedRef(value);

/** For bytes that this program wrote itself. Binary values are views into `bytes`. */
export const unpackTrusted = (bytes: Uint8Array): unknown => decoder.decode(bytes);

/** Bytes that follow each type byte from 0xc0 on, for the types of fixed size. */
const FIXED_SIZES: Record<number, number> = {
  0xc0: 0, 0xc2: 0, 0xc3: 0, 0xca: 4, 0xcb: 8,
  0xcc: 1, 0xcd: 2, 0xce: 4, 0xcf: 8, 0xd0: 1, 0xd1: 2, 0xd2: 4, 0xd3: 8,
}; // prettier-ignore

/** The width of the length field, and how many values follow per unit of length (0: raw bytes). */
const SIZED_TYPES: Record<number, readonly [width: number, values: number]> = {
  0xc4: [1, 0], 0xc5: [2, 0], 0xc6: [4, 0], 0xd9: [1, 0], 0xda: [2, 0], 0xdb: [4, 0],
  0xdc: [2, 1], 0xdd: [4, 1], 0xde: [2, 2], 0xdf: [4, 2],
}; // prettier-ignore

/**
 * The library bounds no depth and allocates an array at its declared length, so a few hostile
 * bytes could claim gigabytes. This walk allocates nothing and admits only whole, shallow values.
 * It returns how many values they hold, which is what decoding costs, and otherwise Infinity.
 */
function countValues(bytes: Uint8Array): number {
  let count = 0;
  const open: number[] = [];
  let remaining = 1;
  let position = 0;
  for (;;) {
    while (remaining === 0) {
      const outer = open.pop();
      if (outer === undefined) return position === bytes.length ? count : Infinity;
      remaining = outer;
    }
    const type = bytes[position++];
    if (type === undefined) return Infinity;
    remaining--;
    count++;
    let children = 0;
    if (type < 0x80 || type >= 0xe0) continue;
    else if (type < 0x90) children = (type - 0x80) * 2;
    else if (type < 0xa0) children = type - 0x90;
    else if (type < 0xc0) position += type - 0xa0;
    else if (FIXED_SIZES[type] !== undefined) position += FIXED_SIZES[type];
    else {
      const sized = SIZED_TYPES[type];
      if (!sized) return Infinity;
      let length = 0;
      for (let i = 0; i < sized[0]; i++) length = length * 256 + (bytes[position++] ?? 0);
      if (sized[1] === 0) position += length;
      else children = length * sized[1];
    }
    if (children === 0) continue;
    if (open.push(remaining) > MAX_NESTING_DEPTH) return Infinity;
    remaining = children;
  }
}

const malformed = (): Refusal =>
  new Refusal('invalid_request', 'The bytes are malformed or nested too deeply.');

function decodeAs<Schema extends z.ZodType>(schema: Schema, bytes: Uint8Array): z.output<Schema> {
  try {
    return schema.parse(decoder.decode(bytes));
  } catch {
    // The cause may quote the input, which must not reach a log.
    throw malformed();
  }
}

/** Throws `invalid_request` unless `bytes` is one well-formed value that fits `schema`. */
export function unpack<Schema extends z.ZodType>(
  schema: Schema,
  bytes: Uint8Array,
): z.output<Schema> {
  if (countValues(bytes) === Infinity) throw malformed();
  return decodeAs(schema, bytes);
}

export interface Frame {
  event: string;
  [field: string]: unknown;
}

const frames = z
  .array(z.custom<Frame>((value) => typeof (value as Partial<Frame> | null)?.event === 'string'))
  .max(MAX_FRAMES_PER_SOCKET_MESSAGE);

/** Each frame is still to be checked against the schema for its event. */
export const unpackFrames = (bytes: Uint8Array): Frame[] => unpack(frames, bytes);

/** A client's socket message, with the count of values that the server charges for. */
export function unpackRequests(bytes: Uint8Array): { frames: Frame[]; values: number } {
  const values = countValues(bytes);
  if (values === Infinity) throw malformed();
  if (values > MAX_VALUES_PER_SOCKET_MESSAGE) {
    throw new Refusal('invalid_request', 'The socket message holds too many values.');
  }
  return { frames: decodeAs(frames, bytes), values };
}

/** What precedes that many packed frames in a socket message. */
export const framesHeader = (count: number): Uint8Array =>
  Uint8Array.of(0xdc, count >> 8, count & 0xff);

/** Joins frames that were packed one by one, so that a sender can fill a message by size. */
export function joinFrames(packed: readonly Uint8Array[]): Uint8Array {
  const message = new Uint8Array(packed.reduce((size, frame) => size + frame.length, 3));
  message.set(framesHeader(packed.length));
  let position = 3;
  for (const frame of packed) {
    message.set(frame, position);
    position += frame.length;
  }
  return message;
}
