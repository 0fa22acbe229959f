/** One browser profile is one device. Nothing here needs the test runner. */
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export interface DeviceOptions extends BrowserContextOptions {
  /** Runs before the app loads: for init scripts, routes or `page.clock.install()`. */
  prepare?: (page: Page) => Promise<unknown>;
}

export async function openDevice(
  browser: Browser,
  { prepare, ...options }: DeviceOptions = {},
): Promise<Page> {
  const context = await browser.newContext({ viewport: PHONE, ...options });
  const page = await context.newPage();
  await prepare?.(page);
  return page;
}

/** From now on, collects each WebSocket message in either direction and each request's body. */
export function captureTraffic(page: Page): { frames: Buffer[]; requests: Buffer[] } {
  const frames: Buffer[] = [];
  const requests: Buffer[] = [];
  page.on('websocket', (socket) => {
    socket.on('framesent', ({ payload }) => frames.push(Buffer.from(payload)));
    socket.on('framereceived', ({ payload }) => frames.push(Buffer.from(payload)));
  });
  page.on('request', (request) =>
    requests.push(Buffer.from(request.url()), request.postDataBuffer() ?? Buffer.of()),
  );
  return { frames, requests };
}

/** Gives the page Chromium's virtual authenticator, which approves every prompt. */
export async function addAuthenticator(page: Page): Promise<{ passkeyCount(): Promise<number> }> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    passkeyCount: async () =>
      (await devtools.send('WebAuthn.getCredentials', { authenticatorId })).credentials.length,
  };
}
