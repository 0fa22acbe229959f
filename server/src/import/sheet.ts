/** Turns a CSV file into its heading row and the rows below, numbered as a spreadsheet does. */
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { ImportError } from '@bulkhead/protocol/adminImport';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROW_BYTES,
  MAX_IMPORT_ROWS,
  MAX_ROWS_ABOVE_HEADINGS,
} from '@bulkhead/protocol/limits/admin';
import { KIB, MIB } from '@bulkhead/protocol/limits/units';
import { CsvError, parse } from 'csv-parse';
import { ensureString } from 'ensure-string';
import { findColumns, type Columns } from './columns.ts';

/** Excel separates with semicolons wherever the decimal mark is a comma. */
const DELIMITERS = [',', ';', '\t', '|'];

const BYTES_PER_TURN = 16 * KIB;

const NO_HEADINGS: ImportError = {
  row: 1,
  message: 'No column is headed "email". Start with the headings: email, name, groups, role',
};

export interface Sheet {
  headings: string[];
  columns: Columns;
  rows: { row: number; cells: string[] }[];
}

interface Reading {
  delimiter: string;
  records: string[][];
  fault?: ImportError;
}

interface Layout {
  delimiter: string;
  row: number;
  headings: string[];
  columns: Columns;
}

/** Spaces of every width become one, and the invisible marks that pasting leaves are dropped. */
const tidy = (cell: string): string =>
  cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g, '')
    .replace(/[^\S\r\n]+/g, ' ')
    .trim();

const explain = ({ code }: CsvError): string =>
  code === 'CSV_MAX_RECORD_SIZE'
    ? `A row can have ${MAX_IMPORT_ROW_BYTES / KIB} KB. Look for a stray quotation mark (")`
    : 'A quotation mark (") is never closed';

async function* inTurns(text: Buffer): AsyncIterable<Buffer> {
  for (let start = 0; start < text.length; start += BYTES_PER_TURN) {
    yield text.subarray(start, start + BYTES_PER_TURN);
    await nextTurn();
  }
}

/** A fault in the CSV itself ends the reading, and comes with the rows before it. */
async function readRecords(text: Buffer, delimiter: string, most: number): Promise<Reading> {
  const records: string[][] = [];
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to: most,
    max_record_size: MAX_IMPORT_ROW_BYTES,
    // That size leaves separators out, so all that follows the last column is read as one cell.
    ignore_last_delimiters: MAX_IMPORT_COLUMNS + 1,
    on_record: (cells: string[]) => {
      records.push(cells.map((cell) => cell && tidy(cell)));
      return cells;
    },
  });
  try {
    await finished(Readable.from(inTurns(text)).pipe(parser).resume(), { writable: false });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { delimiter, records, fault: { row: records.length + 1, message: explain(error) } };
  }
  return { delimiter, records };
}

/** The delimiter and row under which the most headings make sense. Titles may stand above it. */
async function findLayout(text: Buffer): Promise<Layout | ImportError> {
  const recognised = ({ columns }: Layout): number => Object.values(columns).flat().length;
  const readings = await Promise.all(
    DELIMITERS.map((delimiter) => readRecords(text, delimiter, MAX_ROWS_ABOVE_HEADINGS + 1)),
  );
  const [best] = readings
    .flatMap(({ delimiter, records }) =>
      records.map((headings, index) => {
        return { delimiter, row: index + 1, headings, columns: findColumns(headings) };
      }),
    )
    .filter(({ columns }) => columns.email.length > 0)
    .sort((a, b) => recognised(b) - recognised(a) || b.headings.length - a.headings.length);
  return best ?? readings.find(({ fault }) => fault)?.fault ?? NO_HEADINGS;
}

export async function readSheet(file: Uint8Array): Promise<Sheet | ImportError> {
  if (file.length > MAX_IMPORT_BYTES) {
    return { row: 1, message: `A file can have ${MAX_IMPORT_BYTES / MIB} MB. Split this one` };
  }
  const text = Buffer.from(ensureString(file));
  if (text.includes(0)) {
    return { row: 1, message: 'This is not a CSV file. In Excel, use Save As and "CSV UTF-8"' };
  }
  const layout = await findLayout(text);
  if ('message' in layout) return layout;
  const { headings, columns } = layout;
  if (headings.length > MAX_IMPORT_COLUMNS) {
    return { row: layout.row, message: `A file can have ${MAX_IMPORT_COLUMNS} columns` };
  }
  const { groups, ...single } = columns;
  const [repeated] = Object.values(single).find((indexes) => indexes.length > 1) ?? [];
  if (repeated !== undefined) {
    return { row: layout.row, message: `Two columns mean "${headings[repeated]}". Keep only one` };
  }

  const lastRow = layout.row + MAX_IMPORT_ROWS;
  const { records, fault } = await readRecords(text, layout.delimiter, lastRow + 1);
  if (fault) return fault;
  if (records.length > lastRow) {
    return { row: lastRow + 1, message: `A file can have ${MAX_IMPORT_ROWS} rows. Split this one` };
  }
  const rows = records
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(layout.row)
    // Reports repeat their headings on each page.
    .filter(({ cells }) => cells.some(Boolean) && !isDeepStrictEqual(cells, headings));
  if (rows.length === 0) return { row: layout.row, message: 'Nobody is listed below the headings' };
  return { headings, columns, rows };
}
