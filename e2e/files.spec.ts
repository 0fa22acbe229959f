import { mkdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Policy } from '@bulkhead/protocol/workspace';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { startDocumentStandIn, TOKEN } from '../server/test/files/standIn.ts';
import { seedWorkspace } from '../server/test/support/seed.ts';
import type { TestServer } from '../server/test/support/server.ts';
import { expect, test } from './support/fixtures.ts';
import {
  actOnMessage,
  button,
  composer,
  confirm,
  message,
  openChat,
  openTab,
  row,
  shown,
  startChat,
} from './support/screens.ts';
import { photograph } from './support/screenshots.ts';

type Picked = string | { name: string; mimeType: string; buffer: Buffer };

const textFile = (name: string, text: string, mimeType = 'text/plain') => ({
  name,
  mimeType,
  buffer: Buffer.from(text),
});

async function pick(page: Page, way: 'Photo' | 'File', file: Picked) {
  await button(page, 'Attach').click();
  const choosing = page.waitForEvent('filechooser');
  await row(page.getByRole('dialog'), way).click();
  await (await choosing).setFiles(file);
}

async function sendFile(page: Page, way: 'Photo' | 'File', file: Picked) {
  await pick(page, way, file);
  await confirm(page, 'Send');
}

async function downloadShown(page: Page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Download').click();
  return readFileSync(await (await downloading).path());
}

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    return (await Array.fromAsync((await root.getDirectoryHandle('attachments')).keys())).length;
  });

async function colleagues(
  server: TestServer,
  join: (person: { link: string; email: string }) => Promise<Page>,
  policy: Partial<Policy>,
) {
  const { people } = await seedWorkspace(server, {
    groups: { Litigation: ['alice', 'bob'] },
    admins: ['alice'],
    policy: { screenshotBlock: false, ...policy },
  });
  const [alice, bob] = await Promise.all([join(people.alice), join(people.bob)]);
  await startChat(alice, 'Bob');
  return { alice, bob };
}

test('acceptance 12: attaching a 120 MB file shows "File exceeds 100 MB"', async ({
  server,
  join,
}, info) => {
  const { alice } = await colleagues(server, join, {});
  const path = info.outputPath('Disclosure.zip');
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, '');
  truncateSync(path, 120 * 2 ** 20);

  await pick(alice, 'File', path);
  await expect(shown(alice, 'File exceeds 100 MB')).toBeVisible();
  await expect(alice.getByTestId('message')).toHaveCount(0);
  expect(await storedFiles(alice)).toBe(0);
});

