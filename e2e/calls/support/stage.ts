/** A server, a relay and signed-in browsers, for call tests and the calls benchmark. */
import { randomBytes } from 'node:crypto';
import { chromium, type Browser, type Page } from '@playwright/test';
import { systemClock } from '../../../server/src/clock.ts';
import { startEmbeddedRelay } from '../../../server/src/relay/embedded.ts';
import { startCoturn } from '../../../server/test/relay/coturn.ts';
import { seedWorkspace } from '../../../server/test/support/seed.ts';
import { startTestServer } from '../../../server/test/support/server.ts';
import { chromiumPath, launchOptions, NO_ADDRESS_BAR_POPUPS } from '../../support/browser.ts';
import { openDevice, type DeviceOptions } from '../../support/device.ts';
import { tab } from '../../support/screens.ts';
import { signInWithInvite } from '../../support/signIn.ts';
import { startGateway } from './gateway.ts';
import { createNetwork, OFFICE_ADDRESS, type Site } from './network.ts';
import { installProbe, MEDIA_ARGUMENTS, TONES } from './probe.ts';
import { startTap, type Tap } from './tap.ts';

export const NAMES = 'alice bob carol dan erin frank grace hugo iris jon kim leo mia'.split(' ');

export interface Caller {
  id: string;
  name: string;
  tone: number;
  page: Page;
}

export interface StageOptions {
  /** `tapped` is the embedded relay behind a recorder. */
  relay?: 'embedded' | 'tapped' | 'coturn over udp' | 'coturn over tcp';
  /** Added each way between a device and both the server and a tapped relay. */
  delayMs?: number;
  /** Runs the browsers in network namespaces. It needs the tapped relay, and root. */
  namespaces?: boolean;
}

export type Stage = Awaited<ReturnType<typeof buildStage>>;

/** Runs `scene`, and takes the stage down whatever happens. An uncaught error in a page fails it. */
export async function onStage<Result>(
  options: StageOptions,
  scene: (stage: Stage) => Promise<Result>,
): Promise<Result> {
  const teardown: (() => unknown)[] = [];
  try {
    const stage = await buildStage(options, (step) => teardown.unshift(step));
    const result = await scene(stage);
    if (stage.uncaught.length > 0) throw new AggregateError(stage.uncaught, stage.uncaught.join());
    return result;
  } finally {
    for (const step of teardown) await step();
  }
}

async function buildStage(
  { relay = 'embedded', delayMs = 0, namespaces = false }: StageOptions,
  defer: (step: () => unknown) => void,
) {
  const kept = <Part extends { close(): unknown }>(part: Part): Part => {
    defer(() => part.close());
    return part;
  };
  const network = namespaces ? kept(createNetwork()) : null;

  let env = {};
  let tap: Tap | null = null;
  let allocations = () => server.services.relay.allocations();
  if (relay === 'tapped') {
    const secret = randomBytes(32).toString('hex');
    const settings = { publicHost: 'localhost', port: 0, secret };
    const embedded = kept(await startEmbeddedRelay(settings, { clock: systemClock, log: console }));
    const port = Number(/:(\d+)\?/.exec(embedded.url)![1]);
    tap = kept(await startTap(port, { delayMs, socket: await network?.listenUdp() }));
    const host = network ? OFFICE_ADDRESS : '127.0.0.1';
    env = { TURN_URLS: `turn:${host}:${tap.port}?transport=udp`, TURN_SECRET: secret };
    allocations = embedded.allocations;
  } else if (relay !== 'embedded') {
    const { urls, secret } = kept(await startCoturn());
    env = { TURN_URLS: relay === 'coturn over tcp' ? urls.tcp : urls.udp, TURN_SECRET: secret };
  }

  const server = kept(
    await startTestServer({ env: { APP_DIRECTORY: process.env.APP_DIRECTORY, ...env } }),
  );
  const workspace = await seedWorkspace(server, { groups: { Litigation: NAMES } });
  const browserArguments = [...MEDIA_ARGUMENTS, NO_ADDRESS_BAR_POPUPS];
  if (network || delayMs > 0) {
    const listener = await network?.listenTcp(0);
    const gateway = kept(await startGateway(server.running.port, { delayMs, listener }));
    browserArguments.push(gateway.browserArgument);
  }

  const browsers = new Map<Site, Promise<Browser>>();
  function browserAt(site: Site): Promise<Browser> {
    const executablePath = network?.launcher(site, chromiumPath()) ?? chromiumPath();
    return chromium.launch({ ...launchOptions(browserArguments), executablePath }).then(kept);
  }

  const uncaught: Error[] = [];
  async function signIn(
    name: string,
    { site = 'office', ...device }: DeviceOptions & { site?: Site } = {},
  ): Promise<Caller> {
    if (!browsers.has(site)) browsers.set(site, browserAt(site));
    const person = workspace.people[name]!;
    const tone = TONES[NAMES.indexOf(name)]!;
    const options = { permissions: ['microphone'], reducedMotion: 'reduce' as const, ...device };
    const page = await openDevice(await browsers.get(site)!, options);
    page.on('pageerror', (error) => uncaught.push(error));
    await installProbe(page, tone);
    await signInWithInvite(page, server.mail, person);
    await tab(page, 'Calls').click();
    return { id: person.id, name: person.displayName, tone, page };
  }

  return { server, workspace, network, tap, allocations: () => allocations(), uncaught, signIn };
}
