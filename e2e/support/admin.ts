/** Steps in the Admin tab that several tests share. */
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { button, confirm, openTab, row } from './screens.ts';

export const dialog = (page: Page): Locator => page.getByRole('dialog');

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

/** Opens the Admin tab, then each row in turn. */
export async function openAdmin(page: Page, ...labels: string[]): Promise<void> {
  await openTab(page, 'Admin');
  for (const label of labels) await row(page, label).click();
}

/** Opens a row's picker, and picks from it. */
export async function pick(page: Page, label: string, choice: string): Promise<void> {
  await row(page, label).click();
  await row(dialog(page), choice).click();
}

/** Confirms the open sheet or prompt, and waits for it to close. */
export async function agree(page: Page, label: string): Promise<void> {
  await confirm(page, label);
  await button(dialog(page), label).waitFor({ state: 'detached' });
}

export async function chooseFile(page: Page, label: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function downloadedText(page: Page, label: string): Promise<string> {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  return readFile(await (await download).path(), 'utf8');
}
