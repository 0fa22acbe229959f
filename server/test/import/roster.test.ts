import { expect, test } from 'vitest';
import { readRoster } from '../../src/import/roster.ts';

const read = (file: string | Buffer, groups: string[] = []) =>
  readRoster(Buffer.from(file), groups);
const people = async (file: string | Buffer, groups?: string[]) => {
  const { entries, errors } = await read(file, groups);
  expect(errors).toEqual([]);
  return entries.map(({ row, ...entry }) => entry);
};

const PLAIN = [
  'email,name,groups,role',
  'zoe@example.com,Zoë O’Neill,Tax; Litigation,admin',
  'bo@example.com,,,',
].join('\n');
const EXPECTED = [
  { email: 'zoe@example.com', name: 'Zoë O’Neill', groups: ['Tax', 'Litigation'], role: 'admin' },
  { email: 'bo@example.com', name: undefined, groups: [], role: undefined },
];

test.each([
  ['plain UTF-8', PLAIN],
  ["Excel's CSV UTF-8", `\ufeff${PLAIN.replaceAll('\n', '\r\n')}\r\n`],
  ["Excel's Windows-1252", Buffer.from(PLAIN.replace('’', '\x92'), 'latin1')],
  ["Excel's Unicode text", Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
  ['bare carriage returns', PLAIN.replaceAll('\n', '\r')],
  [
    'semicolons',
    `sep=;\n${PLAIN.replace('Tax; Litigation', '"Tax;Litigation"').replaceAll(',', ';')}`,
  ],
  ['a title and empty rows', `Staff list,,,\nAs of Monday\n\n${PLAIN}\n,,,\n\n`],
  ['groups on separate lines', PLAIN.replace('Tax; Litigation', '"Tax\nLitigation"')],
  ['groups between commas', PLAIN.replace('Tax; Litigation', '"Tax, Litigation"')],
  [
    'pasted addresses',
    PLAIN.replace('zoe@example.com', 'Zoe <ZOE@Example.com>').replace('bo@', '\u00a0mailto:bo@'),
  ],
  [
    "Outlook's columns",
    [
      '"First Name","Last Name","E-mail Address","E-mail Display Name","E-mail 2 Address","Notes","Groups","Role"',
      '"Zoë","O’Neill","zoe@example.com","Z","z@example.org","Line one\r\nz@example.net","Tax;Litigation","Administrator"',
      '"","","bo@example.com","","","","",""',
    ].join('\r\n'),
  ],
  [
    'one row for each group',
    [
      'Work Email,Employee Name,Group,Role',
      'zoe@example.com,Zoë O’Neill,Tax,Admin',
      'bo@example.com',
      'Work Email,Employee Name,Group,Role',
      'Zoe@example.com,,Litigation,',
    ].join('\n'),
  ],
])('reads the same people from %s', async (_, file) => {
  expect(await people(file)).toEqual(EXPECTED);
});

test('a comma stays in the name of a group that exists, or that the file lists whole', async () => {
  const groupsIn = async (file, existing?) =>
    (await people(`email,groups\n${file}`, existing)).at(-1).groups;
  expect(await groupsIn('a@example.com,"Stone, Reed"', ['stone, reed'])).toEqual(['Stone, Reed']);
  expect(await groupsIn('a@example.com,"Stone, Reed;"\nb@example.com,"Stone, Reed"')).toEqual([
    'Stone, Reed',
  ]);
});

test('a department is reported as ignored, and never taken for a group', async () => {
  expect(await read('Email,Department\na@example.com,Tax')).toMatchObject({
    entries: [{ groups: [] }],
    ignoredColumns: ['Department'],
  });
});

test.each([
  ['not an address', 3, /"bo at example.com" is not an email/, 'bo at example.com,Bo,,'],
  ['no address', 3, /email is missing/, ',Bo,Tax,'],
  ['an unknown role', 3, /"partner" is neither/, 'bo@example.com,Bo,,partner'],
  ['an unquoted comma', 3, /more cells than headings/, 'bo@example.com,Bo,Tax,,admin'],
  ['a failed formula', 3, /"#N\/A" is not a value/, 'bo@example.com,Bo,#N/A,'],
  ['a long group name', 3, /up to 64/, `bo@example.com,Bo,${'x'.repeat(65)},`],
  [
    'a repeat that disagrees',
    4,
    /also in row 2, with a different role/,
    '\nAL@example.com,,,member',
  ],
  ['an unclosed quote', 3, /never closed/, 'bo@example.com,"Bo,,\ncy@example.com,Cy,,'],
  ['two stray quotes', 3, /runs on/, 'bo@example.com,"Bo,,\ncy@example.com,Cy",,'],
])('names the row and the cause of %s', async (_, row, message, line) => {
  const { errors } = await read(
    `email,name,groups,role\nal@example.com,Al,"Tax\nIP",admin\n${line}`,
  );
  expect(errors).toEqual([{ row, message: expect.stringMatching(message) }]);
});

test.each([
  ['an empty file', '', /No column is headed "email"/],
  ['a file without headings', 'al@example.com,Al', /No column is headed "email"/],
  ['headings alone', 'email,name\n', /Nobody is listed/],
  ['two email columns', 'email,E-mail\na@example.com,b@example.com', /Two columns/],
  ['a workbook', 'PK\x03\x04\x14\0\0\0', /not a CSV file/],
  ['a long name', `email,name\na@example.com,${'x'.repeat(101)}`, /up to 100/],
  ['endless headings', `email${','.repeat(4_000_000)}`, /A row can have/],
  ['an endless row', `email\na@example.com${','.repeat(4_000_000)}`, /A row can have/],
  ['a row with too many columns', `email\na@example.com${','.repeat(400)}`, /more cells/],
])('refuses %s', async (_, file, message) => {
  expect(await read(file)).toMatchObject({
    entries: [],
    errors: [{ message: expect.stringMatching(message) }],
  });
});
