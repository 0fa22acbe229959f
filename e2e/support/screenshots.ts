import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { DESKTOP, PHONE } from './device.ts';

const SIZES = { phone: PHONE, desktop: DESKTOP };

/** With SCREENSHOTS naming a folder, saves this screen there at both sizes, light and dark. */
export async function photograph(
  page: Page,
  name: string,
  sizes: (keyof typeof SIZES)[] = ['phone', 'desktop'],
): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const original = page.viewportSize()!;
  for (const size of sizes) {
    await page.setViewportSize(SIZES[size]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      // Lists lay themselves out again over a few frames, and nothing says when they have.
      await page.waitForTimeout(250);
      await page.screenshot({ path: join(folder, `${name}-${size}-${colorScheme}.png`) });
    }
  }
  await page.setViewportSize(original);
}
