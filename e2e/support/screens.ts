/** Finding things by what a member sees, and the steps that many tests share. */
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp): Locator =>
  scope.getByRole('button', { name, exact: true });

/** A tappable row, whose name starts with its label and goes on with its hint or value. */
export const row = (scope: Scope, label: string): Locator =>
  scope
    .getByRole('button')
    .filter({ has: ('page' in scope ? scope.page() : scope).getByText(label, { exact: true }) });

export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

/** Screens underneath stay in the page, so text is looked for only where it shows. */
export const shown = (scope: Scope, text: string | RegExp): Locator =>
  scope.getByText(text).filter({ visible: true });

export const chatRow = (page: Page, title: string): Locator =>
  page.getByTestId('chat-row').filter({ has: page.getByText(title, { exact: true }) });

export const composer = (page: Page): Locator =>
  page.getByRole('textbox', { name: 'Message', exact: true });

export const message = (page: Page, text: string): Locator =>
  page.getByTestId('message').filter({ hasText: text });

export const stateMark = (page: Page, text: string, state: string | RegExp): Locator =>
  message(page, text).getByRole('img', { name: state, exact: true });

/** Goes back until the tabs show. */
export async function openTab(page: Page, name: string): Promise<void> {
  const wanted = tab(page, name);
  const briefly = { timeout: 5000 };
  // A screen may come or go by itself meanwhile. So a click takes whichever is there by then, and
  // one that is stuck on something now covered starts over.
  await expect(async () => {
    while (!(await wanted.isVisible()))
      await wanted.or(button(page, 'Back')).first().click(briefly);
    await wanted.click(briefly);
  }).toPass({ timeout: 30_000 });
}

export async function openChat(page: Page, title: string): Promise<void> {
  await openTab(page, 'Chats');
  await chatRow(page, title).click();
  await page.getByTestId('thread').waitFor();
}

async function openNewChat(page: Page): Promise<void> {
  await openTab(page, 'Chats');
  await button(page, 'New chat').first().click();
}

export async function startChat(page: Page, name: string): Promise<void> {
  await openNewChat(page);
  await row(page, name).click();
  await composer(page).waitFor();
}

export async function choosePeople(scope: Scope, names: readonly string[]): Promise<void> {
  for (const name of names) await scope.getByRole('checkbox', { name, exact: true }).click();
}

export async function createGroup(
  page: Page,
  title: string,
  names: readonly string[],
): Promise<void> {
  await openNewChat(page);
  await row(page, 'New group').click();
  await choosePeople(page, names);
  await button(page, /^Next/).click();
  await page.getByRole('textbox', { name: 'Group name' }).fill(title);
  await button(page, 'Create group').click();
  await composer(page).waitFor();
}

export async function send(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Long-presses the oldest message with that text, then picks from its sheet. */
export async function actOnMessage(page: Page, text: string, action: string): Promise<void> {
  await message(page, text).first().getByText(text).last().hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await button(page.getByRole('dialog'), action).click();
}

export const confirm = (page: Page, label: string): Promise<void> =>
  button(page.getByRole('dialog'), label).click();

export async function openRetention(page: Page): Promise<void> {
  await button(page, 'Chat info').click();
  await row(page, 'Disappearing messages').click();
}
