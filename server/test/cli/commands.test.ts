import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  getMembership,
  getServerInfo,
  lookUpWorkspace,
  requestTrial,
} from '@bulkhead/protocol/accounts';
import { TRIAL_REQUEST_RATE } from '@bulkhead/protocol/limits/accounts';
import { expect, onTestFinished, test } from 'vitest';
import type { Environment } from '../../src/config/config.ts';
import { seedFirm, useServer } from '../accounts/fixture.ts';
import { apiAt, outcomeOf } from '../support/api.ts';
import { CLI_FILE, runCli } from '../support/cli.ts';
import { COMPILE_CACHE } from '../support/compileCache.ts';
import { inviteIn, passcodeIn } from '../support/mail.ts';
import { createPlace } from '../support/place.ts';
import { seedDevice } from '../support/seed.ts';
import { signInWithInvite } from '../support/signIn.ts';

const provider = useServer({ env: { DEPLOYMENT_MODE: 'hosted' } });
const premises = useServer();

const DEMO = [
  '-e',
  `(await import('${new URL('../../src/demo/index.ts', import.meta.url)}')).startDemo()`,
];

const bulkhead = ({ place }: { place: { env: Environment } }, line: string, ...more: string[]) =>
  runCli(place.env, ...line.split(' '), ...more);

async function emptyPlace() {
  const place = await createPlace();
  onTestFinished(place.remove);
  return place;
}

/** Runs a server as an operator would, and reads its terminal. */
async function launch(args: string[], env: Environment) {
  const child = spawn(process.execPath, args, { env: { ...COMPILE_CACHE, ...env } });
  const exited = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  async function printed(find: (text: string) => string | undefined) {
    await expect.poll(() => find(output), { timeout: 100_000 }).toBeDefined();
    return find(output)!;
  }
  return {
    url: await printed((text) => text.match(/Bulkhead is listening at (\S+)\n/)?.[1]),
    printed,
    mail: { passcode: () => printed(passcodeIn) },
    async stop() {
      child.kill('SIGTERM');
      return { code: (await exited)[0], output };
    },
  };
}

test("a new workspace's admin signs in to a running server with the printed invite", async () => {
  const create = 'workspace create Acme --admin Ada@Example.com --name';
  const { stdout } = await bulkhead(premises, create, 'Acme Legal');
  expect(stdout).toContain('Workspace code: acme\n');
  const ada = await signInWithInvite(premises, 'acme', inviteIn(stdout)!);
  expect(ada.membership).toMatchObject({
    workspace: { name: 'Acme Legal', deploymentMode: 'on_premises' },
    me: { email: 'ada@example.com', role: 'admin' },
    policy: { screenshotBlock: true, allowExport: false },
  });
  expect(await bulkhead(premises, create, 'Again')).toEqual({
    code: 1,
    stdout: '',
    stderr: 'The workspace code "acme" is already in use\n',
  });
});

test('invite rescues a locked-out admin, and adds a newcomer to groups', async () => {
  const { id, code, people, groupIds } = await seedFirm(premises);
  const lost = await seedDevice(premises, people.alice);
  const rescue = await bulkhead(premises, `invite alice@example.com --workspace ${code}`);
  const alice = await signInWithInvite(premises, code, inviteIn(rescue.stdout)!);
  expect(alice.membership.me).toMatchObject({ id: people.alice.id, role: 'admin' });
  expect(await outcomeOf(lost.call(getMembership))).toBe('device_revoked');

  const added = await bulkhead(
    premises,
    `invite cy@example.com --workspace ${code} --group litigation`,
  );
  const cy = await signInWithInvite(premises, code, inviteIn(added.stdout)!);
  const organisation = await premises.services.walls.current(id);
  expect([...organisation.people.get(cy.userId)!.groupIds]).toEqual([groupIds.Litigation]);
});

test('a provider holds only a pointer to a workspace on its own premises', async () => {
  const { code, people } = await seedFirm(premises);
  await bulkhead(provider, `workspace point ${code} ${premises.url}/`);
  const pointer = await apiAt(provider.url).call(lookUpWorkspace, { params: { code } });
  expect(pointer).toEqual({ code, serverBaseUrl: premises.url, deploymentMode: 'on_premises' });

  const door = { url: pointer.serverBaseUrl, mail: premises.mail };
  const bob = await signInWithInvite(door, code, people.bob.invite);
  expect(bob.membership.workspace.serverBaseUrl).toBe(premises.url);
  const plain = await bulkhead(provider, `workspace point ${code} http://chat.example.com`);
  expect(plain).toMatchObject({ code: 1, stderr: expect.stringContaining('https://') });
});

test('a trial is requested, listed and approved on a hosted server only', async () => {
  const body = {
    organisation: 'Trial Ltd',
    name: 'Tia',
    email: 'tia@example.com',
    note: '\x1b[2Jhi',
  };
  const ask = ({ url }: { url: string }) => outcomeOf(apiAt(url).call(requestTrial, { body }));
  expect((await apiAt(premises.url).call(getServerInfo)).acceptsTrialRequests).toBe(false);
  expect(await ask(premises)).toBe('not_found');
  expect(await ask(provider)).toBe('accepted');

  const { stdout: listed } = await bulkhead(provider, 'trials list');
  expect(listed).toContain('Trial Ltd\tTia <tia@example.com>\t [2Jhi');
  const approved = await bulkhead(provider, `trials approve ${listed.split('\t')[0]} --code trial`);
  const tia = await signInWithInvite(provider, 'trial', inviteIn(approved.stdout)!);
  expect(tia.membership).toMatchObject({ workspace: { name: 'Trial Ltd' }, me: { role: 'admin' } });
  expect(
    await provider.services.database.read.selectFrom('trialRequests').selectAll().execute(),
  ).toEqual([]);

  for (let asked = 1; asked < TRIAL_REQUEST_RATE.count; asked++) await ask(provider);
  expect(await ask(provider)).toBe('rate_limited');
});

test('serve names a port that is taken', async () => {
  const { env } = await emptyPlace();
  const { code, stderr } = await runCli({ ...env, PORT: String(premises.running.port) }, 'serve');
  expect(code).toBe(1);
  expect(stderr).toContain('HOST and PORT cannot be used');
  expect(stderr).toContain('Stop the program that has that port');
});

test('serve creates nothing, and the demo creates its workspace once', async () => {
  const { env } = await emptyPlace();
  const plain = await launch([CLI_FILE, 'serve'], env);
  expect((await fetch(`${plain.url}/workspace/demo`)).status).toBe(404);
  expect((await plain.stop()).code).toBe(0);

  const demo = await launch(DEMO, env);
  const link = await demo.printed(
    (text) => text.match(/http:\/\/bob\.bulkhead\.localhost:\S+(?=\n)/)?.[0],
  );
  const bob = await signInWithInvite(demo, 'demo', inviteIn(link)!);
  expect(bob.membership.policy).toMatchObject({ screenshotBlock: false, allowExport: true });
  await demo.stop();

  const again = await launch(DEMO, env);
  await again.printed((text) => text.match(/For a new invite/)?.[0]);
  expect(await outcomeOf(apiAt(again.url, bob.token).call(getMembership))).toBe('accepted');
  expect((await again.stop()).output).not.toContain('invite=');
});
