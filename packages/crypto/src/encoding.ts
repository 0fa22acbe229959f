/**
 * The binary encoding of everything that is signed, hashed or stored. Each value has exactly one
 * encoding, so equal hashes mean equal values. Integers are unsigned and big-endian.
 */
import { ensure } from './errors.ts';

/** The first byte of every format in this package. */
export const FORMAT_VERSION = 1;

/** Ids and labels: printable ASCII, short enough for a one-byte length. */
const TEXT = /^[ -~]{0,255}$/;

export class Writer {
  /** A number is one byte. */
  private readonly parts: (number | Uint8Array)[] = [];
  private length = 0;

  version(): this {
    return this.uint(1, FORMAT_VERSION);
  }

  uint(width: number, value: number): this {
    ensure(Number.isInteger(value) && value >= 0 && value < 256 ** width, 'too_large');
    for (let unit = 256 ** (width - 1); unit >= 1; unit /= 256) {
      this.parts.push(Math.floor(value / unit) % 256);
    }
    this.length += width;
    return this;
  }

  flag(value: boolean): this {
    return this.uint(1, value ? 1 : 0);
  }

  bytes(value: Uint8Array): this {
    this.parts.push(value);
    this.length += value.length;
    return this;
  }

  text(value: string): this {
    ensure(TEXT.test(value), 'malformed');
    this.uint(1, value.length);
    for (let i = 0; i < value.length; i++) this.parts.push(value.charCodeAt(i));
    this.length += value.length;
    return this;
  }

  optional<Value>(value: Value | null, write: (value: Value) => void): this {
    this.flag(value !== null);
    if (value !== null) write(value);
    return this;
  }

  list<Item>(items: readonly Item[], write: (item: Item) => void): this {
    this.uint(2, items.length);
    for (const item of items) write(item);
    return this;
  }

  finish(): Uint8Array {
    const encoded = new Uint8Array(this.length);
    let offset = 0;
    for (const part of this.parts) {
      if (typeof part === 'number') {
        encoded[offset++] = part;
      } else {
        encoded.set(part, offset);
        offset += part.length;
      }
    }
    return encoded;
  }
}

/** Starts the input of a hash, signature or derivation, so that none can stand for another. */
export const labelled = (purpose: string): Writer => new Writer().text(`Bulkhead v1 ${purpose}`);

/** Byte strings are returned as views of the input, not copies. */
export class Reader {
  private readonly source: Uint8Array;
  private readonly buffer: ArrayBufferLike;
  private offset = 0;

  constructor(source: Uint8Array) {
    this.source = source;
    this.buffer = source.buffer;
  }

  version(): this {
    ensure(this.uint(1) === FORMAT_VERSION, 'unknown_version');
    return this;
  }

  uint(width: number): number {
    let value = 0;
    for (let at = this.take(width); at < this.offset; at++) {
      value = value * 256 + (this.source[at] ?? 0);
    }
    return value;
  }

  flag(): boolean {
    return this.oneOf([false, true]);
  }

  /** One byte, as an index into the choices. */
  oneOf<Choice>(choices: readonly Choice[]): Choice {
    const choice = choices[this.uint(1)];
    ensure(choice !== undefined, 'malformed');
    return choice;
  }

  bytes(length: number): Uint8Array {
    return new Uint8Array(this.buffer, this.source.byteOffset + this.take(length), length);
  }

  text(): string {
    const value = String.fromCharCode(...this.bytes(this.uint(1)));
    ensure(TEXT.test(value), 'malformed');
    return value;
  }

  optional<Value>(read: () => Value): Value | null {
    return this.flag() ? read() : null;
  }

  list<Item>(most: number, read: () => Item): Item[] {
    const count = this.uint(2);
    ensure(count <= most, 'too_large');
    const items: Item[] = [];
    while (items.length < count) items.push(read());
    return items;
  }

  rest(): Uint8Array {
    return this.bytes(this.source.length - this.offset);
  }

  end(): void {
    ensure(this.offset === this.source.length, 'malformed');
  }

  private take(length: number): number {
    const start = this.offset;
    ensure(start + length <= this.source.length, 'malformed');
    this.offset += length;
    return start;
  }
}
