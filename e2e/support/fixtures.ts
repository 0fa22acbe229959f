/** Gives each test a real server of its own, and browser profiles that are closed after it. */
import { test as base, expect, type Page } from '@playwright/test';
import type { Environment } from '../../server/src/config/config.ts';
import { startTestServer, type TestServer } from '../../server/test/support/server.ts';
import { openDevice, type DeviceOptions } from './device.ts';
import { signInWithInvite } from './signIn.ts';

interface Fixtures {
  /** Set with `test.use`. */
  serverEnv: Environment;
  server: TestServer;
  /** A fresh install. An uncaught error in its page fails the test. */
  newDevice(options?: DeviceOptions): Promise<Page>;
  /** A fresh install on which an invited person has signed in. */
  join(person: { link: string; email: string }, options?: DeviceOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const server = await startTestServer({
      env: { APP_DIRECTORY: process.env.APP_DIRECTORY, ...serverEnv },
    });
    await use(server);
    await server.close();
  },

  async newDevice({ browser }, use) {
    const pages: Page[] = [];
    const uncaught: string[] = [];
    await use(async (options) => {
      const page = await openDevice(browser, options);
      page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaught).toEqual([]);
  },

  async join({ server, newDevice }, use) {
    await use(async (person, options) => {
      const page = await newDevice(options);
      await signInWithInvite(page, server.mail, person);
      return page;
    });
  },
});

export { expect };
