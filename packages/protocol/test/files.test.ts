import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { safeFileName } from '../src/attachments.ts';
import { folderTemplate, serviceAddress, sharedFoldersOf } from '../src/documentSystem.ts';
import { MAX_FILE_NAME_BYTES } from '../src/limits/files.ts';

describe('a safe file name', () => {
  it.each([
    ['Exhibit 4 (signed).pdf', 'Exhibit 4 (signed).pdf'],
    ['契約書 👩‍⚖️.docx', '契約書 👩‍⚖️.docx'],
    ['../../notes.txt', '_.._notes.txt'],
    ['C:\\notes.txt', 'C__notes.txt'],
    ['invoice\u202efdp.exe', 'invoicefdp.exe'],
    ['nul.txt', '_nul.txt'],
    [' .. ', 'file'],
    [`${'é'.repeat(250)}.pdf`, `${'é'.repeat(98)}.pdf`],
  ])('turns %j into %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

  it('is one short, visible segment whatever it was made from', async () => {
    const unit = fc.oneof(
      fc.constantFrom(...'./\\ \0\n\ud800'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    );
    await fc.assert(
      fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (name) => {
        const safe = safeFileName(name);
        expect(safe).toMatch(/^(?![\s.])[^/\\\p{Cc}\p{Cs}]+(?<![\s.])$/u);
        expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(MAX_FILE_NAME_BYTES);
      }),
    );
  });
});

describe('document system settings', () => {
  const accepts = (schema: typeof folderTemplate | typeof serviceAddress) => (text: string) =>
    schema.safeParse(text).success;

  it('take a folder template of plain names and known fields', () => {
    expect(['', '/Matters/{chat}/', '{year}-{month} {member}'].every(accepts(folderTemplate))).toBe(
      true,
    );
    const bad = ['../up', 'a/./b', '{client}', '{chat', 'a\\b', 'a/'.repeat(9)];
    expect(bad.filter(accepts(folderTemplate))).toEqual([]);
    expect(sharedFoldersOf('Legal/Inbox/From {member}/2027')).toEqual(['Legal', 'Inbox']);
  });

  it('take only addresses that keep a document and its credentials private', () => {
    expect(['https://example.com/dav', 'http://localhost:8/'].every(accepts(serviceAddress))).toBe(
      true,
    );
    const bad = [
      'http://example.com',
      'http://127.0.0.1.example.com',
      'https://a:b@example.com',
      'https://example.com/?key=1',
      'file:///tmp',
      'dav',
    ];
    expect(bad.filter(accepts(serviceAddress))).toEqual([]);
  });
});
