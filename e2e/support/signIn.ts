/** Signing in through the screens, as a member does. */
import type { Page } from '@playwright/test';
import type { Inbox } from '../../server/test/support/mail.ts';
import { button, tab } from './screens.ts';

export async function enterWorkspace(page: Page, url: string, code: string): Promise<void> {
  await page.goto(url);
  await page.getByRole('textbox', { name: 'Workspace code' }).fill(code);
  await button(page, 'Continue').click();
}

export async function proveByPasscode(page: Page, mail: Inbox, email: string): Promise<void> {
  await button(page, 'Email me a passcode').click();
  await page.getByRole('textbox', { name: 'Passcode' }).fill(await mail.passcode(email));
  await button(page, 'Sign in').click();
}

/** Opens the invite link, and ends on the first tab. */
export async function signInWithInvite(
  page: Page,
  mail: Inbox,
  person: { link: string; email: string },
): Promise<void> {
  await page.goto(person.link);
  await proveByPasscode(page, mail, person.email);
  await tab(page, 'Settings').waitFor();
}

/** On a device that is new to the account. It ends showing its link code. */
export async function signInFurtherDevice(
  page: Page,
  server: { url: string; mail: Inbox },
  workspaceCode: string,
  email: string,
): Promise<void> {
  await enterWorkspace(page, server.url, workspaceCode);
  await button(page, 'I already have an account').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Continue').click();
  await proveByPasscode(page, server.mail, email);
}
