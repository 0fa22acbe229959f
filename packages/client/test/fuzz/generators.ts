/**
 * Inputs made from valid ones. Most keep their type, so that they get past the schema and reach the
 * engine. `FUZZ_SCALE` multiplies the number of inputs, and `SEED` replays a failure.
 */
import { randomInt } from 'node:crypto';
import * as fc from 'fast-check';

export const SEED = Number(process.env.SEED ?? randomInt(2 ** 31));
const SCALE = Number(process.env.FUZZ_SCALE ?? 1);

export const runs = (usual: number) => ({ seed: SEED, numRuns: Math.ceil(usual * SCALE) });

const oddNumber = fc.oneof(
  fc.constantFrom(0, 1, 2, 2 ** 31, 2 ** 32, 8.64e15 + 1, Number.MAX_SAFE_INTEGER),
  fc.maxSafeNat(),
  fc.constantFrom(-1, 0.5, NaN, Infinity, 2 ** 53),
);

const oddText = fc.oneof(
  fc.constantFrom('', ' ', '__proto__', 'constructor', '../..', 'a/b.c', '\0', '\x7f', '\u202e'),
  fc.constantFrom('\ud800', '\r\na=x', '<b>', '😀'.repeat(64), `e${'\u0301'.repeat(63)}`),
  fc.constantFrom(255, 4000, 4001).map((length) => 'x'.repeat(length)),
  fc.string({ unit: 'binary' }),
);

export const noise = fc.anything({
  values: [oddNumber, oddText, fc.boolean(), fc.constant(null), fc.uint8Array()],
  maxDepth: 4,
});

/** The same bytes with some overwritten, cut off or spliced in. */
export function damaged(valid: Uint8Array): fc.Arbitrary<Uint8Array> {
  // Headers come first, so half of all damage falls near the start.
  const at = fc.oneof(fc.nat(Math.min(valid.length, 64)), fc.nat(valid.length));
  const patch = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 8 }),
    fc
      .tuple(fc.constantFrom(1, 4, 32), fc.constantFrom(0, 0xff))
      .map(([n, byte]) => new Uint8Array(n).fill(byte)),
  );
  const how = fc.constantFrom('overwrite', 'overwrite', 'splice', 'cut');
  return fc.tuple(at, patch, how).map(([start, bytes, how]) => {
    const rest = { overwrite: start + bytes.length, splice: start, cut: valid.length }[how];
    return Uint8Array.from(Buffer.concat([valid.subarray(0, start), bytes, valid.subarray(rest)]));
  });
}

/** `known` are strings that mean something to the receiver, such as real ids. */
function oddOneFor(value: unknown, known: readonly string[]): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return oddNumber;
  if (typeof value === 'boolean') return fc.constant(!value);
  if (value instanceof Uint8Array) return damaged(value);
  if (typeof value === 'string') {
    const alike = known.filter((each) => each.length === value.length);
    return alike.length > 0
      ? fc.oneof(...[alike, known].map((from) => fc.constantFrom(...from)))
      : oddText;
  }
  if (value === null || value === undefined)
    return fc.oneof(oddNumber, fc.constantFrom('', ...known));
  const fields = Object.entries(value);
  if (fields.length === 0) return fc.array(fc.constantFrom('', ...known));
  const changed = fc
    .constantFrom(...fields)
    .chain(([name, field]) =>
      absurdOnce(field, known).map((odd) =>
        Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [name]: odd }),
      ),
    );
  if (!Array.isArray(value)) return changed;
  const repeated = fc.constantFrom(0, 2, 48, 300).map((length) => Array(length).fill(value[0]));
  return fc.oneof(changed, changed, repeated);
}

const absurdOnce = (value: unknown, known: readonly string[]): fc.Arbitrary<unknown> =>
  fc.oneof(
    { weight: 20, arbitrary: oddOneFor(value, known) },
    { weight: 1, arbitrary: fc.oneof(noise, oddText) },
  );

/** One of the values, with one or two fields at any depth replaced. */
export function absurd<Value>(values: readonly Value[], known: readonly string[] = []) {
  const once = fc.constantFrom(...values).chain((value) => oddOneFor(value, known));
  const twice = once.chain((value) => oddOneFor(value, known));
  return fc.oneof(once, once, twice) as fc.Arbitrary<Value>;
}
