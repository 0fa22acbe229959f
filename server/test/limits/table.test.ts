import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS, KIB, MIB, MINUTE_MS, SECOND_MS } from '@bulkhead/protocol/limits/units';
import { expect, test } from 'vitest';
import { DECLARED, LIMIT_NAMES, ROOT, windowOf } from './declared.ts';
import { TRIALS, TRIED_IN } from './table.ts';

const read = (path: string) => readFileSync(join(ROOT, path), 'utf8');

function inLargestUnit(value: number, units: Record<string, number>): string {
  const [unit, size] = Object.entries(units).find(([, each]) => value % each === 0)!;
  return `${(value / size).toLocaleString('en')} ${unit}`.trim();
}

const duration = (ms: number) =>
  inLargestUnit(ms, { d: DAY_MS, h: HOUR_MS, min: MINUTE_MS, s: SECOND_MS, ms: 1 });

function written(name: string, value): string {
  if (typeof value === 'object')
    return `${written('', windowOf(value).count)} in ${duration(windowOf(value).perMs)}`;
  if (name.endsWith('_MS')) return duration(value);
  if (name.endsWith('_MB')) return inLargestUnit(value, { MiB: 1 });
  return inLargestUnit(
    value,
    name.includes('_BYTES') ? { MiB: MIB, KiB: KIB, bytes: 1 } : { '': 1 },
  );
}

test('every limit has a trial, and every trial a limit', () => {
  const tried = new Set([
    ...Object.entries(TRIALS).flatMap(([name, { also = [] }]) => [name, ...also]),
    ...Object.values(TRIED_IN).flat(),
  ]);
  expect(LIMIT_NAMES.filter((name) => !tried.has(name))).toEqual([]);
  expect([...tried].filter((name) => !LIMIT_NAMES.includes(name))).toEqual([]);
});

test.each(Object.entries(TRIED_IN))(
  '%s still uses the limits that it is trusted with',
  (path, names) => {
    const words = new Set(read(path).match(/\w+/g));
    expect(names.filter((name) => !words.has(name))).toEqual([]);
  },
);

test('docs/limits.md gives every limit with its value, and the refusal that its trial gets', () => {
  const rows = [
    ...read('docs/limits.md').matchAll(/^\|.*\| (.*?) +\| (.*?) *\| `([A-Z_]+)` +\|$/gm),
  ];
  const stated = Object.fromEntries(rows.map(([, value, , name]) => [name, value]));
  const names = [...new Set([...LIMIT_NAMES, ...Object.keys(stated)])];
  expect(stated).toEqual(
    Object.fromEntries(
      names.map((name) => [name, name in DECLARED && written(name, DECLARED[name])]),
    ),
  );
  for (const [, , past, name] of rows) expect(past, name).toContain(TRIALS[name]?.refusal ?? '');
});
