/** Turns a CSV file into its heading row and the rows below, numbered as a spreadsheet does. */
import { isDeepStrictEqual } from 'node:util';
import type { ImportError } from '@bulkhead/protocol/adminImport';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROW_BYTES,
  MAX_IMPORT_ROWS,
  MAX_ROWS_ABOVE_HEADINGS,
} from '@bulkhead/protocol/limits/admin';
import { CsvError, parse } from 'csv-parse/sync';
import { ensureString } from 'ensure-string';
import { findColumns, type Columns } from './columns.ts';

/** Excel separates with semicolons wherever the decimal mark is a comma. */
const DELIMITERS = [',', ';', '\t', '|'];

const NO_HEADINGS: ImportError = {
  row: 1,
  message: 'No column is headed "email". Start with the headings: email, name, groups, role',
};

export interface Sheet {
  headings: string[];
  columns: Columns;
  rows: { row: number; cells: string[] }[];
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
    ? `A row can have ${MAX_IMPORT_ROW_BYTES / 1024} KB. Look for a stray quotation mark (")`
    : 'A quotation mark (") is never closed';

/** A fault in the CSV itself ends the reading, and comes with the rows before it. */
function readRecords(text: string, delimiter: string, most: number): [string[][], ImportError?] {
  const records: string[][] = [];
  try {
    parse(text, {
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
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return [records, { row: records.length + 1, message: explain(error) }];
  }
  return [records];
}

/** The delimiter and row under which the most headings make sense. Titles may stand above it. */
function findLayout(text: string): Layout | ImportError {
  const recognised = ({ columns }: Layout): number => Object.values(columns).flat().length;
  const readings = DELIMITERS.map((delimiter) => {
    const [records, fault] = readRecords(text, delimiter, MAX_ROWS_ABOVE_HEADINGS + 1);
    return { delimiter, records, fault };
  });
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

export function readSheet(file: Uint8Array): Sheet | ImportError {
  if (file.length > MAX_IMPORT_BYTES) {
    return { row: 1, message: `A file can have ${MAX_IMPORT_BYTES / 2 ** 20} MB. Split this one` };
  }
  const text = ensureString(file);
  if (text.includes('\0')) {
    return { row: 1, message: 'This is not a CSV file. In Excel, use Save As and "CSV UTF-8"' };
  }
  const layout = findLayout(text);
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
  const [records, fault] = readRecords(text, layout.delimiter, lastRow + 1);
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