test('a photo arrives upright and without its location, and the same picture as a file is untouched', async ({
  server,
  join,
}) => {
  const { alice, bob } = await colleagues(server, join, { allowExport: true });
  // Stored on its side: the red half is on the left, and belongs at the top.
  const halves =
    '<svg width="300" height="200"><path d="M0 0h150v200H0z" fill="#c33"/><path d="M150 0h150v200H150z" fill="#36c"/></svg>';
  const buffer = await sharp(Buffer.from(halves))
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();
  const picture = { name: 'Site.jpg', mimeType: 'image/jpeg', buffer };

  await composer(alice).fill('From the site visit');
  await pick(alice, 'Photo', picture);
  await expect(alice.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 300);
  await photograph(alice, 'files-confirm');
  await confirm(alice, 'Send');
  await pick(alice, 'File', picture);
  await expect(shown(alice, /may still show where it was taken/)).toBeVisible();
  await photograph(alice, 'files-warning');
  await confirm(alice, 'Send');

  await openChat(bob, 'Alice');
  await expect(message(bob, 'From the site visit').locator('img')).toBeAttached();
  await button(bob, 'Open Site.jpg').waitFor();
  await photograph(alice, 'files-sent');
  await photograph(bob, 'files-received');
  await button(bob, /^Open Photo/).click();
  await button(bob, /^Zoom in/).waitFor();
  await photograph(bob, 'files-photo');
  const photo = sharp(await downloadShown(bob));
  const { width, height, exif, xmp } = await photo.metadata();
  expect({ width, height, exif, xmp }).toEqual({
    width: 200,
    height: 300,
    exif: undefined,
    xmp: undefined,
  });
  const [red, , blue] = await photo
    .extract({ left: 190, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red).toBeGreaterThan(2 * blue!);

  await button(bob, 'Back').click();
  await button(bob, 'Open Site.jpg').click();
  expect((await downloadShown(bob)).equals(buffer)).toBe(true);
});

test('the viewer shows a PDF, runs no markup, offers no way out under policy, and closes on deletion', async ({
  server,
  join,
  newDevice,
}) => {
  const { alice, bob } = await colleagues(server, join, { allowExport: false });
  const printer = await newDevice();
  await printer.goto('about:blank');
  await printer.setContent(
    '<h1>Lease of Alder House</h1><p>The term is ten years.</p><p style="break-before:page">Schedule</p>',
  );
  await sendFile(alice, 'File', {
    name: 'Lease.pdf',
    mimeType: 'application/pdf',
    buffer: await printer.pdf(),
  });
  const markup =
    '<svg xmlns="http://www.w3.org/2000/svg" onload="document.title=1"><text>drawn</text></svg>';
  await sendFile(alice, 'File', textFile('<b>plan.svg', markup, 'image/svg+xml'));
  const warning = shown(alice, /Nobody will be able to open it/);
  await pick(alice, 'File', textFile('Lease.docx', 'PK', 'application/msword'));
  await expect(warning).toBeVisible();
  await confirm(alice, 'Cancel');
  await pick(alice, 'File', textFile('Broken.pdf', '%PDF-1.7 and no more', 'application/pdf'));
  await expect(shown(alice, /^Broken\.pdf/)).toBeVisible();
  await expect(warning).toBeHidden();
  await confirm(alice, 'Send');

  await openChat(bob, 'Alice');
  await button(bob, 'Open _b_plan.svg').click();
  await expect(shown(bob, markup)).toBeVisible();
  await photograph(bob, 'files-text');
  await button(bob, 'Back').click();
  await button(bob, 'Open Broken.pdf').click();
  await expect(shown(bob, 'No preview')).toBeVisible();
  await button(bob, 'Back').click();

  await button(bob, 'Open Lease.pdf').click();
  const firstPage = bob.getByRole('img', { name: 'Page 1 of 2' });
  const darkest = async () => {
    const inside = sharp(await firstPage.screenshot()).extract({
      left: 3,
      top: 3,
      width: 200,
      height: 60,
    });
    return (await sharp(await inside.toBuffer()).stats()).channels[0]!.min;
  };
  await expect.poll(darkest).toBeLessThan(100);
  await expect(
    shown(bob, 'Your organisation does not allow files to leave the app.'),
  ).toBeVisible();
  await expect(button(bob, /Download|Save to document system/)).toHaveCount(0);
  await photograph(bob, 'files-pdf');

  expect(await storedFiles(bob)).toBe(3);
  await actOnMessage(alice, 'Lease.pdf', 'Delete for everyone');
  await confirm(alice, 'Delete');
  await expect(shown(bob, 'This file is no longer here')).toBeVisible();
  await expect(bob.locator('canvas')).toHaveCount(0);
  for (const page of [alice, bob]) await expect.poll(() => storedFiles(page)).toBe(2);
});

test('an upload can be cancelled, and one that fails can be retried', async ({ server, join }) => {
  const { alice, bob } = await colleagues(server, join, {});
  await alice.route('**/attachments', () => undefined);
  await sendFile(alice, 'File', textFile('Draft.txt', 'not this one'));
  await expect(alice.getByRole('progressbar', { name: /^Uploading/ })).toBeVisible();
  await photograph(alice, 'files-uploading');
  await button(alice, 'Cancel upload').click();
  await expect(alice.getByTestId('message')).toHaveCount(0);
  await expect.poll(() => storedFiles(alice)).toBe(0);

  await alice.route('**/attachments', (route) => route.abort());
  await sendFile(alice, 'File', textFile('Final.txt', 'Signed on Tuesday'));
  await expect(shown(alice, /The file could not be uploaded/)).toBeVisible();
  await alice.unrouteAll();
  await button(alice, 'Retry').click();
  await openChat(bob, 'Alice');
  await expect(bob.getByTestId('message')).toHaveCount(1);
  await button(bob, 'Open Final.txt').click();
  await expect(shown(bob, 'Signed on Tuesday')).toBeVisible();
});

test('an admin connects a document system, and a failed export keeps the original', async ({
  server,
  join,
}) => {
  const { alice, bob } = await colleagues(server, join, { allowExport: true });
  const system = await startDocumentStandIn();
  try {
    await sendFile(alice, 'File', textFile('Terms.txt', 'Completion in March'));
    await openTab(alice, 'Admin');
    await row(alice, 'Document system').click();
    await button(alice, 'Test connection').click();
    await expect(shown(alice, 'This is required')).toHaveCount(2);
    await alice.getByLabel('WebDAV address').fill(system.url);
    await alice.getByLabel('Folder template').fill('Matters/{chat}');
    await alice.getByLabel('Access token').fill('wrong');
    await button(alice, 'Test connection').click();
    await expect(shown(alice, /refused the credentials/)).toBeVisible();
    await alice.getByLabel('Access token').fill(TOKEN);
    await button(alice, 'Test connection').click();
    await expect(shown(alice, /The connection works/)).toBeVisible();
    await photograph(alice, 'files-admin');
    await button(alice, 'Save').click();
    await expect(shown(alice, 'Saved. Leave it empty to keep it.')).toBeVisible();
    await expect(alice.getByLabel('Access token')).toHaveValue('');

    await openChat(bob, 'Alice');
    await button(bob, 'Open Terms.txt').click();
    system.failWith({ method: 'PUT', answer: 500 });
    await button(bob, 'Save to document system').click();
    await confirm(bob, 'Save');
    await expect(shown(bob, 'Export failed')).toBeVisible();
    await expect(shown(bob, 'Completion in March')).toBeVisible();
    await photograph(bob, 'files-export-failed');
    system.failWith(null);
    await button(bob, 'Save to document system').click();
    await confirm(bob, 'Save');
    await expect(shown(bob, 'Saved as Matters/Alice/Terms.txt')).toBeVisible();
    expect([...system.files].map(String)).toEqual(['/Matters/Alice/Terms.txt,Completion in March']);

    await button(alice, 'Disconnect').click();
    await confirm(alice, 'Disconnect');
    await expect(button(bob, 'Save to document system')).toHaveCount(0);
  } finally {
    await system.close();
  }
});
