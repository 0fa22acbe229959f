/** The smallest wire values, from which every request, reply and frame is built. */
import { base64urlnopad } from '@scure/base';
import { z } from 'zod';

/** Sent in `hello`. A server refuses a version that it does not speak. */
export const WIRE_VERSION = 1;

export const ID_BYTES = 16;
export const HASH_BYTES = 32;

/** Every id is 16 bytes in base64url, random or a hash of keys, so none can be guessed or counted. */
export const id = z.string().regex(/^[\w-]{22}$/);

/** Milliseconds since 1970, by the server's clock. */
export const instant = z.int().nonnegative();

export const toBase64Url = (bytes: Uint8Array): string => base64urlnopad.encode(bytes);
export const fromBase64Url = (text: string): Uint8Array => base64urlnopad.decode(text);

/** Bytes in a MessagePack value. */
export const binary = (min: number, max: number = min): z.ZodType<Uint8Array, Uint8Array> =>
  z.custom<Uint8Array>(
    (value) => value instanceof Uint8Array && value.length >= min && value.length <= max,
  );

/** The metadata tells a reader of the OpenAPI description which strings are bytes. */
const base64UrlOf = (maxBytes: number): z.ZodString =>
  z
    .string()
    .max(Math.ceil((maxBytes * 4) / 3))
    .meta({ contentEncoding: 'base64url' });

/** Bytes in JSON: base64url on the wire, a `Uint8Array` in code. */
export const jsonBytes = (min: number, max: number = min): z.ZodType<Uint8Array, string> =>
  z.codec(base64UrlOf(max), binary(min, max), {
    encode: toBase64Url,
    decode: (text, context) => {
      try {
        return fromBase64Url(text);
      } catch {
        context.issues.push({ code: 'invalid_format', format: 'base64url', input: undefined });
        return z.NEVER;
      }
    },
  });
