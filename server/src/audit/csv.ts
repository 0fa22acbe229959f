/** The audit log for a spreadsheet: one row for each person that an entry names. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AuditFilter, AuditPerson } from '@bulkhead/protocol/adminAudit';
import { stringify } from 'csv-stringify/sync';
import type { Queries } from '../database/schema.ts';
import { nameAndEmail } from '../walls/organisation.ts';
import { entryView, readEntries } from './read.ts';

const ROWS_PER_TURN = 500;
const COLUMNS = ['entry', 'time', 'actor', 'action', 'person', 'groups', 'detail', 'hash'];

/** In many languages Excel splits at semicolons, quoted or not, so a cell can start after one. */
const SEMICOLON_BEFORE_FORMULA = /;(?=[\s"]*[=+\-@＝＋－＠])/g;

const FORMAT = {
  quoted_string: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  cast: { string: (text: string): string => text.replace(SEMICOLON_BEFORE_FORMULA, ";'") },
} as const;

/** No cell is a bare name, which a spreadsheet might take for a number or a date. */
const personCell = ({ id, displayName, email }: AuditPerson): string =>
  displayName === null || email === null
    ? `Erased person (${id})`
    : nameAndEmail({ displayName, email });

/** The header, with the mark that tells Excel the encoding, and then each row. */
export async function* auditCsvLines(
  db: Queries,
  workspaceId: string,
  filter: AuditFilter,
): AsyncGenerator<string> {
  yield stringify([COLUMNS], { ...FORMAT, bom: true });
  let rows = 0;
  for await (const stored of readEntries(db, workspaceId, filter)) {
    const { sequence, at, actor, action, people, groups, detail, hash } = entryView(stored);
    const start = [sequence, new Date(at).toISOString(), actor ? personCell(actor) : 'Operator'];
    const end = [
      groups.map(({ id, name }) => `${name} (${id})`).join('; '),
      Object.entries(detail)
        .map(([key, value]) => `${key}: ${value ?? 'none'}`)
        .join('; '),
      hash,
    ];
    for (const person of people.length > 0 ? people.map(personCell) : ['']) {
      if (++rows % ROWS_PER_TURN === 0) await nextTurn();
      yield stringify([[...start, action, person, ...end]], FORMAT);
    }
  }
}
